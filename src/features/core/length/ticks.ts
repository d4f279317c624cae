/** A length as a whole number of ticks, so that sums and fits are exact. */
export type Ticks = number;

/** 1/1024 inch split in 375: thousandths and thirds are whole too, and 1,200" fits in 31 bits. */
export const INCH: Ticks = 384_000;
export const FOOT: Ticks = 12 * INCH;
/** Not a whole number: round after multiplying. */
export const MILLIMETRE = INCH / 25.4;

export const toInches = (length: Ticks): number => length / INCH;

export function gcd(a: number, b: number): number {
  return b === 0 ? a : gcd(b, a % b);
}
