import { existsSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';

import { filesUnder, isFolder, namesIn } from '../files';
import { Refusal, type Report } from '../problems';
import { CONTENT_FILE } from '../site/bundle';
import { didYouMean } from '../suggest';
import { SOURCE_TABLES, type SourceTable } from '../tables/columns';
import { PICTURE_FILE } from './pictures';
import { SETTINGS_FILE } from './settings';

const TABLE_FILE = /\.(csv|tsv|json)$/i;
export const NOTE_FILE = /\.(md|markdown)$/i;
const SPREADSHEET = /\.(xlsx?|ods|numbers)$/i;
export const PICTURES_FOLDER = 'pictures';

/** Where a source's parts are. Every path but the root's starts from the root. */
export interface Layout {
  root: string;
  settings?: string;
  bundle?: string;
  mapImage?: string;
  pictures: string;
  tables: { table: SourceTable; file: string }[];
}

const stemOf = (file: string) => file.slice(0, file.length - extname(file).length).toLowerCase();

export const rootOf = (source: string) => (isFolder(source) ? source : dirname(source));

/** A table that was meant to be read and is not would be a silent loss, so those are reported. */
function findTables(root: string, names: string[], report: Report): Layout['tables'] {
  const found = SOURCE_TABLES.flatMap((table) =>
    names
      .filter((name) => stemOf(name) === table)
      .flatMap((name) => [name, ...filesUnder(join(root, name)).map((file) => `${name}/${file}`)])
      .map((file) => ({ table, file })),
  );
  const tables = found.filter(
    ({ table, file }) => TABLE_FILE.test(file) || (table === 'lore' && NOTE_FILE.test(file)),
  );
  const read = new Set(tables.map(({ file }) => stemOf(file)));

  for (const { file } of found) {
    if (!SPREADSHEET.test(file) || read.has(stemOf(file))) continue;
    report('error', { file }, 'A workbook cannot be read. Save it beside this one as CSV (UTF-8).');
  }
  for (const file of names) {
    if (read.has(stemOf(file)) || SOURCE_TABLES.some((table) => table === stemOf(file))) continue;
    const hint = didYouMean(stemOf(file), SOURCE_TABLES);
    if (/\.[ct]sv$/i.test(file) || (hint && TABLE_FILE.test(file))) {
      const advice = hint || ` The tables are ${SOURCE_TABLES.join(', ')}.`;
      report('warning', { file }, `This is not named after a table, so it is not read.${advice}`);
    }
  }
  return tables;
}

export function refuseIfAbsent(source: string) {
  if (!existsSync(source)) throw new Refusal(`There is no file or folder ${source}.`);
}

export function findLayout(source: string, report: Report): Layout {
  refuseIfAbsent(source);
  const root = rootOf(source);
  const names = namesIn(root);
  const named = (...wanted: string[]) => names.find((name) => wanted.includes(name.toLowerCase()));
  const shared = {
    root,
    settings: named(SETTINGS_FILE, 'wildmark.yml'),
    pictures: named(PICTURES_FOLDER) ?? named('images') ?? PICTURES_FOLDER,
  };

  if (root === source) {
    const mapImage = names.find((name) => stemOf(name) === 'map' && PICTURE_FILE.test(name));
    const tables = findTables(root, names, report);
    return { ...shared, bundle: named(CONTENT_FILE), mapImage, tables };
  }
  if (!/\.json$/i.test(source)) {
    throw new Refusal(`A source is a folder or one ${CONTENT_FILE}. Did you mean ${root}?`);
  }
  return { ...shared, bundle: basename(source), tables: [] };
}
