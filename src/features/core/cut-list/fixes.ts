import { formatExact } from '../length/format';
import type { Ticks } from '../length/ticks';
import type { Cause } from './causes';
import { onlySize } from './headings';
import { MAX_LABEL_LENGTH } from './limits';
import { readTerms } from './line/signs';
import { woodIn } from './materials';
import { faultOf, type Doubt, type Draft } from './reading';
import type { SourceLine } from './source-lines';
import type { Fix } from './types';
import { writeCut } from './write-cut';

const MOST_CUTS_IN_TITLE = 4;
const LONGEST_NAME = MAX_LABEL_LENGTH / 5;
const MAY_BE_HEADING: Cause[] = ['note', 'numbered-note', 'heading', 'size-alone', 'tiny', 'dimensions'];

/** The causes of lines that may not be cuts at all. Skipping any other line drops a cut. */
const SKIP_TITLES: Partial<Record<Cause, string>> = {
  note: 'Skip notes',
  hardware: 'Skip hardware',
  sheet: 'Skip sheet goods',
  shopping: 'Skip things to buy',
  summary: 'Skip totals',
};

function titleOf(drafts: Draft[], showsMaterial: boolean): string {
  const cuts = drafts.slice(0, MOST_CUTS_IN_TITLE).map(({ length, qty, material }) => {
    const cut = `${formatExact(length, 'fraction')} × ${qty}`;
    return showsMaterial && material !== null ? `${cut} (${material})` : cut;
  });
  return `${cuts.join(', ')}${drafts.length > MOST_CUTS_IN_TITLE ? ', …' : ''}`;
}

function cutFixes({ cause, options }: Doubt, { prefix }: SourceLine, stock: Ticks | null): Fix[] {
  const fixes: Fix[] = [];
  const showsMaterial = cause === 'two-sizes' || cause === 'shared-size' || cause === 'dimensions';
  for (const { choice, drafts, row } of options) {
    const [kind, title] = [`${cause}: ${choice}`, titleOf(drafts, showsMaterial)];
    const isRepeat = fixes.some((fix) => fix.kind === kind);
    if (isRepeat || drafts.some((draft) => faultOf(draft, stock))) continue;
    const replacement = row ?? prefix + drafts.map(writeCut).join('\n');
    if (!fixes.some((fix) => fix.title === title))
      fixes.push({ kind, title, kindTitle: choice, replacement });
  }
  return fixes;
}

/** `2x4:` for a line that names one size, and `[Casing]` for a short line that names none. */
function headingFix(cause: Cause, { prefix, text, source }: SourceLine): Fix[] {
  if (!MAY_BE_HEADING.includes(cause)) return [];
  const size = /\d/.test(text) ? onlySize(readTerms(text)) : null;
  const name = source
    .replace(/[\s[\]#,;|]+/g, ' ')
    .trim()
    .replace(/ ?:$/, '');
  const wood = woodIn(text);
  const title = size === null ? `[${name}]` : `${size}${wood === null ? '' : ` ${wood}`}:`;
  if (size === null && (name.length < 2 || name.length > LONGEST_NAME || cause === 'dimensions')) return [];
  return [{ kind: `${cause}: heading`, title, kindTitle: 'Material heading', replacement: prefix + title }];
}

/** The taps that settle a line, Skip last. */
export function fixesFor(doubt: Doubt, line: SourceLine, stock: Ticks | null): Fix[] {
  const { cause } = doubt;
  const kindTitle = SKIP_TITLES[cause] ?? 'Skip';
  const skip = { kind: `${cause}: skip`, title: 'Skip', kindTitle, replacement: `# ${line.raw}` };
  const [headings, cuts] = [headingFix(cause, line), cutFixes(doubt, line, stock)];
  return [...headings, ...cuts, skip];
}
