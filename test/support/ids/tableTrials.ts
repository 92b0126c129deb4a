// Random tables full of namesakes, and edits to them. A row's `key` is the truth.
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';

import type { Random } from '@/dev/world/maths/random';

import { editionOf } from './edition';

const upTo = (random: Random, most: number) => Math.floor(random.between(1, most + 1));

const cellsOf = (row) => omit(row, 'key', 'id', 'was', 'written');

const changedCells = (a, b) => Object.keys(cellsOf(a)).filter((cell) => a[cell] !== b[cell]);

const nameOf = ({ name, output, text }) => name ?? output ?? text;

const withOne = (change) => (world, random: Random) => {
  if (world.rows.length > 0) change(random.pick(world.rows), world, random);
};

const renewing = (...cells: string[]) =>
  withOne((row, world) => cells.forEach((cell) => (row[cell] = world.create()[cell])));

const insert = ({ rows }, row, random: Random) =>
  rows.splice(upTo(random, rows.length + 1) - 1, 0, row);

const remove = (row, { rows, removed }) =>
  removed.push(...rows.splice(rows.indexOf(row), 1).filter(({ was }) => was));

function trialOf(table, { creator, edits, likeOf, isOneEdit, others = {} }) {
  const all = {
    ...edits,
    'bring back'(world, random) {
      if (world.removed.length > 0) insert(world, world.removed.pop(), random);
    },
    remove: withOne(remove),
    'replace by a like one': withOne((row, world, random) => {
      world.rows.splice(world.rows.indexOf(row), 0, { ...world.create(), ...likeOf(row, random) });
      remove(row, world);
    }),
    add: (world, random) => insert(world, world.create(), random),
    reorder: (world, random) => (world.rows = sortBy(world.rows, random.next)),
  };
  return {
    table,
    edits: all,
    mixes: { 'mix: any': Object.keys(all) },
    createWorld(random: Random) {
      let made = 0;
      const cells = creator(random);
      const create = () => ({ key: made++, ...cells() });
      return { rows: times(upTo(random, 10), create), removed: [], create };
    },
    rowsOf(world) {
      // Only objectives may repeat a row.
      if (table !== 'objectives') {
        world.rows = uniqBy(world.rows, (row) => JSON.stringify(cellsOf(row)));
      }
      return world.rows;
    },
    sameFilesAs: (world, row, old, { before }) =>
      isOneEdit(row, old.was, world, before) && 'one edit',
    // A name that one row has is that row, and so is an objective's text.
    needsNoMention: ({ rows }, row, { was }) =>
      nameOf(row) === nameOf(was) &&
      (row.text ||
        changedCells(row, was).length === 0 ||
        rows.filter((one) => nameOf(one) === nameOf(row)).length === 1),
    snapshot: (_, row) => ({ ...cellsOf(row), written: cellsOf(row) }),
    publish: ({ rows }, lock, typed) =>
      editionOf(
        { ...others, [table]: rows.map((row) => ({ id: typed.get(row), ...cellsOf(row) })) },
        lock,
      ),
  };
}

/** Whether no other row had these cells of `was`, and only `row` has them now. */
function isKnownBy(cells: string[], row, was, { rows }, before) {
  const hasThem = (one) => cells.every((cell) => one[cell] && one[cell] === was[cell]);
  const counts = [rows, before.map((one) => one.was)].map((all) => all.filter(hasThem).length);
  return hasThem(row) && Math.max(...counts) === 1;
}

/** One cell changed, or any number of them did in a row that stays the only one of its kind. */
const isEditOf =
  (name: string, ...keys: string[][]) =>
  (row, was, ...more) =>
    (row[name] === was[name] && changedCells(row, was).length <= 1) ||
    keys.some((cells) => isKnownBy(cells, row, was, ...more));

function describedTrial(table: string, stat: string, category: string[]) {
  return trialOf(table, {
    creator(random: Random) {
      const [names, descriptions] = [random.pick([1, 2, 5, 1000]), random.pick([0, 2, 1000])];
      return () => ({
        name: `Fang ${upTo(random, names)}`,
        description: descriptions ? `Note ${upTo(random, descriptions)}` : '',
        [category[0] ?? 'group']: `c${upTo(random, 3)}`,
        [stat]: upTo(random, 1000),
      });
    },
    edits: {
      'change a cell': renewing(stat),
      'change a column': ({ rows }) => rows.forEach((row) => (row[stat] += 1000)),
      're-describe': renewing('description'),
      regroup: renewing(category[0] ?? 'group'),
      rename: renewing('name'),
    },
    likeOf: ({ name }) => ({ name }),
    isOneEdit: isEditOf(
      'name',
      ['name'],
      ['name', ...category],
      ['name', 'description', ...category],
      ['name', 'description'],
      ['description', ...category],
    ),
  });
}

const ITEMS = times(12, (n) => ({ id: `item-${n + 1}`, name: `Item ${n + 1}`, category: 'c' }));

const RECIPES = trialOf('recipes', {
  others: { entries: ITEMS },
  creator(random: Random) {
    const outputs = random.pick([1, 2, 6]);
    return () => ({
      output: `item-${upTo(random, outputs)}`,
      ingredients: `item-${6 + upTo(random, 6)}`,
      station: `Bench ${upTo(random, 3)}`,
      quantity: upTo(random, 20),
    });
  },
  edits: {
    'change a quantity': renewing('quantity'),
    'change an ingredient': renewing('ingredients'),
    'change a station': renewing('station'),
  },
  likeOf: ({ output }) => ({ output }),
  isOneEdit: isEditOf('output', ['output'], ['output', 'ingredients', 'station']),
});

/** Each line holds different steps in nearly the same words. */
const STEPS = [
  ['Light the east beacon', 'Light the west beacon', 'Light the last beacon'],
  ['Kill 5 wolves', 'Kill 6 wolves', 'Kill 15 wolves'],
  ['Hunt the great bear', 'Hunt the great boar'],
  ['Open the gate of vault II', 'Open the gate of vault III'],
  ['Return to the camp'],
];

const misspelt = (text: string) =>
  text.replace(/the|wolves/, (word) => (word === 'the' ? 'teh' : 'wolvs'));
const mended = (text: string) => text.replace('teh', 'the').replace('wolvs', 'wolves');

const isSameStep = (row, was) => row.quest === was.quest && mended(row.text) === mended(was.text);

const OBJECTIVES = trialOf('objectives', {
  others: { quests: ['a', 'b'].map((id) => ({ id, name: id })) },
  creator(random: Random) {
    const hints = random.pick([0, 0, 1000]);
    return () => ({
      quest: random.pick(['a', 'b']),
      text: random.pick(random.pick(STEPS)),
      details: hints ? `Hint ${upTo(random, hints)}` : '',
    });
  },
  edits: {
    'change the details': renewing('details'),
    'make or mend a slip': withOne((row) => {
      row.text = mended(row.text) === row.text ? misspelt(row.text) : mended(row.text);
    }),
  },
  likeOf({ quest, text }, random: Random) {
    const likes = STEPS.find((line) => line.includes(mended(text)));
    return { quest, text: random.pick(likes.filter((one) => one !== mended(text))) ?? STEPS[0][0] };
  },
  isOneEdit: (row, was, ...more) =>
    isSameStep(row, was) &&
    (row.details === was.details || isEditOf('text', ['quest', 'text'])(row, was, ...more)),
});

export const TABLE_TRIALS = [
  describedTrial('entries', 'Damage', ['category']),
  describedTrial('quests', 'sort', []),
  RECIPES,
  OBJECTIVES,
];
