import { matchAt, scanLength, scanMeasure, type ScannedLength } from '../../length/scan-length';
import { INCH } from '../../length/ticks';
import { isLumberSize } from '../sizes';

/** Boards are sold in quarters of an inch, as in `12 5/4x6`, where the 12 is a number of its own. */
const QUARTERS = /(?:(\d+)[ -]+)?([4568])\/4"?(?= *[x×] *\d)/iy;
const SECOND_OF_SIZE = / *[x×] *(\d+)/iy;

export function whole(number: number, end: number): ScannedLength {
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

/** The number at `start` of a line. It is a length as the fields read one, unless its neighbours say not. */
export function scanFigure(text: string, start: number): ScannedLength | null {
  const length = scanLength(text, start);
  const quarters = length?.fault && matchAt(QUARTERS, text, start);
  if (quarters) {
    if (quarters[1]) return whole(Number(quarters[1]), start + quarters[1].length);
    return { ...whole(Number(quarters[2]) / 4, start + quarters[0].length), form: 'fraction' };
  }
  const feet = length?.unit === 'ft' && scanMeasure(text, start);
  return feet && isLooseAfterFeet(text, feet, length) ? feet : length;
}
