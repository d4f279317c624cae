import { bestSwap, type Board, type RoomCost } from './best-swap';
import type { Budget } from './budget';
import { LoosePieces, sizesOf } from './loose-pieces';
import { Offers, type Priced } from './offers';
import { sum, totalSize, type Bin, type Problem } from './problem';
import { drawToFront, seededRandom } from './random';

export interface Style {
  /** How many boards are broken up into loose pieces, to be put back on one fewer. */
  brokenUp: number;
  /** How much dearer, inch for inch, a piece as long as the board starts out than a tiny one. */
  longFirst: number;
  roomWeight: number;
  /** The share of its length that a stuck piece's price rises by, on average. */
  priceRise: number;
}

/** Settles most lists at once. */
export const GENTLE: Style = { brokenUp: 3, longFirst: 0.3, roomWeight: 0.15, priceRise: 0.01 };
/** Slower, and better where boards must fill with almost no room to spare. */
export const BOLD: Style = { brokenUp: 4, longFirst: 3, roomWeight: 0.6, priceRise: 0.02 };

/** The most pieces of one board that are tried for a swap. */
const MOST_MOVABLE = 7;
/** Prices rise when this many boards in a row, or all of them, have had no swap. */
const PATIENCE = 80;

/** Takes the emptiest `count` out of `boards`, leaving at least one, and returns their pieces. */
function breakUpEmptiest(boards: Board[], count: number, budget: Budget): Priced[] {
  const broken: Board[] = [];
  while (broken.length < count && boards.length > 1) {
    let emptiest = 0;
    for (let at = 1; at < boards.length; at += 1)
      if (boards[at]!.room > boards[emptiest]!.room) emptiest = at;
    broken.push(...boards.splice(emptiest, 1));
    budget.spend(3 * boards.length);
  }
  return broken.flatMap((board) => board.pieces);
}

/**
 * Takes boards out of `start` until `goal` are left or the budget runs out.
 *
 * A local search after Buljubašić and Vasquez: break up the emptiest boards, then swap their pieces
 * with those on the others until what is loose fits on one board fewer. Swaps go by price, and a size
 * that stays loose grows dearer until some board takes it, so the hard pieces get placed first.
 */
export function swapSearch(
  problem: Problem,
  start: Bin[],
  goal: number,
  style: Style,
  budget: Budget,
): Bin[] {
  if (start.length <= goal || budget.left <= 0) return start;
  const { sizes, capacity } = problem;
  const total = totalSize(problem);
  const random = seededRandom(start.length);
  const offers = new Offers(capacity);
  const priced = new Map<number, Priced>();
  for (const size of sizes) {
    const share = size / capacity;
    priced.set(size, { size, price: share * (1 + style.longFirst * share) });
  }
  budget.spend(200 + 12 * sizes.length);
  let turn = 0;

  function boardOf(bin: Bin): Board {
    budget.spend(20 + 8 * bin.length);
    return { pieces: bin.map((size) => priced.get(size)!), room: capacity - sum(bin) };
  }

  /** Goes round the boards until one makes a swap. False if patience runs out first. */
  function swapOnce(boards: Board[], loose: LoosePieces, roomCost: RoomCost): boolean {
    loose.offerTo(offers);
    for (let tries = Math.min(PATIENCE, boards.length); tries > 0; tries -= 1) {
      turn = (turn + 1) % boards.length;
      const board = boards[turn]!;
      const movable = drawToFront(board.pieces, MOST_MOVABLE, random, budget);
      const swap = bestSwap(board, movable, offers, roomCost, budget);
      if (!swap) continue;
      boards[turn] = loose.swapWith(board, swap);
      return true;
    }
    return false;
  }

  /** The same pieces on `target` boards or fewer, or null if the budget runs out first. */
  function shrink(from: readonly Board[], target: number): Board[] | null {
    const boards = from.slice();
    const loose = new LoosePieces(breakUpEmptiest(boards, style.brokenUp, budget), random, budget);
    const meanRoom = capacity - total / target;
    const roomCost = { weight: style.roomWeight, knee: capacity / 500 + 3 * meanRoom };
    while (budget.left > 0) {
      const last = loose.packOn(target - boards.length, capacity);
      if (last) return boards.concat(last.map(boardOf));
      while (budget.left > 0 && !swapOnce(boards, loose, roomCost))
        loose.raisePrices(style.priceRise / capacity);
    }
    return null;
  }

  let best = start.map(boardOf);
  while (best.length > goal && budget.left > 0) best = shrink(best, best.length - 1) ?? best;
  return best.length < start.length ? best.map((board) => sizesOf(board.pieces)) : start;
}
