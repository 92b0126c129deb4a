import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { layout, Text, Track, useTheme } from '@/components/ui';
import { iconSize, space } from '@/constants/metrics';

interface Props {
  label: string;
  /** A spinner stands in while it is empty. */
  figure: string;
  /** From 0 to 1. */
  done: number;
}

export function ProgressLine({ label, figure, done }: Props) {
  const { colours } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[layout.wrap, styles.words]}>
        <Text variant="control">{label}</Text>
        {figure ? (
          <Text variant="figure" tone="muted" style={styles.figure}>
            {figure}
          </Text>
        ) : (
          <ActivityIndicator aria-hidden size={iconSize.xs} color={colours.accent} />
        )}
      </View>
      <Track label={label} done={done} total={1} style={styles.track} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  words: { justifyContent: 'space-between', rowGap: 0 },
  figure: { fontVariant: ['tabular-nums'] },
  track: { height: space.sm },
});
