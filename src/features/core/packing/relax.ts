import type { Budget } from './budget';
import { Knapsack } from './knapsack';
import { firstFitting, type Bin, type Problem } from './problem';
import { Simplex, type Column } from './simplex';

/** The worth of one board, when prices are made whole numbers. */
const BOARD = 2 ** 30;
/** A way of cutting must be worth more than this to be of use. */
const USEFUL = BOARD + 2 ** 10;
/** A mix this far under the bound cannot raise it, and has room enough to be rounded. */
const WELL_UNDER = 0.3;

/** Ways of cutting, each with the number of boards to cut that way, which need not be whole. */
export type Mix = { bin: Bin; uses: number }[];

function columnOf(bin: Bin, sizes: readonly number[]): Column {
  const copies = new Map<number, number>();
  for (const size of bin) copies.set(size, (copies.get(size) ?? 0) + 1);
  return { kinds: [...copies.keys()].map((size) => firstFitting(sizes, size)), copies: [...copies.values()] };
}

/**
 * Gilmore and Gomory's column generation, starting from the boards of `layout`. It raises `knownBound`
 * if it can, and stops early if that proves `layout` best.
 *
 * The proof does not lean on the simplex. Give each piece any whole worth: if no board can hold more
 * than W, the list takes at least its total worth over W. Both are sums of whole numbers under 2^53.
 */
export function relax(
  problem: Problem,
  layout: readonly Bin[],
  knownBound: number,
  budget: Budget,
): { mix: Mix; bound: number } {
  const { sizes, counts, capacity } = problem;
  const kinds = sizes.length;
  const perBoard = sizes.map((size, kind) => Math.min(counts[kind]!, Math.floor(capacity / size)));
  const simplex = new Simplex(counts, perBoard);
  const knapsack = new Knapsack(problem);
  const { prices, uses, basis } = simplex;
  const worths = new Int32Array(kinds);
  budget.spend(300 + 80 * kinds);

  function offer(bin: Bin): boolean {
    budget.spend(80 + 25 * bin.length);
    return simplex.offer(columnOf(bin, sizes), budget);
  }
  for (const bin of new Set(layout)) if (budget.left > 0) offer(bin);

  let bound = knownBound;
  while (budget.left > 0 && bound < layout.length) {
    let boards = 0;
    let totalWorth = 0;
    for (let kind = 0; kind < kinds; kind += 1) {
      const price = prices[kind]!;
      boards += uses[kind]!;
      worths[kind] = price > 1 ? BOARD : price > 0 ? price * BOARD : 0;
      totalWorth += worths[kind]! * counts[kind]!;
    }
    budget.spend(30 + 4 * kinds);
    if (boards < bound - WELL_UNDER) break;

    // Looking for a better column is worth about as long as it takes to bring one in.
    const dearest = knapsack.dearest(worths, USEFUL, 200 + (kinds * kinds) / 2, budget);
    if (dearest.isCertain) bound = Math.max(bound, Math.ceil(totalWorth / dearest.worth));
    if (!offer(dearest.sizes)) break;
  }

  const mix = basis.map((column, place) => ({
    bin: column.kinds.flatMap((kind, at) => new Array<number>(column.copies[at]!).fill(sizes[kind]!)),
    uses: uses[place]!,
  }));
  return { mix, bound };
}
