import type { Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { Card, EmptyState } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useQuestProgress } from '@/hooks/useQuests';
import { useSettled } from '@/hooks/useSettled';
import { progressOf } from '@/lib/quests';
import type { Objective } from '@/lib/schema';

import { MOVE_ON_MS } from '../useTicking';
import { Step } from './Step';

interface Props {
  questId: string;
  /** The objective that the mini-map points out. Its row gets `pointedRef`. */
  pointedId?: string;
  pointedRef: Ref<View>;
  onLocate: (objective: Objective) => void;
}

export function Checklist({ questId, pointedId, pointedRef, onLocate }: Props) {
  const { objectives, doneIds, next } = useQuestProgress(questId);
  // Guidance moves the rows under it, so it waits until the taps have stopped.
  const guided = progressOf(objectives, useSettled(doneIds, MOVE_ON_MS)).next;
  return (
    <Card style={styles.card}>
      {objectives.length === 0 && (
        <EmptyState
          compact
          glyph="playlist-remove"
          title="Nothing to tick"
          detail="The game data lists no objectives for this quest."
        />
      )}
      {objectives.map((objective, index) => (
        <Step
          key={objective.id}
          ref={objective.id === pointedId ? pointedRef : undefined}
          objective={objective}
          number={index + 1}
          next={objective === next}
          guided={objective === guided}
          pointed={objective.id === pointedId}
          onLocate={onLocate}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs + space.hair },
});
