import { truncateSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_LIMITS } from '@/lib/limits';
import { contentOf, folderOf, lines, problemsOf, snapshotOf } from '@/test/support/source';

import { check } from './check';

const FAULTY = {
  'categories.csv': lines(
    'name,kind,icon,colour',
    'Chests,marker,tresure-chest,',
    'Things,entry,,green',
  ),
  'entries.csv': lines(
    'id,name,category,tier',
    'bar,Iron Bar,Things,9',
    'ore,Iron Ore,Things,1.5',
    'bar,Gold Bar,Things,',
    ',,Things,',
  ),
  'recipes.csv': lines(
    'output,quantity,ingredients',
    'Iron Bar,0,Iron Ore',
    'Iron Ore,,Iron Bar',
    'Iron Bar,,',
    'Iron Bar,,2 x Iron Oar; Iron Ore',
  ),
  'markers.csv': lines(
    'Our markers',
    'id,name,Category,x,y,collectible',
    'a,Chest,Chets,1,2,maybe',
    '',
    'b,Chest,Chests,abc,,',
    'c,Far,Chests,-5,2,',
  ),
  'quests.csv': lines('name,requires', 'Loot,Loot'),
  'objectives.csv': lines('quest,text,markers', 'Loot,Open it,Chest', 'Loot,Leave,"Far, a"'),
  'lore/note.md': lines(
    '---',
    'title: Note',
    'marker: Fra',
    '---',
    '',
    'See [it](/entry/bars)',
    'or [this](notes.md).',
  ),
};

test('one run reports every problem, with its file, row and column', async () => {
  expect(await problemsOf(FAULTY)).toEqual([
    'warning: categories.csv, row 2, column icon: There is no icon "tresure-chest", so a default is shown. Did you mean "treasure-chest"?',
    'warning: entries.csv, row 2, column tier: There is no tier 9, so it is shown in grey.',
    'warning: lore/note.md, line 7: "notes.md" is neither a path of the app nor https, so it is plain text.',
    'warning: markers.csv, row 6, column x: This is at pixel -5, 2: off the map, which is 2048x2048.',
    'warning: quests.csv, row 2, column requires: These loop: they lead back to this quest.',
    'warning: recipes.csv, row 2, column ingredients: This recipe loops: Iron Bar needs Iron Ore needs Iron Bar.',
    'warning: recipes.csv, row 4, column ingredients: This recipe is empty, so the app ignores it.',
    'error: categories.csv, row 3, column colour: Expected a hex colour such as #3F8F4A, not "green".',
    'error: entries.csv, row 3, column tier: "1.5" is not a whole number.',
    'error: entries.csv, row 4, column id: Duplicate id: "bar" is also in entries.csv, row 2.',
    'error: entries.csv, row 5, column name: The name is missing.',
    'error: lore/note.md, line 3, marker: There is no marker "Fra". Did you mean "Far"?',
    'error: lore/note.md, line 6: A link leads to no entry: none has the id "bars". Did you mean "bar"?',
    'error: markers.csv, row 3, column Category: There is no marker category "Chets". Did you mean "Chests"?',
    'error: markers.csv, row 3, column collectible: Expected yes or no, not "maybe".',
    'error: markers.csv, row 5, column x: "abc" is not a number.',
    'error: markers.csv, row 5, column y: The y is missing.',
    'error: objectives.csv, row 2, column markers: More than one marker is called "Chest". Use one of their ids: a, b.',
    'error: objectives.csv, row 3, column markers: There is no marker "Far, a". A list is separated by semicolons.',
    'error: recipes.csv, row 2, column quantity: An amount must be 1 or more, not 0.',
    'error: recipes.csv, row 5, column ingredients: There is no entry "Iron Oar". Did you mean "Iron Bar"?',
  ]);
});

test('checking writes nothing', async () => {
  const source = folderOf({ 'markers/m.csv': lines('name,x,y', 'Well,1,2') });
  const before = snapshotOf(source);
  await check(source);
  expect(snapshotOf(source)).toEqual(before);
});

test('a setting lowers missing references to warnings, and keeps their amounts', async () => {
  const { problems, content } = await check(
    folderOf({
      'wildmark.yaml': 'missingReferences: warning',
      'entries/e.csv': lines('name', 'Axe'),
      'recipes.csv': lines('output,ingredients', 'Axe,3 x Moonrock'),
    }),
  );
  expect(problems).toMatchObject([{ severity: 'warning', file: 'recipes.csv', row: 2 }]);
  expect(content.recipes[0].ingredients).toEqual([{ entryId: 'Moonrock', qty: 3 }]);
});

