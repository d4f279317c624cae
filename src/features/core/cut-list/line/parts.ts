import type { Cause } from '../causes';
import type { Setting } from '../reading';
import type { Role } from './vocabulary';
import {
  FEW,
  follows,
  inches,
  isBare,
  isFigure,
  isFiller,
  isPlural,
  takesNumber,
  type Figure,
  type Term,
} from './term';

/** The terms of one cut, with the likeliest length and quantity picked out. */
export interface Parts {
  terms: Term[];
  figures: Figure[];
  sizes: Term[];
  /** The parts that its words play. */
  roles: Role[];
  length: Figure | undefined;
  count: Figure | undefined;
  /** The first term that is not a size or a filler word. */
  lead: Term | undefined;
  /** The cut opens with a length by a quantity, `24x3`, and so is surely meant as one. */
  isPlain: boolean;
}

/** One reason not to trust the parts as picked. */
export type Check = (parts: Parts, length: Figure, setting: Setting) => Cause | null;

/** What may part a quantity from its length: a space, dash, colon, tab or bracket. */
const SEPARATOR = /^[-:=|\t([\]]*$/;

/** `24-26"` is more likely a range than 24 pieces. */
function isRange(count: Figure, length: Figure): boolean {
  const ratio = inches(length) / inches(count);
  return length.gap === '-' && length.start - count.end === 1 && ratio > 1 && ratio <= 1.5;
}

/** `Shelf 2 30"`, `No. 2 30"`, `Cut 2: 30"` and `A-2 30"`, but not `Legs 4 30"` or `A 4 30"`. */
function isPartOfName(previous: Term, number: Figure, next: Term): boolean {
  const isLetter = previous.kind === 'word' && previous.text.length === 1;
  if (number.gap === '.' && takesNumber(previous)) return true;
  if (!follows(number)) return isLetter && number.start - previous.end === 1 && number.gap === '-';
  if (takesNumber(previous) || (previous.text === 'cut' && next.gap !== '')) return true;
  return !isFiller(previous) && !isPlural(previous) && !isLetter && next.kind !== 'size';
}

/** `4 - 30"`, `4 2x4 @ 30`, `Legs: 4 30"`, `4 legs at 30"`, but not `Shelf 2 30"` or `6 slats (44")`. */
function isLeadingCount(terms: Term[], count: Figure, length: Figure): boolean {
  const index = terms.indexOf(count);
  const [previous, next = length] = [terms[index - 1], terms[index + 1]];
  const between = terms.slice(index + 1, terms.indexOf(length));
  if (count.kind === 'spelled') return next.kind !== 'times';

  const isNamed = previous !== undefined && isPartOfName(previous, count, next);
  const isFew = inches(count) <= FEW;
  const isAfterComma = next.gap === ',' && isFew && next.start - count.end > 1 && length.value.unit !== null;
  if (isNamed || !(SEPARATOR.test(next.gap) || isAfterComma)) return false;
  if (next.kind === 'size') return true;
  if (inches(length) < 1 || isRange(count, length) || next.text === 'to') return false;
  if (length.kind === 'length') return between.every(isFiller) || isFew || between.some(isPlural);
  if (!length.value.unit && inches(length) <= FEW && !isFew) return false;
  return between.every(isFiller) || (next.gap.includes('\t') && length.gap.includes('\t'));
}

/** `30" - 4`, but not `30" 45 miter`, `6' 3` or `24" 30`. */
function isTrailingCount(terms: Term[], count: Figure, length: Figure): boolean {
  const index = terms.indexOf(count);
  const next = terms[index + 1];
  const between = terms.slice(terms.indexOf(length) + 1, index);
  const isCell = /[\t|]/.test(count.gap);
  if (!SEPARATOR.test(count.gap) || (follows(next) && !isFiller(next))) return false;
  if (isCell) return length.value.unit !== null || inches(count) <= inches(length);
  const couldBeInches = length.value.unit === 'ft' && between.length === 0;
  const most = follows(count) ? FEW : Math.max(FEW, inches(length) - 1);
  return between.every(isFiller) && !couldBeInches && inches(count) <= most;
}

/** A whole number with no sign of its own is the quantity only beside a length that is marked as one. */
function unsignedCount(terms: Term[], figures: Figure[], length: Figure): Figure | undefined {
  const index = figures.indexOf(length);
  const [before, after] = [figures[index - 1], figures[index + 1]];
  const isBareLength = length.kind === 'number' && isBare(length);
  const isCandidate = (figure: Figure | undefined): figure is Figure =>
    figure?.kind === 'spelled' || (figure?.kind === 'number' && isBare(figure) && !isBareLength);
  if (isCandidate(before) && isLeadingCount(terms, before, length)) return before;
  return isCandidate(after) && isTrailingCount(terms, after, length) ? after : undefined;
}

export function pickParts(terms: Term[]): Parts {
  const figures: Figure[] = [];
  const sizes: Term[] = [];
  const roles: Role[] = [];
  let lead: Term | undefined;
  let length: Figure | undefined;
  let marked: Figure | undefined;
  let bare: Figure | undefined;
  let count: Figure | undefined;
  for (const term of terms) {
    if (term.kind === 'size') sizes.push(term);
    else if (!lead && !isFiller(term)) lead = term;
    if (term.role) roles.push(term.role);
    if (!isFigure(term)) continue;
    figures.push(term);
    if (term.kind === 'length') length ??= term;
    else if (term.kind === 'count') count ??= term;
    else if (term.kind === 'number' && isBare(term)) bare ??= term;
    else if (term.kind === 'number') marked ??= term;
  }
  length ??= marked ?? bare;
  count ??= length && unsignedCount(terms, figures, length);
  const isPlain = lead === length && count?.sign === 'times' && count.start === length?.end;
  return { terms, figures, sizes, roles, length, count, lead, isPlain };
}
