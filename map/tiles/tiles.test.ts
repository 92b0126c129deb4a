import { tilePath } from '@/lib/geometry';

import { regionOf } from '../camera/region';
import { passingRange, tileRange, tilesIn } from './coverage';
import { createTileSet } from './tileSet';

const square = { width: 8192, height: 8192, maxZoom: 5 };
const oblong = { width: 5632, height: 4352, maxZoom: 5 };

describe('the tiles that a camera needs', () => {
  const rangeFor = (map, camera, pixelRatio) =>
    tileRange(regionOf(camera, { map, width: 320, height: 400 }), map, pixelRatio);
  const needed = (map, x, y, zoom, pixelRatio = 1) =>
    tilesIn(rangeFor(map, { x, y, zoom }, pixelRatio)).map(tilePath);

  it.each([
    ['the whole map', square, 4096, 4096, 0, '0/0/0'],
    ['the middle', square, 4096, 4096, 5, '5/15/15 5/15/16 5/16/15 5/16/16'],
    ['the first corner', square, 0, 0, 3, '3/0/0'],
    ['the last corner', square, 8192, 8192, 3, '3/7/7'],
    ['a padded corner', oblong, 5632, 4352, 3, '3/4/3 3/4/4 3/5/3 3/5/4'],
    [
      'a map with one level',
      { width: 600, height: 100, maxZoom: 0 },
      400,
      50,
      0,
      '0/0/0 0/1/0 0/2/0',
    ],
    ['a deep map', { width: 65536, height: 65536, maxZoom: 8 }, 65536, 0, 8, '8/255/0'],
  ])('%s', (_, map, x, y, zoom, keys) => {
    expect(needed(map, x, y, zoom).sort().join(' ')).toBe(keys);
  });

  it.each([
    ['keeps its tiles on the way in', 3.8, 3],
    ['moves on a level once they are twice their size', 4, 4],
    ['takes the coarser level as soon as the way out needs more', 2.3, 2],
  ])('in mid-zoom %s', (_, zoom, level) => {
    const frame = { map: square, width: 320, height: 400 };
    const before = rangeFor(square, { x: 4096, y: 4096, zoom: 3 }, 2);
    expect(passingRange({ x: 4096, y: 4096, zoom }, frame, before).z).toBe(level);
  });

  it('starts at the centre', () => {
    expect(needed(square, 4224, 4224, 5).slice(0, 2)).toEqual(['5/16/16', '5/16/15']);
  });

  it('takes the finer level sooner on a dense screen', () => {
    expect([1, 3].map((ratio) => needed(square, 0, 0, 2.3, ratio)[0])).toEqual(['2/0/0', '3/0/0']);
  });
});

describe('a tile’s life', () => {
  function setUp(onDevice = []) {
    const requests = new Map();
    const pictures = {
      peek: (address) => (onDevice.includes(tilePath(address)) ? 'file' : undefined),
      load: jest.fn(
        (address, signal) =>
          new Promise((resolve, reject) =>
            requests.set(tilePath(address), { address, signal, resolve, reject }),
          ),
      ),
      discard: jest.fn(),
    };
    const onChange = jest.fn();
    const set = createTileSet(pictures, onChange);
    return {
      ...set,
      pictures,
      requests,
      view: (z, left, right = left) => set.show({ z, left, right, top: 0, bottom: 0 }),
      asked: () => pictures.load.mock.calls.map(([address]) => tilePath(address)),
      shown: () =>
        onChange.mock.lastCall[0]
          .map((tile) => tilePath(tile) + (tile.uri ? '' : ' parchment'))
          .sort(),
      fail: async (key) => requests.get(key).reject(new Error('Offline')),
      async draw(...keys) {
        for (const { resolve, address } of keys.map((key) => requests.get(key))) {
          await resolve('file');
          set.markDrawn(address);
        }
      },
    };
  }

  it('asks once for each tile, and not at all for one on the device', () => {
    const tiles = setUp(['2/2/0']);
    tiles.view(2, 0, 1);
    tiles.view(2, 1, 2);
    expect(tiles.asked()).toEqual(['0/0/0', '2/0/0', '2/1/0']);
    expect(tiles.requests.get('2/0/0').signal.aborted).toBe(true);
    expect(tiles.shown()).toEqual(['2/2/0']);
  });

  it('shows the coarser tile while a finer one loads', async () => {
    const tiles = setUp();
    tiles.view(2, 0, 1);
    await tiles.draw('0/0/0', '2/0/0', '2/1/0');
    tiles.view(4, 0);
    expect(tiles.shown()).toEqual(['0/0/0', '2/0/0']);
  });

  it('keeps finer tiles until the coarser one is drawn', async () => {
    const tiles = setUp();
    tiles.view(3, 0, 1);
    await tiles.draw('3/0/0', '3/1/0');
    tiles.view(2, 0);
    expect(tiles.shown()).toEqual(['3/0/0', '3/1/0']);
    await tiles.draw('2/0/0');
    expect(tiles.shown()).toEqual(['2/0/0']);
  });

  it('keeps finer tiles over drawn ones until a zoom has ended', async () => {
    const tiles = setUp();
    tiles.view(3, 0);
    await tiles.draw('0/0/0', '3/0/0');
    tiles.show({ z: 2, left: 0, right: 0, top: 0, bottom: 0, passing: true });
    await tiles.draw('2/0/0');
    expect(tiles.shown()).toEqual(['0/0/0', '2/0/0', '3/0/0']);
    tiles.view(2, 0);
    expect(tiles.shown()).toEqual(['0/0/0', '2/0/0']);
  });

  it('draws parchment over the nearest coarser tile to be had, until a retry succeeds', async () => {
    const tiles = setUp(['1/0/0']);
    tiles.view(3, 0);
    await tiles.fail('3/0/0');
    await tiles.fail('2/0/0');
    tiles.retry();
    expect(tiles.shown()).toEqual(['1/0/0', '3/0/0 parchment']);
    await tiles.draw('3/0/0');
    expect(tiles.shown()).toEqual(['3/0/0']);
  });

  it('discards a tile that will not decode', () => {
    const tiles = setUp(['0/0/0']);
    tiles.view(0, 0);
    tiles.markBroken({ z: 0, x: 0, y: 0 });
    expect(tiles.pictures.discard).toHaveBeenCalledWith({ z: 0, x: 0, y: 0 });
    expect(tiles.shown()).toEqual(['0/0/0 parchment']);
  });
});
