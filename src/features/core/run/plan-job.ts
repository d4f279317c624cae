import type { Board, JobInput, Plan } from '../model';
import { pack } from '../packing/pack';
import { cutBoards } from './cut-boards';
import { groupBy } from './group-by';
import { readJob, type JobReading, type Order } from './read-job';

type Totals = Pick<Plan, 'totalStock' | 'totalCut' | 'kerfLoss' | 'waste' | 'yieldPct'>;

function totalsOf(boards: Board[], { stockLength, kerf }: Order): Totals {
  const totalStock = boards.length * stockLength;
  const kerfLoss = boards.reduce((sum, board) => sum + board.kerfCount, 0) * kerf;
  const waste = boards.reduce((sum, board) => sum + board.offcut, 0);
  const totalCut = totalStock - kerfLoss - waste;
  return { totalStock, totalCut, kerfLoss, waste, yieldPct: Math.round((1000 * totalCut) / totalStock) / 10 };
}

function planOrder(order: Order): Plan {
  const { stockLength, kerf, boardsOnHand, cuts } = order;
  const materials = [...groupBy(cuts, (cut) => cut.material).values()];
  const packings = pack(materials, stockLength, kerf);
  const needed = packings.flatMap(({ patterns }, index) =>
    cutBoards(patterns, materials[index] ?? [], order),
  );
  // Boards on hand are the first of the full plan, so buying the shortage always finishes the job.
  const boards = needed.slice(0, boardsOnHand ?? needed.length);
  return {
    stockLength,
    kerf,
    boardsOnHand,
    pieceCount: cuts.reduce((sum, cut) => sum + cut.qty, 0),
    boardsNeeded: needed.length,
    provedFewest: packings.every((packing) => packing.provedFewest),
    ...totalsOf(boards, order),
    boards,
    unplaced: needed.slice(boards.length).flatMap((board) => board.pieces),
  };
}

/** From the text as typed to a finished plan: what the Run button does. */
export function planJob(input: JobInput): JobReading & { plan: Plan | null } {
  const reading = readJob(input);
  return { ...reading, plan: reading.order && planOrder(reading.order) };
}
