import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { groupBy } from '@/lib/collections';

import { edit, type Undo } from './edit';
import type { Value } from './schema';
import { selectTable, selectValue, tableSelector } from './select';
import type { Thunk } from './store';
import { entriesOf, type Table } from './table';

/** A whole amount to keep, or null for none. */
const kept = (amount: number) => clamp(Math.floor(amount), 0, Number.MAX_SAFE_INTEGER) || null;

/** Quantities by entry id, in the order in which they were added. */
export const selectPlanItems = tableSelector('planItems', (items): ReadonlyMap<string, number> => {
  const ordered = sortBy(items, [([, { order }]) => order, ([entryId]) => entryId]);
  return new Map(ordered.map(([entryId, { quantity }]) => [entryId, quantity]));
});

export const selectOwned = tableSelector(
  'owned',
  (amounts): ReadonlyMap<string, number> => new Map(amounts),
);

/** The entries that the player gathers instead of crafting. */
export const selectGathered = tableSelector(
  'gathered',
  (entries): ReadonlySet<string> => new Set(entries.map(([entryId]) => entryId)),
);

/** Recipe ids by entry id. */
export const selectChosenRecipes = tableSelector(
  'recipes',
  (choices): ReadonlyMap<string, string> => new Map(choices),
);

/** A quantity of 0 takes the item off the plan. */
export const setPlanQuantity = (entryId: string, amount: number) =>
  edit((editor, state) => {
    const quantity = kept(amount);
    const order =
      selectValue(state, 'planItems', entryId)?.order ?? nextOrder(selectTable(state, 'planItems'));
    editor.set('planItems', entryId, quantity === null ? null : { quantity, order });
  });

/** The place after the last of these plan items. */
export const nextOrder = (items: Table<Value<'planItems'>>) =>
  entriesOf(items).reduce((next, [, { order }]) => Math.max(next, order + 1), 0);

export const addToPlan =
  (entryId: string, amount: number): Thunk<Undo> =>
  (dispatch, getState) => {
    const planned = selectValue(getState(), 'planItems', entryId)?.quantity ?? 0;
    return dispatch(setPlanQuantity(entryId, planned + amount));
  };

export const setOwned = (entryId: string, amount: number) =>
  edit((editor) => editor.set('owned', entryId, kept(amount)));

/** A negative amount takes away, down to none. */
export const addOwned = (changes: readonly { entryId: string; amount: number }[]) =>
  edit((editor, state) => {
    for (const [entryId, own] of groupBy(changes, (change) => change.entryId)) {
      const owned = selectValue(state, 'owned', entryId) ?? 0;
      editor.set('owned', entryId, kept(owned + sumBy(own, 'amount')));
    }
  });

export const setGathered = (entryId: string, gathered: boolean) =>
  edit((editor) => editor.set('gathered', entryId, gathered || null));

export const clearPlan = () =>
  edit((editor) => {
    editor.clear('planItems');
    editor.clear('owned');
    editor.clear('gathered');
  });

export const chooseRecipe = (entryId: string, recipeId: string) =>
  edit((editor) => editor.set('recipes', entryId, recipeId));
