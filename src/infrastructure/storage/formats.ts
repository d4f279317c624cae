import * as z from 'zod/mini';

import type { Job, Piece, Run, Settings } from '@/features/core/model';

const VERSION = 1;

export interface Format<Value> {
  write(value: Value): string;
  /** Throws on anything but a valid record of this version. */
  read(text: string): Value;
}

const isWhole = (value: unknown): boolean => Number.isSafeInteger(value) && (value as number) >= 0;
const whole = z.custom<number>(isWhole);
const time = z.iso.datetime();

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

type PieceRow = [length: number, label: string | null, lineNo: number];
type BoardRow = [material: number, kerfCount: number, offcut: number, pieces: number[]];

// A job's runs can hold 100,000 numbers. Plain checks read them several times faster than a schema for each.
const isWholes = (values: unknown): boolean => Array.isArray(values) && values.every(isWhole);
const isPieceRow = (row: unknown[]): boolean =>
  row.length === 3 && isWhole(row[0]) && (row[1] === null || typeof row[1] === 'string') && isWhole(row[2]);
const isBoardRow = (row: unknown[]): boolean =>
  row.length === 4 && isWhole(row[0]) && isWhole(row[1]) && isWhole(row[2]) && isWholes(row[3]);

const wholes = z.custom<number[]>(isWholes);
const tableOf = <Row>(isRow: (row: unknown[]) => boolean): z.ZodMiniType<Row[]> =>
  z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every((row) => Array.isArray(row) && isRow(row)));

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
    materials: z.array(z.nullable(z.string())),
    pieces: tableOf<PieceRow>(isPieceRow),
    boards: tableOf<BoardRow>(isBoardRow),
    unplaced: wholes,
    cutBoards: wholes,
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
