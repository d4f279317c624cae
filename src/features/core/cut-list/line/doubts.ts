import { FOOT, INCH } from '../../length/ticks';
import type { Cause } from '../causes';
import type { Setting } from '../reading';
import type { Parts } from './parts';
import { spareNumber, THIN } from './spare-numbers';
import { FEW, follows, inches, isBare, isFigure, isPlural, type Figure, type Term } from './term';
import type { Role } from './vocabulary';

/** Lumber is sold up to this many feet long. */
const LONGEST_BOARD = 24;
const LONGEST_NAME = 3;

type Check = (parts: Parts, length: Figure, setting: Setting) => Cause | null;

const has = (terms: Term[], role: Role): boolean => terms.some((term) => term.role === role);
const isLabelFirst = ({ lead }: Parts): boolean => lead?.kind === 'word';

/** What the words say that a line is, if not a piece of a board. */
export function goodsOf(terms: Term[]): Cause | null {
  if (has(terms, 'sheet')) return 'sheet';
  return has(terms, 'hardware') ? 'hardware' : null;
}

const otherGoods: Check = (parts, length) => {
  const { sizes, count, isPlain } = parts;
  const goods = goodsOf(parts.terms);
  if (goods === null) return null;
  // `48x24 plywood` and `3/8 x 4 bolts` have the plain form only by chance.
  if (isPlain && count) return (goods === 'sheet' ? inches(count) >= FEW : inches(length) < 1) ? goods : null;
  const isLumber = sizes.some((size) => !size.text.includes('"')) && inches(length) > FEW / 2;
  const isSheetCut = goods === 'sheet' && length.sign === 'size';
  return isLumber && !isSheetCut ? null : goods;
};

const badNumber: Check = (parts, length) => {
  const { unit, fault } = length.value;
  if (has(parts.terms, 'metric') || (unit !== null && unit !== 'in' && unit !== 'ft')) return 'metric';
  return fault ?? (length === parts.terms[0] && length.gap === '-' ? 'negative' : null);
};

const unreadProduct: Check = ({ terms, count }) => {
  const index = terms.findIndex(
    (term, at) => term.kind === 'times' && isFigure(terms[at - 1]) && (!count || isFigure(terms[at + 1])),
  );
  if (index < 0) return null;
  if (!isFigure(terms[index + 1])) return 'bad-quantity';
  if (!isBare(terms[index - 1]) || terms[index + 2]?.kind === 'times') return 'dimensions';
  return isBare(terms[index + 1]) ? 'which-quantity' : 'one-or-two';
};

const feetOrInches: Check = (_, length) => {
  const { unit, form } = length.value;
  const couldBeFeet = unit === null && form !== 'fraction' && inches(length) <= LONGEST_BOARD;
  return length.sign === 'size' && couldBeFeet ? 'feet-or-inches' : null;
};

const spare: Check = (parts, length, { stock }) => {
  const figure = spareNumber(parts, length, stock);
  if (!figure) return null;
  const [first, second] = parts.figures as [Figure, Figure];
  const isSplit = second.gap === ',' ? second.start - first.end === 1 : inches(second) < 1;
  if (isSplit && isBare(first)) return 'one-or-two';
  return !parts.count && (isBare(figure) || isBare(length)) ? 'which-quantity' : 'extra-number';
};

/** Signs that point one way while the sizes of the numbers point the other. */
const reversed: Check = (parts, length, { mayBeNumbered }) => {
  const { count, terms, sizes, isPlain } = parts;
  if (!count) return null;
  if (mayBeNumbered && count === terms[0] && count.kind === 'number' && sizes.length === 0) {
    return 'count-or-length';
  }
  // In `24x2 in closet` and `24x2 feet`, the unit may be the label.
  const isWordUnit = count.sign === 'times' && count.start < length.start && /[a-z]$/.test(length.text);
  if (isWordUnit && parseFloat(length.text) < inches(count)) return 'which-quantity';
  if (!isBare(length) || length.sign === 'at' || length.sign === 'size') return null;
  if (isPlain && length === terms[0]) return null;
  return inches(length) < inches(count) || (isLabelFirst(parts) && inches(length) <= FEW)
    ? 'which-quantity'
    : null;
};

