import { StyleSheet, View } from 'react-native';

import { StopNotice } from '@/components/entry/StopNotice';
import { Button, Card, layout, Text, Track, useIsNarrow, useTheme, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import type { Plan } from '@/lib/crafting/plan';
import { hasSource } from '@/lib/database/relations';
import { someOf } from '@/lib/format';

import { planProgress } from './planProgress';

const MOST_NAMED = 6;

export function PlanSummary({ plan }: { plan: Plan }) {
  const { colours } = useTheme();
  const narrow = useIsNarrow();
  const catalog = useCatalog();
  const open = useOpen();
  const { share, status, next } = planProgress(plan);
  const stocked = plan.missing.length === 0;
  const hue = stocked ? colours.done : undefined;
  const unmapped = plan.missing
    .filter(({ entryId }) => !hasSource(catalog)(entryId))
    .map(({ name }) => name);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Well
          glyph={stocked ? 'check-decagram' : 'anvil'}
          colour={hue}
          size={narrow ? 'md' : 'lg'}
        />
        <View aria-live="polite" style={layout.fill}>
          <Text variant={narrow ? 'label' : 'heading'}>{status}</Text>
          <Text variant="caption" tone="muted">
            {next}
          </Text>
        </View>
      </View>
      <Track label="Materials in hand" done={share} total={1} colour={hue} />
      {plan.stop && <StopNotice stop={plan.stop} />}
      <Button
        icon="map-outline"
        label="Gather"
        disabled={unmapped.length === plan.missing.length}
        onPress={() => open({ name: 'Map', params: { plan: true } })}
      />
      {unmapped.length > 0 && (
        <Text variant="caption" tone="muted" centred>
          No known source: {someOf(unmapped, MOST_NAMED)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginBottom: space.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
