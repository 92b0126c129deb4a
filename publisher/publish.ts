import { join } from 'node:path';

import isMatch from 'lodash/isMatch';

import type { Content, Manifest } from '@/lib/schema';

import { check, type CheckedSource, type SourceOptions } from './check';
import { sha256, shortHash, writeWhole } from './files';
import { describeProblems, isError, quote, Refusal, type Problem } from './problems';
import { compare, dropsIds, type TableChanges } from './site/changes';
import { MANIFEST_FILE, previousContent, previousManifest } from './site/previous';
import { writeTiles, type TileTally } from './site/tiles';
import { describeRemoved } from './terminal/summary';

export type OnProgress = (stage: 'Tiles' | 'Pictures', done: number, total: number) => void;

export interface PublishOptions extends SourceOptions {
  /** Go ahead even though ids of the previous release are gone. */
  dropIds?: boolean;
  onProgress?: OnProgress;
}

export interface Release {
  manifest: Manifest;
  previous?: Manifest;
  content: Content;
  problems: Problem[];
  changes: TableChanges[];
  tiles: TileTally;
}

/** SOURCE_DATE_EPOCH is the usual way to ask a build for the same bytes every time. */
function now() {
  const seconds = Number.parseInt(process.env.SOURCE_DATE_EPOCH ?? '', 10);
  return (Number.isNaN(seconds) ? new Date() : new Date(seconds * 1000)).toISOString();
}

async function manifestFor(source: CheckedSource, previous?: Manifest): Promise<Manifest> {
  const { bundle, map } = source;
  const files = {
    bundleUrl: `content-${shortHash(bundle)}.zip`,
    sha256: sha256(bundle),
    tileVersion: `tiles-${await map.fingerprint()}`,
    mapWidth: map.extent.width,
    mapHeight: map.extent.height,
    maxZoom: map.extent.maxZoom,
  };
  const version = source.version ?? shortHash(JSON.stringify(files)).slice(0, 10);
  if (previous?.version !== version) return { version, publishedAt: now(), ...files };
  if (isMatch(previous, files)) return previous;
  throw new Refusal(
    `Version ${quote(version)} is already published with other content, so no app would fetch ` +
      'this release. Change "version" in the settings, or remove it to have one made.',
  );
}

export async function publish(
  sourcePath: string,
  out: string,
  { dropIds, onProgress, ...options }: PublishOptions = {},
): Promise<Release> {
  const previous = await previousManifest(out);
  const source = await check(sourcePath, options);
  const { content, problems } = source;
  if (problems.some(isError)) throw new Refusal(describeProblems(problems));

  const before = previous && (await previousContent(out, previous));
  const changes = compare(before, content);
  if (!dropIds && changes.some(dropsIds)) {
    throw new Refusal(changes.filter(dropsIds).map(describeRemoved).join('\n'));
  }
  const manifest = await manifestFor(source, previous);
  const tiles = await writeTiles(
    source.map,
    join(out, manifest.tileVersion),
    previous && join(out, previous.tileVersion),
    (done, total) => onProgress?.('Tiles', done, total),
  );
  await writeWhole(join(out, manifest.bundleUrl), source.bundle);
  await writeWhole(join(out, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
  return { manifest, previous, content, problems, changes, tiles };
}
