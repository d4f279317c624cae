import type { Cause } from './causes';
import { readLine } from './line/read-line';
import { doubt, isDoubt, type Doubt, type Setting } from './reading';
import type { SourceLine } from './source-lines';
import type { Tables } from './table/tables';

const CELL_ERROR = /^#(?:N\/A|(?:DIV\/0|REF|VALUE|NUM|NULL|ERROR|SPILL|CALC)!|NAME\?)/;
const GRADE = /^#[1-3] (?:pine|spf|syp|fir|doug|cedar|oak|common|grade|pt|treated|\d ?x ?\d+ ?(?:@|at ))/i;
const NUMBERED_ROW = /^#\d+\t[a-z]/i;
const NO_CUT: Cause[] = ['note', 'size-alone'];
const ANYWHERE: Setting = { stock: null, mayBeNumbered: false, suspicion: null };

/** Some cuts start with `#` by chance: a row numbered `#1`, `#2 pine 2x4 @ 30"`, or a cell's `#REF!`. */
export function doubtOfComment(line: SourceLine, tables: Tables): Doubt | null {
  const { text, source, raw } = line;
  if (CELL_ERROR.test(text)) return doubt('cell-error');
  if (!/^#\d/.test(text) || tables.startsWithFigure) return null;
  const asRow = tables.readRow(line, ANYWHERE);
  const reading =
    asRow ?? (GRADE.test(text) || NUMBERED_ROW.test(text) ? readLine(text, source, ANYWHERE) : null);
  if (reading === null) return null;
  if (isDoubt(reading)) return NO_CUT.includes(reading.cause) ? null : doubt('hash-number');
  const row = asRow ? raw.replace('#', 'No. ') : undefined;
  return doubt('hash-number', [{ choice: 'Cut as written', drafts: reading, row }]);
}
