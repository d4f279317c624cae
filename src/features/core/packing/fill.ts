import { Budget } from './budget';
import { Pile } from './pile';
import type { Bin, Problem } from './problem';

export interface Effort {
  /** How many other fills to try on a board after the first. */
  retries: number;
  /** A fill that leaves no more room than this needs no retry. */
  goodRoom: number;
  budget: Budget;
}

/** The kinds on the fullest board found that holds the longest piece left: a depth-first search. */
function fullestBoard(pile: Pile, { retries, goodRoom, budget }: Effort): number[] {
  const { sizes, left } = pile;
  const none = sizes.length;
  const shortest = sizes[none - 1]!;
  const path: number[] = [];
  let depth = 0;
  let room = pile.capacity;
  let best: number[] = [];
  let bestRoom = room;
  let steps = 0;
  for (let kind = pile.firstLeft(0), retry = 0; kind < none; retry += 1) {
    while (kind < none) {
      const size = sizes[kind]!;
      for (let copies = left[kind]!; copies > 0 && size <= room; copies -= 1) {
        path[depth++] = kind;
        room -= size;
        steps += 2;
      }
      kind = room < shortest ? none : pile.longestFitting(room, kind + 1);
      steps += 14;
    }
    if (room < bestRoom) {
      bestRoom = room;
      best = path.slice(0, depth);
      steps += depth;
    }
    if (bestRoom <= goodRoom || retry === retries || steps > budget.left) break;

    // A shorter piece in the last place fills more only if it leaves room for another after it.
    for (let reserved = shortest; kind === none && depth > 1; reserved = 0) {
      const dropped = path[--depth]!;
      room += sizes[dropped]!;
      if (room - reserved >= shortest) kind = pile.longestFitting(room - reserved, dropped + 1);
      steps += 10;
    }
  }
  budget.spend(steps);
  return best;
}

/** Fills one board at a time, and cuts each fill as many times as the pieces allow. */
export function fill(problem: Problem, effort: Effort): Bin[] {
  const pile = new Pile(problem);
  const { sizes, left } = pile;
  const bins: Bin[] = [];
  while (pile.firstLeft(0) < sizes.length) {
    const kinds = fullestBoard(pile, effort);
    const bin = kinds.map((kind) => sizes[kind]!);
    // Takes the pieces for one board after another until some run short, then puts the last lot back.
    let isShort = false;
    while (!isShort) {
      for (const kind of kinds) if (--left[kind]! < 0) isShort = true;
      if (!isShort) bins.push(bin);
      effort.budget.spend(15 + 4 * kinds.length);
    }
    for (const kind of kinds) left[kind]! += 1;
  }
  return bins;
}

/**
 * First-fit decreasing. Filling one board at a time with the longest piece that fits gives the same
 * boards, in the same order, as offering each piece to every open board, and takes far less time.
 */
export function firstFit(problem: Problem): Bin[] {
  return fill(problem, { retries: 0, goodRoom: 0, budget: new Budget(0) });
}
