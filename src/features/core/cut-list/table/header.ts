import { DELIMITERS, splitCells } from './cells';
import { readColumn, type Column } from './columns';

export interface Table {
  delimiter: string;
  columns: Column[];
}

/** Spares most lines the work of being split. */
const MAY_BE_HEADER = /len|lgth|lng|long|size|dim|measure|cut|inch|feet|\blg?\b/i;

/** Leaves the columns that the length is read from with the role `length`. False if there are none. */
function settleLength(columns: Column[]): boolean {
  const lengths = columns.filter(({ role }) => role === 'length');
  if (lengths.some(({ unit }) => unit !== 'metric')) {
    for (const column of lengths) if (column.unit === 'metric') column.role = 'ignored';
  }
  const fallback = lengths.length === 0 ? columns.filter(({ role }) => role === 'size').pop() : undefined;
  if (fallback) fallback.role = 'length';
  return lengths.length > 0 || fallback !== undefined;
}

/** The table that this line heads, if it names a length column and holds no values. */
export function readHeader(raw: string): Table | null {
  if (/^\d/.test(raw) || !MAY_BE_HEADER.test(raw) || /\d["'″”]|\d *[x×@/] *\d/i.test(raw)) return null;
  for (const delimiter of DELIMITERS) {
    const cells = raw.includes(delimiter) ? splitCells(raw, delimiter) : null;
    if (!cells || cells.length < 2 || cells.some((cell) => /^[\d.]/.test(cell))) continue;
    const columns = cells.map(readColumn);
    const known = columns.filter(({ role }) => role !== 'other' && role !== 'ignored');
    const isPlainLength = cells.some((cell) => /^length\b/i.test(cell));
    if ((known.length > 1 || isPlainLength) && settleLength(columns)) return { delimiter, columns };
  }
  // `Length (ft)` or `Qty Length`, over lines that have no columns.
  const column = readColumn(raw);
  const isLone =
    column.role === 'length' &&
    !/\d/.test(raw) &&
    (column.unit !== 'in' || /^\W*(?:len|qty|quantity|part)/i.test(raw));
  return isLone ? { delimiter: '\t', columns: [column] } : null;
}
