import type { Ticks } from '../length/ticks';
import type { Cause } from './causes';
import {
  isCutTitle,
  isPlainTitle,
  isShoppingTitle,
  readNamedHeading,
  readSizeHeading,
  type Stock,
} from './headings';
import { readLine } from './line/read-line';
import { doubt, isDoubt, type Reading, type Setting } from './reading';
import type { SourceLine } from './source-lines';
import { SPACES, splitCells } from './table/cells';
import { readHeader, type Table } from './table/header';
import { headerlessTables } from './table/headerless';
import { readRow } from './table/read-row';

/** A line's reading, or the note that says why it adds no cut. */
export type Outcome = Reading | string;

const GARBLED = /[\ufffd\0]|Â[ ¼-¾°]|â€|Ã[-"]/;
const ODD_DIGITS = /[²³¹⁰-₉⅐⅑⅟]/;
const NO_CONTENT = /^[\s,;|:=_*"'+.~-]*$/;
const COUNTED_CUT = /^[^,;|\t]*\d"? ?[x×@] ?\d/i;

/** Lines that would be cuts anywhere else, and so are not skipped along with a shopping list. */
const CUT_LIKE: Cause[] = ['shopping-cut', 'which-quantity', 'one-or-two', 'extra-number', 'two-sizes'];
const TITLE_LIKE: Cause[] = ['note', 'numbered-note', 'summary', 'sentence'];

/** Reads a list's lines in order, and remembers the headings and the table header above each. */
export class ListReader {
  heading: Stock | null = null;
  private table: Table | null = null;
  private isShopping = false;
  private hasCuts = false;
  private lastRowNo = -1;
  private readonly headers = new Map<SourceLine, Table>();
  private readonly headerless: Map<SourceLine, Table>;

  constructor(
    lines: SourceLine[],
    private readonly stock: Ticks | null,
  ) {
    for (const line of lines) {
      // A column may be named `#`.
      const header = /^#(?![,;|\t]| of )/.test(line.text) ? null : readHeader(line.raw);
      if (header) this.headers.set(line, header);
    }
    const [firstHeader] = this.headers.keys();
    this.headerless = headerlessTables(
      lines.filter(({ lineNo }) => lineNo < (firstHeader?.lineNo ?? Infinity)),
    );
  }

  read(line: SourceLine): Outcome {
    const { text, source } = line;
    const header = this.headers.get(line);
    if (text.startsWith('#') && !header) return this.readComment(text);
    if (GARBLED.test(text)) return doubt('garbled');
    if (header) {
      [this.table, this.lastRowNo] = [header, line.lineNo];
      return 'Table header';
    }
    if (NO_CONTENT.test(text)) return 'Empty row';
    const named = readNamedHeading(text, source);
    if (named) return this.open(named);

    const reading = this.readCuts(line);
    if (!isDoubt(reading)) {
      this.hasCuts = true;
      return reading;
    }
    const title = this.readTitle(text.replace(/[,;|"\t]+/g, ' ').trim(), reading.cause);
    if (title !== null) return title;
    return this.isShopping && !CUT_LIKE.includes(reading.cause)
      ? doubt('shopping', reading.options)
      : reading;
  }

  /** A Markdown heading is a comment, but to drop `## 2x4` would put two sizes on one board. */
  private readComment(text: string): Outcome {
    const title = text.replace(/^#+\s*/, '');
    if (isCutTitle(title)) this.isShopping = false;
    else if (text.startsWith('##') && isShoppingTitle(title)) this.isShopping = true;
    return text.startsWith('##') && readSizeHeading(`${title}:`) ? doubt('size-alone') : 'Skipped';
  }

  private open(heading: Stock): string {
    [this.heading, this.isShopping] = [heading, false];
    return `Material: ${heading.material}`;
  }

  /** The note for a line with no cut that needs no question, or null. */
  private readTitle(text: string, cause: Cause): string | null {
    if (isShoppingTitle(text)) {
      this.isShopping = true;
      return 'Title';
    }
    const isCuts = isCutTitle(text);
    if (isCuts) this.isShopping = false;
    const heading = cause === 'size-alone' && !this.isShopping ? readSizeHeading(text) : null;
    if (heading) return this.open(heading);
    const isAboveTable = this.headers.size > 0 && this.table === null && !this.isShopping;
    const isOpening =
      !this.hasCuts && (isAboveTable ? TITLE_LIKE.includes(cause) : isCuts && cause === 'note');
    return isOpening || isPlainTitle(text) ? 'Title' : null;
  }

  private readCuts(line: SourceLine): Reading {
    const { text, source, mayBeNumbered, lineNo } = line;
    const table = this.table ?? this.headerless.get(line);
    const setting: Setting = { stock: this.stock, mayBeNumbered, suspicion: this.suspicionAt(lineNo) };
    const row = table && this.readAsRow(line, table, setting);
    if (row) return row;
    if (ODD_DIGITS.test(text)) return doubt('odd-digits');
    const reading = readLine(text, source, setting);
    if (!text.endsWith(':') || isDoubt(reading)) return reading;
    return doubt('heading', [{ choice: 'Cut as written', drafts: reading }]);
  }

  private suspicionAt(lineNo: number): Setting['suspicion'] {
    if (this.isShopping) return 'shopping';
    if (this.table === null) return this.headers.size > 0 && !this.hasCuts ? 'above-table' : null;
    const isOtherUnit = this.table.columns.some(({ role, unit }) => role === 'length' && unit !== 'in');
    return isOtherUnit || (lineNo === this.lastRowNo + 1 && this.table.columns.length > 1)
      ? 'below-table'
      : null;
  }

  /** Null for a line among the rows that is not one: a heading, a note or a plain cut. */
  private readAsRow(line: SourceLine, table: Table, setting: Setting): Reading | null {
    const { delimiter, columns } = table;
    const isSingle = columns.length === 1;
    if (isSingle ? columns[0]?.unit === 'in' || !/^\d/.test(line.text) : !line.raw.includes(delimiter))
      return null;
    const cells = splitCells(line.raw, delimiter);
    if (!cells) return doubt('open-quote');
    if (delimiter === SPACES && cells.length !== columns.length) return null;
    const filled = cells.filter(Boolean);
    if (!isSingle && filled.length === 1 && !/^[\d\s./"']+$/.test(filled[0] ?? '')) return null;

    const row = readRow(cells, table, setting);
    const isList = (delimiter === ',' || delimiter === ';') && COUNTED_CUT.test(line.text);
    if (isList && (isDoubt(row) || filled.every((cell) => COUNTED_CUT.test(cell)))) {
      const plain = readLine(line.text, line.source, setting);
      if (
        !isDoubt(plain) &&
        (plain.length > 1 || filled.length !== columns.length || line.text.includes(' # '))
      )
        return plain;
    }
    this.lastRowNo = line.lineNo;
    return row;
  }
}