/** `2 3/4" x 3" x 28"` may be two pieces of 3/4" stock. */
const hiddenCount: Check = ({ count, sizes }) =>
  !count && sizes.some((size) => /^\d+ \d+\//.test(size.text)) ? 'one-or-two' : null;

/** A bare number on its own is a length in `24 legs`, but not in `4 legs`, `Bedroom 2` or `8 2x4s`. */
const loneNumber: Check = (parts, length) => {
  const { terms, sizes, count } = parts;
  if (count || length.kind === 'length' || !isBare(length)) return null;
  if (isLabelFirst(parts)) return 'numbered-note';
  const isFew = inches(length) <= (sizes.length > 0 ? LONGEST_BOARD : FEW);
  const isCounting = isFew ? sizes.length > 0 || terms.some(isPlural) : terms[2]?.text === 's';
  return isCounting || length !== terms[0] || has(parts.terms, 'spacing') ? 'count-or-length' : null;
};

const notAPiece: Check = (parts, length) => {
  const { terms, count, sizes, isPlain } = parts;
  if (isPlain) return null;
  const before = terms.slice(0, terms.indexOf(length));
  const isSummary = (count || sizes.length > 0 ? before : terms).some(
    ({ role, text }) => (role === 'summary' && !(count && text === 'stock')) || (!count && role === 'across'),
  );
  if (isSummary || (!count && length.sign === 'other' && sizes.length === 0 && before.length === 0)) {
    return 'summary';
  }
  if (count?.kind !== 'count' && before.some(({ role }) => role === 'prose')) return 'sentence';
  if (sizes.length > 0) return null;
  if (!count && isLabelFirst(parts)) {
    const isRunOn = follows(terms[before.length + 1]) || (follows(length) && before.length > LONGEST_NAME);
    if (isRunOn) return 'sentence';
  }
  const isOddFraction =
    length.value.form === 'fraction' && inches(length) < 1 && length.value.ticks % (INCH / 64);
  const hasLabel = terms.length > parts.figures.length;
  return isOddFraction || (hasLabel && inches(length) <= THIN) ? 'tiny' : null;
};

/** `3 per door`, `2 each side`, `2 pairs`, but not `4 @ 30" (2 per side)`. */
const multiplied: Check = ({ terms, count }, length) => {
  const isMultiplied = terms.some(({ role, text }, index) => {
    const [previous, next] = [terms[index - 1], terms[index + 1]];
    const isEach = text === 'each' && follows(next) && next.kind === 'word' && !next.text.startsWith('end');
    const isHalf = text === 'half' && previous?.text === 'a';
    const isShare =
      text === 'per' && count && isFigure(previous) && previous !== count && previous !== length;
    return (role === 'multiplier' || isEach || isHalf) && !isShare;
  });
  return isMultiplied ? 'multiplier' : null;
};

const twoSizes: Check = ({ sizes }) =>
  sizes.some(({ text }) => text !== sizes[0]?.text) ? 'two-sizes' : null;

const outOfPlace: Check = (parts, length, { suspicion }) => {
  if (parts.isPlain) return null;
  if (suspicion === 'shopping') {
    return length.value.unit === 'ft' || length.value.ticks >= 8 * FOOT ? 'shopping' : 'shopping-cut';
  }
  const isTitle = suspicion === 'above-table' && isLabelFirst(parts) && parts.sizes.length === 0;
  const isShortRow = suspicion === 'below-table' && !parts.count && length.value.unit === null;
  return isTitle || isShortRow ? 'beside-table' : null;
};

/** The first that applies names the cause. */
const CHECKS = [
  otherGoods,
  badNumber,
  unreadProduct,
  feetOrInches,
  spare,
  reversed,
  hiddenCount,
  loneNumber,
  notAPiece,
  multiplied,
  twoSizes,
  outOfPlace,
];

/** Why the likeliest reading of a cut cannot be trusted, or null if it can. */
export function causeOfDoubt(parts: Parts, length: Figure, setting: Setting): Cause | null {
  for (const check of CHECKS) {
    const cause = check(parts, length, setting);
    if (cause) return cause;
  }
  return null;
}
