import { LONGEST_BOARD_FEET } from '../sizes';
import type { Check } from './parts';
import { spareNumber } from './spare-numbers';
import { FEW, follows, inches, isBare, isEach, isFigure, isPlural, type Figure, type Term } from './term';
import { OTHER_SIDES } from './vocabulary';

/** A tape has no twelfths or ninetieths: `96 4/12` holds a pitch, and `4/30"` a quantity. */
export const ODD_FRACTION = /\/(?!(?:16|32|64|128|100|1000)\b)(?!10\b)\d\d/;
/** Singular, `Shelf 36 x 8` is more likely a length by a width than so many shelves. */
const NARROWEST_PANEL = 6;

export const badNumber: Check = ({ terms, roles, isPlain }, length) => {
  const { unit, fault, form } = length.value;
  if (roles.includes('metric') || (unit !== null && unit !== 'in' && unit !== 'ft')) return 'metric';
  if (fault) return fault;
  if (length === terms[0] && length.gap === '-') return 'negative';
  return !isPlain && form === 'fraction' && ODD_FRACTION.test(length.text) ? 'one-or-two' : null;
};

/** An `x` that is still between numbers, or after the only one. */
export const unreadProduct: Check = ({ terms, count }) => {
  const index = terms.findIndex(
    (term, at) => term.kind === 'times' && isFigure(terms[at - 1]) && (!count || isFigure(terms[at + 1])),
  );
  if (index < 0) return null;
  if (!isFigure(terms[index + 1])) return 'bad-quantity';
  if (!isBare(terms[index - 1]) || terms[index + 2]?.kind === 'times') return 'dimensions';
  return isBare(terms[index + 1]) ? 'which-quantity' : 'one-or-two';
};

/** `2x4x8`, `three 8 footers`. */
export const feetOrInches: Check = ({ terms }, length) => {
  const { unit, form } = length.value;
  const couldBeFeet = unit === null && form !== 'fraction' && inches(length) <= LONGEST_BOARD_FEET;
  if (!couldBeFeet) return null;
  const isFooter = terms[terms.indexOf(length) + 1]?.text.startsWith('footer');
  return length.sign === 'size' || isFooter ? 'feet-or-inches' : null;
};

export const spare: Check = (parts, length, { stock }) => {
  const figure = spareNumber(parts, length, stock);
  if (!figure) return null;
  const [first, second] = parts.figures as [Figure, Figure];
  const isSplit = second.gap === ',' ? second.start - first.end === 1 : inches(second) < 1;
  if (isSplit && isBare(first)) return 'one-or-two';
  return !parts.count && (isBare(figure) || isBare(length)) ? 'which-quantity' : 'extra-number';
};

/** Signs that point one way while the sizes of the numbers point the other. */
export const reversed: Check = ({ count, terms, sizes, lead, isPlain }, length, { mayBeNumbered }) => {
  if (!count) return null;
  const mayBeIndex = mayBeNumbered && count === lead && count.kind === 'number' && sizes.length === 0;
  if (mayBeIndex && inches(count) > 1) return 'count-or-length';
  // In `24x2 in closet` and `24x2 feet`, the unit may be the label.
  const isWordUnit = count.sign === 'times' && count.start < length.start && /[a-z]$/.test(length.text);
  if (isWordUnit && parseFloat(length.text) < inches(count)) return 'which-quantity';
  if (!isBare(length) || length.sign === 'at' || length.sign === 'size') return null;
  if (isPlain && length === terms[0]) return null;
  if (inches(length) < inches(count) || count.gap.startsWith('.')) return 'which-quantity';
  if (lead?.kind !== 'word') return null;
  const mayBeWidth =
    count.sign === 'times' && inches(count) >= (terms.some(isPlural) ? FEW + 1 : NARROWEST_PANEL);
  return mayBeWidth || inches(length) <= FEW ? 'which-quantity' : null;
};

/** `2 3/4" x 3" x 28"` may be two pieces of 3/4" stock. */
export const hiddenCount: Check = ({ count, sizes: [size] }) =>
  !count && size && /^\d+ \d+\//.test(size.text) ? 'one-or-two' : null;

/** `3 per door`, `2 each side`, `cut in half`, but not `4 @ 30" (2 per side)` or `each end`. */
function isMultiplier(term: Term, index: number, terms: Term[], count: Term | undefined): boolean {
  const { role, text, gap } = term;
  const [previous, next] = [terms[index - 1], terms[index + 1]];
  const isOfEnds = /^(?:end|edge|face|miter|bevel)/.test(next?.text ?? '');
  if (text === 'per')
    return !(count && previous !== count && isBare(previous) && previous?.kind !== 'length');
  if (isEach(term)) return follows(next) && next.kind === 'word' && !isOfEnds;
  if (text === 'half') return previous?.text === 'a' || previous?.text === 'in';
  if (text === 'into') return previous?.text === 'cut' || previous?.role === 'remark';
  if (count) return role === 'multiplier';
  if ((gap === '/' || gap === '+') && OTHER_SIDES.includes(text)) return true;
  // `10 feet of trim` is a total, and `4 3/4" pieces` may be four of them.
  if (text === 'pieces' || (text === 'of' && previous?.value?.unit === 'ft')) return true;
  return (
    role === 'multiplier' || role === 'and' || (role === 'vague' && !isOfEnds) || /^\d+(?:off|no)/.test(text)
  );
}

export const multiplied: Check = ({ terms, count }) =>
  terms.some((term, index) => term.kind === 'word' && isMultiplier(term, index, terms, count))
    ? 'multiplier'
    : null;

export const twoSizes: Check = ({ sizes }) =>
  sizes.some(({ text }) => text !== sizes[0]?.text) ? 'two-sizes' : null;
