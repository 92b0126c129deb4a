import { weakMapMemoize } from '@reduxjs/toolkit';
import once from 'lodash/once';

import type { Catalog } from '@/lib/catalog';
import type { Marker } from '@/lib/schema';

import { splitTickId } from './objectives';
import type { TableName } from './schema';
import { selectTable } from './select';
import type { RootState } from './store';
import { type Bucket, difference, EMPTY, idOf, type Table, valueIn } from './table';

/** Counts a table's ids by group. After the first call it looks only at what has changed. */
function createTally<Group>(name: TableName, groupOf: (id: string) => Group) {
  let seen: Table = EMPTY;
  let counts = new Map<Group, number>();
  const add = (group: Group, step: number) => counts.set(group, (counts.get(group) ?? 0) + step);
  return (state: RootState): ReadonlyMap<Group, number> => {
    const table = selectTable(state, name);
    if (table === seen) return counts;
    const { added, removed } = difference(seen, table);
    seen = table;
    counts = new Map(counts);
    for (const id of added) add(groupOf(id), 1);
    for (const id of removed) add(groupOf(id), -1);
    return counts;
  };
}

const GONE = Symbol('no longer in the game data');

const talliesFor = weakMapMemoize((catalog: Catalog) => ({
  found: createTally<unknown>('found', (id) => {
    const marker = catalog.marker(id);
    return marker ? marker.collectible && marker.categoryId : GONE;
  }),
  favourites: createTally('favourites', (id) => !catalog.entry(id) && GONE),
  objectives: createTally('objectives', (id) => {
    const [questId, objectiveId] = splitTickId(id);
    return !catalog.objectivesOf(questId).some((objective) => objective.id === objectiveId) && GONE;
  }),
}));

/** How many collectible markers are found, by category id. */
export const selectFoundByCategory = (state: RootState, catalog: Catalog) =>
  talliesFor(catalog).found(state);

/** How many favourites, found marks and ticks point at something that the content lacks. */
export const selectGoneCount = (state: RootState, catalog: Catalog) =>
  Object.values(talliesFor(catalog)).reduce((sum, tally) => sum + (tally(state).get(GONE) ?? 0), 0);

/** Counts the collectible markers of one list, and keeps up with how many of them are found. */
export const counterFor = weakMapMemoize((markers: readonly Marker[]) => {
  const collectible = markers.filter((marker) => marker.collectible);
  const members = once(() => new Set(collectible.map(({ id }) => id)));
  const among = (ids: string[]) => ids.filter((id) => members().has(id)).length;
  let seen: Table = EMPTY;
  let found = 0;
  return {
    total: collectible.length,
    selectFound(state: RootState) {
      const table = selectTable(state, 'found');
      if (table === seen) return found;
      if (seen === EMPTY) {
        found = collectible.filter(({ id }) => valueIn('found', table, id) !== undefined).length;
      } else {
        const { added, removed } = difference(seen, table);
        found += among(added) - among(removed);
      }
      seen = table;
      return found;
    },
  };
});

interface Find {
  marker: Marker;
  foundAt: number;
}

const LATEST_FINDS = 5;
const latestOf = (finds: Find[]) =>
  finds.sort((a, b) => b.foundAt - a.foundAt).slice(0, LATEST_FINDS);

const latestInBucket = weakMapMemoize(
  (catalog: Catalog, bucket: Bucket<number>, categoryId: string) =>
    latestOf(
      Object.entries(bucket).flatMap(([key, foundAt]) => {
        const marker = catalog.marker(idOf(key));
        return marker?.collectible && marker.categoryId === categoryId ? { marker, foundAt } : [];
      }),
    ),
);

const latestInTable = weakMapMemoize((catalog: Catalog, table: Table<number>, categoryId: string) =>
  latestOf(Object.values(table).flatMap((bucket) => latestInBucket(catalog, bucket, categoryId))),
);

/** The last few markers found in one category, newest first. */
export const selectLatestFinds = (state: RootState, catalog: Catalog, categoryId: string) =>
  latestInTable(catalog, selectTable(state, 'found'), categoryId);
