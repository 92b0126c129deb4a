import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  nextSteps,
  progressOf,
  QUEST_FILTERS,
  questsIn,
  stateOf,
  type QuestFilter,
} from '@/lib/quests';
import type { Objective, Quest } from '@/lib/schema';
import { selectDoneByQuest, selectDoneObjectives } from '@/store/objectives';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';

// Selectors run on every change of any record, and these two walk all the quests.
const lastQuestsIn = lruMemoize(questsIn, { maxSize: QUEST_FILTERS.length });
const lastNextSteps = lruMemoize(nextSteps);

/** One quest's checklist and where it stands. Only a tick in that quest renders the caller. */
export function useQuestProgress(questId: string) {
  const objectives = useCatalog().objectivesOf(questId);
  const doneIds = useAppSelector((state) => selectDoneObjectives(state, questId));
  return { objectives, doneIds, ...progressOf(objectives, doneIds) };
}

export function useIsObjectiveDone({ id, questId }: Objective): boolean {
  return useAppSelector((state) => selectDoneObjectives(state, questId).has(id));
}

/** The quests in one state, or all of them. The same array until a quest joins or leaves it. */
export function useQuests(wanted: QuestFilter): readonly Quest[] {
  const catalog = useCatalog();
  return useAppSelector(
    (state) =>
      wanted === 'All' ? catalog.quests() : lastQuestsIn(catalog, selectDoneByQuest(state), wanted),
    shallowEqual,
  );
}

export function useCompletedCount(quests: readonly Quest[]): number {
  const catalog = useCatalog();
  return useAppSelector((state) => {
    const ticks = selectDoneByQuest(state);
    return quests.filter(({ id }) => stateOf(catalog, ticks, id) === 'Completed').length;
  });
}

/** The next objective of every quest in progress. The same array until one of them changes. */
export function useNextSteps(): readonly Objective[] {
  const catalog = useCatalog();
  return useAppSelector((state) => lastNextSteps(catalog, selectDoneByQuest(state)), shallowEqual);
}
