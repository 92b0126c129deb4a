import { StyleSheet, View } from 'react-native';

import { Card, layout, Stressed, Tap, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useOpen } from '@/hooks/useOpen';
import { useQuestProgress } from '@/hooks/useQuests';
import type { Quest } from '@/lib/schema';
import { matchRange, type Query } from '@/lib/search';

import { QuestCount, QuestTrack } from '../QuestMeters';
import { QuestWell } from '../QuestWell';
import { CardStep, NextStep } from './CardSteps';

interface Props {
  quest: Quest;
  query: Query;
  /** Showing its whole checklist. The list keeps this, since cards are recycled. */
  unfolded: boolean;
  onToggle: (questId: string) => void;
}

export function QuestCard({ quest, query, unfolded, onToggle }: Props) {
  const open = useOpen();
  const progress = useQuestProgress(quest.id);
  const { objectives, state, done, total, next } = progress;
  return (
    <Card testID={`quest-${quest.id}`} style={styles.card}>
      <View style={styles.top}>
        <Tap onPress={() => open({ name: 'Quest', params: { id: quest.id } })} style={styles.title}>
          <QuestWell quest={quest} />
          <View style={layout.fill}>
            <Text variant="label" numberOfLines={3}>
              <Stressed text={quest.name} range={matchRange(quest.name, query)} />
            </Text>
            <Text variant="caption" tone="muted">
              {state}
            </Text>
          </View>
        </Tap>
        {total > 0 ? (
          <Tap
            aria-label={`Checklist, ${done}/${total}`}
            aria-expanded={unfolded}
            onPress={() => onToggle(quest.id)}
            style={styles.count}
          >
            <QuestCount progress={progress} icon={unfolded ? 'chevron-up' : 'chevron-down'} />
          </Tap>
        ) : (
          <View style={styles.count}>
            <QuestCount progress={progress} />
          </View>
        )}
      </View>
      <QuestTrack questId={quest.id} style={styles.track} />
      {/* Keyed, so that a recycled card brings along no held step and no tick's animation. */}
      {unfolded ? (
        <View key={quest.id} style={styles.steps}>
          {objectives.map((objective) => (
            <CardStep key={objective.id} objective={objective} next={objective === next} />
          ))}
        </View>
      ) : (
        <NextStep key={quest.id} progress={progress} style={styles.steps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: space.lg, marginBottom: space.md },
  top: { flexDirection: 'row' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
  count: {
    justifyContent: 'center',
    paddingTop: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  track: { marginHorizontal: space.lg },
  steps: { marginTop: space.xs, marginBottom: -space.md },
});
