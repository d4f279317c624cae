import type { ScannedLength } from '../../length/scan-length';
import { INCH } from '../../length/ticks';
import type { Role } from './vocabulary';

/**
 * A `number` becomes a `length` or a `count` when a sign next to it says which it is.
 * `spelled` is a number in words, which can only be a quantity.
 */
export type TermKind = 'number' | 'length' | 'count' | 'spelled' | 'size' | 'word' | 'times' | 'at';

/** What showed a term to be a length or a count: `4 @ 30`, `30x4`, `2x4x30`, `(4)` or `4 pcs`. */
export type Sign = 'at' | 'times' | 'size' | 'other';

export interface Term {
  kind: TermKind;
  start: number;
  end: number;
  /** In lower case. A size holds its name. */
  text: string;
  /** The punctuation since the term before, without its spaces. */
  gap: string;
  inBrackets: boolean;
  role: Role | null;
  value: ScannedLength | null;
  sign: Sign | null;
}

export type Figure = Term & { value: ScannedLength };

/** Up to a dozen, a bare number is more often a quantity than a length. */
export const FEW = 12;

export const isFigure = (term: Term | undefined): term is Figure => term !== undefined && term.value !== null;

export const inches = (figure: Figure): number => figure.value.ticks / INCH;

/** A whole number with no unit, which could be a length or a quantity. */
export const isBare = (term: Term | undefined): boolean =>
  isFigure(term) && term.value.unit === null && term.value.form === 'whole';

export const isPlural = (term: Term | undefined): boolean =>
  term?.kind === 'word' && /[^su]s$|^s$/.test(term.text);

/** A size or a word that may stand between a quantity and its length: `4 pieces of 2x4 cut to 30"`. */
export const isFiller = ({ kind, role }: Term): boolean =>
  kind === 'size' || kind === 'at' || role === 'filler' || role === 'pieces' || role === 'long';

export const isEach = ({ text }: Term): boolean => text === 'each' || text === 'ea';

/** A word that a number may belong to, as in `Door 2` and `Piece 2`. */
export const takesNumber = (term: Term | undefined): boolean =>
  term?.role === 'place' || term?.text === 'board' || term?.text === 'piece';

/** Nothing but spaces lies between this term and the one before. */
export const follows = (term: Term | undefined): term is Term & { gap: '' } => term?.gap === '';

/** `term`, widened to take in the signs from `first` to `last`, so that they stay out of the label. */
export function signed(term: Term, kind: TermKind, sign: Sign, first = term, last = term): Term {
  const { text, inBrackets, role, value } = term;
  return { kind, start: first.start, end: last.end, text, gap: first.gap, inBrackets, role, value, sign };
}

/** The terms from `first` to `last` as one word or size, whose numbers are not read again. */
export function merged(kind: 'word' | 'size', text: string, first: Term, last: Term): Term {
  const { start, gap, inBrackets } = first;
  return { kind, start, end: last.end, text, gap, inBrackets, role: last.role, value: null, sign: null };
}
