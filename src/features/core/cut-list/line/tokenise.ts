import { matchAt, type ScannedLength } from '../../length/scan-length';
import { scanFigure, whole } from './scan-figure';
import type { Term } from './term';
import { NUMBER_WORDS, ROLES, SIGNS } from './vocabulary';

/** Any script's letters, and emoji: everything from À on but × and the blocks of punctuation and signs. */
const LETTER = 'a-zA-ZÀ-ÖØ-\\u1fff\\u2c00-\\uffff';
const GAP = new RegExp(`(?:[^${LETTER}\\d¼-¾⅐-⅞×@&#$*.°º]|[.#$](?!\\d)|\\*(?! *\\d))+`, 'y');
/** A sign may touch the number after it (`x3`, `qty4`). Other letters take their digits along (`A1`). */
const WORD = new RegExp(
  `(?:[xX]|[aA]t|by|[qQ]ty|QTY)(?=\\d)|[oO]\\.[cC]|[#$]\\d[\\d.]*|[${LETTER}][${LETTER}\\d]*(?:'[a-z]+)?|[^]`,
  'y',
);
/** What makes digits part of a word: `2nd`, `16d`, `10%`. */
const SUFFIX = new RegExp(`[${LETTER}]+|%`, 'y');
/** `3/4" T x 3" W x 28" L`: the order of the numbers says as much. */
const AXIS = / *(?:[twlh]|thick|wide|long)\b\.?( *[x×](?= *[\d.¼-¾⅐-⅞]))?/iy;

/** Marks that say nothing about the numbers beside them. */
const UNSEEN = ' ~≈*_`';

const isDigit = (char: string): boolean => char >= '0' && char <= '9';
const isLetter = (char: string): boolean => (char >= 'a' && char <= 'z') || (char >= 'A' && char <= 'Z');

/** The end of the word that the number at `end` is the start of, or null if it stands alone. */
function suffixEnd(text: string, { end, unit }: ScannedLength): number | null {
  if (unit !== null || end === text.length || text[end] === ' ') return null;
  const suffix = matchAt(SUFFIX, text, end)?.[0].toLowerCase();
  return suffix && !SIGNS.has(suffix) && !ROLES.has(suffix) ? end + suffix.length : null;
}

function axisEnd(text: string, { end, unit }: ScannedLength, previous: Term | undefined): number {
  const axis = unit !== null && end < text.length ? matchAt(AXIS, text, end) : null;
  const isInProduct = axis && (axis[1] || previous?.kind === 'times');
  return isInProduct ? end + axis[0].length - (axis[1]?.length ?? 0) : end;
}

function scanTerm(text: string, start: number, gap: string, inBrackets: boolean, previous?: Term): Term {
  const figure = isLetter(text[start] ?? '') ? null : scanFigure(text, start);
  const wordEnd = figure ? suffixEnd(text, figure) : start + (matchAt(WORD, text, start)?.[0].length ?? 1);
  const end = wordEnd ?? (figure ? axisEnd(text, figure, previous) : start);
  const word = text.slice(start, end).toLowerCase();
  if (wordEnd === null) {
    return { kind: 'number', start, end, text: word, gap, inBrackets, role: null, value: figure, sign: null };
  }
  const spelled = NUMBER_WORDS.get(word);
  const kind = spelled ? 'spelled' : (SIGNS.get(word) ?? 'word');
  const value = spelled ? whole(spelled, end) : null;
  return { kind, start, end, text: word, gap, inBrackets, role: ROLES.get(word) ?? null, value, sign: null };
}

/** The numbers, words and signs of normalised text. Punctuation is kept with the term that follows it. */
export function tokenise(text: string): Term[] {
  const terms: Term[] = [];
  let previous: Term | undefined;
  let inBrackets = false;
  for (let position = 0; ; position = previous.end) {
    if (text[position] === ' ') position += 1;
    const char = text[position] ?? '';
    const skipped = isDigit(char) || isLetter(char) ? undefined : matchAt(GAP, text, position)?.[0];
    let gap = '';
    for (const mark of skipped ?? '') {
      if (!UNSEEN.includes(mark)) gap += mark;
      if (mark === '(' || mark === '[') inBrackets = true;
      else if (mark === ')' || mark === ']') inBrackets = false;
    }
    position += skipped?.length ?? 0;
    if (position >= text.length) return terms;
    previous = scanTerm(text, position, gap, inBrackets, previous);
    terms.push(previous);
  }
}
