import { normalise } from '../length/normalise';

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
/** A dash needs a space after it to be a bullet: `-24` is a negative length. */
const BULLETS = /^\s*(?:(?:[-+>]\s|[*•·◦▪‣]|\[[ x]?\])\s*){0,4}/i;
const LIST_NUMBER = /^(\d{1,3})[.)]\s+/;
const FIRST_NUMBER = /^(\d{1,3})(?:[,;]|\s(?!\s*(?:\d+\/|[x×@])))/i;
const COMMENT = /^#\s*/;
/** This many lines that open with 1, 2, 3 are unlikely to be quantities by chance. */
const SHORTEST_SUSPECT_RUN = 3;

function dropPrefix(line: SourceLine, length: number): void {
  line.prefix += line.source.slice(0, length);
  line.source = line.source.slice(length);
  line.text = line.text.slice(length);
}

/** The runs of lines whose numbers count up from 1 with no break. A skipped line keeps its place. */
function countingRuns(lines: SourceLine[], pattern: RegExp): SourceLine[][] {
  const runs: { lines: SourceLine[]; isBroken: boolean }[] = [];
  for (const line of lines) {
    const match = pattern.exec(line.text.startsWith('#') ? line.text.replace(COMMENT, '') : line.text);
    if (!match) continue;
    const run = runs[runs.length - 1];
    if (match[1] === '1') runs.push({ lines: [line], isBroken: false });
    else if (run && Number(match[1]) === run.lines.length + 1) run.lines.push(line);
    else if (run) run.isBroken = true;
  }
  return runs.filter((run) => !run.isBroken).map((run) => run.lines);
}

/** The physical lines that are not blank, parted from their bullets and list numbers. */
export function sourceLines(list: string): SourceLine[] {
  // Bold marks from a web page or a chat are blanked, which keeps every position.
  const typed = list.replace(/\*\*/g, '  ');
  const plain = normalise(typed);
  const lines: SourceLine[] = [];
  LINE.lastIndex = 0;
  for (let lineNo = 1; LINE.lastIndex < list.length; lineNo += 1) {
    const start = LINE.lastIndex;
    const raw = LINE.exec(list)?.[1] ?? '';
    const text = plain.slice(start, start + raw.length).trimEnd();
    if (text === '') continue;
    const source = typed.slice(start, start + text.length);
    const line = { lineNo, start, raw, prefix: '', source, text, mayBeNumbered: false };
    dropPrefix(line, BULLETS.exec(text)?.[0].length ?? 0);
    lines.push(line);
  }

  for (const line of countingRuns(lines, LIST_NUMBER).flat()) {
    dropPrefix(line, LIST_NUMBER.exec(line.text)?.[0].length ?? 0);
  }
  for (const run of countingRuns(lines, FIRST_NUMBER)) {
    for (const line of run) line.mayBeNumbered = run.length >= SHORTEST_SUSPECT_RUN;
  }
  return lines;
}
