import * as fc from 'fast-check';
import { readCutList } from '@/features/core/cut-list/read-cut-list';
import type { Cut, CutList, ErrorLine } from '@/features/core/cut-list/types';
import { INCH, toInches } from '@/features/core/length/ticks';

export const read = (text: string, stockInches = 144): CutList => readCutList(text, stockInches * INCH);

/** `24.5x2 2x4`. */
export const brief = ({ length, qty, material }: Cut): string =>
  `${toInches(length)}x${qty}${material === null ? '' : ` ${material}`}`;

export const errorsOf = ({ lines }: CutList): ErrorLine[] => lines.filter((line) => line.type === 'error');

/** The cuts of a list in brief, or its first error. */
export function outcome(text: string): string {
  const list = read(text);
  const [error] = errorsOf(list);
  return error ? `line ${error.lineNo}: ${error.message}` : list.cuts.map(brief).join(', ');
}

// prettier-ignore
const FRAGMENTS = [
  '1', '2', '3', '4', '8', '12', '24', '30', '45', '100', '24.5', '1/2', '3/4"', '24 1/2', '30"', '41 in', "6'", '18½',
  '2x4', '1x6', '2" x 4"', '5/4x6', '3/4 x 2', '2x4s', '24x3', 'x', 'x2', '@', 'at', '-', ':', ',', ';', '(', ')', '(4)',
  '\t', '|', '#', '.', 'and', 'pcs', 'qty', 'each', 'per', 'long', 'wide', 'deg', 'four', 'for', 'from', 'cut', 'legs',
  'door', 'cedar', 'screws', 'plywood', 'total', 'mm', '”', 'señal',
];

/** A line of the numbers, signs and words that the grammar knows, in any order. */
export const jumbledLine = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', ' ', '')), {
    minLength: 1,
    maxLength: 7,
  })
  .map((parts) => parts.flat().join(''));
