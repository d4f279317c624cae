import type { ColumnRole } from './columns';
import type { Table } from './header';

/** The cells of a row that are not empty, by the role of their column. */
export type Row = Partial<Record<ColumnRole, string[]>>;

export function rowOf(cells: string[], { columns }: Table): Row {
  const row: Row = {};
  cells.forEach((cell, index) => {
    const role = columns[index]?.role;
    if (role && cell !== '') (row[role] ??= []).push(cell);
  });
  return row;
}
