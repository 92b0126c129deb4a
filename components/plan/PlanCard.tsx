import { StyleSheet } from 'react-native';

import { Card, Row, Track, useTheme, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useOpen } from '@/hooks/useOpen';
import { usePlan } from '@/hooks/usePlan';
import { someOf } from '@/lib/format';

import { planProgress } from './planProgress';

const NAMED_GOALS = 3;

/** The craft plan at a glance. A tap opens it. */
export function PlanCard() {
  const { colours } = useTheme();
  const open = useOpen();
  const plan = usePlan();
  const { share, status } = planProgress(plan);
  const names = plan.goals.map(({ name }) => name);
  const started = names.length > 0;
  return (
    <Card testID="craft-plan" onPress={() => open({ name: 'Plan' })} style={styles.card}>
      <Row
        chevron
        leading={<Well glyph="anvil" />}
        title={started ? status : 'Plan your next craft'}
        detail={
          started ? `For ${someOf(names, NAMED_GOALS)}` : 'See what you lack and where to get it.'
        }
      />
      {started && (
        <Track
          done={share}
          total={1}
          colour={share === 1 ? colours.done : undefined}
          style={styles.track}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  track: { marginTop: space.xs, marginBottom: space.sm },
});
