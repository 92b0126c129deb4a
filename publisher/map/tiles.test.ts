import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import {
  folderOf,
  lines,
  plain,
  problemsOf,
  snapshotOf,
  write,
  type Files,
} from '@/test/support/source';

import { publish } from '../publish';

async function published(files: Files, out = folderOf()) {
  const release = await publish(folderOf(files), out);
  const folder = join(out, release.manifest.tileVersion);
  const open = (path: string) => sharp(readFileSync(join(folder, path)));
  return {
    ...release,
    folder,
    paths: Object.keys(snapshotOf(folder)).filter((path) => path.includes('/')),
    async sizeOf(path: string) {
      const { width, height } = await open(path).metadata();
      return `${width}x${height}`;
    },
    async colourAt(path: string, left: number, top: number) {
      const pixel = open(path).ensureAlpha().extract({ left, top, width: 1, height: 1 });
      const [red, , blue, alpha] = await pixel.raw().toBuffer();
      return alpha < 128 ? 'clear' : red > blue ? 'red' : 'blue';
    },
  };
}

/** A blue map with a red square of 32 pixels. */
const spotted = async (width: number, height: number, left: number, top: number) =>
  plain(width, height, 'blue')
    .composite([{ input: await plain(32, 32, 'red').toBuffer(), left, top }])
    .toBuffer();

describe('from one image', () => {
  test('of odd sides: every level shows a place where its pins will be', async () => {
    const site = await published({ 'map.png': await spotted(1301, 701, 1184, 624) });
    expect(site.manifest).toMatchObject({ mapWidth: 1301, mapHeight: 701, maxZoom: 3 });
    expect(site.paths).toHaveLength(6 * 3 + 3 * 2 + 2 + 1);

    for (const [z, side] of [
      [3, 256],
      [2, 512],
      [1, 512],
      [0, 512],
    ]) {
      const colourOf = (...place: number[]) => {
        const [x, y] = place.map((value) => Math.floor(value * 2 ** (z - 3) * (side / 256)));
        return site.colourAt(
          `${z}/${Math.floor(x / side)}/${Math.floor(y / side)}`,
          x % side,
          y % side,
        );
      };
      expect(await site.sizeOf(`${z}/0/0`)).toBe(`${side}x${side}`);
      const across = await Promise.all(
        [1176, 1190, 1208, 1224, 1296, 1310].map((x) => colourOf(x, 640)),
      );
      expect(across).toEqual(['blue', 'red', 'red', 'blue', 'blue', 'clear']);
    }
    expect(await site.sizeOf('3/5/2')).toBe('256x256');
  });

  test('too large to decode at once: its bands join up', async () => {
    const site = await published({ 'map.png': await spotted(32_768, 2112, 4096, 2032) });
    const seam = [
      site.colourAt('7/16/7', 8, 250),
      site.colourAt('7/16/8', 8, 8),
      site.colourAt('7/16/8', 8, 24),
    ];
    expect(await Promise.all([...seam, site.colourAt('3/1/0', 2, 256)])).toEqual([
      'red',
      'red',
      'blue',
      'red',
    ]);
  });

  test.each([
    [
      'denser than the map',
      async () => ({
        'map.png': await spotted(1024, 1024, 600, 0),
        'wildmark.yaml': 'map: { width: 512 }',
      }),
    ],
    [
      'a drawing',
      async () => ({
        'map.svg':
          '<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"><path d="M300 0h16v16h-16z" fill="red"/></svg>',
      }),
    ],
  ])('that is %s: the last level has 512 pixels too', async (_, files) => {
    const site = await published(await files());
    expect(site.manifest).toMatchObject({ mapWidth: 512, mapHeight: 512, maxZoom: 1 });
    expect([await site.sizeOf('1/1/0'), await site.colourAt('1/1/0', 100, 10)]).toEqual([
      '512x512',
      'red',
    ]);
  });

  test.each([
    [0, ['0/0/0', '0/1/0']],
    [3, ['0/0/0', '1/0/0', '2/0/0', '3/0/0', '3/1/0']],
  ])('in greys, with maxZoom %d', async (maxZoom, paths) => {
    const map = await plain(300, 100).toColourspace('grey16').toBuffer();
    const site = await published({
      'map.png': map,
      'wildmark.yaml': `map: { maxZoom: ${maxZoom} }`,
    });
    expect(site.paths).toEqual(paths);
  });

  test('only the tiles that changed are drawn again, and the result is as if all were', async () => {
    const out = folderOf();
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const map = await sharp({ create: { width: 1024, height: 1024, channels: 3, noise } })
      .png()
      .toBuffer();
    const spot = { input: await plain(8, 8).toBuffer(), left: 100, top: 100 };
    const touched = { 'map.png': await sharp(map).composite([spot]).removeAlpha().toBuffer() };

    const first = await published({ 'map.png': map }, out);
    expect(first.tiles).toEqual({ total: 21, drawn: 21 });
    expect((await published({ 'map.png': map }, out)).tiles.drawn).toBe(0);
    rmSync(join(first.folder, '2/3/3'));
    expect((await published({ 'map.png': map }, out)).tiles.drawn).toBe(1);

    writeFileSync(join(first.folder, '2/2/2'), 'damaged');
    const second = await published(touched, out);
    expect(second.manifest.tileVersion).not.toBe(first.manifest.tileVersion);
    expect(second.tiles.drawn).toBe(3 + 1);
    expect(snapshotOf(second.folder)).toEqual(snapshotOf((await published(touched)).folder));
  });

  test('that was cut short is refused by name', async () => {
    const map = (await spotted(1024, 1024, 0, 0)).subarray(0, 2000);
    await expect(published({ 'map.png': map })).rejects.toThrow(/map.png cannot be read/);
  });
});

