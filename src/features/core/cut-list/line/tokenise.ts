import { matchAt, scanLength, scanMeasure, type ScannedLength } from '../../length/scan-length';
import { INCH } from '../../length/ticks';
import { isLumberSize } from '../sizes';
import type { Term, TermKind } from './term';
import { NUMBER_WORDS, ROLES } from './vocabulary';

/** Any script's letters, and emoji: everything from À on but × and the blocks of punctuation and signs. */
const LETTER = 'a-zÀ-ÖØ-\\u1fff\\u2c00-\\uffff';
const NUMERAL = '\\d¼-¾⅐-⅞';
const GAP = new RegExp(`(?:[^${LETTER}${NUMERAL}×@&#$*.°º]|\\.(?!\\d)|[#$](?!\\d)|\\*(?! *\\d))*`, 'iy');
const TIMES = new RegExp(`[×*]|(?:x|by)(?![${LETTER}])`, 'iy');
const WORD = new RegExp(
  `[@&°º]|(?:at|qty)(?=\\d)|o\\.c|[#$]\\d[\\d.]*|[${LETTER}][${LETTER}\\d]*(?:'[a-z]+)?|[^]`,
  'iy',
);
/** What makes digits part of a word: `2nd`, `16d`, `10%`. */
const SUFFIX = new RegExp(`[${LETTER}]+|%`, 'iy');
/** `3/4" T x 3" W x 28" L`: the order of the numbers says as much. */
const AXIS = / *(?:[twlh]|thick|wide|long)\b\.?( *[x×](?= *[\d.¼-¾⅐-⅞]))?/iy;
/** Boards are sold in quarters of an inch, as in `12 5/4x6`, where the 12 is a number of its own. */
const QUARTERS = /(\d+[ -]+)?([4568])\/4"?(?= *[x×] *\d)/iy;
const SECOND_OF_SIZE = / *[x×] *(\d+)/iy;

function whole(number: number, end: number): ScannedLength {
  return { end, ticks: number * INCH, unit: null, form: 'whole', fault: null };
}

/** In a list, what follows feet may not be inches: `8' 2x4`, `6' - 3`, `2', 6"`. */
function isLooseAfterFeet(text: string, feet: ScannedLength, length: ScannedLength): boolean {
  const rest = text.slice(feet.end, length.end);
  if (text[feet.end - 1] === "'" && rest.includes(',')) return true;
  const digits = /^[ ,-]*(\d+)$/.exec(rest)?.[1];
  if (digits === undefined) return false;
  const next = matchAt(SECOND_OF_SIZE, text, length.end)?.[1];
  return next === undefined ? /[ ,]/.test(rest) : isLumberSize(Number(digits), Number(next));
}

function scanFigure(text: string, start: number): ScannedLength | null {
  const length = scanLength(text, start);
  const quarters = length?.fault && matchAt(QUARTERS, text, start);
  if (quarters) {
    if (quarters[1]) return whole(parseInt(quarters[1], 10), start + quarters[1].search(/[ -]/));
    return { ...whole(Number(quarters[2]) / 4, start + quarters[0].length), form: 'fraction' };
  }
  const feet = length?.unit === 'ft' && scanMeasure(text, start);
  return feet && isLooseAfterFeet(text, feet, length) ? feet : length;
}

function scanTerm(
  text: string,
  start: number,
  gap: string,
  inBrackets: boolean,
  isAfterTimes: boolean,
): Term {
  let kind: TermKind = 'number';
  let value = text.charAt(start) < 'A' || text.charAt(start) > 'z' ? scanFigure(text, start) : null;
  let end = value?.end ?? start;
  if (value?.unit) {
    const [axis = '', times = ''] = matchAt(AXIS, text, end) ?? [];
    if (times || isAfterTimes) end += axis.length - times.length;
  } else if (value) {
    const suffix = matchAt(SUFFIX, text, end)?.[0].toLowerCase();
    if (suffix && suffix !== 'x' && suffix !== 'at' && suffix !== 'by' && !ROLES.has(suffix)) {
      kind = 'word';
      value = null;
      end += suffix.length;
    }
  } else {
    const times = matchAt(TIMES, text, start);
    kind = times ? 'times' : 'word';
    end += (times ?? matchAt(WORD, text, start))?.[0].length ?? 1;
  }

  const word = text.slice(start, end).toLowerCase();
  if (kind !== 'word')
    return { kind, start, end, text: word, gap, inBrackets, role: null, value, sign: null };
  const spelled = NUMBER_WORDS.get(word);
  if (spelled) [kind, value] = ['spelled', whole(spelled, end)];
  if (word === '@' || word === 'at') kind = 'at';
  const role = word === '°' || word === 'º' ? 'notLength' : (ROLES.get(word) ?? null);
  return { kind, start, end, text: word, gap, inBrackets, role, value, sign: null };
}

/** The numbers, words and signs of normalised text. Punctuation is kept with the term that follows it. */
export function tokenise(text: string): Term[] {
  const terms: Term[] = [];
  let inBrackets = false;
  let position = 0;
  for (;;) {
    const skipped = matchAt(GAP, text, position)?.[0] ?? '';
    position += skipped.length;
    if (position >= text.length) return terms;
    const gap = skipped === '' || skipped === ' ' ? '' : skipped.replace(/[ ~≈*_]/g, '');
    for (const mark of gap) inBrackets = '(['.includes(mark) || (inBrackets && !')]'.includes(mark));
    const term = scanTerm(text, position, gap, inBrackets, terms[terms.length - 1]?.kind === 'times');
    terms.push(term);
    position = term.end;
  }
}
