import type { Ticks } from '../../length/ticks';
import type { Parts } from './parts';
import {
  FEW,
  follows,
  inches,
  isBare,
  isFigure,
  isPlural,
  takesNumber,
  type Figure,
  type Term,
} from './term';

/** Up to this, a measurement is more often a thickness or a diameter than a length. */
export const THIN = 2;

/** The word that leads up to a term, past the `to` of `ripped to 2"` and the `a` of `for a 36" door`. */
function leadIn(terms: Term[], index: number): Term | undefined {
  const previous = terms[index - 1];
  return previous && ['to', 'a', 'an', 'the'].includes(previous.text) ? terms[index - 2] : previous;
}

/** `30" (76 cm)`, to within the rounding of a conversion. */
function isRestated(length: Figure, figure: Figure): boolean {
  const isMetric = figure.value.unit?.endsWith('m');
  return figure.inBrackets && Math.abs(inches(figure) - inches(length)) <= (isMetric ? 1 / 4 : 0);
}

/** `for 36" opening`, `32" door`, `(3/4" dado)`. */
function isDescribed({ terms, count }: Parts, length: Figure, figure: Figure, index: number): boolean {
  const next = terms[index + 1];
  const isNamed = follows(next) && (next.role === 'place' || next.role === 'feature');
  if (figure.start < length.start) return isNamed && count !== undefined && count.start > figure.start;
  if (isRestated(length, figure)) return true;
  if (inches(length) <= THIN || /[+/]/.test(figure.gap) || figure.kind === 'length') return false;
  return isNamed || leadIn(terms, index)?.role === 'remark' || (figure.inBrackets && inches(figure) <= THIN);
}

/** `door 2`, `Door 2: 81 1/4`, or the `2 left` of `4 @ 30" (2 left, 2 right)`. */
function isNumbering(
  parts: Parts,
  length: Figure,
  figure: Figure,
  index: number,
  stock: Ticks | null,
): boolean {
  const { terms, count, lead } = parts;
  const [previous, next] = [terms[index - 1], terms[index + 1]];
  const isNamed = previous?.kind === 'word' && ['', '.', '#'].includes(figure.gap);
  const isName = isNamed && (previous.role === null || takesNumber(previous));
  if (count && figure.start < length.start) {
    return isName && figure.start < count.start && (takesNumber(previous) || !follows(next));
  }
  if (count) {
    const isShare =
      figure.inBrackets && follows(next) && next.kind === 'word' && inches(figure) < inches(count);
    return isShare || (isName && !(isPlural(previous) && inches(figure) > FEW));
  }
  if (isName && previous.role === 'place' && next === length && length.gap === ':') return true;
  const fits = stock === null || figure.value.ticks <= stock || inches(length) <= FEW;
  const couldBeLength = isBare(length) && inches(figure) > inches(length) && fits;
  return lead === length && isName && !isPlural(previous) && !couldBeLength;
}

/** Every number must be the length, the quantity or plainly part of the label. This finds one that is not. */
export function spareNumber(parts: Parts, length: Figure, stock: Ticks | null): Figure | undefined {
  const { terms, figures, count } = parts;
  if (figures.length === (count ? 2 : 1)) return undefined;
  return terms.find((term, index): term is Figure => {
    if (!isFigure(term) || term === length || term === count) return false;
    const lead = terms[index - 1]?.role;
    if (term.kind === 'count' || lead === 'arithmetic' || (lead === 'and' && !term.inBrackets)) return true;
    if (term.kind === 'spelled') {
      const isRemark = term.start > length.start && !isFigure(terms[index + 1]);
      return !(isRemark && (count !== undefined || term.text === 'one'));
    }
    if (term.kind === 'number' && isBare(term)) return !isNumbering(parts, length, term, index, stock);
    return !isDescribed(parts, length, term, index);
  });
}
