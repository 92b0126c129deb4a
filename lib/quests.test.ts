import { catalogOf, objectives, world } from '@/test/fixtures/world';

import {
  nextSteps,
  progressOf,
  questLines,
  questMarkers,
  questsAfter,
  questsBefore,
  questsIn,
  stateOf,
  stepsByMarker,
} from './quests';
import { parseQuery } from './search';

const catalog = catalogOf();
const steps = (numbers) => new Set(numbers.map((number) => `step${number}`));
const ticks = (quests) => new Map(Object.entries(quests).map(([id, done]) => [id, steps(done)]));
const ids = (rows) => rows.map(({ id }) => id);

test.each([
  [[], 'Not started', 0, 'step1'],
  [[1], 'In progress', 1, 'step2'],
  [[4, 2], 'In progress', 2, 'step1'],
  [[1, 2, 4], 'In progress', 3, 'step3'],
  [[1, 2, 3, 4], 'Completed', 4, undefined],
  [[9], 'Not started', 0, 'step1'],
  [[1, 2, 3, 9], 'In progress', 3, 'step4'],
])('steps %j of 4 make a quest %s', (ticked, state, done, next) => {
  const progress = progressOf(catalog.objectivesOf('forge'), steps(ticked));
  expect({ ...progress, next: progress.next?.id }).toEqual({ state, done, total: 4, next });
});

test('a quest with no objectives is 0/0 and not started', () => {
  expect(progressOf([], steps([1]))).toEqual({ state: 'Not started', done: 0, total: 0 });
});

test('quests that share an objective id are ticked separately', () => {
  const done = ticks({ rest: [1], chests: [1] });
  expect(ids(questsIn(catalog, done, 'Completed'))).toEqual(['rest']);
  expect(ids(questsIn(catalog, done, 'In progress'))).toEqual(['chests']);
  expect(ids(questsIn(catalog, done, 'Not started'))).toEqual(['forge']);
});

test('an update that adds an objective puts a completed quest in progress again', () => {
  const updated = catalogOf({ objectives: objectives('rest', [['Sleep'], ['Wake']]) });
  expect(stateOf(catalog, ticks({ rest: [1] }), 'rest')).toBe('Completed');
  expect(stateOf(updated, ticks({ rest: [1] }), 'rest')).toBe('In progress');
});

test('next steps come from quests in progress alone, in the order of the list', () => {
  const done = ticks({ chests: [2], gone: [1], rest: [1], forge: [1, 2] });
  expect(nextSteps(catalog, done).map(({ text }) => text)).toEqual([
    'Cut firewood',
    'Open the mossy chest',
  ]);
});

test('objectives follow their order, not their place in the bundle', () => {
  const shuffled = catalogOf({ objectives: [...world.objectives].reverse() });
  expect(nextSteps(shuffled, ticks({ forge: [1] }))[0].text).toBe('Mine iron ore');
});

describe('a quest that returns to a marker', () => {
  const errand = objectives('forge', [
    ['Ask', 'forge'],
    ['Fetch', 'grove', 'gone'],
    ['Report', 'forge'],
  ]);

  test('lists it once, and leaves out markers that do not exist', () => {
    expect(ids(questMarkers(catalogOf({ objectives: errand }), 'forge'))).toEqual([
      'forge',
      'grove',
    ]);
  });

  test.each([
    [[], 1, false],
    [[1], 3, false],
    [[3], 1, false],
    [[1, 3], 3, true],
  ])('with steps %j done, the marker stands for step %i', (ticked, number, done) => {
    expect(stepsByMarker(errand, steps(ticked)).get('forge')).toMatchObject({ number, done });
  });

  test.each([
    [[], 3],
    [[1], 1],
  ])('with steps %j done, it stands for step %i when that is asked about', (ticked, number) => {
    expect(stepsByMarker(errand, steps(ticked), `step${number}`).get('forge').number).toBe(number);
  });
});

describe('quests in groups', () => {
  const quest = (name, sort, group, requires) => ({
    id: name,
    name,
    description: '',
    sort,
    group,
    requires,
  });
  const story = catalogOf({
    quests: [
      quest('Stray Iron', 0),
      quest('Iron Gate', 3, 'Main', ['Fire', 'gone', 'Fire']),
      quest('Eels', 2, 'Side'),
      quest('Fire', 1, 'Main'),
    ],
  });
  const everything = ids(story.quests());
  const underHeadings = ['Main', 'Fire', 'Iron Gate', 'Side', 'Eels', 'Other quests', 'Stray Iron'];

  test.each([
    ['', everything, underHeadings],
    ['i', everything, underHeadings],
    ['', ['Eels'], ['Side', 'Eels']],
    ['ir', everything, ['Iron Gate', 'Stray Iron', 'Fire']],
    ['ir', ['Fire', 'Eels'], ['Fire']],
    ['zzqq', everything, []],
  ])('searching for %j among %j', (typed, among, expected) => {
    const lines = questLines(story, among.map(story.quest), parseQuery(typed));
    expect(lines.map((line) => line.heading ?? line.id)).toEqual(expected);
  });

  test('without any group there is no heading', () => {
    expect(questLines(catalog, catalog.quests(), parseQuery(''))).toEqual(catalog.quests());
  });

  test('earlier and later quests are listed once, if they exist', () => {
    expect(ids(questsBefore(story, story.quest('Iron Gate')))).toEqual(['Fire']);
    expect(ids(questsAfter(story, story.quest('Fire')))).toEqual(['Iron Gate']);
  });
});
