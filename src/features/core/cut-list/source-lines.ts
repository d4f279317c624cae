import { normalise } from '../length/normalise';
import { unwrapCells } from './table/wrapped-cells';

export interface SourceLine {
  lineNo: number;
  start: number;
  raw: string;
  /** The indent, bullet and list number, as typed. */
  prefix: string;
  /** The rest of the line as typed, and the same normalised. */
  source: string;
  text: string;
  mayBeNumbered: boolean;
}

const LINE = /([^\r\n]*)(?:\r\n?|\n|$)/g;
const LINE_BREAK = /\r\n?|\n/;
/** A dash needs a space after it to be a bullet: `-24` is a negative length. */
const BULLETS = /^\s*(?:(?:[-+>]\s|[*•·◦▪‣]|\[[ x]?\])\s*){0,4}/i;
const LIST_NUMBER = /^(\d{1,3})[.)](?:\s+|$)/;
const FIRST_NUMBER = /^(\d{1,3})(?:[,;]|\s(?!\s*(?:\d+\/|[x×@])))/i;
const REWRITTEN = /^[\d ./]+" x \d/;
const COMMENT = /^#\s*/;
/** This many lines that open with 1, 2, 3 are unlikely to be quantities by chance. */
const SHORTEST_SUSPECT_RUN = 3;

function dropPrefix(line: SourceLine, length: number): void {
  line.prefix += line.source.slice(0, length);
  line.source = line.source.slice(length);
  line.text = line.text.slice(length);
}

interface Run {
  lines: SourceLine[];
  /** The lines after its last number that a fix has rewritten, and so may have had numbers of their own. */
  rewritten: number;
  last: number;
  isBroken: boolean;
}

/** The runs of lines whose numbers count up from 1 with no break. A skipped or fixed line keeps its place. */
function countingRuns(lines: SourceLine[], pattern: RegExp): Run[] {
  const runs: Run[] = [];
  for (const line of lines) {
    const text = line.text[0] === '#' ? line.text.replace(COMMENT, '') : line.text;
    const run = runs[runs.length - 1];
    const number = Number(pattern.exec(text)?.[1]);
    if (number === 1) {
      runs.push({ lines: [line], rewritten: 0, last: 1, isBroken: false });
    } else if (run && number > run.last && number <= run.last + run.rewritten + 1) {
      run.lines.push(line);
      run.last = number;
      run.rewritten = 0;
    } else if (run && REWRITTEN.test(text)) {
      run.rewritten += 1;
    } else if (run && !Number.isNaN(number)) {
      run.isBroken = true;
    }
  }
  return runs.filter((run) => !run.isBroken);
}

/** The lines that are not blank, parted from their bullets and list numbers. */
export function sourceLines(wrapped: string): SourceLine[] {
  const list = unwrapCells(wrapped);
  // Bold marks from a web page or a chat are blanked, which keeps every position.
  const typed = list.replace(/\*\*/g, '  ');
  const plain = normalise(typed);
  const lines: SourceLine[] = [];
  LINE.lastIndex = 0;
  for (let nextLineNo = 1; LINE.lastIndex < list.length;) {
    const [lineNo, start] = [nextLineNo, LINE.lastIndex];
    const raw = LINE.exec(list)?.[1] ?? '';
    nextLineNo += wrapped.startsWith(raw, start)
      ? 1
      : wrapped.slice(start, start + raw.length).split(LINE_BREAK).length;
    const text = plain.slice(start, start + raw.length).trimEnd();
    if (text === '') continue;
    const source = typed.slice(start, start + text.length);
    const line = { lineNo, start, raw, prefix: '', source, text, mayBeNumbered: false };
    dropPrefix(line, BULLETS.exec(text)?.[0].length ?? 0);
    lines.push(line);
  }

  for (const line of countingRuns(lines, LIST_NUMBER).flatMap((run) => run.lines)) {
    dropPrefix(line, LIST_NUMBER.exec(line.text)?.[0].length ?? 0);
  }
  for (const run of countingRuns(lines, FIRST_NUMBER)) {
    for (const line of run.lines) line.mayBeNumbered = run.last + run.rewritten >= SHORTEST_SUSPECT_RUN;
  }
  return lines;
}
