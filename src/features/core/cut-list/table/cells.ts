import Papa from 'papaparse';
import { normalise } from '../../length/normalise';
import { scanLength, type ScannedLength } from '../../length/scan-length';

/** Columns lined up with spaces, as in a plain-text table. */
export const SPACES = '  ';
export const DELIMITERS = ['\t', '|', ';', ',', SPACES];

/** `1,125` could also be in thousands. */
const DECIMAL_COMMA = /^(?!1,[012]\d\d\b)(\d+),(?=\d)/;

function splitQuoted(row: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(row, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : null;
}

/** The trimmed cells of one line, or null if a quoted cell does not close. */
export function splitCells(row: string, delimiter: string): string[] | null {
  if (delimiter === SPACES) return row.trim().split(/\s{2,}/);

  const cells = row.split(delimiter).map((cell) => cell.trim());
  // An inch mark inside a cell is not a quote, and most rows have no other.
  if (!row.includes('"') || !cells.some((cell) => cell.startsWith('"'))) return cells;
  const tight = row
    .split(delimiter)
    .map((cell) => (cell.trimStart().startsWith('"') ? cell.trimStart() : cell))
    .join(delimiter)
    .trimEnd();
  return splitQuoted(tight, delimiter)?.map((cell) => cell.trim()) ?? null;
}

export function joinCells(cells: string[], delimiter: string): string {
  const written = cells.map((cell) =>
    cell.startsWith('"') || cell.includes(delimiter) ? Papa.unparse([[cell]], { quotes: true }) : cell,
  );
  return delimiter === '|' ? written.join(' | ').trim() : written.join(delimiter);
}

/** A cell that holds one length and nothing else. A decimal comma is safe here, as no cell holds a list. */
export function measureIn(cell: string): ScannedLength | null {
  const plain = normalise(cell);
  const text = /[~,]/.test(plain) ? plain.replace(/^[~ ]+/, '').replace(DECIMAL_COMMA, '$1.') : plain;
  const length = scanLength(text, 0);
  return length?.end === text.length ? length : null;
}
