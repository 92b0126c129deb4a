import { isBlank } from './grid';
import type { SourceRow } from './row';

/** An item runs to the next separator that is not in brackets. */
const ITEM = /(?:\([^()\n]*\)|[^;|\n])+/g;

/** The items of a list field, from all of its columns. A cell that `isOneItem` is not split. */
export function listOf(
  row: SourceRow,
  field: string,
  isOneItem?: (text: string) => boolean,
): unknown[] {
  return (row.sheet.columns.get(field) ?? [])
    .flatMap(({ index }) => {
      const cell = row.cells[index];
      if (typeof cell !== 'string') return cell;
      const items = cell.match(ITEM) ?? [];
      return items.length > 1 && isOneItem?.(cell) ? cell : items.map((item) => item.trim());
    })
    .filter((item) => !isBlank(item));
}
