import isMatch from 'lodash/isMatch';

import type { Manifest } from '@/lib/schema';

import { sha256, shortHash } from '../files';
import type { TileSet } from '../map/tileSet';
import { quote, Refusal } from '../problems';

export const MANIFEST_FILE = 'manifest.json';

/** SOURCE_DATE_EPOCH is the usual way to ask a build for the same bytes every time. */
function now() {
  const seconds = Number.parseInt(process.env.SOURCE_DATE_EPOCH ?? '', 10);
  return (Number.isNaN(seconds) ? new Date() : new Date(seconds * 1000)).toISOString();
}

export async function manifestFor(bundle: Uint8Array, map: TileSet, version?: string) {
  const files = {
    bundleUrl: `content-${shortHash(bundle)}.zip`,
    sha256: sha256(bundle),
    tileVersion: `tiles-${await map.fingerprint()}`,
    mapWidth: map.extent.width,
    mapHeight: map.extent.height,
    maxZoom: map.extent.maxZoom,
  };
  const made = shortHash(JSON.stringify(files)).slice(0, 10);
  return { version: version ?? made, publishedAt: now(), ...files } satisfies Manifest;
}

/** Apps update only when the version differs, so one version must always mean one release. */
export function succeeding(previous: Manifest | undefined, next: Manifest): Manifest {
  if (previous?.version !== next.version) return next;
  const repeated = { ...next, publishedAt: previous.publishedAt };
  if (isMatch(previous, repeated)) return repeated;
  throw new Refusal(
    `Version ${quote(next.version)} is already published with other content, so no app would ` +
      'fetch this release. Change "version" in the settings, or remove it to have one made.',
  );
}
