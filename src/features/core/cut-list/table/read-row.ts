import type { Cause } from '../causes';
import { joinLabels } from '../line/label';
import { doubt, faultOf, isDoubt, type Draft, type Option, type Reading, type Setting } from '../reading';
import { isBoardLength } from '../sizes';
import { writeCut } from '../write-cut';
import { joinCells, measureIn } from './cells';
import type { Table } from './header';
import { rowOf, type Row } from './row';
import { NO_QTY, readLength } from './row-length';
import { readQuantities } from './row-quantity';
import { stockOf, type RowStock } from './row-stock';

/** How a fix writes a length cell. The row is then a cut, whatever its other cells suggest. */
const CONFIRMED = /\d" x \d+(?: |$)/;

const TOTAL = /(?:^|\t)[*_ ]*(?:grand |sub-?)?(?:totals?|sum)\b/i;

/** Too many cells, or too few with a number out of its place: a stray comma or a merged cell. */
function isRagged(cells: string[], row: Row, { columns }: Table): boolean {
  if (cells.length >= columns.length)
    return cells.length > columns.length && cells.slice(columns.length).some(Boolean);
  const isMeasureMissing = columns
    .slice(cells.length)
    .some(({ role }) => role === 'width' || role === 'thickness');
  return isMeasureMissing || (row.label?.some(measureIn) ?? false);
}

function rewriteRow(cells: string[], { columns, delimiter }: Table, measured: Draft): string {
  const lengthIndex = columns.findIndex(({ role }) => role === 'length');
  const written = columns.map(({ role }, index) => {
    if (role === 'length') return index === lengthIndex ? writeCut(measured) : '';
    return role === 'quantity' ? `${measured.qty}` : (cells[index] ?? '');
  });
  return joinCells([...written, ...cells.slice(columns.length)], delimiter);
}

/** What the length cell gave, with the quantity, material and label of the other cells. */
function complete({ length, material, detail, label }: Draft, qty: number, row: Row, stock: RowStock): Draft {
  const names = row.label ?? row.notes;
  return {
    length,
    qty,
    material: stock.material ?? material,
    detail: stock.detail ?? detail,
    label: names ? joinLabels([names.join(' '), label]) : label,
  };
}

/** The cut in one row of a table. */
export function readRow(
  cells: string[],
  table: Table,
  setting: Setting,
  known: Map<string, RowStock>,
): Reading {
  const row = rowOf(cells, table);
  const length = readLength(cells, table.columns, row.unit?.[0]);
  const lengthCause = isDoubt(length) ? length.cause : null;
  const likeliest = (isDoubt(length) ? length.options[0]?.drafts : length)?.[0];
  const stock = stockOf(row, likeliest?.material ?? null, known);
  const stockCause = TOTAL.test(cells.join('\t')) ? 'summary' : stock.cause;
  if (!likeliest) return doubt(stockCause ?? lengthCause ?? 'unread-length');

  const quantities = readQuantities(row, table, likeliest.qty === NO_QTY ? null : likeliest.qty);
  let oddity: Cause | null = stockCause ?? (isRagged(cells, row, table) ? 'ragged-row' : null);
  if (setting.suspicion === 'shopping' && isBoardLength(likeliest.length)) oddity ??= 'shopping';
  if (oddity && row.length?.every((cell) => CONFIRMED.test(cell))) oddity = null;
  const cause = oddity ?? lengthCause ?? quantities.cause;
  if (cause === null) {
    const draft = complete(likeliest, quantities.choices[0]?.qty ?? 1, row, stock);
    const fault = faultOf(draft, setting.stock);
    return fault ? doubt(fault) : [draft];
  }

  // Two lengths with two quantities are two tables side by side, and any one reading would lose a cut.
  if (lengthCause === 'two-lengths' && quantities.cause === 'which-quantity') return doubt('ragged-row');
  const lengths = isDoubt(length) ? length.options : [{ choice: '', drafts: length }];
  const options = lengths.flatMap(({ choice, drafts: [draft = likeliest] }) =>
    quantities.choices.map(({ choice: qtyChoice, qty }): Option => ({
      choice: [choice, quantities.cause && qtyChoice].filter(Boolean).join(', ') || 'Cut as written',
      drafts: [complete(draft, qty, row, stock)],
      row: rewriteRow(cells, table, { ...draft, qty }),
    })),
  );
  return doubt(cause, options);
}