describe('from ready-made tiles', () => {
  const settings = { 'wildmark.yaml': "map: { tiles: './art (v2)/{z}/{y}_{x}.png' }" };

  test('they are copied, edges are padded, and lower levels are made', async () => {
    const [blue, cropped] = [
      await plain(256, 256, 'blue').toBuffer(),
      await plain(100, 256, 'red').toBuffer(),
    ];
    const site = await published({
      ...settings,
      'art (v2)/2/0_0.png': blue,
      'art (v2)/2/0_1.png': blue,
      'art (v2)/2/0_2.png': cropped,
      'art (v2)/notes.txt': '',
    });
    expect(site.manifest).toMatchObject({ mapWidth: 612, mapHeight: 256, maxZoom: 2 });
    expect(site.paths).toEqual(['0/0/0', '1/0/0', '1/1/0', '2/0/0', '2/1/0', '2/2/0']);
    expect(readFileSync(join(site.folder, '2/1/0')).equals(blue)).toBe(true);
    expect(await site.sizeOf('2/2/0')).toBe('256x256');
    const across = await Promise.all([250, 280, 320].map((x) => site.colourAt('0/0/0', x, 60)));
    expect(across).toEqual(['blue', 'red', 'clear']);
  });

  test.each([
    [256, ['1/0_0', '1/1_1'], /^warning: .* lacks 2 tiles \(1\/1\/0, 1\/0\/1\)/],
    [300, ['1/0_0', '1/0_1'], /^error: .* 300 pixels square, not 256 or 512/],
    [256, ['1/0/0'], /^error: .* No file fits the pattern/],
  ])('of %d pixels at %j: the problem is named', async (side, names, message) => {
    const tile = await plain(side, side).toBuffer();
    const tiles = Object.fromEntries(names.map((name) => [`art (v2)/${name}.png`, tile]));
    expect(await problemsOf({ ...settings, ...tiles })).toEqual([expect.stringMatching(message)]);
  });
});

test('a lone content.json gets parchment that holds its markers, or the map it is given', async () => {
  const markers = [{ id: 'far', name: 'Far', categoryId: 'c', x: 5000, y: 300 }];
  const folder = write(folderOf(), {
    'content.json': { markers },
    'map.png': await plain(600, 400).toBuffer(),
    'quests.csv': lines('name', 'A'),
  });
  const source = join(folder, 'content.json');

  const onParchment = await publish(source, folderOf());
  expect(onParchment).toMatchObject({
    problems: [],
    content: { quests: [] },
    manifest: { mapWidth: 5376, mapHeight: 2048, maxZoom: 5 },
  });
  const onMap = await publish(source, folderOf(), { map: join(folder, 'map.png') });
  expect(onMap.manifest).toMatchObject({ mapWidth: 600, mapHeight: 400 });
});
