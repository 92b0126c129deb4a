import { world } from '@/test/fixtures/world';
import { contentOf, folderOf, lines, plain, problemsOf } from '@/test/support/source';

import { check } from '../check';

const entriesNamed = (...names: string[]) => names.map((name) => ({ name, category: 'Things' }));

test('what is left out is worked out', async () => {
  const content = await contentOf({
    'categories.csv': lines('name', 'Trees', 'Things', 'People'),
    'entries.csv': lines('name,category,tier', 'Log,Things,', 'Plank,things,rare', 'Oda,People,1'),
    'recipes.csv': lines('output,ingredients', 'PLANK,3 x log'),
    'markers.csv': lines(
      'id,name,category,x,y,entry',
      'grove,Grove,Trees,1,2,Log',
      'oda,Oda,People,3,4,',
    ),
    'quests.csv': lines('name,requires', 'Fell,', 'Saw,Fell'),
    'objectives.csv': lines('quest,text,markers', 'Fell,Go,Grove; Oda', 'Saw,Go,', 'Fell,Chop,'),
  });
  expect(content).toMatchObject({
    categories: [
      { id: 'trees', kind: 'marker', sort: 0 },
      { id: 'things', kind: 'entry', sort: 1 },
      { id: 'people', kind: 'marker' },
      { id: 'people', kind: 'entry' },
    ],
    entries: [
      { id: 'log', tier: 0, craftable: false, markerIds: ['grove'] },
      { id: 'plank', tier: 3, craftable: true, markerIds: [] },
      { id: 'oda', tier: 1 },
    ],
    recipes: [{ outputEntryId: 'plank', outputQty: 1, ingredients: [{ entryId: 'log', qty: 3 }] }],
    quests: [
      { id: 'fell', sort: 0 },
      { id: 'saw', sort: 1, requires: ['fell'] },
    ],
    objectives: [
      { questId: 'fell', order: 1, markerIds: ['grove', 'oda'] },
      { questId: 'saw', order: 1 },
      { questId: 'fell', order: 2 },
    ],
  });
  expect(content.tiers.map(({ level }) => level)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test('a content.json comes through as it is', async () => {
  const withMore = { ...world, entries: world.entries.map((entry) => ({ ...entry, unknown: 1 })) };
  const files = { 'content.json': withMore, 'wildmark.yaml': 'missingReferences: warning' };
  const { content, problems } = await check(folderOf(files));
  expect(problems.filter(({ severity }) => severity === 'error')).toEqual([]);
  expect(content).toEqual(world);
});

test('an id wins over a name, and any text is an id', async () => {
  const { markers } = await contentOf({
    'entries.csv': lines(
      'id,name,category',
      'Ash,Cinders,T',
      '__proto__,Ash,T',
      'a/b,constructor,T',
    ),
    'markers/m.csv': lines('name,x,y,entry', 'A,1,1,Ash', 'B,1,1,__proto__', 'C,1,1,constructor'),
  });
  expect(markers.map(({ entryId }) => entryId)).toEqual(['Ash', '__proto__', 'a/b']);
});

describe('ingredients', () => {
  const entries = entriesNamed('Plank', 'Box', '12 Gauge', 'Ammo 2', 'Salt; Fine', 'Miner’s Pick');
  const read = async (recipe: object, settings = '') => {
    const recipes = [{ output: 'Box', ...recipe }];
    const content = await contentOf({
      'entries.json': entries,
      'recipes.json': recipes,
      'wildmark.yaml': settings,
    });
    return content.recipes[0].ingredients.map(({ entryId, qty }) => `${qty} ${entryId}`).join();
  };

  test.each([
    ['2 x Plank; Ammo 2', '2 plank,1 ammo-2'],
    ['2x Plank | 3×Ammo 2', '2 plank,3 ammo-2'],
    ['2 Plank\nAmmo 2 x4;', '2 plank,4 ammo-2'],
    ['Plank: 2; Plank', '3 plank'],
    ['12 Gauge', '1 12-gauge'],
    ['5 12 Gauge', '5 12-gauge'],
    ['Salt; Fine', '1 salt-fine'],
    ["miner's pick", '1 miners-pick'],
    [
      ['2 Plank', { entry: 'Ammo 2', qty: 7 }, { entryId: '12-gauge' }],
      '2 plank,7 ammo-2,1 12-gauge',
    ],
  ])('%j', async (ingredients, expected) => {
    expect(await read({ ingredients })).toBe(expected);
  });

  test('in numbered columns', async () => {
    const slots = { 'Ingredient 1': 'Plank', 'Amount 1': 4, ingredient_2: 'Ammo 2', 'Qty 3': 0 };
    expect(await read(slots)).toBe('4 plank,1 ammo-2');
  });

  test('in columns that the settings name', async () => {
    const settings = 'columns: { recipes: { first: ingredients, second: ingredients } }';
    expect(await read({ first: 'Plank', second: 'Ammo 2' }, settings)).toBe('1 plank,1 ammo-2');
  });
});

test('drops may have notes, and names may have brackets', async () => {
  const wolf = { name: 'Wolf', category: 'Things', drops: 'Key (Rusty); Fang (1 in 4; at night)' };
  const { entries } = await contentOf({
    'entries.json': [wolf, ...entriesNamed('Fang', 'Key (Rusty)')],
  });
  expect(entries[0].drops).toEqual([
    { entryId: 'key-rusty' },
    { entryId: 'fang', note: '1 in 4; at night' },
  ]);
});

test('other columns become stats, in which typed text stays text', async () => {
  const { entries } = await contentOf({
    'wildmark.yaml': lines(
      'columns:',
      '  entries: { name_en: name, sell_price: Sells for }',
      "ignore: [notes, 'name_*']",
    ),
    'entries/tools.csv': lines(
      'name_en;name_fr;sell_price;Weight;Code;Bonus;Patch;Range;Serial;Empty;Notes;stats',
      'Axe;Hache;1200,0;2,5;007;+5;1,10;3-5;12345678901234567890;;secret;"Speed: Fast; Edge: 3"',
    ),
  });
  expect(entries[0].stats).toEqual({
    Speed: 'Fast',
    Edge: 3,
    'Sells for': 1200,
    Weight: 2.5,
    Code: '007',
    Bonus: '+5',
    Patch: '1.10',
    Range: '3-5',
    Serial: '12345678901234567890',
  });
});

test('full-width digits are numbers, and raised ones are not', async () => {
  const { entries, recipes, markers } = await contentOf({
    'entries/tools.csv': lines('name,tier,Weight,Cold,Area', 'Axe,３,１２．５,－４,10²', 'Log'),
    'recipes.csv': lines('output,quantity,ingredients', 'Axe,２,１０ x Log'),
    'markers/trees.csv': lines('name,x,y', 'Pine,６４０,９０'),
  });
  expect(entries[0]).toMatchObject({ tier: 3, stats: { Weight: 12.5, Cold: -4, Area: '10²' } });
  expect(recipes).toMatchObject([{ outputQty: 2, ingredients: [{ entryId: 'log', qty: 10 }] }]);
  expect(markers).toMatchObject([{ x: 640, y: 90 }]);
});

test('a wildcard in ignore spares the fields', async () => {
  const { entries } = await contentOf({
    'wildmark.yaml': "ignore: ['*', tier]",
    'entries.csv': lines('name,category_id,tier,wiki_id', 'Axe,tools,S,77'),
  });
  expect(entries).toEqual([expect.objectContaining({ categoryId: 'tools', tier: 0, stats: {} })]);
});

test('two reference points turn game coordinates into pixels, also with y pointing up', async () => {
  const { markers, mapLabels } = await contentOf({
    'wildmark.yaml': lines(
      'coordinates:',
      '  - { game: [-500, 500], map: [0, 0] }',
      '  - { game: [500, -500], map: [2000, 1000] }',
    ),
    'markers/m.csv': lines('name,x,y', 'Centre,0,0', 'North-east,−250.5,400'),
    'labels.csv': lines('text,x,y,minZoom', 'The South,0,-500,1.5'),
  });
  expect(markers).toMatchObject([
    { x: 1000, y: 500 },
    { x: 499, y: 100 },
  ]);
  expect(mapLabels).toEqual([{ text: 'The South', x: 1000, y: 1000, minZoom: 1.5 }]);
});

test('notes are Markdown files, in the order of their numbers', async () => {
  const { loreNotes } = await contentOf({
    'markers/m.csv': lines('id,name,x,y', 'landing,Ferry Landing,1,1'),
    'lore/10-tower.md': '# The Tower\r\rOne.\r\rTwo.\r',
    'lore/2-ferry.md':
      '\ufeff---\r\nTitle: 1.10\r\nmarker: Ferry Landing\r\n---\r\n\r\n# Part one\r\n---\r\n',
  });
  expect(loreNotes).toEqual([
    { id: 'ferry', title: '1.10', markerId: 'landing', body: '# Part one\n---' },
    { id: 'tower', title: 'The Tower', body: 'One.\n\nTwo.' },
  ]);
});

describe('pictures', () => {
  const [red, blue] = ['red', 'blue'].map((colour) => plain(8, 8, colour).toBuffer());

  test('are found under any name, and keyed by their content', async () => {
    const { entries, loreNotes } = await contentOf({
      'pictures/items/Iron_Bar.PNG': await red,
      'pictures/Ölfass (alt) #2.png': await blue,
      'pictures/copy.png': await red,
      'entries/e.csv': lines(
        'name,picture',
        'Iron Bar,',
        'Barrel,ölfass (alt) #2',
        'Twin,pictures\\copy.png',
        'None,',
      ),
      'lore/a.md': lines(
        '# A',
        '![a](../pictures/copy.png "Copy") ![b](<Ölfass (alt) #2.png>) ![c][c] copy.png',
        '',
        '[c]: Iron%5FBar',
      ),
    });
    const [bar, barrel, twin, none] = entries.map(({ imageKey }) => imageKey);
    expect(bar).toMatch(/^[0-9a-f]{16}\.png$/);
    expect([barrel === bar, twin, none]).toEqual([false, bar, undefined]);
    expect(loreNotes[0].body).toBe(
      `![a](${bar} "Copy") ![b](${barrel}) ![c][c] copy.png\n\n[c]: ${bar}`,
    );
  });

  test('with nearly the same names are not confused', async () => {
    const { entries } = await contentOf({
      'pictures/ice-axe.png': await red,
      'pictures/iceaxe.png': await blue,
      'pictures/11-1.png': await red,
      'entries/e.csv': lines('id,name', 'ice-axe,A', '11-1,B', '1-11,C'),
    });
    const [axe, ...others] = entries.map(({ imageKey }) => imageKey);
    expect([typeof axe, ...others]).toEqual(['string', axe, undefined]);
  });

  test('that are missing, ambiguous, outside the folder or broken are errors', async () => {
    const problems = await problemsOf({
      'pictures/a/axe.png': await red,
      'pictures/b/axe.png': await blue,
      'pictures/sword.png': (await red).subarray(0, 60),
      'private.png': await red,
      'entries/e.csv': lines('name,picture', 'A,axe', 'B,swrod', 'C,../private.png', 'Sword,'),
    });
    expect(problems).toEqual([
      expect.stringMatching(
        /row 2, column picture: "axe" fits several pictures: a\/axe.png, b\/axe.png/,
      ),
      expect.stringMatching(/row 3, column picture: .* Did you mean "sword"\?/),
      expect.stringMatching(/row 4, column picture: There is no picture "..\/private.png"/),
      expect.stringMatching(/^error: pictures\/sword.png: This cannot be read/),
    ]);
  });
});
