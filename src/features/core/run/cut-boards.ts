import type { Cut } from '../cut-list/types';
import type { Ticks } from '../length/ticks';
import type { Board, Piece } from '../model';
import type { Pattern } from '../packing/types';
import type { Order } from './read-job';

/** Deals out each length's pieces in the list's order, so boards with the same labels stay together. */
function pieceDealer(cuts: Cut[]): (length: Ticks) => Piece {
  const stacks = new Map<Ticks, Piece[]>();
  for (const { length, qty, label, lineNo } of [...cuts].reverse()) {
    const stack = stacks.get(length) ?? [];
    const piece = { length, label, lineNo };
    for (let copy = 0; copy < qty; copy += 1) stack.push(piece);
    stacks.set(length, stack);
  }
  return (length) => {
    const piece = stacks.get(length)?.pop();
    if (!piece) throw new Error(`The layout has a piece of ${length} ticks that the list does not.`);
    return piece;
  };
}

/** The boards of one material, with the list's pieces on them. */
export function cutBoards(patterns: Pattern[], cuts: Cut[], { stockLength, kerf }: Order): Board[] {
  const material = cuts[0]?.material ?? null;
  const deal = pieceDealer(cuts);
  const boards: Board[] = [];
  for (const { lengths, count } of patterns) {
    const kerfsBetween = lengths.length - 1;
    const left = lengths.reduce((rest, length) => rest - length, stockLength) - kerfsBetween * kerf;
    // The last kerf counts only if some offcut remains after it.
    const lastKerf = left > kerf ? 1 : 0;
    const kerfCount = kerfsBetween + lastKerf;
    const offcut = left - lastKerf * kerf;
    for (let copy = 0; copy < count; copy += 1) {
      boards.push({ material, pieces: lengths.map(deal), kerfCount, offcut });
    }
  }
  return boards;
}
