import { readCutList } from '../cut-list/read-cut-list';
import type { Cut, CutList } from '../cut-list/types';
import { readLengthField, refuse, type FieldReading } from '../length/fields';
import type { Ticks } from '../length/ticks';
import type { JobInput } from '../model';

export interface InputError {
  field: keyof JobInput;
  lineNo: number | null;
  message: string;
}

/** A job with no errors, ready to plan. */
export interface Order {
  stockLength: Ticks;
  kerf: Ticks;
  boardsOnHand: number | null;
  cuts: Cut[];
}

export interface JobReading {
  stockLength: Ticks | null;
  kerf: Ticks | null;
  list: CutList;
  errors: InputError[];
  order: Order | null;
}

function readBoardsOnHand(typed: string, cuts: Cut[]): FieldReading<number | null> {
  const text = typed.trim();
  if (text === '') return { value: null, error: null };
  const count = /^\d+$/.test(text) ? Number(text) : 0;
  if (count < 1 || count > 999) return refuse('Enter a whole number from 1 to 999, or leave it blank.');
  const materials = new Set(cuts.map((cut) => cut.material)).size;
  if (materials > 1) {
    return refuse(`Boards on hand counts one material, and this list has ${materials}. Leave it blank.`);
  }
  return { value: count, error: null };
}

export const readList = ({ list, stock }: Pick<JobInput, 'list' | 'stock'>): CutList =>
  readCutList(list, readLengthField('stock', stock).value);

/** Reading the list is the slow part, so a caller that has it already can pass it in. */
export function readJob(input: JobInput, list: CutList = readList(input)): JobReading {
  const stock = readLengthField('stock', input.stock);
  const kerf = readLengthField('kerf', input.kerf);
  const onHand = readBoardsOnHand(input.boardsOnHand, list.cuts);

  const errors: InputError[] = [];
  const report = (field: keyof JobInput, message: string | null, lineNo: number | null = null): void => {
    if (message !== null) errors.push({ field, lineNo, message });
  };
  report('stock', stock.error);
  report('kerf', kerf.error);
  report('boardsOnHand', onHand.error);
  report('list', list.limitError);
  for (const line of list.lines) if (line.type === 'error') report('list', line.message, line.lineNo);
  if (list.cuts.length === 0 && !errors.some(({ field }) => field === 'list')) {
    report('list', 'The cut list has no cuts yet.');
  }

  const order =
    errors.length === 0 && stock.value !== null && kerf.value !== null
      ? { stockLength: stock.value, kerf: kerf.value, boardsOnHand: onHand.value, cuts: list.cuts }
      : null;
  return { stockLength: stock.value, kerf: kerf.value, list, errors, order };
}
