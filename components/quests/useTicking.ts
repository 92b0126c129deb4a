import { useConfirm, useToast } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppStore } from '@/hooks/useStore';
import { progressOf } from '@/lib/quests';
import { feelSuccess, feelTick } from '@/platform/haptics';
import type { Undo } from '@/store/edit';
import {
  resetQuest,
  selectDoneObjectives,
  setObjectives,
  toggleObjective,
} from '@/store/objectives';
import type { Thunk } from '@/store/store';

/** How long after the last tick a checklist moves on to its next step. Until then nothing shifts. */
export const MOVE_ON_MS = 1200;

/** The changes that a player makes to a quest, each with its haptic and its notice. */
export function useTicking(questId: string) {
  const catalog = useCatalog();
  const store = useAppStore();
  const toast = useToast();
  const confirm = useConfirm();
  const objectives = catalog.objectivesOf(questId);
  const name = catalog.quest(questId)?.name;

  // From the store and not the last render, so that fast taps all count.
  const isCompleted = () =>
    progressOf(objectives, selectDoneObjectives(store.getState(), questId)).state === 'Completed';

  /** Says whether the change completed the quest. */
  const tick = (change: Thunk<Undo>) => {
    const wasCompleted = isCompleted();
    const undo = store.dispatch(change);
    if (isCompleted()) {
      feelSuccess();
      toast({ message: 'Quest complete!', detail: name, icon: 'trophy', tone: 'star', undo });
      return true;
    }
    feelTick();
    if (wasCompleted) toast();
    return false;
  };

  return {
    toggle: (objectiveId: string) => tick(toggleObjective(questId, objectiveId)),
    complete: () => {
      const ids = objectives.map(({ id }) => id);
      // A second tap must not replace the first one's Undo with one that undoes nothing.
      if (!isCompleted()) tick(setObjectives(questId, ids, true));
    },
    reset: async () => {
      const agreed = await confirm({
        title: 'Reset this quest?',
        message: `Every objective of “${name}” will be unticked.`,
        action: 'Reset',
        glyph: 'restore',
      });
      if (!agreed) return;
      const undo = store.dispatch(resetQuest(questId));
      toast({ message: 'Quest reset', detail: name, icon: 'refresh', undo });
    },
  };
}
