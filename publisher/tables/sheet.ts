import escapeRegExp from 'lodash/escapeRegExp';
import once from 'lodash/once';

import { groupBy } from '@/lib/collections';
import { someOf } from '@/lib/format';

import { quote, type Report } from '../problems';
import { plainName } from '../source/frontMatter';
import type { Settings } from '../source/settings';
import { didYouMean } from '../suggest';
import { fieldFor, headerKey, LIST_FIELDS, TABLES, type SourceTable } from './columns';
import { isBlank, type Grid } from './grid';
import { decimalMarkOf } from './numbers';
import { SourceRow, type Column, type Sheet } from './row';

const DECIMAL_FIELDS = ['x', 'y', 'minZoom', 'maxZoom'];

/** Shorter headers are too often a letter away from a field by chance: Time, Crops. */
const SHORTEST_MISSPELT = 7;

/** Reads headers in the light of the `columns` and `ignore` settings. */
export function columnReader(table: SourceTable, { columns, ignore = [] }: Settings) {
  const renamed = new Map(
    Object.entries(columns?.[table] ?? {}).map(([header, name]) => [headerKey(header), name]),
  );
  const ignoredKeys = ignore.map(headerKey);
  const patterns = ignoredKeys.map(
    (key) => new RegExp(`^${key.split('*').map(escapeRegExp).join('.+')}$`),
  );
  function read(header: string) {
    const key = headerKey(header);
    const name = renamed.get(key);
    const label = name ?? header;
    const field = fieldFor(table, label);
    // A wildcard never takes a field: `*_id` must not cost every row its category.
    const isIgnored = field ? ignoredKeys.includes(key) : patterns.some((one) => one.test(key));
    return isIgnored && !name ? undefined : { label, field, isRenamed: name !== undefined };
  }
  return { read, isKnown: (header: string) => read(header)?.field !== undefined };
}

/** The columns that are read. Those left out without being asked for are reported. */
function usableColumns(grid: Grid, table: SourceTable, settings: Settings, report: Report) {
  const { read } = columnReader(table, settings);
  const columns = grid.headers.flatMap((header, index) => {
    const meaning = read(header);
    return meaning ? { ...meaning, header, index } : [];
  });
  const absent = TABLES[table].fields.filter((name) => columns.every((c) => c.field !== name));

  return columns.filter(({ field, header, index, isRenamed }) => {
    if (field) return true;
    const filled = grid.rows.find(({ cells }) => !isBlank(cells[index]));
    if (!filled || grid.isBundle) return false;
    if (!header) {
      const place = grid.placeOf(filled.number, String(index + 1));
      report('warning', place, 'This column has no header, so its cells are left out.');
      return false;
    }
    const place = grid.placeOf(grid.headerRow ?? filled.number, header);
    const hint = didYouMean(header, absent);
    if (table !== 'entries') {
      const advice = hint || ' Name it under "columns" or "ignore" in the settings.';
      report('warning', place, `${quote(header)} means nothing in ${table}: left out.${advice}`);
    } else if (hint && !isRenamed && header.length >= SHORTEST_MISSPELT) {
      report('warning', place, `${quote(header)} becomes a stat.${hint}`);
    }
    return table === 'entries';
  });
}

const FAILED_FORMULA = /^#(DIV\/0!|N\/A|NAME\?|NULL!|NUM!|REF!|VALUE!|ERROR!)$/;

function reportFailedFormulas({ rows, placeOf }: Grid, columns: Column[], report: Report) {
  for (const { number, cells } of rows) {
    for (const { index, header } of columns) {
      const cell = cells[index];
      if (typeof cell !== 'string' || !FAILED_FORMULA.test(cell)) continue;
      report('error', placeOf(number, header), `A formula has failed here: ${cell}`);
    }
  }
}

/** A grid's rows, read as one of the tables. Nothing, if it lacks a column that they all need. */
export function rowsOf(grid: Grid, table: SourceTable, settings: Settings, report: Report) {
  if (grid.rows.length === 0) return [];
  const columns: Column[] = usableColumns(grid, table, settings, report);
  const byName = groupBy(columns, ({ field, label }) => field ?? label);
  const headerPlace = grid.placeOf(grid.headerRow);
  const category = headerPlace.file.includes('/') ? plainName(headerPlace.file) : undefined;

  for (const [name, [first, second]] of byName) {
    if (!first || !second || !grid.delimiter || LIST_FIELDS.includes(name)) continue;
    const message = `Columns ${first.index + 1} and ${second.index + 1} are both ${quote(name)}.`;
    report('error', { ...headerPlace, column: second.header }, message);
  }

  const lacking = TABLES[table].required.filter(
    (field) => !byName.has(field) && !(field === 'category' && category),
  );
  if (lacking.length > 0) {
    report(
      'error',
      headerPlace,
      `No column is ${lacking.map(quote).join(' or ')}, among ${someOf(grid.headers.map(quote), 8)}. ` +
        'Add it to the header, or say which one it is under "columns" in the settings.',
    );
    return undefined;
  }

  reportFailedFormulas(grid, columns, report);

  const numeric = columns.filter(({ field }) => !field || DECIMAL_FIELDS.includes(field));
  const numbers = () => numeric.flatMap(({ index }) => grid.rows.map(({ cells }) => cells[index]));
  const sheet: Sheet = {
    grid,
    columns: byName,
    stats: columns.filter(({ field }) => !field),
    category,
    decimalMark: once(() => settings.decimalMark ?? decimalMarkOf(numbers(), grid.delimiter)),
    missingReferences: settings.missingReferences ?? 'error',
    report,
  };
  return grid.rows.map(({ number, cells }) => new SourceRow(sheet, number, cells));
}
