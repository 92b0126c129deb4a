import { z } from 'zod';

import { CONTENT_FORMAT, contentSchema, type Game } from '@/lib/schema';

import { quote, type Report } from '../problems';
import { didYouMean } from '../suggest';
import { SOURCE_TABLES, TABLES, type SourceTable } from '../tables/columns';
import { readCsv } from '../tables/csv';
import { countRows, type Grid } from '../tables/grid';
import { isRecord, readRecords } from '../tables/json';
import type { SourceRow } from '../tables/row';
import { columnReader, rowsOf } from '../tables/sheet';
import { readNote } from './frontMatter';
import { NOTE_FILE, type Layout } from './layout';
import type { Settings } from './settings';
import { parseJson, readText } from './text';

export interface Table {
  rows: SourceRow[];
  /** False when a file could not be read. Its rows are then not reported as missing. */
  isComplete: boolean;
}

export type Tables = Record<SourceTable, Table>;

const bundleHead = contentSchema.pick({ format: true, game: true });
const BUNDLE_FIELDS = Object.keys(contentSchema.shape);

/** What a content.json holds besides its tables. */
function readBundleHead(bundle: Record<string, unknown>, file: string, report: Report) {
  const { data, error } = bundleHead.safeParse(bundle);
  for (const { path, message } of error?.issues ?? []) {
    report('error', { file, table: z.core.toDotPath(path) }, `${message}.`);
  }
  if ((data?.format ?? 1) > CONTENT_FORMAT) {
    report('error', { file }, `Format ${data?.format} needs a newer version of this command.`);
  }
  for (const key of Object.keys(bundle).filter((key) => !BUNDLE_FIELDS.includes(key))) {
    const hint = didYouMean(key, BUNDLE_FIELDS);
    if (hint) report('warning', { file }, `${quote(key)} is not read.${hint}`);
  }
  return data?.game;
}

/** Every row of the source, whatever kind of file it is in. */
export function readTables(layout: Layout, settings: Settings, report: Report) {
  const empty = (name: SourceTable): [SourceTable, Table] => [name, { rows: [], isComplete: true }];
  const tables = Object.fromEntries(SOURCE_TABLES.map(empty)) as Tables;
  let total = 0;

  function add(table: SourceTable, grid: Grid | undefined) {
    total = countRows(total + (grid?.rows.length ?? 0));
    const rows = grid && rowsOf(grid, table, settings, report);
    if (rows) tables[table].rows = tables[table].rows.concat(rows);
    else tables[table].isComplete = false;
  }

  function readFile(table: SourceTable, file: string) {
    const text = readText(layout.root, file, report);
    if (text === undefined) return undefined;
    if (/\.json$/i.test(file)) {
      const records = parseJson(text, file, report);
      return records === undefined ? undefined : readRecords(records, { file }, report);
    }
    if (NOTE_FILE.test(file)) return readNote(text.normalize(), file, report);
    return readCsv(text.normalize(), file, columnReader(table, settings).isKnown, report);
  }

  function readBundle(file: string): Game | undefined {
    const text = readText(layout.root, file, report);
    const bundle = text === undefined ? undefined : parseJson(text, file, report);
    if (!isRecord(bundle)) {
      if (bundle !== undefined) {
        report('error', { file }, 'Expected one object, of all the tables.');
      }
      return undefined;
    }
    for (const name of SOURCE_TABLES) {
      const table = TABLES[name].inBundle;
      const grid = readRecords(bundle[table] ?? [], { file, table }, report);
      add(name, grid && { ...grid, isBundle: true });
    }
    return readBundleHead(bundle, file, report);
  }

  const game = layout.bundle ? readBundle(layout.bundle) : undefined;
  for (const { table, file } of layout.tables) add(table, readFile(table, file));
  return { tables, game };
}
