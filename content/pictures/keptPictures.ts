import noop from 'lodash/noop';
import pLimit from 'p-limit';

import { hasCode } from '@/lib/errors';
import type { PictureAddress, PictureSource } from '@/lib/pictures';
import { files } from '@/platform/files';
import type { KeptFile } from '@/platform/files.types';

import type { ContentSource } from '../source';
import { downloadPicture } from './download';
import { picturePath, tileFolder } from './paths';
import { createSharedWork } from './sharedWork';

/** As many as a browser opens to one host: more would spend their time limit in its queue. */
const DOWNLOADS_AT_ONCE = 6;

/** Many screens' worth. In a browser each open URI holds on to its picture's bytes. */
const OPEN_AT_ONCE = 512;

export interface KeptPictures extends PictureSource {
  /** Sees that a picture is on the device. Gives nothing when the host has no such picture. */
  keep(address: PictureAddress, signal?: AbortSignal): Promise<KeptFile | undefined>;
  /** Lets go of every URI handed out. What is drawn stays, and later loads start afresh. */
  closeAll(): void;
}

/** Tiles and pictures, fetched once into lasting storage and always drawn from there. */
export function createKeptPictures(source: ContentSource, tileVersion: string): KeptPictures {
  const tiles = tileFolder(tileVersion);
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  // Tiles queue among themselves first, so that a marker's picture never waits for a screenful.
  const amongTiles = pLimit(DOWNLOADS_AT_ONCE);
  const shared = createSharedWork<KeptFile | undefined>();
  /** URIs by path, the least recently used first. */
  const open = new Map<string, string>();

  const urlOf = (address: PictureAddress) =>
    'imageKey' in address
      ? source.imageUrl(address.imageKey)
      : source.tileUrl(address.z, address.x, address.y, tileVersion);

  function close(path: string) {
    const uri = open.get(path);
    if (uri) files.release(uri);
    return open.delete(path);
  }

  function remember(path: string, uri: string) {
    open.delete(path);
    open.set(path, uri);
    if (open.size > OPEN_AT_ONCE) {
      const [oldest = path] = open.keys();
      close(oldest);
    }
    return uri;
  }

  function peek(address: PictureAddress) {
    const path = picturePath(tiles, address);
    const uri = open.get(path);
    return uri && remember(path, uri);
  }

  async function keep(address: PictureAddress, signal?: AbortSignal) {
    const path = picturePath(tiles, address);
    const url = urlOf(address);
    if (!url) return undefined;
    const findOrFetch = async (wanted: AbortSignal) => {
      const download = () => inTurn(downloadPicture, url, path, wanted);
      return (
        (await files.find(path)) ?? ('imageKey' in address ? download() : amongTiles(download))
      );
    };
    return shared(path, findOrFetch, signal);
  }

  async function keepAndOpen(address: PictureAddress, signal?: AbortSignal) {
    try {
      const file = await keep(address, signal);
      return file && (peek(address) ?? remember(picturePath(tiles, address), file.open()));
    } catch (error) {
      // With no room to keep it, it can still be drawn from the host.
      if (hasCode(error, 'diskFull')) return urlOf(address);
      throw error;
    }
  }

  return {
    peek,
    keep,
    closeAll: () => [...open.keys()].forEach(close),
    async load(address, signal) {
      const uri = peek(address) ?? (await keepAndOpen(address, signal));
      if (!uri) throw new Error('The content host has no such picture.');
      return uri;
    },
    discard(address) {
      const path = picturePath(tiles, address);
      // A URI that we had already closed fails to draw too, and says nothing about its file.
      if (close(path)) files.remove(path).catch(noop);
    },
  };
}
