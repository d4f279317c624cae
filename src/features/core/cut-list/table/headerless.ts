import type { ScannedLength } from '../../length/scan-length';
import { INCH } from '../../length/ticks';
import { FEW } from '../line/term';
import type { SourceLine } from '../source-lines';
import { DELIMITERS, measureIn, splitCells } from './cells';
import type { Column } from './columns';
import type { Table } from './header';

const DELIMITED = /[\t|;,]./;
const SIZE = /^[\d/]{1,3} ?[x×] ?\d+$/i;
const RULE = /^[\s,;|:-]*$/;

const isMarked = (value: ScannedLength): boolean => value.unit !== null || value.form !== 'whole';

/** With exactly two columns of numbers, the one that holds marked lengths is the length. */
function inferColumns(rows: string[][], delimiter: string): Column[] | null {
  const values = (rows[0] ?? []).map((_, index) => rows.map((row) => measureIn(row[index] ?? '')));
  const numeric = values.filter((column): column is ScannedLength[] => column.every(Boolean));
  const lengths = numeric.find((column) => column.some(isMarked));
  const counts = numeric.find((column) => !column.some(isMarked));
  if (!lengths || !counts || values.filter((column) => column.some(Boolean)).length > 2) return null;

  // `24 1/2, 30` may be two lengths, and `3.5  30` a width and a length.
  const isFew = counts.every(({ ticks }) => ticks <= FEW * INCH);
  const isLonger = lengths.some(({ unit, ticks }) => unit !== null || ticks > FEW * INCH);
  const isListLike = delimiter === ',' || delimiter === ';';
  if (isListLike ? !isFew || rows.length < 2 : !isFew && !isLonger) return null;
  return values.map((column, index) => {
    if (column === lengths || column === counts)
      return { role: column === lengths ? 'length' : 'quantity', unit: 'in' };
    return { role: rows.every((row) => SIZE.test(row[index] ?? '')) ? 'size' : 'label', unit: 'in' };
  });
}

/** The table of each line that is a row in a block with no header. */
export function headerlessTables(lines: SourceLine[]): Map<SourceLine, Table> {
  const blocks: { delimiter: string; lines: SourceLine[]; rows: string[][] }[] = [];
  let isOpen = false;
  for (const line of lines) {
    const isDelimited = DELIMITED.test(line.text);
    if (line.text[0] === '#' || (isDelimited && RULE.test(line.text))) continue;
    const delimiter = isDelimited ? DELIMITERS.find((mark) => line.text.includes(mark)) : undefined;
    const row = delimiter === undefined || line.mayBeNumbered ? null : splitCells(line.raw, delimiter);
    const block = blocks[blocks.length - 1];
    if (row && isOpen && block?.delimiter === delimiter && block?.rows[0]?.length === row.length) {
      block.lines.push(line);
      block.rows.push(row);
    } else if (row && delimiter) {
      blocks.push({ delimiter, lines: [line], rows: [row] });
    }
    isOpen = row !== null;
  }

  const tables = new Map<SourceLine, Table>();
  for (const { delimiter, lines: members, rows } of blocks) {
    const columns = inferColumns(rows, delimiter);
    if (columns) for (const line of members) tables.set(line, { delimiter, columns });
  }
  return tables;
}
