import { StyleSheet, View } from 'react-native';

import { Card, Text, useIsNarrow, useTheme } from '@/components/ui';
import { space, stroke } from '@/constants/metrics';
import { statText } from '@/lib/database/stats';
import type { Entry } from '@/lib/schema';

/** How many stats stand side by side on top, and the longest name and value that fit there. */
const HEADLINE = { count: 3, name: 12, value: 7 };
/** A longer value is a sentence, and goes under its name. */
const LONGEST_BESIDE = 26;

function arrange(entry: Entry) {
  const stats = Object.keys(entry.stats).map((name) => ({
    name,
    value: statText(entry, name) ?? '',
  }));
  const brief = stats.filter(
    ({ name, value }) => value && name.length <= HEADLINE.name && value.length <= HEADLINE.value,
  );
  const headline = brief.length > 1 ? brief.slice(0, HEADLINE.count) : [];
  return { headline, others: stats.filter((stat) => !headline.includes(stat)) };
}

export function StatsCard({ entry }: { entry: Entry }) {
  const { colours } = useTheme();
  const narrow = useIsNarrow();
  const { headline, others } = arrange(entry);
  if (headline.length + others.length === 0) return null;

  const rule = { borderColor: colours.border };
  return (
    <Card role="table" aria-label="Stats" style={styles.card}>
      <View style={styles.headline}>
        {headline.map(({ name, value }, index) => (
          <View key={name} role="row" style={[styles.figure, index > 0 && styles.beside, rule]}>
            <Text role="rowheader" variant="caption" tone="muted" centred>
              {name}
            </Text>
            <Text role="cell" variant={narrow ? 'label' : 'heading'} centred>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {others.map(({ name, value }, index) => {
        const beside = value.length <= LONGEST_BESIDE;
        const ruled = index + headline.length > 0;
        return (
          <View
            key={name}
            role="row"
            style={[styles.row, beside && styles.columns, ruled && styles.under, rule]}
          >
            <Text role="rowheader" variant="control" tone="muted" style={beside && styles.name}>
              {name}
            </Text>
            <Text role="cell" variant="strong" style={beside && styles.value}>
              {value}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  headline: { flexDirection: 'row' },
  figure: {
    flex: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    marginVertical: space.sm + space.hair,
  },
  beside: { borderLeftWidth: stroke.thin },
  row: { paddingVertical: space.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  under: { borderTopWidth: stroke.thin },
  name: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
