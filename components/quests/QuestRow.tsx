import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useOpen } from '@/hooks/useOpen';
import { useQuestProgress } from '@/hooks/useQuests';
import type { Quest } from '@/lib/schema';

import { QuestCount, QuestTrack } from './QuestMeters';
import { QuestWell } from './QuestWell';

/** A quest as one row of a card, which leads to its detail. */
export function QuestRow({ quest }: { quest: Quest }) {
  const open = useOpen();
  const progress = useQuestProgress(quest.id);
  const next = progress.state === 'In progress' ? progress.next : undefined;
  return (
    <Row
      leading={<QuestWell quest={quest} />}
      title={quest.name}
      detail={next ? `Next: ${next.text}` : progress.state}
      chevron={false}
      trailing={<QuestCount progress={progress} />}
      onPress={() => open({ name: 'Quest', params: { id: quest.id } })}
    >
      {next && <QuestTrack questId={quest.id} style={styles.track} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: space.xs + space.hair },
});
