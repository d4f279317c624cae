import type { Budget } from './budget';

/** Gives a whole number from 0 to `below` - 1. */
export type Random = (below: number) => number;

/** Xorshift, in 32-bit integers only, so that a seed gives the same numbers on every engine. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return (below) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) % below;
  };
}

/** Moves up to `most` items, drawn at random, to the front. Returns how many. */
export function drawToFront<Item>(items: Item[], most: number, random: Random, budget: Budget): number {
  if (items.length <= most) return items.length;
  for (let place = 0; place < most; place += 1) {
    const drawn = place + random(items.length - place);
    const item = items[drawn]!;
    items[drawn] = items[place]!;
    items[place] = item;
  }
  budget.spend(6 * most);
  return most;
}
