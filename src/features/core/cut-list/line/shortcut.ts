import { matchAt, scanLength } from '../../length/scan-length';
import { INCH } from '../../length/ticks';
import { woodIn } from '../materials';
import type { Draft } from '../reading';
import { lumberName, WIDEST_BOARD } from '../sizes';
import { ODD_FRACTION } from './number-checks';
import { isInert } from './vocabulary';

const COUNT_FIRST = /^(\d+)(?: ?(@) ?| - (?:(\d)[x×](\d+) (@) )?)/;
const COUNT_LATER = / ?[x×] ?(\d+)/y;
const LABEL = / \((.+)\)$| (.+)$|$/y;

/**
 * Reads the commonest lines at a fraction of the grammar's cost: `24 1/2" x3 rails`, `6 @ 41`,
 * `4 - 30"` and `2 - 2x4 @ 30" (legs)`. It takes only lines that the grammar reads the same way,
 * so a length short enough to be part of a size is left, and so is any label that is not inert.
 */
export function readShortcut(text: string): Draft | null {
  const first = COUNT_FIRST.exec(text);
  const length = scanLength(text, first ? first[0].length : 0);
  if (!length || length.fault || length.ticks <= WIDEST_BOARD * INCH) return null;
  if (length.form === 'fraction' && ODD_FRACTION.test(text)) return null;
  const needsUnit = first !== null && !first[2] && !first[5];
  if (length.unit !== 'in' && (length.unit !== null || needsUnit)) return null;

  const count = first ?? matchAt(COUNT_LATER, text, length.end);
  const rest = count && matchAt(LABEL, text, length.end + (first ? 0 : count[0].length));
  if (!rest) return null;
  const qty = Number(count[1]);
  const label = rest[1] ?? rest[2] ?? null;
  const material = first?.[3] ? lumberName(Number(first[3]), Number(first[4])) : null;
  if (qty * INCH > length.ticks || (first?.[3] && !material) || (label !== null && !isInert(label)))
    return null;
  return { length: length.ticks, qty, material, detail: material && woodIn(label), label };
}
