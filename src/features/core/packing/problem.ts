import { gcd, type Ticks } from '../length/ticks';
import type { Demand } from './types';

/** Plain bin packing in whole numbers. A kind is a distinct length, and kind 0 is the longest. */
export interface Problem {
  sizes: readonly number[];
  counts: readonly number[];
  capacity: number;
}

/** One board: the kind of each piece on it. */
export type Bin = readonly number[];

/**
 * A board of n pieces holds n - 1 kerfs, so adding one kerf to every piece and to the stock takes
 * the kerf out of the problem. `lengths` maps each kind back to its length.
 */
export function toProblem(
  demands: readonly Demand[],
  stock: Ticks,
  kerf: Ticks,
): { problem: Problem; lengths: Ticks[] } {
  const wanted = new Map<Ticks, number>();
  for (const { length, qty } of demands) wanted.set(length, (wanted.get(length) ?? 0) + qty);
  const lengths = [...wanted.keys()].sort((a, b) => b - a);
  const unit = lengths.reduce((divisor, length) => gcd(length + kerf, divisor), 0);
  const problem = {
    sizes: lengths.map((length) => (length + kerf) / unit),
    counts: lengths.map((length) => wanted.get(length)!),
    capacity: Math.floor((stock + kerf) / unit),
  };
  return { problem, lengths };
}

/** The first kind no longer than `room`, or `sizes.length` if none is. */
export function firstFitting(sizes: readonly number[], room: number): number {
  let low = 0;
  let high = sizes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sizes[middle]! > room) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function totalSize({ sizes, counts }: Problem): number {
  return sizes.reduce((sum, size, kind) => sum + size * counts[kind]!, 0);
}
