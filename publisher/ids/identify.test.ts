import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { folderOf, lines, write, type Files } from '@/test/support/source';

import { check } from '../check';
import { publish } from '../publish';
import { saveLock } from './lock';

/** Each call changes the source's files, and gives the content that publishing it would. */
function editions() {
  const source = folderOf();
  return async (files: Files) => {
    const { content, lock, problems } = await check(write(source, files));
    expect(problems.filter(({ severity }) => severity === 'error')).toEqual([]);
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

  test('does not slide along an even row that loses its first and gains a last', async () => {
    const row = (...steps: number[]) => steps.map((n) => chest(`n${n}`, n * 500, n * 500));
    const edit = markerEditions();
    const { n1, ...ids } = await edit(row(1, 2, 3, 4));
    const { n5, ...after } = await edit(row(2, 3, 4, 5));
    expect([after, n5 === n1]).toEqual([ids, false]);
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
