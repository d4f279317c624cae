import { woodIn } from '../materials';
import { doubt, faultOf, isDoubt, type Draft, type Reading, type Setting } from '../reading';
import { joinLabels, LABEL_MARK } from './label';
import { readCuts } from './read-cuts';
import { repairsOf } from './repairs';
import { readShortcut } from './shortcut';

function withRepairs(text: string, source: string, setting: Setting): Reading {
  const reading = readCuts(text, source, setting);
  if (!isDoubt(reading)) return reading;
  const repaired = repairsOf(text).flatMap(([choice, repair]) => {
    const drafts = readCuts(repair, repair, setting);
    return isDoubt(drafts) ? [] : [{ choice, drafts }];
  });
  return doubt(reading.cause, [...repaired, ...reading.options]);
}

function withLabel(drafts: Draft[], added: string): Draft[] {
  return drafts.map((draft) => {
    const label = joinLabels([draft.label, added]);
    return { ...draft, label, detail: draft.detail ?? (draft.material && woodIn(label)) };
  });
}

/** The cuts of a line, by the grammar alone. `text` is `source`, normalised. */
export function readByGrammar(text: string, source: string, setting: Setting): Reading {
  const mark = text.indexOf(LABEL_MARK);
  if (mark < 0) return withRepairs(text, source, setting);
  const label = source.slice(mark + LABEL_MARK.length);
  const reading = withRepairs(text.slice(0, mark), source, setting);
  if (isDoubt(reading)) {
    return doubt(
      reading.cause,
      reading.options.map(({ choice, drafts }) => ({ choice, drafts: withLabel(drafts, label) })),
    );
  }
  const drafts = withLabel(reading, label);
  const fault = drafts.map((draft) => faultOf(draft, setting.stock)).find(Boolean);
  return fault ? doubt(fault) : drafts;
}

/** The cuts of a line that is not a table's row. */
export function readLine(text: string, source: string, setting: Setting): Reading {
  const draft = setting.suspicion === null && !setting.mayBeNumbered ? readShortcut(text) : null;
  return draft && !faultOf(draft, setting.stock) ? [draft] : readByGrammar(text, source, setting);
}
