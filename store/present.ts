import { weakMapMemoize } from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy';

import type { Catalog } from '@/lib/catalog';
import { perCatalog } from '@/lib/perCatalog';

import { splitTickId } from './objectives';
import { selectTable } from './select';
import type { RootState } from './store';
import { type Bucket, idOf, sizeOf, type Table } from './table';

// Marks are matched with the content one bucket at a time, so that a tap redoes only its own.

/** A row of the content, and when the player marked it. */
export interface Dated<Row> {
  row: Row;
  date: number;
}

type LookUp<Row> = (id: string) => Row | undefined;

/** The marks in a bucket whose ids the content has. */
export const presentIn = weakMapMemoize(<Row>(lookUp: LookUp<Row>, bucket: Bucket<number>) => {
  const present: Dated<Row>[] = [];
  for (const key of Object.keys(bucket)) {
    const row = lookUp(idOf(key));
    if (row) present.push({ row, date: bucket[key] ?? 0 });
  }
  return present;
});

export const newestFirst = <Row>(marks: readonly Dated<Row>[]) =>
  [...marks].sort((a, b) => b.date - a.date);

const FEW = 6;
const newestIn = weakMapMemoize(<Row>(marks: Dated<Row>[]) => newestFirst(marks).slice(0, FEW));

/** The few newest marks among all of these lists. */
export const newestOf = <Row>(lists: Dated<Row>[][]) =>
  newestIn(lists.flatMap((marks) => newestIn(marks)));

const goneIn = weakMapMemoize(
  (lookUp: LookUp<unknown>, table: Table<number>) =>
    sizeOf(table) - sumBy(Object.values(table), (bucket) => presentIn(lookUp, bucket).length),
);

const objectiveLookUp = perCatalog((catalog) => (id: string) => {
  const [questId, objectiveId] = splitTickId(id);
  return (
    catalog.quest(questId) &&
    catalog.objectivesOf(questId).find((objective) => objective.id === objectiveId)
  );
});

/** How many favourites, found marks and ticks point at something that the content lacks. */
export const selectGoneCount = (state: RootState, catalog: Catalog) =>
  goneIn(catalog.entry, selectTable(state, 'favourites')) +
  goneIn(catalog.marker, selectTable(state, 'found')) +
  goneIn(objectiveLookUp(catalog), selectTable(state, 'objectives'));
