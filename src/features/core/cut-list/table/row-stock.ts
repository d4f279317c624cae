import { normalise } from '../../length/normalise';
import { toInches } from '../../length/ticks';
import type { Cause } from '../causes';
import { onlySize } from '../headings';
import { joinLabels, labelOf } from '../line/label';
import { goodsOf } from '../line/piece-checks';
import { readTerms } from '../line/signs';
import { isFigure, type Term } from '../line/term';
import { isInert } from '../line/vocabulary';
import { tidyName, woodIn } from '../materials';
import { formatInches, sectionName, WIDEST_BOARD, widthName } from '../sizes';
import { measureIn } from './cells';
import type { Row } from './row';

export interface RowStock {
  material: string | null;
  detail: string | null;
  /** Why the row may not be a piece of a board. */
  cause: Cause | null;
}

const MOST_MEASURES = 8;
const NOMINAL_SIZE = /^[\d/]+x\d+$/;
const SWITCHED_OFF = /^(?:false|no?|0)$/i;

const termsOf = (text: string): Term[] => (text === '' || isInert(text) ? [] : readTerms(normalise(text)));

function inchesIn(cell: string | undefined): number | null {
  const measure = cell === undefined ? null : measureIn(cell);
  return measure && !measure.fault && measure.ticks > 0 ? toInches(measure.ticks) : null;
}

/** What the thickness and width columns say. A thickness such as `8/4` is kept as written. */
function sectionOf(thicknessCell: string | undefined, widthCell: string | undefined): string | null {
  if (thicknessCell === undefined && widthCell === undefined) return null;
  const [thickness, width] = [inchesIn(thicknessCell), inchesIn(widthCell)];
  if (thickness !== null && width !== null) return sectionName(thickness, width);
  const thick = thicknessCell && `${thickness === null ? thicknessCell : formatInches(thickness)} thick`;
  return joinLabels([thick, width === null ? widthCell : widthName(width)]);
}

/** What the cells that describe a row's stock say, and what its other cells add. */
function readStock(row: Row, described: string, ownSize: string | null): RowStock {
  // A long measurement in a column such as Stock is a length to buy, not a name.
  const names = [...(row.size ?? []), ...(row.material ?? [])];
  const named = names.filter((cell) => (inchesIn(cell) ?? 0) <= WIDEST_BOARD / 2).join(', ');
  const [namedTerms, describedTerms] = [termsOf(named), termsOf(described)];
  const namedSize = onlySize(namedTerms);
  const size = namedSize ?? ownSize ?? onlySize(describedTerms);

  let cause = namedSize ? null : goodsOf(size ? namedTerms : [...namedTerms, ...describedTerms]);
  if ((inchesIn(row.width?.[0]) ?? 0) > WIDEST_BOARD) cause = 'sheet';
  if (row.enabled?.some((cell) => SWITCHED_OFF.test(cell))) cause = 'switched-off';

  if (size !== null) {
    const measures = namedTerms
      .filter((term) => term.kind === 'size' || isFigure(term))
      .slice(0, MOST_MEASURES);
    const kind = namedTerms.length === 0 ? named : labelOf(named, namedTerms, measures);
    return { material: size, detail: woodIn(named) ?? (kind || woodIn(described)), cause };
  }
  const section = sectionOf(row.thickness?.[0], row.width?.[0]);
  if (named !== '') return { material: tidyName(named), detail: section, cause };
  const isLumber = section !== null && NOMINAL_SIZE.test(section);
  return { material: isLumber ? section : null, detail: isLumber ? null : section, cause };
}

/**
 * The material of a row. `ownSize` is a size written in its length cell. Most rows of a table say
 * the same, so `known` keeps the answers.
 */
export function stockOf(row: Row, ownSize: string | null, known: Map<string, RowStock>): RowStock {
  const words = (row.label ?? []).concat(row.other ?? []).join(' | ');
  const described = isInert(words) && woodIn(words) === null ? '' : words;
  const key = [described, ownSize, row.size, row.material, row.thickness, row.width, row.enabled].join('\n');
  const stock = known.get(key) ?? readStock(row, described, ownSize);
  known.set(key, stock);
  return stock;
}
