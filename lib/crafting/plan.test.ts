import fc from 'fast-check';

import { anyId, anyRecipes, catalogWith, chain, formula, lattice } from '@/test/fixtures/crafting';
import { catalogOf, recipe } from '@/test/fixtures/world';

import { addTo } from './amounts';
import { makePlan, stockChanges } from './plan';
import { recipePicker } from './recipes';

const mapOf = (record) => new Map(Object.entries(record));

function plan(catalog, items, { owned = {}, gathered = [], chosen = {} } = {}) {
  const whole = makePlan(catalog, {
    items: mapOf(items),
    owned: mapOf(owned),
    gathered: new Set(gathered),
    chosen: mapOf(chosen),
  });
  const column = (rows, name) => Object.fromEntries(rows.map((row) => [row.entryId, row[name]]));
  return {
    whole,
    missing: column(whole.missing, 'short'),
    leftovers: column(whole.leftovers, 'amount'),
    crafts: whole.crafts.map(({ entryId, times }) => `${times} ${entryId}`),
  };
}

const tools = catalogWith(
  recipe('axe', 1, { bar: 1 }),
  recipe('pick', 1, { bar: 1 }),
  recipe('bar', 3, { ore: 5 }),
  recipe('bar', 1, { scrap: 2 }),
);

test.each([
  ['pools before rounding', { axe: 1, pick: 1 }, {}, { ore: 5 }, { bar: 1 }],
  ['pools a goal with its use', { axe: 1, bar: 2 }, {}, { ore: 5 }, {}],
  ['counts raw stock', { axe: 1 }, { owned: { ore: 2 } }, { ore: 3 }, { bar: 2 }],
  ['counts 1 of a batch of 3', { axe: 4 }, { owned: { bar: 1 } }, { ore: 5 }, {}],
  ['counts a finished goal', { axe: 1 }, { owned: { axe: 1 } }, {}, {}],
  ['gathers instead', { axe: 2 }, { gathered: ['bar'], owned: { bar: 1 } }, { bar: 1 }, {}],
  ['follows the chosen recipe', { axe: 2 }, { chosen: { bar: 'bar#2' } }, { scrap: 4 }, {}],
  ['hides a goal that is gone', { gone: 1 }, {}, {}, {}],
])('%s', (_, items, records, missing, leftovers) => {
  const result = plan(tools, items, records);
  expect([result.missing, result.leftovers]).toEqual([missing, leftovers]);
});

test('lists crafts from the raw materials up, station by station', () => {
  expect(plan(catalogOf(), { sword: 1, shield: 1 }).crafts).toEqual([
    '2 iron-bar',
    '2 plank',
    '1 shield',
    '1 sword',
  ]);
});

test('keeps the row of what is fully owned, so that the number can be put right', () => {
  expect(plan(tools, { axe: 1 }, { owned: { bar: 9 } }).crafts).toEqual(['0 bar', '1 axe']);
  expect(plan(tools, { axe: 1 }, { owned: { ore: 9 } }).whole.materials).toMatchObject([
    { entryId: 'ore', needed: 5, owned: 9, short: 0 },
  ]);
});

test('stops where the roll-up does', () => {
  const { missing, whole } = plan(catalogWith(...chain(12)), { c0: 1 });
  expect([missing, whole.stop]).toEqual([{ c10: 1 }, 'depth']);
});

test('crafts each of ten levels of eight shared ingredients once', () => {
  expect(plan(catalogWith(...lattice()), { top: 1 }).crafts).toHaveLength(73);
});

describe('loops', () => {
  const metal = catalogWith(
    recipe('cart', 1, { wheel: 1, nail: 1 }),
    recipe('wheel', 1, { nail: 1 }),
    recipe('nail', 4, { ingot: 1 }),
    recipe('ingot', 1, { nugget: 9 }),
    recipe('nugget', 9, { ingot: 1 }),
  );

  test('one that gains nothing is gathered, and all above it is still pooled', () => {
    const { missing, crafts, whole } = plan(metal, { cart: 1 });
    expect([missing, crafts]).toEqual([{ ingot: 1 }, ['1 nail', '1 wheel', '1 cart']]);
    expect([whole.futile, whole.stop]).toEqual([mapOf({ ingot: ['nugget'] }), undefined]);
  });

  test('gathering one of its members opens it', () => {
    expect(plan(metal, { cart: 1 }, { gathered: ['nugget'] }).missing).toEqual({ nugget: 9 });
  });

  test.each([
    [0, { seed: 2, water: 2 }],
    [2, { water: 2 }],
    [3, { water: 1 }],
    [4, {}],
  ])('one that doubles its input grows %i into 4', (seed, missing) => {
    const farm = catalogWith(recipe('seed', 2, { seed: 1, water: 1 }));
    expect(plan(farm, { seed: 4 }, { owned: { seed } }).missing).toEqual(missing);
  });
});

test.each([false, true])('suffices, and asks no more than the formula (loops: %s)', (loops) => {
  const amounts = (minKeys) =>
    fc.dictionary(anyId, fc.integer({ min: 1, max: 30 }), { minKeys, maxKeys: 5 });
  const someIds = fc.array(anyId, { maxLength: 2 });
  const inputs = [anyRecipes({ loops }), amounts(1), amounts(0), someIds, someIds] as const;

  const property = fc.property(...inputs, (recipes, items, owned, gathered, switched) => {
    const catalog = catalogWith(...recipes);
    const chosen = Object.fromEntries(switched.map((id) => [id, `${id}#2`]));
    const { whole } = plan(catalog, items, { owned, gathered, chosen });

    const bag = mapOf(owned);
    for (const { entryId, short } of whole.missing) addTo(bag, entryId, short);
    const handedOver = [
      ...whole.goals.map(({ entryId, needed }) => ({ entryId, amount: -needed })),
      ...whole.leftovers.map(({ entryId, amount }) => ({ entryId, amount: -amount })),
    ];
    for (const { entryId, amount } of [...whole.crafts.flatMap(stockChanges), ...handedOver]) {
      addTo(bag, entryId, amount);
      expect(bag.get(entryId)).toBeGreaterThanOrEqual(0);
    }

    const picked = recipePicker(catalog, mapOf(chosen));
    const recipeOf = (id) => (gathered.includes(id) ? undefined : picked(id));
    const most = new Map();
    for (const { entryId, needed } of whole.goals) {
      formula(recipeOf, entryId, needed).totals.forEach((amount, id) => addTo(most, id, amount));
    }
    for (const { entryId, needed } of whole.materials) {
      expect(needed).toBeLessThanOrEqual(most.get(entryId));
    }
  });
  fc.assert(property, { seed: 8, numRuns: 400 });
});
