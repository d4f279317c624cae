import type { Cause } from '../causes';
import type { Setting } from '../reading';
import {
  badNumber,
  feetOrInches,
  hiddenCount,
  multiplied,
  reversed,
  spare,
  twoSizes,
  unreadProduct,
} from './number-checks';
import type { Check, Parts } from './parts';
import { loneNumber, notAPiece, otherGoods, outOfPlace, stockHeading, tooThin } from './piece-checks';
import type { Figure } from './term';

/** The first that applies names the cause. */
const CHECKS: Check[] = [
  otherGoods,
  badNumber,
  unreadProduct,
  stockHeading,
  spare,
  feetOrInches,
  reversed,
  hiddenCount,
  loneNumber,
  notAPiece,
  tooThin,
  multiplied,
  twoSizes,
  outOfPlace,
];

/** Why the likeliest reading of a cut cannot be trusted, or null if it can. */
export function causeOfDoubt(parts: Parts, length: Figure, setting: Setting): Cause | null {
  for (const check of CHECKS) {
    const cause = check(parts, length, setting);
    if (cause) return cause;
  }
  return null;
}
