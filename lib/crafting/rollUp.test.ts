import fc from 'fast-check';

import { anyRecipes, catalogWith, chain, formula, lattice } from '@/test/fixtures/crafting';
import { catalogOf, entry, recipe } from '@/test/fixtures/world';

import { formatAmount } from './amounts';
import { nameOf, recipePicker } from './recipes';
import { rollUp } from './rollUp';
import { createWalker, topDown } from './walk';

const walk = (catalog, id) => createWalker(recipePicker(catalog))(id);

function roll(catalog, id, quantity = 1) {
  const { materials, ...rest } = rollUp(walk(catalog, id), quantity);
  const column = (name) => Object.fromEntries(materials.map((row) => [row.entryId, row[name]]));
  return { amounts: column('amount'), reusing: column('reusing'), ...rest };
}

function cycling(...values: number[]) {
  let turn = 0;
  return () => values[turn++ % values.length];
}

test.each([
  [1, 3],
  [3, 9],
  [999, 2997],
])('%i shields take %i logs', (quantity, log) => {
  expect(roll(catalogOf(), 'shield', quantity).amounts).toEqual({ log });
});

test('rounds up in each branch, and says what reusing leftovers would take', () => {
  const catalog = catalogWith(
    recipe('axe', 1, { head: 1, grip: 1 }),
    recipe('head', 1, { bar: 1 }),
    recipe('grip', 1, { bar: 1 }),
    recipe('bar', 2, { ore: 3 }),
  );
  expect(roll(catalog, 'axe')).toMatchObject({ amounts: { ore: 6 }, reusing: { ore: 3 } });
});

test.each([
  ['a loop', [recipe('c0', 1, { b: 2 }), recipe('b', 1, { c0: 3, x: 1 })], { c0: 6, x: 2 }, 'loop'],
  ['its own ingredient', [recipe('c0', 2, { c0: 1, gem: 7 })], { c0: 1, gem: 7 }, 'loop'],
  ['exactly ten steps', chain(10, 2), { c10: 1024 }, undefined],
  ['eleven steps', chain(11, 2), { c10: 1024 }, 'depth'],
  ['a loop that closes at step ten', [...chain(9), recipe('c9', 1, { c0: 1 })], { c0: 1 }, 'loop'],
  ['one that closes later', [...chain(10), recipe('c10', 1, { c0: 1 })], { c10: 1 }, 'depth'],
  ['a chain longer than the call stack', chain(20_000), { c10: 1 }, 'depth'],
  ['a recipe of nothing', [...chain(1), recipe('c1', 1, {})], { c1: 1 }, undefined],
])('%s', (_, recipes, amounts, stop) => {
  const result = roll(catalogWith(...recipes), 'c0');
  expect([result.amounts, result.stop]).toEqual([amounts, stop]);
});

test('an entry that is not craftable is raw, and so is one that does not exist', () => {
  const catalog = catalogOf({
    entries: [entry('a', 'A', { craftable: true }), entry('b', 'B')],
    recipes: [recipe('a', 1, { b: 2, gone: 3 }), recipe('b', 1, { a: 1 })],
  });
  expect(roll(catalog, 'a').amounts).toEqual({ b: 2, gone: 3 });
  expect(nameOf(catalog, 'gone')).toBe('Unknown item');
});

test('any text is an id', () => {
  const catalog = catalogWith(
    recipe('constructor', 1, { ['__proto__']: 2 }),
    recipe('__proto__', 1, { 'a/b': 2 }),
    recipe('a/b', 1, { 'ö 1': 2 }),
  );
  expect(roll(catalog, 'constructor').amounts).toEqual({ 'ö 1': 8 });
});

describe('ten levels of eight shared ingredients', () => {
  test('are 81 steps, not a billion', () => {
    const catalog = catalogWith(...lattice());
    expect(topDown([walk(catalog, 'top')])).toHaveLength(81);
    expect(roll(catalog, 'top', 999).amounts['10a']).toBe(999 * 8 ** 9);
  });

  test('are rounded in every branch', () => {
    const { amounts, reusing } = roll(catalogWith(...lattice({ batch: () => 2 })), 'top');
    expect([amounts['10a'], reusing['10a']]).toEqual([8 ** 9, 8 * 4 ** 8]);
  });

  test('are exact with mixed batches and amounts', () => {
    const mixed = lattice({ batch: cycling(1, 2, 3), qty: cycling(1, 2, 3, 4, 5) });
    expect(roll(catalogWith(...mixed), 'top', 999).pooledOnly).toBe(false);
  });

  test('are exact when every one loops back to the top', () => {
    const { amounts, stop } = roll(catalogWith(...lattice({ extra: () => ({ top: 1 }) })), 'top');
    expect([amounts.top, amounts['10a'], stop]).toEqual([(8 ** 10 - 1) / 7, 8 ** 9, 'loop']);
  });

  test('stop at the knot, and say so, when loops run every way', () => {
    const extra = (level) => (level > 1 ? { [`${level - 1}a`]: 1, [`${level - 1}b`]: 1 } : {});
    const { amounts, stop } = roll(catalogWith(...lattice({ extra })), 'top', 5);
    expect([amounts['1a'], stop]).toEqual([5, 'tangle']);
  });

  test('are pooled, and say so, when nearly every branch rounds differently', () => {
    const odd = lattice({ batch: cycling(7, 11, 13), qty: cycling(17, 19, 23, 29, 31, 37, 41) });
    const { amounts, reusing, pooledOnly } = roll(catalogWith(...odd), 'top', 999);
    expect([amounts, pooledOnly]).toEqual([reusing, true]);
  });
});

test('nine entries that all need one another are followed to the end', () => {
  const ids = [...'abcdefghi'];
  const others = (id) => Object.fromEntries(ids.filter((to) => to !== id).map((to) => [to, 1]));
  const catalog = catalogWith(...ids.map((id) => recipe(id, 1, others(id))));
  const { totals } = formula(recipePicker(catalog), 'a', 1);
  expect(roll(catalog, 'a')).toMatchObject({ amounts: Object.fromEntries(totals), stop: 'loop' });
});

test.each([
  [12_345, '12,345'],
  [2 ** 53 - 1, '9,007,199,254,740,991'],
  [2 ** 53, '≈ 9.01 × 10¹⁵'],
  [999 * 99 ** 10, '≈ 9.03 × 10²²'],
])('%d is shown as %s', (amount, text) => {
  expect(formatAmount(amount)).toBe(text);
});

test.each([false, true])('agrees with the formula on any recipes (loops: %s)', (loops) => {
  const quantities = fc.integer({ min: 1, max: 999 });
  const property = fc.property(anyRecipes({ loops }), quantities, (recipes, quantity) => {
    const catalog = catalogWith(...recipes);
    const { amounts, reusing, stop } = roll(catalog, 'e0', quantity);
    const expected = formula(recipePicker(catalog), 'e0', quantity);
    expect([amounts, stop]).toEqual([Object.fromEntries(expected.totals), expected.stop]);
    for (const id in amounts) expect(reusing[id]).toBeLessThanOrEqual(amounts[id]);
  });
  fc.assert(property, { seed: 5, numRuns: 400 });
});
