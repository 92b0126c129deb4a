import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { folderOf, lines, write, type Files } from '@/test/support/source';

import { check } from '../check';
import { describeProblems, isError } from '../problems';
import { publish } from '../publish';
import { saveLock } from './lock';

/** Each call changes the source's files, and gives the content that publishing it would. */
function editions() {
  const source = folderOf();
  return async (files: Files) => {
    const { content, lock, problems } = await check(write(source, files));
    if (problems.some(isError)) throw new Error(describeProblems(problems));
    await saveLock(source, lock);
    return content;
  };
}

/** Markers' ids by their region, which plays no part in recognising them. */
function markerEditions() {
  const edit = editions();
  return async (markers: object[], settings = 'map: { width: 8192, height: 8192 }') => {
    const content = await edit({ 'markers.json': markers, 'wildmark.yaml': settings });
    return Object.fromEntries(content.markers.map(({ region, id }) => [region, id]));
  };
}

const chest = (region: string, x: number, y: number, more = {}) => ({
  name: 'Chest',
  category: 'Loot',
  region,
  x,
  y,
  ...more,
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
    const shared = Object.keys(before).filter((region) => region in after);
    expect(shared.length).toBeGreaterThan(40);
    expect(shared.map((region) => after[region])).toEqual(shared.map((region) => before[region]));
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
        const map = (side: number) => (hasMap ? `map: { width: ${side}, height: ${side} }` : '');
        const edit = markerEditions();
        const before = await edit(all.slice(churn), map(8000));
        const after = await edit(
          moved.reverse().slice(churn),
          map(Math.round(8000 * scale + 2 * margin)),
        );
        for (const region of Object.keys(before).filter((key) => key in after)) {
          expect(after[region]).toBe(before[region]);
        }
      }),
      { seed: 6, numRuns: 60, endOnFailure: true },
    );
  });
});

test('namesake entries keep their ids when reordered, joined or renamed', async () => {
  const edit = editions();
  const ids = async (...rows: string[]) => {
    const { entries } = await edit({ 'entries.csv': lines('name,category,description', ...rows) });
    return entries.map(({ id }) => id);
  };
  expect(await ids('Fang,Weapons,A dagger', 'Fang,Parts,A tooth')).toEqual(['fang-2', 'fang']);
  expect(await ids('Fang,Bosses,A wolf', 'Fang,Parts,Sharp', 'Fang,Weapons,A dagger')).toEqual([
    'fang-3',
    'fang',
    'fang-2',
  ]);
  expect(await ids('Old Fang,Bosses,A wolf', 'Claw,Parts,Blunt')).toEqual(['fang-3', 'claw']);
});

test('namesakes that differ only in a stat keep their ids when reordered', async () => {
  const edit = editions();
  const ids = async (...rows: string[]) => {
    const { entries } = await edit({ 'entries/e.csv': lines('name,Damage', ...rows) });
    return entries.map(({ id }) => id);
  };
  const before = await ids('Sword,5', 'Sword,9');
  expect(await ids('Sword,9', 'Sword,5')).toEqual(before.reverse());
});

test('an objective keeps its id when steps are put before it, or its spelling is mended', async () => {
  const edit = editions();
  const ids = async (...texts: string[]) => {
    const objectives = texts.map((text) => ({ quest: 'A', text }));
    const content = await edit({ 'quests.json': [{ name: 'A' }], 'objectives.json': objectives });
    return content.objectives.map(({ id }) => id);
  };
  await ids('Cross the brigde', 'Light the beacon');
  expect(await ids('Find a boat', 'Cross the bridge', 'Douse the fire')).toEqual([
    'find-a-boat',
    'cross-the-brigde',
    'douse-the-fire',
  ]);
});

test('a damaged lock stops the release and is left as it is', async () => {
  const conflict = '<<<<<<< HEAD\n{}';
  const source = folderOf({ 'markers.json': [chest('a', 1, 1)], 'wildmark.lock': conflict });
  await expect(publish(source, folderOf())).rejects.toThrow(/wildmark.lock: This is damaged/);
  expect(readFileSync(join(source, 'wildmark.lock'), 'utf8')).toBe(conflict);
});
