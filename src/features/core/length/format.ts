import { FOOT, gcd, INCH, MILLIMETRE, type Ticks } from './ticks';

export type DisplayMode = 'fraction' | 'decimal';

const SIXTEENTH = INCH / 16;
const THOUSANDTH = INCH / 1000;
const FINEST_FRACTION = INCH / 1024;
const THIRD = INCH / 3;

function asFraction(length: Ticks): string {
  const whole = Math.floor(length / INCH);
  const rest = length % INCH;
  if (rest === 0) return `${whole}`;
  const divisor = gcd(rest, INCH);
  const fraction = `${rest / divisor}/${INCH / divisor}`;
  return whole === 0 ? fraction : `${whole} ${fraction}`;
}

/** `length` in `unit`s, with the fewest decimals in the given span that read back as the same ticks. */
function asDecimal(length: Ticks, unit: number, fewestPlaces: number, mostPlaces: number): string | null {
  for (let places = fewestPlaces; places <= mostPlaces; places += 1) {
    const digits = (length / unit).toFixed(places);
    if (Math.round(Number(digits) * unit) === length) return digits;
  }
  return null;
}

/** Inches with the digits it takes to read back as the same value: for stock and kerf. */
export function formatExact(length: Ticks, mode: DisplayMode): string {
  const isFraction = length % FINEST_FRACTION === 0 || length % THIRD === 0;
  if (mode === 'fraction' && isFraction) return `${asFraction(length)}"`;
  // Six places always do: a tick is over 0.000002 inch.
  return `${asDecimal(length, INCH, mode === 'decimal' ? 3 : 1, 6)}"`;
}

/** As `formatExact`, but a metric blade, which no short figure in inches names, keeps its millimetres. */
export function formatKerf(kerf: Ticks, mode: DisplayMode): string {
  const isInches = kerf % FINEST_FRACTION === 0 || asDecimal(kerf, INCH, 0, 4) !== null;
  const millimetres = isInches ? null : asDecimal(kerf, MILLIMETRE, 0, 2);
  return millimetres === null ? formatExact(kerf, mode) : `${millimetres} mm`;
}

/** Feet and inches, exact: 8', or 7' 8 5/8". */
export function formatFeet(length: Ticks, mode: DisplayMode): string {
  const feet = Math.floor(length / FOOT);
  const inches = length % FOOT;
  if (feet === 0) return formatExact(inches, mode);
  return inches === 0 ? `${feet}'` : `${feet}' ${formatExact(inches, mode)}`;
}

/** Inches to the nearest 1/16 or 3 places, marked ≈ when rounding changed them. */
export function formatLength(length: Ticks, mode: DisplayMode): string {
  const step = mode === 'fraction' ? SIXTEENTH : THOUSANDTH;
  const rounded = Math.round(length / step) * step;
  const digits = mode === 'fraction' ? asFraction(rounded) : (rounded / INCH).toFixed(3);
  return `${rounded === length ? '' : '≈'}${digits}"`;
}
