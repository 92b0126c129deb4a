// The lock and the ids here are what version 1.0.0 made of this source.
import { readFileSync } from 'node:fs';

import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';

import { editions, lines } from '@/test/support/source';

const LOCK = { 'wildmark.lock': readFileSync('test/support/ids/version1.lock', 'utf8') };

const SOURCE = {
  markers: lines(
    'name,category,x,y,description,region',
    'Chest,Loot,100,100,,Moor',
    'Chest,Loot,130,110,Mossy,Moor',
    'Chest,Loot,1500,900,,Cellar',
    'Chest,Loot,1500,900,,Attic',
    'Ferryman,People,700,1600,,',
  ),
  entries: lines(
    'name,category,description,Damage',
    'Fang,Weapons,A dagger,5',
    'Fang,Weapons,A sabre,9',
    'Fang,Parts,A tooth,',
    "Miner's Pick,Tools,Blunt,2",
    'Log,Parts,,',
  ),
  recipes: lines(
    'output,ingredients,station',
    "Miner's Pick,2 x Log,Forge",
    "Miner's Pick,3 x Log,Bench",
  ),
  quests: lines('name,description', 'Bounty,Wolves', 'Bounty,Bears', 'The Crossing,'),
  objectives: lines(
    'quest,text',
    'The Crossing,Ring the bell',
    'The Crossing,Light the becon',
    'The Crossing,Ring the bell',
  ),
};

const IDS = {
  markers: ['chest-43d5a', 'chest-2df3b', 'chest-ca903', 'chest-ca903-2', 'ferryman-a64e3'],
  entries: ['fang-3', 'fang-2', 'fang', 'miners-pick', 'log'],
  recipes: ['miners-pick-2', 'miners-pick'],
  quests: ['bounty-2', 'bounty', 'the-crossing'],
  objectives: ['ring-the-bell', 'light-the-becon', 'ring-the-bell-2'],
};

const FILES = mapKeys(SOURCE, (_, table) => `${table}.csv`);

const idsIn = (content) => mapValues(IDS, (_, table) => content[table].map(({ id }) => id));

const replacing = (old, now) => mapValues(FILES, (text) => text.replaceAll(old, now));

const moving = (move: (value: number) => number, settings = '') => ({
  ...replacing(/\d{3,}/g, (value) => move(Number(value))),
  'wildmark.yaml': settings,
});

test('a source without a lock gets the ids that version 1.0.0 made', async () => {
  expect(idsIn(await editions()(FILES))).toEqual(IDS);
});

describe.each([
  ['the lock of version 1.0.0', false],
  ['that lock once it is written again', true],
])('with %s', (_, isRewritten) => {
  async function idsAfter(files) {
    const edit = editions();
    if (isRewritten) await edit({ ...FILES, ...LOCK });
    return idsIn(await edit({ ...FILES, ...(!isRewritten && LOCK), ...files }));
  }

  test.each([
    ['nothing changes', {}],
    ['a marker is nudged', replacing('100,100', '160,40')],
    ['a stack is nudged', replacing('1500,900', '1520,900')],
    ['a marker without namesakes moves far', replacing('700,1600', '1900,20')],
    ['a marker is renamed', replacing('Chest,Loot,130', 'Coffer,Loot,130')],
    ['a marker is described anew', replacing('Mossy', 'Rotten')],
    ['markers change category', replacing('Loot', 'Treasure')],
    ['markers change region', replacing('Moor', 'Heath')],
    ['the markers are rescaled', moving((value) => value * 1.5)],
    ['the map is rescaled', moving((value) => value * 2, 'map: { width: 4096, height: 4096 }')],
    ['the map is cropped', moving((value) => value - 90, 'map: { width: 1800, height: 1800 }')],
    [
      'the reference points change',
      {
        'wildmark.yaml':
          'coordinates: [{ game: [0, 0], map: [0, 900] }, { game: [2000, 2000], map: [900, 0] }]',
      },
    ],
    ['a stat column is renamed', replacing('Damage', 'Attack')],
    ['a namesake entry is described anew', replacing('A sabre', 'A cutlass')],
    ['a namesake entry changes category', replacing('Weapons,A sabre', 'Parts,A sabre')],
    ['an entry is renamed', replacing("Miner's Pick", 'Pickaxe')],
    ['a recipe changes station', replacing('Forge', 'Anvil')],
    ['a quest is renamed', replacing('Bounty,Bears', 'Bear Hunt,Bears')],
    ['a slip is mended', replacing('becon', 'beacon')],
  ])('every id stays when %s', async (_, files) => {
    expect(await idsAfter(files)).toEqual(IDS);
  });

  test("a removed marker's id comes back with it", async () => {
    const { markers } = await idsAfter({
      'markers.csv': `${SOURCE.markers}Chest,Loot,400,1200,,Fen`,
    });
    expect(markers).toEqual([...IDS.markers, 'chest-4304f']);
  });
});
