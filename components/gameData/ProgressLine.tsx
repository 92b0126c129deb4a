import { StyleSheet, View } from 'react-native';

import { layout, Text, Track } from '@/components/ui';
import { space } from '@/constants/metrics';

interface Props {
  label: string;
  figure: string;
  /** From 0 to 1. */
  done: number;
}

export function ProgressLine({ label, figure, done }: Props) {
  return (
    <View style={styles.line}>
      <View style={[layout.wrap, styles.words]}>
        <Text variant="control">{label}</Text>
        <Text variant="figure" tone="muted" style={styles.figure}>
          {figure}
        </Text>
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
