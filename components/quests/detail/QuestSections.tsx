import { StyleSheet, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Card, Chip, Icon, layout, SectionTitle, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useQuestProgress } from '@/hooks/useQuests';
import { questsAfter, questsBefore } from '@/lib/quests';
import type { Quest } from '@/lib/schema';

import { STATE_TONES } from '../QuestMeters';
import { QuestRow } from '../QuestRow';

/** It informs, and never blocks a tick. Chips, so that the checklist stays near the top. */
export function ComesFirst({ quest }: { quest: Quest }) {
  const earlier = questsBefore(useCatalog(), quest);
  if (earlier.length === 0) return null;
  return (
    <View style={[layout.wrap, styles.chips]}>
      <Text role="heading" variant="capitals" tone="accent">
        Comes after
      </Text>
      {earlier.map((other) => (
        <QuestChip key={other.id} quest={other} />
      ))}
    </View>
  );
}

function QuestChip({ quest: { id, name } }: { quest: Quest }) {
  const open = useOpen();
  const { state } = useQuestProgress(id);
  const icon = state === 'Completed' ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Chip
      label={name}
      aria-label={`${name}, ${state}`}
      leading={<Icon name={icon} size="sm" tone={STATE_TONES[state]} />}
      trailingIcon="chevron-forward"
      onPress={() => open({ name: 'Quest', params: { id } })}
    />
  );
}

export function LeadsTo({ quest }: { quest: Quest }) {
  const later = questsAfter(useCatalog(), quest);
  if (later.length === 0) return null;
  return (
    <Card style={styles.rows}>
      <SectionTitle title="Leads to" />
      {later.map((other) => (
        <QuestRow key={other.id} quest={other} />
      ))}
    </Card>
  );
}

export function Details({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Card style={styles.words}>
      <SectionTitle title="Details" />
      <Markdown setting="guidance" text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginVertical: -space.xs },
  rows: { paddingTop: space.md, paddingBottom: space.sm },
  words: { gap: space.sm },
});
