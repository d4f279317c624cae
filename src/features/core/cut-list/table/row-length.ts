import { normalise } from '../../length/normalise';
import { FOOT } from '../../length/ticks';
import type { Cause } from '../causes';
import { joinLabels, LABEL_MARK } from '../line/label';
import { pickParts } from '../line/parts';
import { readCut } from '../line/read-cut';
import { readTerms } from '../line/signs';

import { doubt, isDoubt, type Draft, type Reading } from '../reading';
import { measureIn } from './cells';
import { unitIn, type Column, type ColumnUnit } from './columns';

/** A draft's quantity when its cell gives none. */
export const NO_QTY = -1;

/** In a cell, these doubts have no reading worth offering. */
const UNREADABLE: Cause[] = [
  'which-quantity',
  'one-or-two',
  'numbered-note',
  'count-or-length',
  'sentence',
  'negative',
];

/** A cell that holds more than a length: `2x4 x 30"`, `30" (long point)`, `24" x 3`. */
function readRichCell(cell: string, unit: ColumnUnit): Reading {
  const [measure = '', ...labels] = cell.split(LABEL_MARK);
  const parts = pickParts(readTerms(normalise(measure)));

  if (!parts.length) return doubt(unitIn(cell) === 'in' ? 'unread-length' : 'unit-note');
  if (unit !== 'in' && parts.length.value.unit === null)
    return doubt(unit === 'ft' ? 'unread-length' : 'metric');
  const reading = readCut(cell, parts, { stock: null, mayBeNumbered: false, suspicion: null });
  const keepQty = (draft: Draft): Draft => ({
    ...draft,
    qty: parts.count ? draft.qty : NO_QTY,
    label: joinLabels([draft.label, labels.join(LABEL_MARK)]),
  });
  if (!isDoubt(reading)) return reading.map(keepQty);
  if (UNREADABLE.includes(reading.cause)) return doubt('unread-length');
  return doubt(
    reading.cause,
    reading.options.map(({ choice, drafts }) => ({ choice, drafts: drafts.map(keepQty) })),
  );
}

function readLengthCell(cell: string, columnUnit: ColumnUnit): Reading {
  const measure = measureIn(cell);
  if (!measure) return readRichCell(cell, columnUnit);
  const unit = measure.unit ?? columnUnit;
  if (unit !== 'in' && unit !== 'ft') return doubt('metric');
  if (measure.fault) return doubt(measure.fault);
  const length = measure.unit === null && unit === 'ft' ? 12 * measure.ticks : measure.ticks;
  return [{ length, qty: NO_QTY, material: null, detail: null, label: null }];
}

/** The length that a row's length columns give, with whatever else their cells hold. */
export function readLength(cells: string[], columns: Column[], unitCell: string | undefined): Reading {
  const rowUnit = unitCell === undefined ? 'in' : unitIn(unitCell);
  const drafts: Draft[] = [];
  const units: ColumnUnit[] = [];
  for (let index = 0; index < cells.length; index += 1) {
    const column = columns[index];
    const cell = cells[index];
    if (column?.role !== 'length' || !cell) continue;
    const unit = rowUnit === 'in' ? column.unit : rowUnit;
    const reading = readLengthCell(cell, unit);
    if (isDoubt(reading)) return reading;
    drafts.push(reading[0] as Draft);
    units.push(unit);
  }
  const first = drafts[0];
  if (!first) return doubt('empty-length');
  const rival = drafts.find(({ length }) => length !== first.length);
  if (!rival) return [first];
  if (units.join() === 'ft,in' && rival.length < FOOT)
    return [{ ...first, length: first.length + rival.length }];
  return doubt('two-lengths', [
    { choice: 'First length', drafts: [first] },
    { choice: 'Second length', drafts: [rival] },
  ]);
}
