import { WIDEST_BOARD, widthName } from '../sizes';
import { readProducts } from './products';
import { follows, inches, isBare, isEach, isFigure, merged, signed, takesNumber, type Term } from './term';
import { tokenise } from './tokenise';

const isLooseBare = (term: Term | undefined): term is Term => term?.kind === 'number' && isBare(term);
const isMeasureWord = ({ role }: Term): boolean =>
  role === 'notLength' || role === 'across' || role === 'spacing';
/** In `2x stock`, the 2 is a thickness. */
const ANY_WIDTH = /^(?:material|stock|lumber|blocking|trim)$/;
const PREFIX_GAP = /^[:=.-]{0,2}$/;
const CLOSING_BRACKET = /^ *[)\]]/;

/** A sign and the number after it: `@ 30`, `x4`, `qty: 4`, `length 30`. */
function readPrefix(sign: Term, next: Term | undefined, previous: Term | undefined): Term | null {
  if (sign.value || !isFigure(next) || next.kind === 'count' || next.kind === 'spelled') return null;
  if (sign.kind === 'at' && follows(next)) return signed(next, 'length', next.sign ?? 'at', sign);
  if (next.gap !== '' && !PREFIX_GAP.test(next.gap)) return null;
  if (sign.text === 'length' || (sign.text === 'l' && next.gap !== '')) {
    return signed(next, 'length', next.sign ?? 'other', sign);
  }
  // After a number, this `x` is part of a product that could not be read.
  const isTimes = sign.kind === 'times' && follows(next) && !(previous?.kind === 'number' && follows(sign));
  if (isLooseBare(next) && (isTimes || sign.role === 'quantity')) return signed(next, 'count', 'other', sign);
  return isTimes && next.value.unit ? signed(next, 'length', 'other', sign) : null;
}

/** A number and the sign after it: `4 pcs`, `4x`, `30 long`. */
function readSuffix(number: Term, sign: Term | undefined, next: Term | undefined): Term | null {
  if (!isFigure(number) || !sign || sign.value || (sign.gap !== '' && sign.gap !== '-')) return null;
  // In `4 long rails` and `30" long point`, the word belongs to what follows.
  const isLong =
    sign.role === 'long' && (!follows(next) || (number.value.unit !== null && next.text !== 'point'));
  if (isLong && (number.kind === 'number' || number.kind === 'length')) {
    return signed(number, number.value.unit ? number.kind : 'length', number.sign ?? 'other', number, sign);
  }
  if (number.kind !== 'number') return null;

  const isTimes = sign.kind === 'times' && follows(sign) && !(follows(next) && next.kind === 'number');
  const isPieces = sign.role === 'pieces' || (sign.role === 'quantity' && !isLooseBare(next));
  if (!isBare(number) || !(isTimes || isPieces)) return null;
  if (isTimes && ANY_WIDTH.test(next?.text ?? ''))
    return { ...merged('word', '', number, sign), role: 'vague' };
  // `2 each side` is more than 2.
  const isPerPlace = isEach(sign) && follows(next) && next.kind === 'word' && !next.role;
  return signed(number, 'count', 'other', number, isPerPlace ? number : sign);
}

/**
 * An angle, a width or a spacing is a word of the label: `45 deg`, `2" wide`, `16" on center`.
 * Before `@`, a width is the size of the board.
 */
function absorbOtherMeasures(tokens: Term[]): Term[] {
  if (!tokens.some(isMeasureWord)) return tokens;
  const terms: Term[] = [];
  tokens.forEach((token, index) => {
    const { role, gap } = token;
    const at = terms.length - (role === 'spacing' && terms[terms.length - 1]?.text === 'on' ? 2 : 1);
    const number = isMeasureWord(token) && (gap === '' || gap === '-') ? terms[at] : undefined;
    if (!isFigure(number) || number.kind !== 'number') {
      terms.push(token);
    } else if (token.text === 'wide' && tokens[index + 1]?.kind === 'at' && inches(number) <= WIDEST_BOARD) {
      terms[at] = merged('size', widthName(inches(number)), number, token);
    } else {
      terms.splice(at, 2, merged('word', number.text, number, token));
    }
  });
  return terms;
}

/** `(4)`. */
function isBracketed(text: string, number: Term, next: Term | undefined): boolean {
  return (
    number.inBrackets && /[([]$/.test(number.gap) && CLOSING_BRACKET.test(text.slice(number.end, next?.start))
  );
}

/** `4 @ 30`, but not `Shelf 2 @ 30`. */
function isBeforeAt(
  previous: Term | undefined,
  number: Term,
  at: Term | undefined,
  length: Term | undefined,
): boolean {
  const isNamed = follows(number) && takesNumber(previous);
  return at?.kind === 'at' && !at.gap.includes(',') && isFigure(length) && !isNamed;
}

/** The terms of normalised text, with each number marked as a length or a count where a sign shows it. */
export function readTerms(text: string): Term[] {
  const tokens = absorbOtherMeasures(readProducts(tokenise(text)));
  const terms: Term[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] as Term;
    const next = tokens[index + 1];
    const previous = terms[terms.length - 1];
    const prefixed = readPrefix(token, next, previous);
    if (prefixed) {
      // It may have a sign after it too, so it is read again.
      tokens[index + 1] = prefixed;
      continue;
    }
    const suffixed = readSuffix(token, next, tokens[index + 2]);
    if (suffixed) {
      terms.push(suffixed);
      if (suffixed.end === next?.end) index += 1;
    } else if (isLooseBare(token)) {
      const isCount = isBracketed(text, token, next) || isBeforeAt(previous, token, next, tokens[index + 2]);
      terms.push(isCount ? signed(token, 'count', 'other') : token);
    } else {
      terms.push(token);
    }
  }
  return terms;
}
