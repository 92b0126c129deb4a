import type { Catalog } from './catalog';
import { groupsOf, linesOf, type Line } from './groups';
import { perCatalog } from './perCatalog';
import type { Marker, Objective, Quest } from './schema';
import { createSearchIndex, type Query } from './search';

export const QUEST_FILTERS = ['All', 'In progress', 'Completed', 'Not started'] as const;
export type QuestFilter = (typeof QUEST_FILTERS)[number];
export type QuestState = Exclude<QuestFilter, 'All'>;

/** The objectives ticked in one quest. It may hold ids that an update has removed. */
export type DoneIds = ReadonlySet<string>;
type DoneByQuest = ReadonlyMap<string, DoneIds>;

export interface QuestStanding {
  state: QuestState;
  done: number;
  total: number;
  /** The first objective that is not done. */
  next?: Objective;
}

export function progressOf(objectives: readonly Objective[], doneIds: DoneIds): QuestStanding {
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

const questGroups = perCatalog((catalog) => groupsOf(catalog.quests(), 'Other quests'));
const questIndex = perCatalog((catalog) => createSearchIndex(catalog.quests(), ({ name }) => name));

/** These quests under their headings or, in a search, those of them that match, best first. */
export function questLines(
  catalog: Catalog,
  quests: readonly Quest[],
  query: Query,
): Line<Quest>[] {
  if (query.state !== 'ready') return linesOf(questGroups(catalog), quests);
  return linesOf([{ heading: '', members: questIndex(catalog).find(query) }], quests);
}

/** The quests that come first, of those that exist. */
export function questsBefore(catalog: Catalog, quest: Quest): Quest[] {
  return [...new Set(quest.requires)].flatMap((id) => catalog.quest(id) ?? []);
}

export function questsAfter(catalog: Catalog, quest: Quest): Quest[] {
  return catalog.quests().filter(({ requires }) => requires?.includes(quest.id));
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

/**
 * The step that each marker stands for. One that several share stands for the objective that is
 * asked about, or else for the first still to do.
 */
export function stepsByMarker(
  objectives: readonly Objective[],
  doneIds: DoneIds,
  askedId?: string,
): Map<string, StepAtMarker> {
  const steps = new Map<string, StepAtMarker>();
  objectives.forEach((objective, index) => {
    const step = { objective, number: index + 1, done: doneIds.has(objective.id) };
    for (const id of objective.markerIds) {
      const earlier = steps.get(id);
      const givesWay = !earlier || (earlier.done && earlier.objective.id !== askedId);
      if (givesWay || objective.id === askedId) steps.set(id, step);
    }
  });
  return steps;
}
