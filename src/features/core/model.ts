import type { DisplayMode } from './length/format';
import { INCH, type Ticks } from './length/ticks';

export const MAX_RUNS = 20;

/** What a plan is made from, as typed: errors and all. */
export interface JobInput {
  stock: string;
  kerf: string;
  boardsOnHand: string;
  list: string;
}

export interface Job extends JobInput {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Kept here so that the Jobs list reads no runs. */
  lastRun: Pick<Run, 'number' | 'boardsNeeded' | 'yieldPct'> | null;
}

export interface Piece {
  length: Ticks;
  label: string | null;
  lineNo: number;
}

export interface Board {
  material: string | null;
  pieces: Piece[];
  kerfCount: number;
  offcut: Ticks;
}

export interface Plan {
  stockLength: Ticks;
  kerf: Ticks;
  boardsOnHand: number | null;
  pieceCount: number;
  boardsNeeded: number;
  provedFewest: boolean;
  totalStock: Ticks;
  totalCut: Ticks;
  kerfLoss: Ticks;
  waste: Ticks;
  yieldPct: number;
  boards: Board[];
  unplaced: Piece[];
}

export interface Run extends Plan {
  id: string;
  jobId: string;
  /** Counts up within a job, so the order holds whatever the phone's clock does. */
  number: number;
  createdAt: string;
  cutListText: string;
  /** Positions in `boards` of those marked cut. */
  cutBoards: number[];
}

export interface Settings {
  defaultStock: Ticks;
  defaultKerf: Ticks;
  displayMode: DisplayMode;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultStock: 96 * INCH,
  defaultKerf: INCH / 8,
  displayMode: 'fraction',
};
