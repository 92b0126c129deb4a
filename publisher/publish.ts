import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import sumBy from 'lodash/sumBy';

import { tilePath } from '@/lib/geometry';
import type { Manifest } from '@/lib/schema';

import { check, type CheckedSource, type SourceOptions } from './check';
import { isWithin, writeWhole } from './files';
import { saveLock } from './ids/lock';
import { describeProblems, isError, Refusal } from './problems';
import { compare, dropsIds, type TableChanges } from './site/changes';
import { MANIFEST_FILE, succeeding } from './site/manifest';
import { picturePath, writePictures } from './site/pictures';
import { previousContent, previousManifest } from './site/previous';
import { writeTiles, type TileTally } from './site/tiles';
import { PICTURES_FOLDER, rootOf } from './source/layout';
import { SOURCE_TABLES } from './tables/columns';
import { describeRemoved } from './terminal/summary';

export type OnProgress = (stage: 'Tiles' | 'Pictures', done: number, total: number) => void;

export interface PublishOptions extends SourceOptions {
  /** Go ahead even though ids of the previous release are gone. */
  dropIds?: boolean;
  onProgress?: OnProgress;
}

export interface Release extends CheckedSource {
  previous?: Manifest;
  changes: TableChanges[];
  tiles: TileTally;
  hasNewLock: boolean;
}

/** The next run would take the site's files for the source's. */
function refuseOverlap(source: string, out: string) {
  if (resolve(source) === resolve(out)) {
    throw new Refusal(`${out} holds the source. Publish to another folder.`);
  }
  const root = rootOf(source);
  const part = [PICTURES_FOLDER, ...SOURCE_TABLES].find((name) => isWithin(join(root, name), out));
  if (part) throw new Refusal(`${out} is among the source's ${part}. Publish to another folder.`);
}

function refuseDrops(changes: TableChanges[]) {
  const dropped = changes.filter(dropsIds).map(describeRemoved);
  if (dropped.length === 0) return;
  const advice =
    'Nothing was published, since dropping an id hides the progress that players have on it.\n' +
    'If a row was only renamed or moved, put its old id in its id column. If it is really gone, ' +
    "publish with --drop-ids.\nAn objective's or a category's id is the part after the slash.";
  throw new Refusal([...dropped, advice].join('\n'));
}

/** What "Download for offline" will fetch. */
function offlineBytes({ map, pictures, manifest }: CheckedSource, out: string) {
  const tiles = map.addresses().map((address) => join(manifest.tileVersion, tilePath(address)));
  return sumBy([...tiles, ...pictures.map(picturePath)], (path) => statSync(join(out, path)).size);
}

/**
 * Adds a release to the site in `out`. Each file is named by its content and none is removed, so
 * the previous release stays whole until the last step replaces the manifest.
 */
export async function publish(
  source: string,
  out: string,
  { dropIds, onProgress = () => {}, ...options }: PublishOptions = {},
): Promise<Release> {
  refuseOverlap(source, out);
  const previous = await previousManifest(out);
  const checked = await check(source, options);
  const { content, problems } = checked;
  if (problems.some(isError)) {
    throw new Refusal(`${describeProblems(problems)} Nothing was published.`);
  }

  const before = await previousContent(out, previous).catch((refusal) => {
    if (dropIds) return undefined;
    throw refusal;
  });
  const changes = compare(before, content);
  if (!dropIds) refuseDrops(changes);
  const manifest = succeeding(previous, checked.manifest);

  const tiles = await writeTiles(
    checked.map,
    join(out, manifest.tileVersion),
    previous && join(out, previous.tileVersion),
    (done, total) => onProgress('Tiles', done, total),
  );
  await writePictures(checked.pictures, out, (done, total) => onProgress('Pictures', done, total));
  await writeWhole(join(out, manifest.bundleUrl), checked.bundle);
  // No id may reach a player before it is in the lock.
  const hasNewLock = !options.isDraft && (await saveLock(rootOf(source), checked.lock));
  manifest.offlineBytes = offlineBytes(checked, out);
  await writeWhole(join(out, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);

  return { ...checked, manifest, previous, changes, tiles, hasNewLock };
}
