import { pickParts, type Parts } from './parts';
import { FEW, inches, isBare, isFigure, type Term } from './term';

const INCHES_IN_A_FOOT = 12;

const isBreak = ({ role, gap }: Term): boolean =>
  role === 'and' || (gap !== '' && (gap.includes(',') || gap.includes(';')));
const isLength = (term: Term): boolean => term.kind === 'length' || term.kind === 'number';

/** The runs of terms between commas, semicolons and `and`s that are not in brackets. */
function clausesOf(terms: Term[]): Term[][] {
  const clauses: Term[][] = [];
  terms.forEach((term, index) => {
    const isInside = term.inBrackets && !/[,;].?[([]/.test(term.gap);
    const last = clauses[clauses.length - 1];
    if (last && (!isBreak(term) || isInside || terms[index - 1]?.role === 'and')) last.push(term);
    else clauses.push([term]);
  });
  return clauses;
}

/** The parts of each cut on a line. A clause with no length stays with the cut before it. */
export function splitCuts(terms: Term[]): Parts[] {
  if (!terms.some(isBreak)) return [pickParts(terms)];
  const groups: Term[][] = [[]];
  let hasLength = false;
  for (const clause of clausesOf(terms)) {
    const isCut = clause.some(isLength);
    if (isCut && hasLength) groups.push(clause[0]?.role === 'and' ? clause.slice(1) : clause);
    else for (const term of clause) groups[groups.length - 1]?.push(term);
    hasLength ||= isCut;
  }
  return groups.map(pickParts);
}

/** Whether the numbers on the two sides of a comma could belong to one cut: `24, 3`, `24,5 x2`, `door 1, 2`. */
export function mayBeOneCut(cuts: Parts[]): boolean {
  const isList = cuts.length > 2 && cuts.every(({ terms }) => terms.length === 1);
  return cuts.some(({ terms, figures, length, count }, index) => {
    if (!length) return true;
    const previous = cuts[index - 1];
    const last = previous?.terms[previous.terms.length - 1];
    const first = terms[0] as Term;
    const isTight = first.gap === ',' && first.start - (last?.end ?? 0) === 1;
    const isDecimal = isTight && last === previous?.length && isBare(last) && first === length;
    if (isDecimal && !isList) return true;
    const isAfterLength = previous?.length !== undefined && last === previous.length && first === length;
    const smallest = isAfterLength && previous.length?.value.unit === 'ft' ? INCHES_IN_A_FOOT : 1;
    if (inches(length) < smallest && (isAfterLength || !count)) return true;
    if (count || figures.length > 1 || !isBare(length) || length.kind === 'length') return false;
    const isAfterLabelNumber = isFigure(last) && last !== previous?.length && last !== previous?.count;
    const isPair = cuts.length === 2 && !cuts[1 - index]?.count && cuts.some((cut) => cut.terms.length === 1);
    return inches(length) <= FEW || isAfterLabelNumber || isPair;
  });
}
