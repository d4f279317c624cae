import { Pile } from './pile';
import { problemOf, sum, type Bin, type Problem } from './problem';
import type { Mix } from './relax';

/**
 * Rounds sizes up into about `groups` sizes, few enough for `relax`. Groups are narrow where pieces are
 * many, so each adds about the same length. Any layout of the result has room for the true pieces.
 */
export function coarsen({ sizes, counts, capacity }: Problem, groups: number): Problem {
  let groupSize = sizes[0]!;
  let groupCount = 0;
  const mostAdded = (sum(counts) * (groupSize - sizes[sizes.length - 1]!)) / (groups * groups);
  const rounded = sizes.map((size, kind) => {
    groupCount += counts[kind]!;
    if (groupCount * (groupSize - size) > mostAdded) {
      groupSize = size;
      groupCount = counts[kind]!;
    }
    return groupSize;
  });
  return problemOf(rounded, capacity, counts);
}

/** Cuts the whole boards of `mix`, with the longest piece that fits in each place. */
export function roundDown(problem: Problem, mix: Mix): { whole: Bin[]; rest: Problem } {
  const pile = new Pile(problem);
  const whole: Bin[] = [];
  for (const { bin: places, uses } of mix) {
    for (let copies = Math.floor(uses + 1e-6); copies > 0; copies -= 1) {
      const bin: number[] = [];
      for (const place of places) {
        const kind = pile.longestFitting(place, 0);
        if (kind === pile.sizes.length) continue;
        pile.left[kind]! -= 1;
        bin.push(pile.sizes[kind]!);
      }
      if (bin.length === 0) break;
      whole.push(bin);
    }
  }
  return { whole, rest: pile.rest() };
}
