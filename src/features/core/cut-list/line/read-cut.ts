import { INCH } from '../../length/ticks';
import { doubt, faultOf, type Doubt, type Reading, type Setting } from '../reading';
import { causeOfDoubt } from './doubts';
import { labelOf } from './label';
import { draftOf, optionsFor } from './options';
import type { Parts } from './parts';
import { goodsOf } from './piece-checks';

/** `2x4 blocks` may also be four 2" blocks. */
function sizeAlone(source: string, { terms, sizes: [size] }: Parts): Doubt {
  const [, length, qty] = (size && size === terms[0] && /^(\d+)x(\d+)$/.exec(size.text)) || [];
  if (!length || !source.startsWith(length, size?.start)) return doubt('size-alone');
  const label = labelOf(source, terms, [size]);
  const draft = { length: Number(length) * INCH, qty: Number(qty), material: null, detail: null, label };
  return doubt('size-alone', [{ choice: 'Length by quantity', drafts: [draft] }]);
}

/** One cut from its terms. `source` is the text as typed, for the label. */
export function readCut(source: string, parts: Parts, setting: Setting): Reading {
  const { length, count, sizes } = parts;
  if (!length) {
    const goods = goodsOf(parts.terms);
    const isTotal = parts.lead?.role === 'summary';
    if (goods || count) return doubt(goods ?? (isTotal ? 'summary' : 'no-length'));
    return sizes.length > 0 ? sizeAlone(source, parts) : doubt('note');
  }
  const cause = causeOfDoubt(parts, length, setting);
  if (cause) return doubt(cause, optionsFor(cause, source, parts, length));
  const draft = draftOf(source, parts, length, count);
  const fault = faultOf(draft, setting.stock);
  return fault ? doubt(fault) : [draft];
}
