import { formatExact } from '../length/format';
import { normalise } from '../length/normalise';
import { LABEL_MARK } from './line/label';
import { ROLES, NUMBER_WORDS } from './line/vocabulary';
import { woodIn } from './materials';
import type { Draft } from './reading';

const PLAIN_WORDS = /^[a-z]{3,}(?: [a-z]{3,})*$/i;
const UNITS = ['inch', 'inches', 'ins', 'feet', 'foot'];

/** Whether a label can follow a cut with no risk of being read as part of it. */
function isInert(label: string): boolean {
  const isPlain = (word: string): boolean =>
    !ROLES.has(word) && !NUMBER_WORDS.has(word) && !UNITS.includes(word);
  return PLAIN_WORDS.test(label) && label.toLowerCase().split(' ').every(isPlain);
}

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
  return `${writeMeasure(draft)}${isInert(normalise(label)) ? ' ' : LABEL_MARK}${label}`;
}
