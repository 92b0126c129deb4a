import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { type Records, splitPath, tableIn } from './records';
import type { TableName, Value } from './schema';
import type { RootState } from './store';
import { entriesOf, type Table, valueIn } from './table';

export type Playthrough = Value<'playthroughs'> & { id: string };

/** Every player has this one, without a record of it until they rename it or add another. */
export const FIRST_PLAYTHROUGH: Playthrough = {
  id: 'first',
  name: 'First playthrough',
  createdAt: 0,
};

const listPlaythroughs = lruMemoize((table: Table<Value<'playthroughs'>>, paths: string[]) => {
  const listed = new Map(entriesOf(table));
  // Records stay within reach even if the list of playthroughs was damaged.
  for (const { playthroughId: id } of paths.map(splitPath)) {
    if (id === undefined || listed.has(id)) continue;
    const recovered = { name: 'Recovered playthrough', createdAt: 1 };
    listed.set(id, id === FIRST_PLAYTHROUGH.id ? FIRST_PLAYTHROUGH : recovered);
  }
  const playthroughs = [...listed].map(([id, details]): Playthrough => ({ ...details, id }));
  return listed.size > 0 ? sortBy(playthroughs, 'createdAt', 'id') : [FIRST_PLAYTHROUGH];
}, isEqual);

const playthroughsIn = lruMemoize((records: Records) => {
  const all = listPlaythroughs(tableIn(records, 'playthroughs'), Object.keys(records));
  const chosenId = valueIn('settings', tableIn(records, 'settings'), 'playthroughId');
  return { all, active: all.find(({ id }) => id === chosenId) ?? all[0] ?? FIRST_PLAYTHROUGH };
});

/** Oldest first, and never empty. */
export const selectPlaythroughs = (state: RootState) => playthroughsIn(state.records).all;

export const selectActivePlaythrough = (state: RootState) => playthroughsIn(state.records).active;

/** A shared table, or the active playthrough's. */
export const selectTable = <Name extends TableName>(state: RootState, name: Name) =>
  tableIn(state.records, name, selectActivePlaythrough(state).id);

export const selectValue = <Name extends TableName>(state: RootState, name: Name, id: string) =>
  valueIn(name, selectTable(state, name), id);

/** A selector of something made from a whole table, made again only when that table changes. */
export function tableSelector<Name extends TableName, Result>(
  name: Name,
  make: (entries: [id: string, value: Value<Name>][]) => Result,
): (state: RootState) => Result {
  return createSelector([(state: RootState) => selectTable(state, name)], (table) =>
    make(entriesOf(table)),
  );
}
