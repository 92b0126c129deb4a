import { StyleSheet, View } from 'react-native';

import { Icon, layout, Tap, Text, Track, Well } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import type { FoundCount } from '@/hooks/useFound';
import { formatShare } from '@/lib/format';

interface Props extends FoundCount {
  name: string;
  colour: string;
  glyph?: string;
  testID?: string;
  onPress?: () => void;
}

/** A name and its count, over a track as wide as both. */
export function FoundRow({ name, colour, glyph, found, total, testID, onPress }: Props) {
  const count = formatShare(found, total);
  const complete = found === total;
  const Frame = onPress ? Tap : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${name}, ${count} found`}
      testID={testID}
      onPress={onPress}
      style={styles.row}
    >
      {glyph !== undefined && <Well glyph={glyph} colour={colour} size="sm" />}
      <View style={styles.measure}>
        <View style={layout.row}>
          <Text variant="strong" numberOfLines={2} style={layout.fill}>
            {name}
          </Text>
          <Text variant="figure" tone={complete ? 'done' : 'muted'}>
            {count}
          </Text>
        </View>
        <Track done={found} total={total} colour={colour} />
      </View>
      <Icon
        name={complete ? 'checkmark-circle' : 'chevron-forward'}
        size="sm"
        tone={complete ? 'done' : 'muted'}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  measure: { flex: 1, gap: space.xs },
});
