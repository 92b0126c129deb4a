import times from 'lodash/times';

import type { Catalog } from '@/lib/catalog';
import { hasCode } from '@/lib/errors';
import { tilesOf } from '@/lib/geometry';
import type { PictureAddress } from '@/lib/pictures';
import { files } from '@/platform/files';

import { freeAll } from './free';
import type { KeptPictures } from './keptPictures';
import { IMAGES, picturePath, tileFolder } from './paths';
import { imageKeysOf, tileCount } from './wanted';

/** How many of the content's tiles and pictures are on the device. */
export interface Stock {
  version: string;
  total: number;
  kept: number;
  bytes: number;
  /** `finished` with fewer kept than the total means that the host lacks the rest. */
  download: 'unasked' | 'begun' | 'finished';
}

/** Holds `BEGUN`, or the version for which a download last ran to its end. */
const NOTE = 'offline';
const BEGUN = 'begun';
const finishedFor = ({ manifest }: Catalog) => `finished ${manifest.version}`;

/** Fewer than may download at once, so that the map never waits behind these. */
const WORKERS = 4;

/** One bad file must not hold up the rest, but a run of them means that the host is out of reach. */
const FAILURES_IN_A_ROW = 20;

async function inspect(catalog: Catalog) {
  const tiles = tileFolder(catalog.manifest.tileVersion);
  const paths = new Set<string>();
  let bytes = 0;
  for (const folder of [tiles, IMAGES]) {
    const found = await files.survey(folder);
    for (const name of found.names) paths.add(`${folder}/${name}`);
    bytes += found.bytes;
  }
  const isKept = (address: PictureAddress) => paths.has(picturePath(tiles, address));
  const images = imageKeysOf(catalog).map((imageKey) => ({ imageKey }));
  const keptTiles = [...paths].filter((path) => path.startsWith(tiles));

  function* missing() {
    for (const addresses of [tilesOf(catalog.map), images]) {
      for (const address of addresses) if (!isKept(address)) yield address;
    }
  }
  return {
    version: catalog.manifest.version,
    total: tileCount(catalog.map) + images.length,
    kept: keptTiles.length + images.filter(isKept).length,
    bytes,
    missing: missing(),
  };
}

export async function takeStock(catalog: Catalog): Promise<Stock> {
  const { version, total, kept, bytes } = await inspect(catalog);
  const note = await files.readNote(NOTE);
  const finished = kept >= total || note === finishedFor(catalog);
  return {
    version,
    total,
    kept,
    bytes,
    download: finished ? 'finished' : note ? 'begun' : 'unasked',
  };
}

/** Fetches whatever is not yet kept, so that starting again resumes. Rejects if any file failed. */
export async function downloadAll(
  catalog: Catalog,
  pictures: KeptPictures,
  signal: AbortSignal,
  report: (stock: Stock) => void,
) {
  await files.writeNote(NOTE, BEGUN);
  const { missing, ...stock } = await inspect(catalog);
  let failure: unknown;
  let patience = FAILURES_IN_A_ROW;

  async function work() {
    // The workers share one generator, which ends for all of them when one leaves the loop.
    for (const address of missing) {
      try {
        const file = await pictures.keep(address, signal);
        patience = FAILURES_IN_A_ROW;
        if (!file) continue;
        stock.kept += 1;
        stock.bytes += file.size;
        report({ ...stock, download: 'begun' });
      } catch (error) {
        failure = error;
        patience -= 1;
        if (patience <= 0 || signal.aborted || hasCode(error, 'timeout', 'diskFull')) return;
      }
    }
  }

  await Promise.all(times(WORKERS, work));
  if (failure) throw failure;
  await files.writeNote(NOTE, finishedFor(catalog));
}

export async function removeDownload() {
  // The note goes last, as it cannot be written while the disk is full.
  await freeAll();
  await files.writeNote(NOTE, '');
}
