import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Ring, Text, useIsNarrow, type Arc } from '@/components/ui';
import { space, wellSize } from '@/constants/metrics';
import { formatCount, formatPercent } from '@/lib/format';

interface Props {
  arcs: readonly Arc[];
  total: number;
  /** A badge. */
  children: ReactNode;
}

/** As a share of the ring's side. */
const RING_THICKNESS = 0.11;

export function FoundSummary({ arcs, total, children }: Props) {
  const narrow = useIsNarrow();
  const side = narrow ? wellSize.xl : wellSize.hero;
  const found = sumBy(arcs, 'amount');

  return (
    <Card style={styles.card}>
      <Ring arcs={arcs} total={total} side={side} thickness={side * RING_THICKNESS}>
        <Text variant={narrow ? 'strong' : 'heading'} maxFontSizeMultiplier={1}>
          {formatPercent(found, total)}
        </Text>
      </Ring>
      <View style={styles.words}>
        <View>
          <Text variant="title">{`${formatCount(found)} found`}</Text>
          <Text variant="caption" tone="muted">
            {`of ${formatCount(total)} on the map`}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.sm },
});
