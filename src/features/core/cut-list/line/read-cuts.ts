import type { Cause } from '../causes';
import { doubt, isDoubt, type Draft, type Option, type Reading, type Setting } from '../reading';
import { draftOf } from './options';
import { pickParts, type Parts } from './parts';
import { readCut } from './read-cut';
import { readTerms } from './signs';
import { mayBeOneCut, splitCuts } from './split-cuts';

/** The causes that a comma between two cuts would explain. */
const SEPARABLE: Cause[] = ['which-quantity', 'one-or-two', 'extra-number'];

/** A size before a cut's length carries on along the line: `2x4: 4 @ 30", 2 @ 20"`. */
function carrySizes(drafts: Draft[]): Draft[] {
  let sized = drafts.find((draft) => draft.material !== null);
  return drafts.map((draft) => {
    if (draft.material !== null) sized = draft;
    return sized ? { ...draft, material: sized.material, detail: sized.detail } : draft;
  });
}

/** A name set off before the first cut is for all that have none: `Door 1: 81, 81, 36`. */
function carryName({ terms, lead, length, count }: Parts, drafts: Draft[]): Draft[] {
  const last = terms[terms.length - 1];
  const isSetOff = [length, count].some((figure) => figure?.gap === ':' || figure?.gap === '-');
  if (lead?.kind !== 'word' || !isSetOff || (last !== length && last !== count)) return drafts;
  return drafts.map((draft) => ({ ...draft, label: draft.label ?? drafts[0]?.label ?? null }));
}

/** What one cut of a line leaves open about the others. */
function sharedDoubt(cuts: Parts[]): Cause | null {
  const isSized = ({ sizes }: Parts): boolean => sizes.length > 0;
  const isSizeLast = ({ sizes: [size], length }: Parts): boolean =>
    !!size && !!length && size.start > length.start;
  const [first] = cuts as [Parts];
  if (cuts.some(isSized) && !cuts.every(isSized) && (!isSized(first) || cuts.some(isSizeLast)))
    return 'shared-size';
  const isCountFirst = cuts.some(({ count, length }) => count && length && count.start < length.start);
  return isCountFirst && cuts.some(({ count }) => !count) ? 'shared-quantity' : null;
}

/** The choices that every doubtful cut of a line offers, made for them all. */
function commonOptions(readings: Reading[], first: Option[]): Option[] {
  return first.flatMap(({ choice }) => {
    const chosen = readings.map((reading) =>
      isDoubt(reading) ? reading.options.find((option) => option.choice === choice)?.drafts : reading,
    );
    return chosen.every((drafts) => drafts !== undefined)
      ? [{ choice, drafts: carrySizes(chosen.flat()) }]
      : [];
  });
}

function readSeveral(source: string, cuts: Parts[], setting: Setting): Reading {
  const readings = cuts.map((parts) => readCut(source, parts, setting));
  const first = readings.find(isDoubt);
  // `1" dowel, 36" long` is one cut.
  if (first?.cause === 'tiny') return readCut(source, pickParts(cuts.flatMap(({ terms }) => terms)), setting);
  if (first) return doubt(first.cause, commonOptions(readings, first.options));
  const drafts = carryName(cuts[0] as Parts, (readings as Draft[][]).flat());
  const cause = sharedDoubt(cuts);
  if (cause === null) return carrySizes(drafts);
  if (cause === 'shared-size') {
    return doubt(cause, [
      { choice: 'Size for all', drafts: carrySizes(drafts) },
      { choice: 'Cut as written', drafts },
    ]);
  }
  let qty = 1;
  const repeated = drafts.map((draft, index) => {
    if (cuts[index]?.count) qty = draft.qty;
    return { ...draft, qty };
  });
  return doubt(cause, [
    { choice: 'Quantity for all', drafts: carrySizes(repeated) },
    { choice: 'Cut as written', drafts: carrySizes(drafts) },
  ]);
}

/** The one cut or several of normalised `text`. */
export function readCuts(text: string, source: string, setting: Setting): Reading {
  const terms = readTerms(text);
  const cuts = splitCuts(terms);
  if (cuts.length === 1) return readCut(source, cuts[0] as Parts, setting);
  if (!mayBeOneCut(cuts)) return readSeveral(source, cuts, setting);

  const whole = readCut(source, pickParts(terms), setting);
  if (!isDoubt(whole) || cuts.some(({ figures, count }) => figures.length > (count ? 2 : 1))) return whole;
  const drafts = cuts.flatMap((parts) =>
    parts.length && !parts.length.value.fault ? [draftOf(source, parts, parts.length, parts.count)] : [],
  );
  const isOffered = drafts.length === cuts.length && SEPARABLE.includes(whole.cause);
  if (isOffered) whole.options.push({ choice: 'Separate cuts', drafts: carrySizes(drafts) });
  return whole;
}
