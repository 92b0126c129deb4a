import chunk from 'lodash/chunk';
import difference from 'lodash/difference';

import type { Catalog } from '@/lib/catalog';
import { createPace } from '@/lib/pace';
import { files } from '@/platform/files';

import { IMAGES, safeName, TILE_SETS } from './paths';
import { imageKeysOf } from './wanted';

/** The version whose pictures were last sorted out. */
const SORTED_FOR = 'pictures-sorted';

const FILES_PER_STEP = 32;

/** A few files at a time, since a phone deletes on the thread that answers taps. */
async function empty(folder: string, spared: string[] = []) {
  const { names } = await files.survey(folder);
  const pace = createPace();
  for (const step of chunk(difference(names, spared), FILES_PER_STEP)) {
    await Promise.all(step.map((name) => files.remove(`${folder}/${name}`)));
    if (pace.isDue()) await pace.rest();
  }
}

async function freeTileSets(...spared: string[]) {
  for (const name of difference(await files.list(TILE_SETS), spared)) {
    await empty(`${TILE_SETS}/${name}`);
    await files.remove(`${TILE_SETS}/${name}`);
  }
}

/** Frees the tiles of other tile versions, and the pictures that this content no longer names. */
export async function freeUnused(catalog: Catalog) {
  const { version, tileVersion } = catalog.manifest;
  await freeTileSets(safeName(tileVersion));
  if ((await files.readNote(SORTED_FOR)) === version) return;
  await empty(IMAGES, imageKeysOf(catalog).map(safeName));
  await files.writeNote(SORTED_FOR, version);
}

export async function freeAll() {
  await freeTileSets();
  await empty(IMAGES);
}
