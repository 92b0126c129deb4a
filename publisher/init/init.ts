import { join, parse } from 'node:path';
import sharp from 'sharp';

import { someOf } from '@/lib/format';

import { namesIn, writeWhole } from '../files';
import { Refusal } from '../problems';
import { CONTENT_FILE } from '../site/bundle';
import { STARTER_PICTURES, STARTER_TEXTS } from './starter';

/** markers.json and markers/ are the same part of a source as markers.csv. */
const partOf = (path: string) => parse(path.replace(/\/.*/, '')).name.toLowerCase();

/** The folder may hold other things, such as a package.json, but no part of a source. */
export async function init(folder: string) {
  const files = [...Object.keys(STARTER_TEXTS), ...Object.keys(STARTER_PICTURES), CONTENT_FILE];
  const present = namesIn(folder).filter((name) => files.map(partOf).includes(partOf(name)));
  if (present.length > 0) {
    throw new Refusal(`${folder} already has ${someOf(present)}. Choose another folder.`);
  }
  for (const [file, text] of Object.entries(STARTER_TEXTS)) {
    await writeWhole(join(folder, file), text);
  }
  for (const [file, drawing] of Object.entries(STARTER_PICTURES)) {
    await writeWhole(join(folder, file), await sharp(Buffer.from(drawing)).png().toBuffer());
  }
}
