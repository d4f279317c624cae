import type { Ticks } from '../length/ticks';
import type { Demand, Pattern } from './types';

/** Throws unless each piece is cut exactly once and no board is empty or overfull. */
export function checkLayout(
  patterns: readonly Pattern[],
  demands: readonly Demand[],
  stock: Ticks,
  kerf: Ticks,
): void {
  const uncut = new Map<Ticks, number>();
  for (const { length, qty } of demands) uncut.set(length, (uncut.get(length) ?? 0) + qty);
  for (const { lengths, count } of patterns) {
    let used = -kerf;
    for (const length of lengths) {
      used += length + kerf;
      uncut.set(length, (uncut.get(length) ?? 0) - count);
    }
    if (lengths.length === 0 || used > stock) throw new Error('The layout has an empty or overfull board.');
  }
  for (const qty of uncut.values()) if (qty !== 0) throw new Error('The layout lost or invented a piece.');
}
