import { quote, type Place, type Report } from '../problems';
import type { Grid } from './grid';

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** An array of objects as a table, with a column for every key. Rows count from 1. */
export function readRecords(records: unknown, place: Place, report: Report): Grid | undefined {
  if (!Array.isArray(records)) {
    report('error', place, 'Expected an array of rows: [{ "name": … }, …].');
    return undefined;
  }
  const columns = new Map<string, number>();
  const rows: Grid['rows'] = [];

  for (const [index, record] of records.entries()) {
    if (!isRecord(record)) {
      report('error', { ...place, row: index + 1 }, `Expected an object, not ${quote(record)}.`);
      continue;
    }
    const cells: unknown[] = [];
    for (const key in record) {
      const column = columns.get(key) ?? columns.size;
      if (column === columns.size) columns.set(key, column);
      cells[column] = record[key];
    }
    rows.push({ number: index + 1, cells });
  }
  return {
    headers: [...columns.keys()],
    rows,
    placeOf: (row, column) => ({ ...place, row, column }),
  };
}
