import { strFromU8 } from 'fflate';

import { parseManifest } from './checks';
import { getBytes } from './request';
import type { ContentSource } from './source';

/** Slashes stay, since static hosts keep `a/b` in a folder and most refuse `%2F`. */
const encodePath = (path: string) => path.split('/').map(encodeURIComponent).join('/');

const climbs = (path: string) => path.split(/[/\\]/).includes('..');

export function createHttpSource(manifestUrl: string): ContentSource {
  const folder = new URL('.', manifestUrl).href;
  return {
    getManifest: async () => parseManifest(strFromU8(await getBytes(manifestUrl, 'manifest'))),
    getBundle: ({ bundleUrl }, onBytes) =>
      getBytes(new URL(bundleUrl, manifestUrl).href, 'zip', onBytes),
    tileUrl: (z, x, y, tileVersion) => `${folder}${encodePath(tileVersion)}/${z}/${x}/${y}`,
    imageUrl: (key) => (climbs(key) ? undefined : `${folder}images/${encodePath(key)}`),
  };
}
