import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '@/lib/collections';
import type { DoneIds } from '@/lib/quests';

import { setMarks, toggleMark, type Undo } from './edit';
import { selectTable } from './select';
import type { RootState, Thunk } from './store';
import { type Bucket, bucketNumber, EMPTY, idOf, type Table } from './table';

/** An objective's id is unique only within its quest. */
export const tickId = (questId: string, objectiveId: string) =>
  JSON.stringify([questId, objectiveId]);

export const splitTickId = (id: string): [questId: string, objectiveId: string] => JSON.parse(id);

export function setObjectives(questId: string, objectiveIds: readonly string[], done: boolean) {
  const ids = objectiveIds.map((objectiveId) => tickId(questId, objectiveId));
  return setMarks('objectives', ids, done);
}

export const toggleObjective = (questId: string, objectiveId: string) =>
  toggleMark('objectives', tickId(questId, objectiveId));

export const resetQuest =
  (questId: string): Thunk<Undo> =>
  (dispatch, getState) =>
    dispatch(setObjectives(questId, [...selectDoneObjectives(getState(), questId)], false));

const NONE_DONE: DoneIds = new Set();
const lastDone = new Map<string, DoneIds>();

/** Quests share buckets, and a neighbour's tick must not give this quest a new set. */
function stableSet(questId: string, ids: string[]): DoneIds {
  const last = lastDone.get(questId);
  if (last?.size === ids.length && ids.every((id) => last.has(id))) return last;
  const done = new Set(ids);
  lastDone.set(questId, done);
  return done;
}

const questsInBucket = weakMapMemoize((bucket: Bucket) => {
  const ticks = Object.keys(bucket).map((key) => splitTickId(idOf(key)));
  const quests = new Map<string, DoneIds>();
  for (const [questId, own] of groupBy(ticks, ([id]) => id)) {
    const objectiveIds = own.map(([, id]) => id);
    quests.set(questId, stableSet(questId, objectiveIds));
  }
  return quests;
});

const questsInTable = weakMapMemoize(
  (table: Table): ReadonlyMap<string, DoneIds> =>
    new Map(Object.values(table).flatMap((bucket) => [...questsInBucket(bucket)])),
);

/** The ids ticked in one quest, gone ones included. The same set until that quest changes. */
export function selectDoneObjectives(state: RootState, questId: string): DoneIds {
  const bucket = selectTable(state, 'objectives')[bucketNumber('objectives', tickId(questId, ''))];
  return questsInBucket(bucket ?? EMPTY).get(questId) ?? NONE_DONE;
}

/** Those sets for every quest that has a tick. */
export const selectDoneByQuest = (state: RootState) =>
  questsInTable(selectTable(state, 'objectives'));
