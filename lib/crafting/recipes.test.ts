import fc from 'fast-check';

import { anyRecipes, catalogWith, chain } from '@/test/fixtures/crafting';
import { recipe } from '@/test/fixtures/world';

import { findLoops } from './loops';
import { ingredientIds, recipePicker } from './recipes';

/** "a<b" is a recipe that makes a from b. */
const book = (text: string) =>
  catalogWith(
    ...text.split(' ').map((pair) => {
      const [made, from] = pair.split('<');
      return recipe(made, 1, { [from]: 1 });
    }),
  );

test.each([
  ['the first', 'bar<ore bar<scrap', 'bar#1'],
  ['another, when the first loops', 'bar<block bar<ore block<bar', 'bar#2'],
  ['another, when the first needs itself', 'bar<bar bar<ore', 'bar#2'],
  ['another, when the first meets a loop further down', 'bar<a bar<ore a<b b<a', 'bar#2'],
  ['the first, when all loop', 'bar<block bar<bit block<bar bit<bar', 'bar#1'],
  ['the first, when its ingredient has a way out', 'bar<a bar<ore a<b a<clay b<a', 'bar#1'],
  ['the first, when only an unused recipe leads back', 'bar<x bar<ore x<clay x<bar', 'bar#1'],
])('the default recipe is %s', (_, recipes, expected) => {
  expect(recipePicker(book(recipes))('bar').id).toBe(expected);
});

test.each([
  ['bar#1', 'bar#1'],
  ['one that an update removed', 'bar#2'],
])('choosing %s gives %s', (choice, expected) => {
  const chosen = new Map([['bar', choice]]);
  expect(recipePicker(book('bar<bar bar<ore'), chosen)('bar').id).toBe(expected);
});

test.each([
  ['a<b b<c', []],
  ['a<a', [['a']]],
  ['top<a a<b b<c c<a', [['a', 'b', 'c']]],
  ['bar<block bar<ore block<bar', []],
])('the loops of %s are %j', (recipes, loops) => {
  expect(findLoops(book(recipes))).toEqual(loops);
});

test('finds a loop longer than the call stack', () => {
  const [loop] = findLoops(catalogWith(...chain(20_000), recipe('c20000', 1, { c0: 1 })));
  expect(loop).toHaveLength(20_001);
});

test('defaults keep the rule, in whatever order they are asked for', () => {
  const loops = (recipeOf, id, path = []) =>
    path.includes(id) ||
    ingredientIds(recipeOf(id)).some((need) => loops(recipeOf, need, [...path, id]));

  const property = fc.property(anyRecipes({ loops: true }), (recipes) => {
    const catalog = catalogWith(...recipes);
    const ids = catalog.entries.map(({ id }) => id);
    const recipeOf = recipePicker(catalog);
    const backwards = [...ids].reverse().map(recipePicker(catalogWith(...recipes)));
    expect(ids.map(recipeOf)).toEqual(backwards.reverse());

    for (const id of ids) {
      const all = catalog.recipesFor(id);
      const sound = all.filter((one) => !loops((at) => (at === id ? one : recipeOf(at)), id));
      const allowed = sound.length === 0 || sound[0] === all[0] ? [all[0]] : sound;
      expect(allowed).toContain(recipeOf(id));
    }
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
