import type { Ticks } from '../length/ticks';
import type { Cause } from './causes';
import { doubtOfComment } from './hash-lines';
import {
  isCutTitle,
  isPlainTitle,
  isShoppingTitle,
  namesProject,
  readNamedHeading,
  readSizeHeading,
  type Stock,
} from './headings';
import { LABEL_MARK } from './line/label';
import { readLine } from './line/read-line';
import { doubt, isDoubt, type Doubt, type Reading, type Setting } from './reading';
import { isBoardLength } from './sizes';
import type { SourceLine } from './source-lines';
import { unitIn } from './table/columns';
import { stackedCells } from './table/stacked';
import { Tables } from './table/tables';

/** A line's reading, or the note that says why it adds no cut. */
export type Outcome = Reading | string;

const GARBLED = /[\ufffd\0]|Â[ ¼-¾°]|â€|Ã[-"]/;
const ODD_DIGITS = /[²³¹⁰-₉⅐⅑⅟]/;
/** An empty row, a ruled line or a Markdown fence. */
const NO_CONTENT = /^[\s,;|:=_*"'+.~-]*$|^'''[a-z]*$/;

const ONE_MEASURE = /^\d+(?:["']|[ -]?(?:in|ft|foot))\D*$/i;
const DATE = /\b(?:19|20)\d\d\b|\d\/\d\d?\/\d/;
const TITLE_LIKE: Cause[] = ['note', 'numbered-note', 'summary', 'sentence'];

/** The lines that a list of things to buy is made of. */
const PURCHASE_LIKE: Cause[] = [
  'note',
  'numbered-note',
  'no-length',
  'size-alone',
  'heading',
  'summary',
  'hardware',
  'sheet',
  'tiny',
  'feet-or-inches',
  'dimensions',
];

/** A line that could be a real cut keeps a cause of its own, so it is not skipped with the things to buy. */
function asPurchase({ cause, options }: Doubt): Doubt {
  const length = options[0]?.drafts[0]?.length ?? 0;
  if (PURCHASE_LIKE.includes(cause) || isBoardLength(length)) return doubt('shopping', options);
  return doubt(cause === 'shopping' ? 'shopping-cut' : cause, options);
}

/** Reads a list's lines in order, and remembers the headings and the table header above each. */
export class ListReader {
  /** The material of a cut that names none. */
  heading: Stock | null = null;
  private isShopping = false;
  private hasCuts = false;
  private readonly tables: Tables;
  private readonly stacked: Set<SourceLine>;
  /** What stands above a `Cut list` title is most often what to buy. */
  private readonly titleLineNo: number;

  constructor(
    lines: SourceLine[],
    private readonly stock: Ticks | null,
  ) {
    this.tables = new Tables(lines);
    this.stacked = stackedCells(lines);
    this.titleLineNo = lines.find(({ text }) => isPlainTitle(text) && /list/i.test(text))?.lineNo ?? 0;
  }

  read(line: SourceLine): Outcome {
    const { text, source } = line;
    if (text[0] !== '#' && GARBLED.test(text)) return doubt('garbled');
    if (this.tables.openAt(line)) return 'Table header';
    if (text[0] === '#') return doubtOfComment(line, this.tables) ?? this.readComment(text);
    if (NO_CONTENT.test(text)) return 'Empty row';
    const named = readNamedHeading(text, source);
    if (named) return this.open(named);

    const reading = this.readCuts(line);
    if (!isDoubt(reading)) {
      this.hasCuts = true;
      return reading;
    }
    const title = this.readTitle(text.replace(/[,;|\t]+|^"/g, ' ').trim(), reading.cause);
    if (title !== null) return title;
    if (reading.cause === 'note' && unitIn(text) !== 'in') return doubt('unit-note');
    return this.isShopping || reading.cause === 'shopping' ? asPurchase(reading) : reading;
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
    const mayHead = cause === 'size-alone' && (!this.isShopping || text.endsWith(':'));
    const heading = mayHead ? readSizeHeading(text) : null;
    if (heading) return this.open(heading);
    const isAboveTable = this.tables.isAhead && !this.isShopping && unitIn(text) === 'in';
    const isOpening =
      !this.hasCuts &&
      (isAboveTable ? TITLE_LIKE.includes(cause) || DATE.test(text) : isCuts && cause === 'note');
    return isOpening || isPlainTitle(text) ? 'Title' : null;
  }

  private readCuts(line: SourceLine): Reading {
    const { text, source, mayBeNumbered } = line;
    const setting: Setting = { stock: this.stock, mayBeNumbered, suspicion: this.suspicionAt(line) };
    const row = this.tables.readRow(line, setting);
    if (row) return row;
    if (ODD_DIGITS.test(text)) return doubt('odd-digits');
    const reading = readLine(text, source, setting);
    if (isDoubt(reading)) return reading;
    const cause = this.stacked.has(line) ? 'stacked' : this.mayBeHeading(text) && 'heading';
    return cause ? doubt(cause, [{ choice: 'Cut as written', drafts: reading }]) : reading;
  }

  private mayBeHeading(text: string): boolean {
    const isTitle = !this.hasCuts && ONE_MEASURE.test(text) && namesProject(text);
    return (isTitle || text.endsWith(':')) && !text.includes(LABEL_MARK);
  }

  private suspicionAt(line: SourceLine): Setting['suspicion'] {
    if (this.isShopping || line.lineNo < this.titleLineNo) return 'shopping';
    if (this.tables.isAhead && !this.hasCuts) return 'above-table';
    return this.tables.mayClaim(line) ? 'below-table' : null;
  }
}
