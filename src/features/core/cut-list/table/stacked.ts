import { FEW } from '../line/term';
import type { SourceLine } from '../source-lines';

const QUANTITY_HEADER = /^(?:# )?(?:qty|quantity|pcs|count)\W*$/i;
const BARE_CELL = /^(?:# )?(\d+)$/;
const LENGTH_CELL = /^[^,;\d]*\d[^,;]*["']$/;
const SEVERAL = 2;

/**
 * A table copied from a page can arrive with one cell to a line, and then its quantities look like
 * lengths. These are the bare numbers under a lone `Qty`, or that alternate with lengths in inches.
 */
export function stackedCells(lines: SourceLine[]): Set<SourceLine> {
  const header = lines.findIndex(({ text }) => QUANTITY_HEADER.test(text));
  const bare = lines.slice(header + 1).filter(({ text }) => BARE_CELL.test(text));
  if (header >= 0 || bare.length === 0) return new Set(bare);
  const alternating = lines.filter(
    ({ text }, index) =>
      Number(BARE_CELL.exec(text)?.[1]) <= FEW && LENGTH_CELL.test(lines[index + 1]?.text ?? ''),
  );
  return new Set(alternating.length >= SEVERAL && alternating.length === bare.length ? bare : []);
}
