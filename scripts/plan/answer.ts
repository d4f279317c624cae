import { toInches } from '../../src/features/core/length/ticks';
import type { JobInput, Piece, Plan } from '../../src/features/core/model';
import { planJob } from '../../src/features/core/run/plan-job';

/** One line of `--batch` input. Fields are as typed, and a missing one is blank. */
export type BatchJob = Partial<Record<keyof JobInput, string | number | null>>;

const inchesOrNull = (length: number | null): number | null => (length === null ? null : toInches(length));
const pieceInInches = (piece: Piece): object => ({ ...piece, length: toInches(piece.length) });

function planInInches(plan: Plan): object {
  return {
    boardsNeeded: plan.boardsNeeded,
    provedFewest: plan.provedFewest,
    totalStock: toInches(plan.totalStock),
    totalCut: toInches(plan.totalCut),
    kerfLoss: toInches(plan.kerfLoss),
    waste: toInches(plan.waste),
    yieldPct: plan.yieldPct,
    boards: plan.boards.map((board) => ({
      ...board,
      pieces: board.pieces.map(pieceInInches),
      offcut: toInches(board.offcut),
    })),
    unplaced: plan.unplaced.map(pieceInInches),
  };
}

/** One line of `--batch` output, with lengths in inches. `now` is the engine's clock, in milliseconds. */
export function answer(job: BatchJob, now: () => number): string {
  const typed = (field: keyof JobInput): string => String(job[field] ?? '');
  const started = now();
  const { errors, stockLength, kerf, list, plan } = planJob({
    stock: typed('stock'),
    kerf: typed('kerf'),
    boardsOnHand: typed('boardsOnHand'),
    list: typed('list'),
  });
  const ms = now() - started;
  return JSON.stringify({
    errors,
    stockLength: inchesOrNull(stockLength),
    kerf: inchesOrNull(kerf),
    cuts: list.cuts.map(pieceInInches),
    run: plan && planInInches(plan),
    ms,
  });
}
