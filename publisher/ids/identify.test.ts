import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import omit from 'lodash/omit';

import { editions, folderOf, lines, write } from '@/test/support/source';

import { publish } from '../publish';
import { describeRelease } from '../terminal/summary';

const mapOf = (side: number) => `map: { width: ${side}, height: ${side} }`;

/** Markers' ids by their tags, which the source does not hold. */
function markerEditions() {
  const edit = editions();
  return async (markers: { tag: string }[], settings = mapOf(8192)) => {
    const rows = markers.map(({ tag, ...row }) => row);
    const content = await edit({ 'markers.json': rows, 'wildmark.yaml': settings });
    return Object.fromEntries(content.markers.map(({ id }, index) => [markers[index].tag, id]));
  };
}

const chest = (tag: string, x: number, y: number, more = {}) => ({
  name: 'Chest',
  category: 'Loot',
  tag,
  x,
  y,
  ...more,
});

const scaledBy = (scale: number) => (one: { x: number; y: number }) => ({
  ...one,
  x: Math.round(one.x * scale),
  y: Math.round(one.y * scale),
});

describe("a marker's id", () => {
  const CHESTS = [
    chest('a', 100, 100),
    chest('b', 130, 110),
    chest('c', 4000, 900),
    chest('d', 700, 6000),
  ];
  const [a, b, c, d] = CHESTS;

  test('is the same whatever order the rows first came in', async () => {
    const ids = await markerEditions()(CHESTS);
    expect(ids.a).toMatch(/^chest-[0-9a-f]{5}$/);
    expect(await markerEditions()([d, c, b, a])).toEqual(ids);
  });

  test.each([
    ['is nudged nearly on to its neighbour', [{ ...a, x: 128, y: 108 }, b, c, d]],
    ['is renamed where it stands', [{ ...a, name: 'Strongbox' }, b, c, d]],
    ['is nudged into another category', [{ ...a, category: 'Rare', x: 90 }, b, c, d]],
    ['is nudged and described anew', [{ ...a, description: 'Mossy', y: 160 }, b, c, d]],
  ])('stays when it %s', async (_, changed) => {
    const edit = markerEditions();
    const ids = await edit(CHESTS);
    expect(await edit(changed)).toEqual(ids);
  });

  test('follows a marker without namesakes anywhere', async () => {
    const edit = markerEditions();
    const ids = await edit([...CHESTS, chest('boss', 10, 10, { name: 'Boss' })]);
    expect(await edit([...CHESTS, chest('boss', 8000, 8000, { name: 'Boss' })])).toEqual(ids);
  });

  test('tells stacked namesakes apart by their descriptions', async () => {
    const stack = (x: number) =>
      ['Day', 'Night'].map((description) => chest(description, x, 5, { description }));
    const edit = markerEditions();
    const ids = await edit(stack(5));
    expect(await edit(stack(9).reverse())).toEqual(ids);
  });

  test('never passes to a new marker elsewhere, and returns with its own', async () => {
    const edit = markerEditions();
    const ids = await edit(CHESTS);
    const { e, ...others } = await edit([a, b, c, chest('e', 7000, 7000)]);
    expect(Object.values(ids)).not.toContain(e);
    expect({ ...others, d: ids.d }).toEqual(ids);
    expect(await edit(CHESTS)).toEqual(ids);
  });

  test('is not swapped for that of a removed neighbour', async () => {
    const edit = markerEditions();
    const ids = await edit(CHESTS);
    await edit([a, c, d]);
    expect((await edit([{ ...a, x: 125 }, c, d])).a).toBe(ids.a);
  });

  test('does not pass from a marker removed earlier to a new one in the same area', async () => {
    const edit = markerEditions();
    const ids = await edit(CHESTS);
    await edit([a, b, c]);
    expect((await edit([a, b, c, chest('e', 900, 6000)])).e).not.toBe(ids.d);
  });

  test.each([
    ['its neighbour moves too', [{ ...a, x: 125 }, { ...b, x: 155 }, c, d]],
    ['its neighbour goes', [{ ...a, x: 118 }, c, d]],
    ['a namesake appears as close', [{ ...a, x: 80 }, b, c, d, chest('e', 100, 85)]],
  ])('is asked for, and then kept, when it moves and %s', async (_, [moved, ...near]) => {
    const far = chest('far', 5000, 5000);
    const others = [...near, far];
    const edit = markerEditions();
    const ids = await edit([...CHESTS, far]);
    await expect(edit([moved, ...others])).rejects.toThrow(
      new RegExp(`markers.json, row \\d, column id: Cannot tell whether this is .*${ids.a}`),
    );
    const settled = await edit([{ ...moved, id: ids.a }, ...others]);
    expect(settled.b ?? ids.b).toBe(ids.b);
    expect(await edit([moved, ...others])).toEqual(settled);
  });

  test('is not replaced, with all the others, when the map has turned', async () => {
    const edit = markerEditions();
    await edit(CHESTS);
    await expect(
      edit(CHESTS.map((one) => ({ ...one, x: 8000 - one.y, y: one.x }))),
    ).rejects.toThrow(/too few markers stayed in place/);
  });

  test.each([1, 0.5])(
    'does not slide along an even row that changes its ends, at scale %d',
    async (scale) => {
      const row = (gap: number, ...steps: number[]) =>
        steps.map((n) => chest(`n${n}`, n * gap, n * gap));
      const edit = markerEditions();
      const { n1, ...ids } = await edit(row(500, 1, 2, 3, 4));
      const { n5, ...after } = await edit(
        row(500 * scale, 2, 3, 4, 5),
        `map: { width: ${8192 * scale}, height: ${8192 * scale} }`,
      );
      expect([after, n5 === n1]).toEqual([ids, false]);
    },
  );

  test('stays when a rescaled map loses its west and gains an east', async () => {
    const all = Array.from({ length: 90 }, (_, n) =>
      chest(`m${n}`, (n ** 3 * 131) % 7919, (n ** 2 * 977) % 7907),
    );
    const edit = markerEditions();
    const before = await edit(all.filter(({ x }) => x < 6500));
    const after = await edit(
      all
        .filter(({ x }) => x > 1500)
        .map((one) => ({
          ...one,
          x: Math.round(one.x * 1.25 - 1800),
          y: Math.round(one.y * 1.25),
        })),
      'map: { width: 8192, height: 10240 }',
    );
    const shared = Object.keys(before).filter((tag) => tag in after);
    expect(shared.length).toBeGreaterThan(40);
    expect(shared.map((tag) => after[tag])).toEqual(shared.map((tag) => before[tag]));
  });

  test.each([
    ['with a map', mapOf(8192), mapOf(4096)],
    ['without one', '', ''],
  ])('stays when four are rescaled and any one is removed, %s', async (_, before, after) => {
    for (const removed of CHESTS) {
      const edit = markerEditions();
      const ids = await edit(CHESTS, before);
      const left = CHESTS.filter((one) => one !== removed).map(scaledBy(0.5));
      expect(await edit(left, after)).toEqual(omit(ids, removed.tag));
    }
  });

  test('stays when rounding takes it nearer to where its neighbour should be', async () => {
    const close = [chest('a', 1002, 50), chest('b', 1004, 50), chest('c', 1005, 50), d];
    const edit = markerEditions();
    const ids = await edit(close);
    expect(await edit(close.map(scaledBy(0.7)).reverse(), mapOf(5734))).toEqual(ids);
  });

  test('stays with a stacked twin that only its region tells apart', async () => {
    const stack = (x: number) =>
      ['Cellar', 'Attic'].map((region) => chest(region, x, 5, { region }));
    const edit = markerEditions();
    const ids = await edit(stack(5));
    expect(await edit(stack(5).reverse())).toEqual(ids);
    expect(await edit(stack(25))).toEqual(ids);
  });

  test('stays when half of a short row is nudged in a way that a crop also fits', async () => {
    const row = [100, 150, 200, 250, 300, 350].map((x) =>
      chest(`m${x}`, x, 100, { description: x < 300 ? 'Oak' : 'Iron' }),
    );
    const nudges = [{ x: 124 }, { x: 127, y: 82 }, {}, { x: 274 }];
    const nudged = row.map((one, n) => ({ ...one, ...nudges[n] }));
    const edit = markerEditions();
    const ids = await edit(row, mapOf(2048));
    await expect(edit(nudged, mapOf(2048))).rejects.toThrow(/row 1, column id/);
    nudged[0].id = ids.m100;
    expect(await edit(nudged, mapOf(2048))).toEqual(ids);
  });

  test('stays in use when a stack of twins is spread out', async () => {
    const edit = markerEditions();
    const ids = await edit([a, { ...a, tag: 'b' }]);
    const after = await edit([chest('a', 90, 100), chest('b', 110, 100)]);
    expect(Object.values(after).sort()).toEqual(Object.values(ids).sort());
  });

  test.each(['description', 'region'])(
    'does not pass to a namesake beside it with another %s',
    async (cell) => {
      const edit = markerEditions();
      const ids = await edit([{ ...a, [cell]: 'Mill' }, c, d]);
      const beside = chest('e', 140, 100, { [cell]: 'Well' });
      await expect(edit([beside, c, d])).rejects.toThrow(
        new RegExp(`row 1, column id: Cannot tell whether this is "${ids.a}"`),
      );
      await edit([{ ...beside, id: 'well' }, c, d]);
      expect(await edit([beside, c, d])).toEqual({ e: 'well', c: ids.c, d: ids.d });
    },
  );

  test("is asked for when two are nudged nearly into each other's places", async () => {
    const edit = markerEditions();
    await edit([chest('a', 35, 13), chest('b', 35, 26), c, d]);
    await expect(edit([chest('a', 35, 31), chest('b', 46, 6), c, d])).rejects.toThrow(/row 2/);
  });

  test('is not taken as renamed by a marker that is nudged to where it stood', async () => {
    const box = chest('box', 100, 120, { name: 'Box' });
    const edit = markerEditions();
    await edit([a, box, c, d]);
    await expect(edit([{ ...a, x: 125 }, { ...box, y: 100 }, c, d])).rejects.toThrow(/row 2/);
  });

  test('is found for all once four far apart have theirs, after a move that nothing shows', async () => {
    const grid = Array.from({ length: 25 }, (_, n) =>
      chest(`m${n}`, 100 + (n % 5) ** 2 * 300, 100 + Math.floor(n / 5) ** 2 * 400),
    );
    const flipped = grid.map((one) => ({ ...one, y: 7777 - one.y }));
    const edit = markerEditions();
    const ids = await edit(grid);
    await expect(edit(flipped)).rejects.toThrow(/Give four of these rows, far apart, their ids/);
    for (const n of [0, 4, 20, 24]) flipped[n].id = ids[`m${n}`];
    expect(await edit(flipped)).toEqual(ids);
  });

  test('is listed with its move, which a replacement would look just like', async () => {
    const markers = (...rows: string[]) => ({
      'markers/loot.csv': lines('name,x,y', ...rows.map((place) => `Chest,${place}`)),
    });
    const [source, out] = [folderOf(markers('100,100', '900,200', '300,800')), folderOf()];
    await publish(source, out);
    write(source, markers('80,90', '450,100', '150,400'));
    expect(describeRelease(await publish(source, out))).toContain(
      lines(
        'These kept their ids. If one is really a new row, give it an unused id:',
        '  All markers moved with the map: scaled by 0.5, shifted by 0, 0.',
        '  markers/loot.csv, row 2: chest-43d5a "Chest" moved 50 pixels from 50, 50.',
      ),
    );
    expect((await publish(source, out)).inferences).toEqual([]);
  });

  test('stays when the reference points change, even to the other way up', async () => {
    const corners = (top: number, bottom: number) =>
      `coordinates: [{ game: [0, 0], map: [0, ${top}] }, { game: [8000, 8000], map: [${top + bottom}, ${bottom}] }]`;
    const edit = markerEditions();
    const ids = await edit([c, d], corners(0, 8000));
    expect(await edit([c, d], corners(3000, 0))).toEqual(ids);
  });

  test('stays through reordering, nudging, rescaling, adding and removing, all at once', async () => {
    const cell = fc.tuple(fc.nat(50), fc.nat(50));
    const scenario = fc.record({
      cells: fc.uniqueArray(cell, { minLength: 20, maxLength: 120, size: 'max', selector: String }),
      names: fc.integer({ min: 1, max: 5 }),
      scale: fc.constantFrom(0.25, 0.5, 0.75, 1, 1.1, 2, 3),
      margin: fc.constantFrom(0, 0, 512),
      hasMap: fc.boolean(),
      churn: fc.nat(2),
    });
    await fc.assert(
      fc.asyncProperty(scenario, async ({ cells, names, scale, margin, hasMap, churn }) => {
        const all = cells.map(([x, y], n) =>
          chest(`m${n}`, 40 + x * 150 + ((n * 37) % 60), 40 + y * 150 + ((n * 53) % 60), {
            name: `Chest ${n % names}`,
          }),
        );
        const moved = all.map((marker, n) => {
          const move = (value: number) => Math.round((value + (n % 4 ? 0 : 15)) * scale + margin);
          return { ...marker, x: move(marker.x), y: move(marker.y) };
        });
        const map = (side: number) => (hasMap ? mapOf(side) : '');
        const edit = markerEditions();
        const before = await edit(all.slice(churn), map(8000));
        const after = await edit(
          moved.reverse().slice(churn),
          map(Math.round(8000 * scale + 2 * margin)),
        );
        for (const tag of Object.keys(before).filter((key) => key in after)) {
          expect(after[tag]).toBe(before[tag]);
        }
      }),
      { seed: 6, numRuns: 60, endOnFailure: true },
    );
  });
});

test('a damaged lock stops the release and is left as it is', async () => {
  const conflict = '<<<<<<< HEAD\n{}';
  const source = folderOf({ 'markers.json': [chest('a', 1, 1)], 'wildmark.lock': conflict });
  await expect(publish(source, folderOf())).rejects.toThrow(/wildmark.lock: This is damaged/);
  expect(readFileSync(join(source, 'wildmark.lock'), 'utf8')).toBe(conflict);
});
