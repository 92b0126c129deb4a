import type { Entry } from '@/lib/schema';

import { quote } from '../problems';
import { isBlank } from '../tables/grid';
import { isRecord } from '../tables/json';
import { listOf } from '../tables/lists';
import type { SourceRow } from '../tables/row';

type Stat = [label: string, value: string | number];

const ORDINARY_NUMBER = /^-?(0|[1-9]\d*)(\.\d+)?$/;
const SPREADSHEET_EXPONENT = /e[-+]\d\d$/i;

/** A number only where nothing that was typed is lost by it: 007, +5 and 1.50 stay text. */
function typedValue(row: SourceRow, field: string, text: string) {
  const plain = row.plainNumber(field, text)?.replace(/\.0+$/, '');
  if (plain && SPREADSHEET_EXPONENT.test(plain)) return row.number(field, text) ?? text;
  if (!plain || !ORDINARY_NUMBER.test(plain)) return text;
  return String(Number(plain)) === plain ? Number(plain) : plain;
}

function jsonValue(row: SourceRow, field: string, value: unknown): Stat[1] {
  if (typeof value === 'number') return row.number(field, value) ?? 0;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map((item) => jsonValue(row, field, item)).join(', ');
  return row.optional(field, value) ?? '';
}

function listedStats(row: SourceRow, item: unknown): Stat[] {
  if (isRecord(item)) {
    const given = Object.entries(item).filter(([, value]) => value !== null);
    return given.map(([label, value]) => [label, jsonValue(row, 'stats', value)]);
  }
  const [, label, value] = /^([^:]+):(.+)$/s.exec(String(item)) ?? [];
  if (label && value) return [[label.trim(), typedValue(row, 'stats', value.trim())]];
  row.error('stats', `Expected a stat such as "Damage: 12", not ${quote(item)}.`);
  return [];
}

export function statsOf(row: SourceRow): Entry['stats'] {
  const { stats, grid } = row.sheet;
  const inColumns = stats.flatMap(({ label, index }): Stat[] => {
    const cell = row.cells[index];
    if (isBlank(cell)) return [];
    return [
      [label, grid.delimiter ? typedValue(row, label, String(cell)) : jsonValue(row, label, cell)],
    ];
  });
  const listed = listOf(row, 'stats').flatMap((item) => listedStats(row, item));
  return Object.fromEntries([...listed, ...inColumns]);
}
