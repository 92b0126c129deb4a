import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { nextSteps, progressOf, questsIn } from '@/lib/quests';
import type { Objective, Quest } from '@/lib/schema';
import { selectDoneByQuest, selectDoneObjectives } from '@/store/objectives';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';

// Selectors run on every change of any record, and these two walk all the quests.
const lastQuestsIn = lruMemoize(questsIn, { maxSize: 2 });
const lastNextSteps = lruMemoize(nextSteps);

/** One quest's checklist and where it stands. Only a tick in that quest renders the caller. */
export function useQuestProgress(questId: string) {
  const objectives = useCatalog().objectivesOf(questId);
  const doneIds = useAppSelector((state) => selectDoneObjectives(state, questId));
  return { objectives, doneIds, ...progressOf(objectives, doneIds) };
}

/** The same array until a quest joins or leaves it. */
export function useQuestsInProgress(): readonly Quest[] {
  const catalog = useCatalog();
  return useAppSelector(
    (state) => lastQuestsIn(catalog, selectDoneByQuest(state), 'In progress'),
    shallowEqual,
  );
}

/** The next objective of every quest in progress. The same array until one of them changes. */
export function useNextSteps(): readonly Objective[] {
  const catalog = useCatalog();
  return useAppSelector((state) => lastNextSteps(catalog, selectDoneByQuest(state)), shallowEqual);
}