test('a row that was pasted twice is a duplicate, even without ids', async () => {
  const problems = await problemsOf({
    'entries/e.csv': lines('name,Weight', 'Axe,1', 'Axe,2', 'Axe,1'),
    'markers/m.csv': lines('name,x,y', 'Chest,1,2', 'Chest,1,3', 'Chest,1,2'),
  });
  expect(problems.reverse()).toEqual([
    expect.stringMatching(/^error: entries\/e.csv, row 4.* entries\/e.csv, row 2/),
    expect.stringMatching(/^warning: markers\/m.csv, row 4.* markers\/m.csv, row 2/),
  ]);
});

test('two quests may use one objective id, and one quest may repeat a step', async () => {
  const { objectives } = await contentOf({
    'quests.csv': lines('name', 'A', 'B'),
    'objectives.csv': lines('id,quest,text', 'go,A,Go', 'go,B,Go', ',B,Rest', ',B,Rest'),
  });
  expect(objectives.map(({ id }) => id)).toEqual(['go', 'go', 'rest', 'rest-2']);
});

test('a table that cannot be read does not make every reference to it an error', async () => {
  const files = { 'entries.json': '[', 'recipes.csv': lines('output,ingredients', 'Axe,Log') };
  expect(await problemsOf(files)).toEqual([expect.stringMatching(/^error: entries.json/)]);
});

test('a mistake in many rows takes one line', async () => {
  const rows = Array.from({ length: 30 }, (_, x) => `Well,${x},1,perhaps`);
  expect(await problemsOf({ 'markers/m.csv': lines('name,x,y,collectible', ...rows) })).toEqual([
    expect.stringMatching(/row 2, .* Also in rows 3, 4, .* 22 and 9 more\.$/),
  ]);
});

test.each([
  ['verison: 2', /line 1, verison: There is no setting "verison" here. Did you mean "version"\?/],
  ['map:\n  maxzoom: 4', /line 2, map.maxzoom: .* Did you mean "maxZoom"\?/],
  ['map:\n  maxZoom: four', /line 2, map.maxZoom: Expected a number/],
  ['map: { image: gone.png }', /^error: gone.png: .* cannot be read/],
  ['map: { width: 40000 }', /a side may be 32768 at most/],
  ['game:\n  mapBackground: #112233', /line 2, .* starts with # needs quotes/],
  ['game:\n  name: Ash: The Return', /line 2: This is not valid YAML.* in quotes/],
  ['columns: { entrys: { a: b } }', /Did you mean "entries"\?/],
  [
    'coordinates: [{game: [0, 0], map: [0, 0]}, {game: [5, 0], map: [9, 9]}]',
    /must differ in both/,
  ],
])('the setting %j is refused with its cause', async (settings, message) => {
  const files = { 'wildmark.yaml': settings, 'quests.csv': lines('name', 'A') };
  expect(await problemsOf(files)).toEqual([expect.stringMatching(message)]);
});

describe('what is no source, or too large for the app, is refused', () => {
  test('nothing', async () => {
    await expect(check(join(folderOf(), 'gone'))).rejects.toThrow(/There is no file or folder/);
    await expect(check(folderOf({ 'notes.txt': '' }))).rejects.toThrow(/holds no tables/);
  });

  test('only files that are not named after tables', async () => {
    await expect(check(folderOf({ 'items.csv': 'name\nLog' }))).rejects.toThrow(
      /items.csv: This is not named after a table.*holds no tables/s,
    );
  });

  test('a file past the limit, without reading it', async () => {
    const file = join(folderOf({ 'content.json': '' }), 'content.json');
    truncateSync(file, CONTENT_LIMITS.unpacked + 1);
    await expect(check(file)).rejects.toThrow(/content.json is over 96 MB/);
  });

  test('files that pass it together', async () => {
    const note = `# Long\n${'a'.repeat(CONTENT_LIMITS.unpacked / 2)}`;
    const source = folderOf({ 'lore/a.md': note, 'lore/b.md': note });
    await expect(check(source)).rejects.toThrow(/97 MB unpacked, and the app accepts 96 MB/);
  });
});
