import { formatExact } from '../length/format';

import { LABEL_MARK } from './line/label';
import { isInert } from './line/vocabulary';
import { woodIn } from './materials';
import type { Draft } from './reading';

/** `24" x 3`, or `2x4 @ 24" x 3`: the form that is never in doubt. */
function writeMeasure({ length, qty, material }: Draft): string {
  return `${material === null ? '' : `${material} @ `}${formatExact(length, 'fraction')} x ${qty}`;
}

/** A line that reads back as exactly this cut. */
export function writeCut(draft: Draft): string {
  const { detail } = draft;
  // A wood that was carried along a line has to be named again on the cut's own.
  const label =
    detail !== null && woodIn(draft.label) !== detail ? `${detail} ${draft.label ?? ''}`.trim() : draft.label;
  if (label === null) return writeMeasure(draft);
  return `${writeMeasure(draft)}${isInert(label) ? ' ' : LABEL_MARK}${label}`;
}
