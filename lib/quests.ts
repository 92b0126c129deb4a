import type { Catalog } from './catalog';
import type { Marker, Objective, Quest } from './schema';

/** In the order of the list's segments. */
export const QUEST_STATES = ['In progress', 'Completed', 'Not started'] as const;
export type QuestState = (typeof QUEST_STATES)[number];

/** The objectives ticked in one quest. It may hold ids that an update has removed. */
export type DoneIds = ReadonlySet<string>;
export type DoneByQuest = ReadonlyMap<string, DoneIds>;

export interface QuestProgress {
  state: QuestState;
  done: number;
  total: number;
  /** The first objective that is not done. */
  next?: Objective;
}

export function progressOf(objectives: readonly Objective[], doneIds: DoneIds): QuestProgress {
  const open = objectives.filter(({ id }) => !doneIds.has(id));
  const total = objectives.length;
  const done = total - open.length;
  const state = done === 0 ? 'Not started' : done === total ? 'Completed' : 'In progress';
  return { state, done, total, next: open[0] };
}

export function stateOf(catalog: Catalog, ticks: DoneByQuest, questId: string): QuestState {
  const doneIds = ticks.get(questId);
  return doneIds ? progressOf(catalog.objectivesOf(questId), doneIds).state : 'Not started';
}

export function questsIn(catalog: Catalog, ticks: DoneByQuest, state: QuestState): Quest[] {
  return catalog.quests().filter(({ id }) => stateOf(catalog, ticks, id) === state);
}

/** The next objective of every quest in progress. */
export function nextSteps(catalog: Catalog, ticks: DoneByQuest): Objective[] {
  return questsIn(catalog, ticks, 'In progress').flatMap(
    ({ id }) => progressOf(catalog.objectivesOf(id), ticks.get(id) ?? new Set()).next ?? [],
  );
}

/** Each once, in the order of the objectives. */
export function questMarkers(catalog: Catalog, questId: string): Marker[] {
  return catalog.markersWithIds(
    catalog.objectivesOf(questId).flatMap(({ markerIds }) => markerIds),
  );
}

export interface StepAtMarker {
  objective: Objective;
  /** Counted from 1. */
  number: number;
  done: boolean;
}

/** The step that each marker stands for. One that several share shows the first still to do. */
export function stepsByMarker(
  objectives: readonly Objective[],
  doneIds: DoneIds,
): Map<string, StepAtMarker> {
  const steps = new Map<string, StepAtMarker>();
  objectives.forEach((objective, index) => {
    const step = { objective, number: index + 1, done: doneIds.has(objective.id) };
    for (const id of objective.markerIds) if (steps.get(id)?.done !== false) steps.set(id, step);
  });
  return steps;
}
