import chunk from 'lodash/chunk';

import { createPace } from '@/lib/pace';
import { CONTENT_TABLES, type Content, type Manifest, type TableName } from '@/lib/schema';
import { sha256 } from '@/platform/digest';
import { files } from '@/platform/files';

import { outlineOf } from './validate';

/** One published version of the game data. */
export interface Edition {
  manifest: Manifest;
  content: Content;
}

/** An edition's index.json. Each part is a file beside it, with an array of one table's rows. */
interface Index {
  manifest: Manifest;
  outline: Content;
  parts: { table: TableName; file: string; hash: string }[];
}

const INDEX = 'index.json';

/** Few enough to write or parse within a frame or two. */
const ROWS_PER_PART = 2000;

const hashOf = async (path: string) => sha256(await files.readBytes(path));

const readIndex = async (folder: string): Promise<Index> =>
  JSON.parse(await files.readText(`${folder}/${INDEX}`));

/** Gives the edition's seal: a hash that covers every byte written. */
export async function writeEdition(folder: string, { manifest, content }: Edition) {
  const parts: Index['parts'] = [];
  const pace = createPace();
  for (const table of CONTENT_TABLES) {
    for (const [number, rows] of chunk<unknown>(content[table], ROWS_PER_PART).entries()) {
      const file = `${table}-${number}.json`;
      await files.write(`${folder}/${file}`, JSON.stringify(rows));
      parts.push({ table, file, hash: await hashOf(`${folder}/${file}`) });
      if (pace.isDue()) await pace.rest();
    }
  }
  const index = { manifest, outline: outlineOf(content), parts };
  await files.write(`${folder}/${INDEX}`, JSON.stringify(index));
  return hashOf(`${folder}/${INDEX}`);
}

/** Start-up waits for this, so it neither validates nor hashes. It rejects what will not parse. */
export async function readEdition(folder: string): Promise<Edition> {
  const { manifest, outline: content, parts } = await readIndex(folder);
  const loaded = await Promise.all(
    parts.map(async ({ table, file }) => ({
      table,
      rows: JSON.parse(await files.readText(`${folder}/${file}`)),
    })),
  );
  for (const { table, rows } of loaded) content[table]?.push(...rows);
  return { manifest, content };
}

/** The edition's manifest, once every file proves to be as it was written. Rejects otherwise. */
export async function verifyEdition(folder: string, seal: string): Promise<Manifest> {
  const { manifest, parts } = await readIndex(folder);
  for (const { file, hash } of [{ file: INDEX, hash: seal }, ...parts]) {
    if ((await hashOf(`${folder}/${file}`)) !== hash) throw new Error(`${file} has changed.`);
  }
  return manifest;
}
