import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ProgressRing } from '@/components/lists/ProgressRing';
import { Badge, Track, useTheme, type IconName } from '@/components/ui';
import { corner, space } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';
import { useQuestProgress } from '@/hooks/useQuests';
import type { QuestStanding, QuestState } from '@/lib/quests';

export const STATE_TONES: Record<QuestState, Tone> = {
  'Not started': 'muted',
  'In progress': 'accent',
  Completed: 'done',
};

const MOST_NOTCHES = 12;

export function QuestCount({ progress, icon }: { progress: QuestStanding; icon?: IconName }) {
  const { state, done, total } = progress;
  return (
    <Badge label={`${done}/${total}`} tone={STATE_TONES[state]} icon={icon} style={styles.count} />
  );
}

function useFill(state: QuestState) {
  const { colours } = useTheme();
  return state === 'Completed' ? colours.done : colours.accentFill[0];
}

export function QuestRing({ progress: { state, done, total } }: { progress: QuestStanding }) {
  return (
    <ProgressRing
      label="Objectives done"
      done={done}
      total={total}
      figures={`${done}/${total}`}
      colour={useFill(state)}
    />
  );
}

/** A notch for each objective, so that a step that was skipped shows as a gap. */
export function QuestTrack({ questId, style }: { questId: string; style?: StyleProp<ViewStyle> }) {
  const { colours } = useTheme();
  const { objectives, doneIds, state, done, total } = useQuestProgress(questId);
  const colour = useFill(state);
  if (total === 0 || total > MOST_NOTCHES) {
    // Keyed, or a recycled card would glide from the last quest's length.
    return <Track key={questId} done={done} total={total} colour={colour} style={style} />;
  }
  return (
    <View style={[styles.notches, style]}>
      {objectives.map(({ id }, index) => (
        <View
          key={index}
          style={[styles.notch, { backgroundColor: doneIds.has(id) ? colour : colours.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row-reverse' },
  notches: { flexDirection: 'row', gap: space.xs },
  notch: { flex: 1, height: space.xs + space.hair, borderRadius: corner.pill },
});
