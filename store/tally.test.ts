import range from 'lodash/range';

import { catalogOf, marker, world } from '@/test/fixtures/world';

import { setFound, toggleFound } from './found';
import { toggleObjective } from './objectives';
import { addPlaythrough, switchPlaythrough } from './playthroughs';
import { selectGoneCount } from './present';
import { createStore } from './store';
import { counterFor, selectCategoryFinds, selectFoundByCategory } from './tally';

it('counts collectible markers by category, region and list, in each playthrough', () => {
  const { dispatch, getState } = createStore();
  const catalog = catalogOf();
  const counts = () => ({
    categories: Object.fromEntries(selectFoundByCategory(getState(), catalog)),
    regions: Object.fromEntries(selectCategoryFinds(getState(), catalog, 'nodes').byRegion),
    all: counterFor(catalog.markers).selectFound(getState()),
    gone: selectGoneCount(getState(), catalog),
  });
  dispatch(setFound(['vein-1', 'vein-2', 'grove', 'den', 'forge', 'removed'], true));
  const first = {
    categories: { nodes: 3, bosses: 1 },
    regions: { Northwood: 2, '': 1 },
    all: 4,
    gone: 1,
  };
  expect(counts()).toEqual(first);
  dispatch(addPlaythrough('Second'));
  expect(counts()).toEqual({ categories: {}, regions: {}, all: 0, gone: 0 });
  dispatch(switchPlaythrough('first'));
  expect(counts()).toEqual(first);
});

it('looks up only one bucket of markers again after a tap', () => {
  const { dispatch, getState } = createStore();
  const ids = range(10_000).map((index) => `chest-${index}`);
  const catalog = catalogOf({ markers: ids.map((id) => marker(id, 'Chest', 0, 0)) });
  const lookUp = jest.spyOn(catalog, 'marker');
  const found = () => selectFoundByCategory(getState(), catalog).get('chests');
  dispatch(setFound(ids, true));
  expect(found()).toBe(10_000);

  lookUp.mockClear();
  dispatch(toggleFound('chest-7'));
  expect(found()).toBe(9999);
  expect(selectGoneCount(getState(), catalog)).toBe(0);
  expect(lookUp.mock.calls.length).toBeLessThan(100);
});

it('counts the ticks of a quest that is gone, even if its objectives were left behind', () => {
  const { dispatch, getState } = createStore();
  const [{ questId, id }] = world.objectives;
  dispatch(toggleObjective(questId, id));
  expect(selectGoneCount(getState(), catalogOf())).toBe(0);
  expect(selectGoneCount(getState(), catalogOf({ quests: [] }))).toBe(1);
});
