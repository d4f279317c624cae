import { lumberName, sectionName, WIDEST_BOARD } from '../sizes';
import { follows, inches, isBare, isFigure, merged, signed, type Figure, type Term } from './term';

const MOST_FACTORS = 4;
const THICKEST_BOARD = 8;
const WIDEST_MOULDING = 6;

const isInches = ({ value }: Figure): boolean => !value.fault && (value.unit ?? 'in') === 'in';
const isTight = (left: Term, right: Term): boolean => right.start - left.end === 1;

function lumber(thickness: Figure | undefined, width: Figure | undefined): Term | null {
  if (!thickness || !width || !isInches(thickness) || !isInches(width)) return null;
  const name = lumberName(inches(thickness), inches(width));
  return name === null ? null : merged('size', name, thickness, width);
}

function section(first: Figure, second: Figure): Term | null {
  const isSide = (side: Figure): boolean =>
    isInches(side) && inches(side) > 0 && inches(side) <= WIDEST_BOARD;
  const isBoard =
    isSide(first) && isSide(second) && Math.min(inches(first), inches(second)) <= THICKEST_BOARD;
  return isBoard ? merged('size', sectionName(inches(first), inches(second)), first, second) : null;
}

/** The length of `2x4x30`, or the quantity of `30x4`, taking in the `x` before it. */
function after(previous: Term, figure: Figure, kind: 'length' | 'count'): Term {
  const term = signed(figure, kind, kind === 'length' ? 'size' : 'times');
  term.start = previous.end;
  return term;
}

/** `2x4`, `30x4`, `4 x 30"`, or `3/4 x 2` before `@`. */
function readPair(first: Figure, times: Term, second: Figure, next: Term | undefined): Term[] | null {
  const isAlike = (first.value.unit === null) === (second.value.unit === null);
  const isBeforeLength = next?.kind === 'at' || next?.kind === 'number';
  const size = isAlike || (isBeforeLength && second.value.unit) ? lumber(first, second) : null;
  if (size) return [size];
  const isMoulding = !isBare(first) && !isBare(second) && inches(second) <= WIDEST_MOULDING;
  const strip =
    (next?.kind === 'at' || isMoulding) && inches(first) <= inches(second) && section(first, second);
  if (strip) return [strip];
  // `2x 47` and `2 * 47` look like a quantity and a length, though `2x47` is the reverse.
  const isTallySign = times.text === '*' || (first.end === times.start && times.end < second.start);
  const isTally = isTallySign && isBare(first) && inches(first) < inches(second);
  if (isBare(second))
    return isTally ? null : [signed(first, 'length', 'times'), after(first, second, 'count')];
  if (!isBare(first) || (second.value.unit === null && !isTally)) return null;
  return [signed(first, 'count', 'times'), signed(second, 'length', 'times', times)];
}

/** Thickness, width and length, in that order or the reverse. */
function readBoard(first: Figure, second: Figure, third: Figure): Term[] | null {
  // In `4 x 2x4` and `2 x 2x4`, the spacing shows which two are the size.
  const lastSize = lumber(second, third);
  if (lastSize && isTight(second, third) && !isTight(first, second)) return [first, lastSize];
  const size = lumber(first, second);
  if (size) return [size, after(size, third, 'length')];

  const [a, b, c] = [inches(first), inches(second), inches(third)];
  const leading = a <= b && b < c && section(first, second);
  if (leading) return [leading, after(leading, third, 'length')];
  const trailing = a > b && a > c && !(isBare(second) && isBare(third)) && section(second, third);
  return trailing ? [signed(first, 'length', 'size'), trailing] : null;
}

function readProduct(factors: Figure[], times: Term, next: Term | undefined): Term[] | null {
  const [first, second, third, fourth] = factors;
  if (!first || !second || factors.length > MOST_FACTORS) return null;
  if (!third) return readPair(first, times, second, next);
  if (!fourth) return readBoard(first, second, third);

  const countFirst = isBare(first) && !isTight(first, second) && readBoard(second, third, fourth);
  const countLast = isBare(fourth) && readBoard(first, second, third);
  if (countFirst && !countLast) return [signed(first, 'count', 'other'), ...countFirst];
  return countLast && !countFirst ? [...countLast, after(third, fourth, 'count')] : null;
}

/** After a quantity, as in `4 - 8x8 posts 96"`, two small bare numbers are a size. */
function afterCount([first, second, third]: Figure[]): Term | null {
  return first && second && !third && isBare(first) && isBare(second) && isTight(first, second)
    ? section(first, second)
    : null;
}

function factorsAt(tokens: Term[], start: number): Figure[] {
  const factors: Figure[] = [];
  for (let index = start; ; index += 2) {
    const factor = tokens[index];
    if (!isFigure(factor) || factor.kind !== 'number' || (index > start && factor.gap !== '')) return factors;
    factors.push(factor);
    if (tokens[index + 1]?.kind !== 'times' || !follows(tokens[index + 1])) return factors;
  }
}

/** Reads each run of numbers joined by `x`. A run that could mean several things is left as it is. */
export function readProducts(tokens: Term[]): Term[] {
  const terms: Term[] = [];
  for (let start = 0; start < tokens.length;) {
    const first = tokens[start] as Term;
    const factors = tokens[start + 1]?.kind === 'times' ? factorsAt(tokens, start) : null;
    if (!factors || factors.length < 2) {
      terms.push(first);
      start += 1;
      continue;
    }
    const end = start + 2 * factors.length - 1;
    const timber = start === 1 && isBare(tokens[0]) ? afterCount(factors) : null;
    const product = timber ? [timber] : readProduct(factors, tokens[start + 1] as Term, tokens[end]);
    const isRemark = tokens[start - 1]?.text === 'for' && product?.[0]?.kind !== 'size';
    if (isRemark) terms.push(merged('word', '', first, tokens[end - 1] as Term));
    else for (const term of product ?? tokens.slice(start, end)) terms.push(term);
    start = end;
  }
  return terms;
}
