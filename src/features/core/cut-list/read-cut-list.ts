import { normalise } from '../length/normalise';
import { FAULT_MESSAGES, scanLength } from '../length/scan-length';
import type { Ticks } from '../length/ticks';
import {
  MAX_CUT_LINES,
  MAX_PIECES,
  MAX_QTY,
  MAX_TEXT_LENGTH,
  TEXT_TOO_LONG,
  TOO_MANY_LINES,
  TOO_MANY_PIECES,
} from './limits';
import type { Cut, CutList, ListLine } from './types';

function readCut(text: string, stock: Ticks | null): Pick<Cut, 'length' | 'qty' | 'label'> | string {
  const first = /^(\d+) *(?:@|-(?= .*["']))\s*/.exec(text);
  const length = scanLength(text, first?.[0].length ?? 0);
  if (!length) return 'No length on this line.';
  if (length.fault) return FAULT_MESSAGES[length.fault];
  if (length.ticks === 0) return 'A length must be more than 0.';
  if (stock !== null && length.ticks > stock) return 'This piece is longer than stock.';
  const rest = /^(?: *[x×] *(\d+))?(?: +([^\d\s].*))?,?$/i.exec(text.slice(length.end));
  if (!rest) return 'Which number is the quantity?';
  const qty = Number(first?.[1] ?? rest[1] ?? 1);
  if (qty < 1 || qty > MAX_QTY) return 'A quantity is a whole number from 1 to 999.';
  return { length: length.ticks, qty, label: rest[2] ?? null };
}

export function readCutList(text: string, stock: Ticks | null): CutList {
  if (text.length > MAX_TEXT_LENGTH) return { lines: [], cuts: [], pieceCount: 0, limitError: TEXT_TOO_LONG };
  const lines: ListLine[] = [];
  let material: string | null = null;
  let start = 0;
  text.split(/\r\n|\r|\n/).forEach((raw, index) => {
    const place = { lineNo: index + 1, start, raw };
    start += raw.length + (text.startsWith('\r\n', start + raw.length) ? 2 : 1);
    const plain = normalise(raw).trim();
    if (plain === '') return;
    const heading = /^\[(.+)\]$|^(\d+x\d+):$/.exec(plain);
    if (heading) material = heading[1] ?? heading[2] ?? null;
    if (heading || plain.startsWith('#')) {
      lines.push({ ...place, type: 'skipped', note: heading ? `Material: ${material}` : 'Skipped' });
      return;
    }
    const cut = readCut(plain, stock);
    if (typeof cut !== 'string') {
      lines.push({ ...place, type: 'cuts', cuts: [{ ...cut, material, lineNo: place.lineNo }] });
      return;
    }
    const skip = { kind: `skip:${cut}`, title: 'Skip', kindTitle: 'Skip', replacement: `# ${raw}` };
    lines.push({ ...place, type: 'error', message: cut, fixes: [skip] });
  });
  const cuts = lines.flatMap((line) => (line.type === 'cuts' ? line.cuts : []));
  const pieceCount = cuts.reduce((sum, cut) => sum + cut.qty, 0);
  const limitError =
    cuts.length > MAX_CUT_LINES ? TOO_MANY_LINES : pieceCount > MAX_PIECES ? TOO_MANY_PIECES : null;
  return { lines, cuts, pieceCount, limitError };
}
