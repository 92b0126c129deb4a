import chunk from 'lodash/chunk';

import type { Content, Manifest, TableName } from '@/lib/schema';
import { files } from '@/platform/files';

import { createPace } from './pace';
import { outlineOf, tableName } from './validate';

/** One published version of the game data. */
export interface Edition {
  manifest: Manifest;
  content: Content;
}

/** An edition's index.json. Part N is the file N.json beside it: an array of one table's rows. */
interface Index {
  manifest: Manifest;
  outline: Content;
  parts: { table: TableName; length: number }[];
}

/** Few enough to write or parse within a frame or two. */
const ROWS_PER_PART = 2000;

export async function writeEdition(folder: string, { manifest, content }: Edition) {
  const parts: Index['parts'] = [];
  const pace = createPace();
  for (const table of tableName.options) {
    for (const rows of chunk<unknown>(content[table], ROWS_PER_PART)) {
      const text = JSON.stringify(rows);
      await files.write(`${folder}/${parts.length}.json`, text);
      parts.push({ table, length: text.length });
      if (pace.isDue()) await pace.rest();
    }
  }
  const index = { manifest, outline: outlineOf(content), parts };
  await files.write(`${folder}/index.json`, JSON.stringify(index));
}

/** Rows were validated when they were written, so this only rejects files that are damaged. */
export async function readEdition(folder: string): Promise<Edition> {
  const index: Index = JSON.parse(await files.readText(`${folder}/index.json`));
  const { manifest, outline: content } = index;
  const parts = await Promise.all(
    index.parts.map(async ({ table, length }, number) => {
      const text = await files.readText(`${folder}/${number}.json`);
      if (text.length !== length) throw new Error(`Part ${number} of ${folder} has changed.`);
      return { table, rows: JSON.parse(text) };
    }),
  );
  for (const { table, rows } of parts) content[table]?.push(...rows);
  return { manifest, content };
}
