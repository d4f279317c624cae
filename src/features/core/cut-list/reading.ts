import type { Ticks } from '../length/ticks';
import type { Cause } from './causes';
import { MAX_LABEL_LENGTH, MAX_QTY } from './limits';

/** A cut as its own line gives it, before the headings above it have their say. */
export interface Draft {
  length: Ticks;
  qty: number;
  material: string | null;
  /** What tells two stocks of one material apart, if the list has both: `cedar`, or a width. */
  detail: string | null;
  label: string | null;
}

/** One thing that a doubtful line may mean. `choice` says it in words that fit any such line. */
export interface Option {
  choice: string;
  drafts: Draft[];
  /** The line rewritten to say so, where plain cuts would not do: a table's row. */
  row?: string;
}

export interface Doubt {
  cause: Cause;
  options: Option[];
}

/** A line is read, or it is in doubt. */
export type Reading = Draft[] | Doubt;

export const isDoubt = (reading: Reading): reading is Doubt => !Array.isArray(reading);

export const doubt = (cause: Cause, options: Option[] = []): Doubt => ({ cause, options });

/** What the rest of the list says about a line. */
export interface Setting {
  stock: Ticks | null;
  /** The line's first number may be its place in the list: 1, 2, 3. */
  mayBeNumbered: boolean;
  /** Why a cut would be a surprise here. Only the form `24x3` overrides it. */
  suspicion: 'shopping' | 'above-table' | 'below-table' | null;
}

/** The rule that a cut breaks, however plainly it is written. */
export function faultOf({ length, qty, label }: Draft, stock: Ticks | null): Cause | null {
  if (length <= 0) return 'zero';
  if (!Number.isSafeInteger(length) || (stock !== null && length > stock)) return 'too-long';
  if (!Number.isInteger(qty) || qty < 1 || qty > MAX_QTY) return 'bad-quantity';
  const isLong = label !== null && label.length > MAX_LABEL_LENGTH && [...label].length > MAX_LABEL_LENGTH;
  return isLong ? 'long-label' : null;
}
