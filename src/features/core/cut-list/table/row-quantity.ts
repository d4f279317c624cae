import { normalise } from '../../length/normalise';
import type { Cause } from '../causes';
import { readTerms } from '../line/signs';
import { inches, isBare, isFigure, isFiller } from '../line/term';
import type { Table } from './header';
import type { Row } from './row';

export interface Quantities {
  /** What the quantity may be. With no cause, the first is the one. */
  choices: { choice: string; qty: number }[];
  cause: Cause | null;
}

const ONE_PIECE = { choice: 'One piece', qty: 1 };
const COUNT_IN_LABEL = /\(\d+\)|(?:^| )[x×] ?\d+$/i;

/** `4`, `4.0`, `x4`, `4 pcs` or `four`. Null for anything else. */
function quantityIn(cell: string): number | null {
  if (/^\d+(?:[.,]00?)?$/.test(cell)) return parseInt(cell, 10);
  const [count, ...rest] = readTerms(normalise(cell));
  const isCount = isFigure(count) && isBare(count) && count.gap !== '-' && rest.every(isFiller);
  return isCount ? inches(count) : null;
}

const firstTwo = (quantities: number[]): Quantities['choices'] =>
  quantities
    .slice(0, 2)
    .map((qty, index) => ({ choice: index === 0 ? 'First number' : 'Second number', qty }));

/** `own` is a quantity written in the length cell. */
export function readQuantities(row: Row, { columns }: Table, own: number | null): Quantities {
  const written = own === null ? [] : [own];
  for (const cell of row.quantity ?? []) {
    const qty = quantityIn(cell);
    if (qty === null) return { choices: [], cause: 'bad-quantity' };
    if (!written.includes(qty) && written.length < 2) written.push(qty);
  }
  if (written.length > 0)
    return { choices: firstTwo(written), cause: written.length > 1 ? 'which-quantity' : null };
  if (columns.some(({ role }) => role === 'quantity'))
    return { choices: [ONE_PIECE], cause: 'empty-quantity' };

  // With no column for it, the quantity may be under a name we do not know, or in the label: `Legs (4)`.
  const others = [row.other, row.unit, row.label, row.notes].flatMap((cells) => cells ?? []);
  const candidates = others.flatMap((cell) => quantityIn(COUNT_IN_LABEL.exec(cell)?.[0] ?? cell) ?? []);
  const cause = candidates.some((qty) => qty !== 1) ? 'unnamed-quantity' : null;
  return { choices: [...firstTwo(candidates), ONE_PIECE], cause };
}
