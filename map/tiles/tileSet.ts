import { tilePath, type TileAddress } from '@/lib/geometry';
import type { PictureSource } from '@/lib/pictures';

import { ancestorOf, tilesIn, type TileRange } from './coverage';

/** A tile to mount. Without a URI it is parchment. */
export interface ShownTile extends TileAddress {
  uri?: string;
}

interface Tile {
  address: TileAddress;
  state: 'loading' | 'decoding' | 'drawn' | 'failed';
  uri?: string;
  request?: AbortController;
}

/**
 * Decides which tiles are loaded and mounted. Under each tile that the view needs lie the zoom 0
 * tile and the nearest coarser one already drawn, and finer ones stay until it is drawn itself.
 */
export function createTileSet(pictures: PictureSource, onChange: (shown: ShownTile[]) => void) {
  const tiles = new Map<string, Tile>();
  let needed: TileAddress[] = [];
  let passing = false;
  let published = '';

  function load(tile: Tile) {
    const { signal } = (tile.request = new AbortController());
    const finish = (uri?: string) => {
      if (signal.aborted) return;
      Object.assign(tile, { uri, state: uri ? 'decoding' : 'failed', request: undefined });
      refresh();
    };
    pictures.load(tile.address, signal).then(finish, () => finish());
  }

  function obtain(address: TileAddress): Tile {
    const known = tiles.get(tilePath(address));
    if (known) return known;
    const uri = pictures.peek(address);
    const tile: Tile = { address, uri, state: uri ? 'decoding' : 'loading' };
    tiles.set(tilePath(address), tile);
    if (!uri) load(tile);
    return tile;
  }

  /** What shows through a tile. Only under a failed one is a coarser tile worth asking for. */
  function beneath({ address, state }: Tile): Tile[] {
    if (state === 'failed' && address.z > 0) {
      const parent = obtain(ancestorOf(address, address.z - 1));
      return [parent, ...beneath(parent)];
    }
    for (let z = address.z - 1; z > 0; z--) {
      const ancestor = tiles.get(tilePath(ancestorOf(address, z)));
      if (ancestor?.state === 'drawn') return [ancestor];
    }
    return [];
  }

  function coversGap({ address, state }: Tile, level: number, kept: Set<Tile>): boolean {
    if (state !== 'drawn' || address.z <= level) return false;
    const under = tiles.get(tilePath(ancestorOf(address, level)));
    return under !== undefined && kept.has(under) && (passing || under.state !== 'drawn');
  }

  function refresh() {
    const level = needed[0]?.z ?? 0;
    const base = needed.map((address) => obtain(ancestorOf(address, 0)));
    const current = needed.map(obtain);
    const kept = new Set([...base, ...current, ...current.flatMap(beneath)]);
    for (const [key, tile] of tiles) {
      if (kept.has(tile) || coversGap(tile, level, kept)) continue;
      tile.request?.abort();
      tiles.delete(key);
    }

    const shown = [...tiles.values()]
      .filter(({ uri, state, address }) => uri ?? (state === 'failed' && address.z === level))
      .map(({ address, uri }) => ({ ...address, uri }));
    const summary = shown.map((tile) => tilePath(tile) + tile.uri).join();
    if (summary !== published) onChange(shown);
    published = summary;
  }

  return {
    show(range: TileRange) {
      needed = tilesIn(range);
      passing = range.passing ?? false;
      refresh();
    },
    /** Failed tiles stay parchment while they are tried again. */
    retry() {
      for (const tile of tiles.values()) if (tile.state === 'failed' && !tile.request) load(tile);
    },
    markDrawn(address: TileAddress) {
      const tile = tiles.get(tilePath(address));
      if (tile?.state !== 'decoding') return;
      tile.state = 'drawn';
      refresh();
    },
    markBroken(address: TileAddress) {
      const tile = tiles.get(tilePath(address));
      if (!tile) return;
      pictures.discard(address);
      Object.assign(tile, { uri: undefined, state: 'failed' });
      refresh();
    },
    clear() {
      needed = [];
      refresh();
    },
  };
}

export type TileSet = ReturnType<typeof createTileSet>;
