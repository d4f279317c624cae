import { normalise } from '../../length/normalise';
import { toInches } from '../../length/ticks';
import type { Cause } from '../causes';
import { onlySize } from '../headings';
import { goodsOf } from '../line/doubts';
import { joinLabels, labelOf } from '../line/label';
import { readTerms } from '../line/signs';
import { isFigure } from '../line/term';
import { tidyName, woodIn } from '../materials';
import { formatInches, sectionName, WIDEST_BOARD, widthName } from '../sizes';
import { measureIn } from './cells';
import type { ColumnRole } from './header';

/** The cells of a row that are not empty, by the role of their column. */
export type CellsOf = (role: ColumnRole) => string[];

export interface RowStock {
  material: string | null;
  detail: string | null;
  /** Why the row may not be a piece of a board. */
  cause: Cause | null;
}

function inchesIn(cell: string | undefined): number | null {
  const measure = cell === undefined ? null : measureIn(cell);
  return measure && !measure.fault && measure.ticks > 0 ? toInches(measure.ticks) : null;
}

/** What the thickness and width columns say. A thickness such as `8/4` is kept as written. */
function sectionOf(cellsOf: CellsOf): string | null {
  const [[thicknessCell], [widthCell]] = [cellsOf('thickness'), cellsOf('width')];
  const [thickness, width] = [inchesIn(thicknessCell), inchesIn(widthCell)];
  if (thickness !== null && width !== null) return sectionName(thickness, width);
  const thick = thicknessCell && `${thickness === null ? thicknessCell : formatInches(thickness)} thick`;
  return joinLabels([thick, width === null ? widthCell : widthName(width)]);
}

/** The material of a row. `ownSize` is a size written in its length cell. */
export function stockOf(cellsOf: CellsOf, ownSize: string | null): RowStock {
  // A bare number in a column such as Stock is a length to buy, not a name.
  const named = [...cellsOf('size'), ...cellsOf('material')]
    .filter((cell) => !/^[\d.]+$/.test(cell))
    .join(', ');
  const described = [...cellsOf('label'), ...cellsOf('other')].join(', ');
  const [namedTerms, describedTerms] = [readTerms(normalise(named)), readTerms(normalise(described))];
  const namedSize = onlySize(namedTerms);
  const size = namedSize ?? ownSize ?? onlySize(describedTerms);

  const isPanel = (inchesIn(cellsOf('width')[0]) ?? 0) > WIDEST_BOARD;
  const isSummary = describedTerms.slice(0, 2).some(({ text }) => /^(?:(?:sub)?totals?|sum)$/.test(text));
  const goods = goodsOf(namedSize ? [] : size ? namedTerms : [...namedTerms, ...describedTerms]);
  const cause = isSummary ? 'summary' : isPanel ? 'sheet' : goods;

  if (size !== null) {
    const rest = labelOf(
      named,
      namedTerms,
      namedTerms.filter((term) => term.kind === 'size' || isFigure(term)),
    );
    return { material: size, detail: woodIn(named) ?? rest ?? woodIn(described), cause };
  }
  const section = sectionOf(cellsOf);
  if (named !== '') return { material: tidyName(named), detail: section, cause };
  const isLumber = section !== null && /^[\d/]+x\d+$/.test(section);
  return { material: isLumber ? section : null, detail: isLumber ? null : section, cause };
}
