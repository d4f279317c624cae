import { formatExact } from '../length/format';
import { FOOT, INCH, type Ticks } from '../length/ticks';

const BOARD_WIDTHS = [2, 3, 4, 6, 8, 10, 12];

/** Nominal widths by nominal thickness. */
const LUMBER_SIZES = new Map([
  [1, [...BOARD_WIDTHS, 5]],
  [1.25, BOARD_WIDTHS],
  [2, BOARD_WIDTHS],
  [4, [4, 6, 8, 10, 12]],
  [6, [6, 8]],
]);

/** What a board measures once it is planed, and the figure it is sold by. */
// prettier-ignore
const NOMINAL = new Map([
  [0.75, 1], [1.5, 2], [2.5, 3], [3.5, 4], [5.5, 6], [7.25, 8], [9.25, 10], [11.25, 12],
]);

/** Anything wider is a panel. */
export const WIDEST_BOARD = 12;

/** Lumber is sold in whole feet, from the shortest of these to the longest. */
const SHORTEST_BOARD_FEET = 6;
export const LONGEST_BOARD_FEET = 24;

export const isBoardLength = (length: Ticks): boolean =>
  length % FOOT === 0 && length >= SHORTEST_BOARD_FEET * FOOT;

export const isLumberSize = (thickness: number, width: number): boolean =>
  LUMBER_SIZES.get(thickness)?.includes(width) ?? false;

/** `2x4`, for 2 by 4 or for the 1 1/2 by 3 1/2 that it measures. Null if no lumber has that size. */
export function lumberName(thickness: number, width: number): string | null {
  if (isLumberSize(thickness, width)) return `${thickness === 1.25 ? '5/4' : thickness}x${width}`;
  const [soldThickness = 0, soldWidth = 0] = [NOMINAL.get(thickness), NOMINAL.get(width)];
  return isLumberSize(soldThickness, soldWidth) ? `${soldThickness}x${soldWidth}` : null;
}

export const formatInches = (inches: number): string => formatExact(Math.round(inches * INCH), 'fraction');

/** The material that a thickness and a width name: a lumber size, or else `3/4" x 2"`. */
export function sectionName(first: number, second: number): string {
  const [thickness, width] = [Math.min(first, second), Math.max(first, second)];
  const isWhole = Number.isInteger(thickness) && Number.isInteger(width);
  const measured = isWhole ? `${thickness}x${width}` : `${formatInches(thickness)} x ${formatInches(width)}`;
  return lumberName(thickness, width) ?? measured;
}

export const widthName = (width: number): string => `${formatInches(width)} wide`;
