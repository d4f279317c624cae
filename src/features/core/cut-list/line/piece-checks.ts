import { FOOT } from '../../length/ticks';
import type { Cause } from '../causes';
import { isBoardLength, LONGEST_BOARD_FEET } from '../sizes';
import type { Check, Parts } from './parts';
import { THIN } from './spare-numbers';
import { FEW, follows, inches, isBare, isPlural, type Term } from './term';

/** More words than this before a length make a sentence. */
const LONGEST_NAME = 3;
/** Beside a lumber size, a length over this is of lumber whatever else the label names. */
const LONGEST_FASTENER = 6;

const isLabelFirst = ({ lead }: Parts): boolean => lead?.kind === 'word';

/** What the words say that a line is, if not a piece of a board. */
export function goodsOf(terms: Term[]): Cause | null {
  if (terms.some(({ role }) => role === 'sheet')) return 'sheet';
  return terms.some(({ role }) => role === 'hardware') ? 'hardware' : null;
}

export const otherGoods: Check = ({ terms, roles, sizes, count, isPlain }, length) => {
  const goods = roles.length === 0 ? null : goodsOf(terms);
  if (goods === null) return null;
  // `48x24 plywood` and `3/8 x 4 bolts` have the plain form only by chance.
  if (isPlain && count) return (goods === 'sheet' ? inches(count) >= FEW : inches(length) < 1) ? goods : null;
  const isLumber = sizes.some((size) => !size.text.includes('"')) && inches(length) > LONGEST_FASTENER;
  const isSheetCut = goods === 'sheet' && length.sign === 'size';
  return isLumber && !isSheetCut ? null : goods;
};

/** `From an 8' 2x4`, or `2x4x8'` alone, names the board that the cuts below come from. */
export const stockHeading: Check = ({ terms, count, sizes }, { sign, value }) => {
  if (sizes.length === 0) return null;
  const isWholeBoard =
    isBoardLength(value.ticks) || (sign === 'size' && value.unit === null && value.ticks <= 2 * FOOT);
  if (terms[0]?.text === 'from') return isWholeBoard ? 'heading' : null;
  return !count && sign === 'size' && value.unit === 'ft' && isWholeBoard ? 'heading' : null;
};

/** A bare number on its own is a length in `24 legs`, but not in `4 legs`, `Bedroom 2` or `8 2x4s`. */
export const loneNumber: Check = (parts, length) => {
  const { terms, sizes, roles, count } = parts;
  if (count || length.kind === 'length' || !isBare(length)) return null;
  if (isLabelFirst(parts) || roles.includes('street')) return 'numbered-note';
  const isFew = inches(length) <= (sizes.length > 0 ? LONGEST_BOARD_FEET : FEW);
  const isCounting = isFew ? sizes.length > 0 || terms.some(isPlural) : terms[2]?.text === 's';
  const isListNumber = terms[1]?.gap === '.' || terms[1]?.gap === ')';
  return isCounting || isListNumber || length !== terms[0] || roles.includes('spacing')
    ? 'count-or-length'
    : null;
};

/** `Total: 240"`, `Length: 48"`, `Attach the legs 3" from the end`. */
export const notAPiece: Check = (parts, length) => {
  const { terms, count, sizes, isPlain } = parts;
  if (isPlain) return null;
  const before = terms.slice(0, terms.indexOf(length));
  const isAlone = !count && sizes.length === 0;
  const isSummary = (isAlone ? terms : before).some(({ role, text }) =>
    role === 'summary' ? !(count && text === 'stock') : !count && role === 'across',
  );
  if (isSummary || (isAlone && length.kind === 'length' && length.sign === 'other' && before.length === 0))
    return 'summary';
  if (count?.kind !== 'count' && before.some(({ role }) => role === 'prose')) return 'sentence';
  const isRunOn = follows(terms[before.length + 1]) || (follows(length) && before.length > LONGEST_NAME);
  return isAlone && isLabelFirst(parts) && isRunOn ? 'sentence' : null;
};

/** `3/4" oak` and `1 box` are not cuts. */
export const tooThin: Check = ({ terms, figures, sizes, isPlain }, length) =>
  !isPlain && sizes.length === 0 && terms.length > figures.length && inches(length) <= THIN ? 'tiny' : null;

export const outOfPlace: Check = (parts, { value }, { suspicion }) => {
  if (parts.isPlain) return null;
  if (suspicion === 'shopping') return 'shopping';
  const isTitle = suspicion === 'above-table' && isLabelFirst(parts) && parts.sizes.length === 0;
  const isShortRow = suspicion === 'below-table' && !parts.count && value.unit === null;
  return isTitle || isShortRow ? 'beside-table' : null;
};
