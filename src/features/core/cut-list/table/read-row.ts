import { FOOT } from '../../length/ticks';
import type { Cause } from '../causes';
import { joinLabels } from '../line/label';
import { doubt, faultOf, isDoubt, type Draft, type Option, type Reading, type Setting } from '../reading';
import { writeCut } from '../write-cut';
import { joinCells, measureIn } from './cells';
import type { ColumnRole, Table } from './header';
import { NO_QTY, quantityIn, readLengths } from './row-measures';
import { stockOf, type CellsOf } from './row-stock';

/** How a fix writes a length cell. The row is then a cut, whatever its other cells suggest. */
const CONFIRMED = /\d" x \d+(?: |$)/;
const SHORTEST_BOARD_SOLD = 6 * FOOT;

interface Quantities {
  choices: [choice: string, qty: number][];
  cause: Cause | null;
}

const ONE_PIECE: [string, number] = ['One piece', 1];

function readQuantities(cellsOf: CellsOf, { columns }: Table, own: number): Quantities {
  const written = cellsOf('quantity').map(quantityIn);
  if (written.includes(null)) return { choices: [], cause: 'bad-quantity' };
  const [first, second] = new Set([...(written as number[]), ...(own === NO_QTY ? [] : [own])]);
  if (first !== undefined && second === undefined) return { choices: [['As written', first]], cause: null };
  if (first !== undefined && second !== undefined) {
    return {
      choices: [
        ['First quantity', first],
        ['Second quantity', second],
      ],
      cause: 'which-quantity',
    };
  }
  if (columns.some(({ role }) => role === 'quantity'))
    return { choices: [ONE_PIECE], cause: 'empty-quantity' };

  // With no column for it, the quantity may be under a name we do not know, or in the label: `Legs (4)`.
  const others = [...cellsOf('other'), ...cellsOf('label'), ...cellsOf('notes')];
  const candidates = others.flatMap(
    (cell) => quantityIn(/\(\d+\)|\b[x×] ?\d+$/i.exec(cell)?.[0] ?? cell) ?? [],
  );
  const choices = candidates
    .slice(0, 2)
    .map((qty, index): [string, number] => [index === 0 ? 'First number' : 'Second number', qty]);
  return {
    choices: [...choices, ONE_PIECE],
    cause: candidates.some((qty) => qty !== 1) ? 'unnamed-quantity' : null,
  };
}

/** Too many cells, or too few with a number out of its place: a stray comma or a merged cell. */
function isRagged(cells: string[], cellsOf: CellsOf, { columns }: Table): boolean {
  if (cells.length >= columns.length) return cells.slice(columns.length).some(Boolean);
  const isMeasureMissing = columns
    .slice(cells.length)
    .some(({ role }) => role === 'width' || role === 'thickness');
  return isMeasureMissing || cellsOf('label').some(measureIn);
}

function rewriteRow(cells: string[], { columns, delimiter }: Table, measured: Draft): string {
  const length = writeCut(measured);
  const written = columns.map(({ role }, index) => {
    if (role === 'length') return length;
    return role === 'quantity' ? `${measured.qty}` : (cells[index] ?? '');
  });
  return joinCells([...written, ...cells.slice(columns.length)], delimiter);
}

/** The cut in one row of a table. */
export function readRow(cells: string[], table: Table, { stock, suspicion }: Setting): Reading {
  const cellsOf = (role: ColumnRole): string[] =>
    cells.filter((cell, index) => cell !== '' && table.columns[index]?.role === role);
  const lengths = readLengths(cells, table.columns);
  const measures = isDoubt(lengths) ? lengths.options : [{ choice: '', drafts: lengths }];
  const [likeliest] = measures[0]?.drafts ?? [];
  const rowStock = stockOf(cellsOf, likeliest?.material ?? null);
  if (!likeliest) return doubt(rowStock.cause ?? (isDoubt(lengths) ? lengths.cause : 'unread-length'));

  const quantities = readQuantities(cellsOf, table, likeliest.qty);
  const names = cellsOf('label').length > 0 ? cellsOf('label') : cellsOf('notes');
  const complete = (measured: Draft): Draft => ({
    ...measured,
    material: rowStock.material ?? measured.material,
    detail: rowStock.detail ?? measured.detail,
    label: joinLabels([...names, measured.label]),
  });

  const isPurchase =
    suspicion === 'shopping' && likeliest.length >= SHORTEST_BOARD_SOLD && likeliest.length % FOOT === 0;
  const oddity =
    rowStock.cause ?? (isRagged(cells, cellsOf, table) ? 'ragged-row' : isPurchase ? 'shopping' : null);
  const isConfirmed = cellsOf('length').every((cell) => CONFIRMED.test(cell));
  const cause = (isConfirmed ? null : oddity) ?? (isDoubt(lengths) ? lengths.cause : quantities.cause);
  if (cause === null) {
    const draft = complete({ ...likeliest, qty: quantities.choices[0]?.[1] ?? 1 });
    const fault = faultOf(draft, stock);
    return fault ? doubt(fault) : [draft];
  }

  const options = measures.flatMap(({ choice, drafts: [draft = likeliest] }) =>
    quantities.choices.map(([qtyChoice, qty]): Option => {
      const measured = { ...draft, qty };
      const choices = [choice, quantities.cause ? qtyChoice : ''].filter(Boolean).join(', ');
      return {
        choice: choices || 'Cut as written',
        drafts: [complete(measured)],
        row: rewriteRow(cells, table, measured),
      };
    }),
  );
  return doubt(cause, options);
}
