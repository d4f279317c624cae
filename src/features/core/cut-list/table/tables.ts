import { LABEL_MARK } from '../line/label';
import { readLine } from '../line/read-line';
import { doubt, isDoubt, type Reading, type Setting } from '../reading';
import type { SourceLine } from '../source-lines';
import { SPACES, splitCells } from './cells';
import { readHeader, type Table } from './header';
import { headerlessTables } from './headerless';
import { readRow } from './read-row';
import type { RowStock } from './row-stock';

/** A column may be named `#`. */
const COMMENT = /^#(?![,;|\t]| of )/;
const COUNTED_CUT = /^[^,;|\t]*\d"? ?(?:[x×@]| - ) ?\d/i;
const OPEN_QUOTE = /^"[^"]*$/;
/** Under `Length (ft)`, a line of numbers with no inch mark, and not a heading. */
const LONE_ROW = /^\d[^":]*$/;
const MEASURE = /^[\d\s./"']+$/;

/** The tables of a list, and which of them is open as its lines are read in order. */
export class Tables {
  private readonly headers = new Map<SourceLine, Table>();
  private readonly headerless: Map<SourceLine, Table>;
  private readonly stocks = new Map<string, RowStock>();
  private open: Table | null = null;
  private lastRowNo = 0;

  constructor(lines: SourceLine[]) {
    let firstHeader = lines.length;
    lines.forEach((line, index) => {
      const header = line.text[0] === '#' && COMMENT.test(line.text) ? null : readHeader(line.raw);
      if (!header) return;
      this.headers.set(line, header);
      firstHeader = Math.min(firstHeader, index);
    });
    this.headerless = headerlessTables(lines.slice(0, firstHeader));
  }

  /** The first header is still to come. */
  get isAhead(): boolean {
    return this.open === null && this.headers.size > 0;
  }

  /** The rows of the open table start with a length or a quantity. */
  get startsWithFigure(): boolean {
    const role = this.open?.columns[0]?.role;
    return role === 'length' || role === 'quantity';
  }

  /** Opens the table that this line heads, if it heads one. */
  openAt(line: SourceLine): boolean {
    const header = this.headers.get(line);
    if (!header) return false;
    this.open = header;
    this.lastRowNo = line.lineNo;
    return true;
  }

  /** A bare number here could be a row that has lost its other cells, or be in the table's unit. */
  mayClaim({ lineNo }: SourceLine): boolean {
    if (!this.open) return false;
    const { columns } = this.open;
    const isNext = lineNo === this.lastRowNo + 1 && columns.length > 1;
    return isNext || columns.some(({ role, unit }) => role === 'length' && unit !== 'in');
  }

  /** Null for a line that is not a row. Among rows it may be a heading, a note or a plain cut. */
  readRow(line: SourceLine, setting: Setting): Reading | null {
    const table = this.open ?? this.headerless.get(line);
    if (!table) return null;
    const { delimiter, columns } = table;
    const { raw, text, source } = line;
    if (OPEN_QUOTE.test(raw)) return doubt('open-quote');
    const isSingle = columns.length === 1;
    if (isSingle ? columns[0]?.unit === 'in' || !LONE_ROW.test(text) : !raw.includes(delimiter)) return null;
    const cells = isSingle ? [text] : splitCells(raw, delimiter);
    if (!cells) return doubt('open-quote');
    const filled = cells.filter(Boolean);
    if (delimiter === SPACES && cells.length !== columns.length) return null;
    if (!isSingle && filled.length === 1 && !MEASURE.test(filled[0] ?? '')) return null;

    const row = readRow(cells, table, setting, this.stocks);
    const mayBeList = (delimiter === ',' || delimiter === ';') && COUNTED_CUT.test(text);
    if (
      mayBeList &&
      (isDoubt(row) || (raw.includes(`${delimiter} `) && filled.every((cell) => COUNTED_CUT.test(cell))))
    ) {
      const plain = readLine(text, source, setting);
      const isUnlikeRow = filled.length !== columns.length || text.includes(LABEL_MARK);
      if (!isDoubt(plain) && (plain.length > 1 || isUnlikeRow)) return plain;
    }
    this.lastRowNo = line.lineNo;
    return row;
  }
}
