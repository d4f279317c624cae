import { normalise } from '../../length/normalise';
import { FOOT } from '../../length/ticks';
import { joinLabels, LABEL_MARK } from '../line/label';
import { pickParts } from '../line/parts';
import { readCut } from '../line/read-cut';
import { readTerms } from '../line/signs';
import { inches, isBare, isFigure, isFiller } from '../line/term';
import { doubt, isDoubt, type Draft, type Reading } from '../reading';
import { measureIn } from './cells';
import type { Column } from './header';

/** A draft's quantity when its cell gives none. */
export const NO_QTY = -1;

/** `4`, `4.0`, `x4`, `4 pcs` or `four`. Null for anything else. */
export function quantityIn(cell: string): number | null {
  if (/^\d+(?:[.,]00?)?$/.test(cell)) return parseInt(cell, 10);
  const [count, ...rest] = readTerms(normalise(cell));
  const isCount = isFigure(count) && isBare(count) && count.gap !== '-' && rest.every(isFiller);
  return isCount ? inches(count) : null;
}

/** A cell that holds more than a length: `2x4 x 30"`, `30" (long point)`, `24" x 3`. */
function readRichCell(cell: string, { unit }: Column): Reading {
  const [measure = '', label = null] = cell.split(LABEL_MARK, 2);
  const parts = pickParts(readTerms(normalise(measure)));
  if (!parts.length) return doubt('unread-length');
  if (unit !== 'in' && parts.length.value.unit === null)
    return doubt(unit === 'ft' ? 'unread-length' : 'metric');
  const reading = readCut(cell, parts, { stock: null, mayBeNumbered: false, suspicion: null });
  const keepQty = (draft: Draft): Draft => ({
    ...draft,
    qty: parts.count ? draft.qty : NO_QTY,
    label: joinLabels([draft.label, label]),
  });
  if (!isDoubt(reading)) return reading.map(keepQty);
  if (reading.cause === 'which-quantity' || reading.cause === 'one-or-two') return doubt('unread-length');
  return doubt(
    reading.cause,
    reading.options.map(({ choice, drafts }) => ({ choice, drafts: drafts.map(keepQty) })),
  );
}

function readLengthCell(cell: string, column: Column): Reading {
  const measure = measureIn(cell);
  if (!measure) return readRichCell(cell, column);
  const unit = measure.unit ?? column.unit;
  if (unit !== 'in' && unit !== 'ft') return doubt('metric');
  if (measure.fault) return doubt(measure.fault);
  const length = measure.unit === null && unit === 'ft' ? 12 * measure.ticks : measure.ticks;
  return [{ length, qty: NO_QTY, material: null, detail: null, label: null }];
}

/** The length that a row's length columns give, with whatever else their cells hold. */
export function readLengths(cells: string[], columns: Column[]): Reading {
  const filled = columns.flatMap((column, index) => {
    const cell = cells[index];
    return column.role === 'length' && cell
      ? [{ unit: column.unit, reading: readLengthCell(cell, column) }]
      : [];
  });
  const failed = filled.map(({ reading }) => reading).find(isDoubt);
  if (failed) return failed;
  const [first, second, third] = filled.flatMap(({ reading }) => reading as Draft[]);
  if (!first) return doubt('empty-length');
  const rival = [second, third].find((other) => other && other.length !== first.length);
  if (!rival) return [first];

  const isFeetThenInches = filled[0]?.unit === 'ft' && filled[1]?.unit === 'in' && !third;
  if (isFeetThenInches && rival.length < FOOT) return [{ ...first, length: first.length + rival.length }];
  return doubt('two-lengths', [
    { choice: 'First length', drafts: [first] },
    { choice: 'Second length', drafts: [rival] },
  ]);
}
