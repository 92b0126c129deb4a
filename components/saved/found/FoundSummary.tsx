import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { formatCount } from '@/lib/format';

import { type Arc, Ring } from './Ring';

interface Props {
  arcs: readonly Arc[];
  total: number;
  /** A badge. */
  children: ReactNode;
}

export function FoundSummary({ arcs, total, children }: Props) {
  return (
    <Card style={styles.card}>
      <Ring arcs={arcs} total={total} />
      <View style={styles.words}>
        <View>
          <Text variant="title">{`${formatCount(sumBy(arcs, 'amount'))} found`}</Text>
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
