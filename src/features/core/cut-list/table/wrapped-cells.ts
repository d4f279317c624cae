/** A quoted cell, from its opening quote to the delimiter or the line end after its closing one. */
const QUOTED_CELL = /(^|[\t,;])("(?:[^"]|""){0,500}")(?=([\t,;])|$)/gm;
/** A number after the break may be another cut, or another row under a quote that was never closed. */
const NUMBER_AFTER_BREAK = /^.*[\r\n][^]*?[\d¼-¾⅐-⅞]/;

/**
 * A spreadsheet saves a cell that holds line breaks in quotes. This swaps those breaks for spaces,
 * so that its row is one line and every position in the text is kept.
 */
export function unwrapCells(list: string): string {
  return list.replace(QUOTED_CELL, (match, before: string, cell: string, after: string | undefined) => {
    const isInRow = before !== '' || Boolean(after);
    return isInRow && !NUMBER_AFTER_BREAK.test(cell) ? before + cell.replace(/[\r\n]/g, ' ') : match;
  });
}
