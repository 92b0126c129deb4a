import { catalogOf, entry, marker, recipe, world } from '@/test/fixtures/world';

const ids = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

it.each(['constructor', '__proto__', 'a/b', 'ö 1'])('treats %s as an id like any other', (id) => {
  expect(catalogOf().entry(id)).toBeUndefined();
  expect(catalogOf({ entries: [entry(id, 'Odd')] }).entry(id).name).toBe('Odd');
});

it('makes an unknown tier grey', () => {
  expect(catalogOf().tier(9).colour).toBe('#9E9E9E');
});

it('keeps the markers of a category that is not listed, after the listed ones', () => {
  const catalog = catalogOf({ markers: [marker('m', 'Stray', 0, 0, { categoryId: 'caves' })] });
  expect(ids(catalog.markerCategories())).toEqual(['chests', 'nodes', 'bosses', 'places', 'caves']);
  expect(ids(catalog.markersIn('caves'))).toEqual(['m']);
});

it('finds an entry at the markers it lists and at those that point to it, each once', () => {
  const entries = [entry('iron-ore', 'Iron Ore', { markerIds: ['chest-1', 'gone', 'vein-2'] })];
  expect(ids(catalogOf({ entries }).markersOf('iron-ore'))).toEqual([
    'chest-1',
    'vein-2',
    'vein-1',
    'vein-3',
  ]);
});

it('counts the haunts of a creature as sources of what it drops', () => {
  expect(ids(catalogOf().sourcesOf('pelt'))).toEqual(['den']);
});

it('ignores a recipe without ingredients', () => {
  const catalog = catalogOf({
    recipes: [recipe('plank', 1, {}, { id: 'free' }), ...world.recipes],
  });
  expect(ids(catalog.recipesFor('plank'))).toEqual(['make-plank']);
});
