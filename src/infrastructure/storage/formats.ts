import * as z from 'zod/mini';

import type { Job, Piece, Run, Settings } from '@/features/core/model';

const VERSION = 1;

export interface Format<Value> {
  write(value: Value): string;
  /** Throws on anything but a valid record of this version. */
  read(text: string): Value;
}

const whole = z.int().check(z.minimum(0));
const time = z.iso.datetime();
const name = z.nullable(z.string());

function formatOf<Value>(schema: z.ZodMiniType<Value>): Format<Value> {
  const record = z.object({ version: z.literal(VERSION), data: schema });
  return {
    write: (data) => JSON.stringify({ version: VERSION, data }),
    read: (text) => record.parse(JSON.parse(text)).data,
  };
}

export const settingsFormat = formatOf<Settings>(
  z.object({ defaultStock: whole, defaultKerf: whole, displayMode: z.enum(['fraction', 'decimal']) }),
);

export const jobFormat = formatOf<Job>(
  z.object({
    id: z.string(),
    name: z.string(),
    stock: z.string(),
    kerf: z.string(),
    boardsOnHand: z.string(),
    list: z.string(),
    createdAt: time,
    updatedAt: time,
    lastRun: z.nullable(z.object({ number: whole, boardsNeeded: whole, yieldPct: z.number() })),
  }),
);

/** A run lists each piece and material once, and its boards name them by position. */
const compactRun = formatOf(
  z.object({
    id: z.string(),
    jobId: z.string(),
    number: whole,
    createdAt: time,
    cutListText: z.string(),
    stockLength: whole,
    kerf: whole,
    boardsOnHand: z.nullable(whole),
    pieceCount: whole,
    boardsNeeded: whole,
    provedFewest: z.boolean(),
    totalStock: whole,
    totalCut: whole,
    kerfLoss: whole,
    waste: whole,
    yieldPct: z.number(),
    materials: z.array(name),
    pieces: z.array(z.tuple([whole, name, whole])),
    boards: z.array(z.tuple([whole, whole, whole, z.array(z.number())])),
    unplaced: z.array(z.number()),
    cutBoards: z.array(whole),
  }),
);

function positionIn<Item>(table: Map<Item, number>, item: Item): number {
  const position = table.get(item) ?? table.size;
  table.set(item, position);
  return position;
}

function itemAt<Item>(table: Item[], position: number): Item {
  const item = table[position];
  if (item === undefined) throw new Error(`The run has no entry ${position}.`);
  return item;
}

export const runFormat: Format<Run> = {
  write(run) {
    const materials = new Map<string | null, number>();
    const pieces = new Map<Piece, number>();
    const positions = (some: Piece[]): number[] => some.map((piece) => positionIn(pieces, piece));
    return compactRun.write({
      ...run,
      boards: run.boards.map((board) => [
        positionIn(materials, board.material),
        board.kerfCount,
        board.offcut,
        positions(board.pieces),
      ]),
      unplaced: positions(run.unplaced),
      // Last, since the lines above fill the tables.
      materials: [...materials.keys()],
      pieces: [...pieces.keys()].map(({ length, label, lineNo }) => [length, label, lineNo]),
    });
  },
  read(text) {
    const { materials, pieces, ...run } = compactRun.read(text);
    const table = pieces.map(([length, label, lineNo]) => ({ length, label, lineNo }));
    const piecesAt = (positions: number[]): Piece[] => positions.map((position) => itemAt(table, position));
    return {
      ...run,
      boards: run.boards.map(([material, kerfCount, offcut, positions]) => ({
        material: itemAt(materials, material),
        pieces: piecesAt(positions),
        kerfCount,
        offcut,
      })),
      unplaced: piecesAt(run.unplaced),
    };
  },
};
