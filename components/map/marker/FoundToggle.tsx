import { StyleSheet, View } from 'react-native';

import { Tap, Text, Tick, useTheme } from '@/components/ui';
import { BUTTON_HEIGHT, corner, space, stroke, TOUCH_TARGET } from '@/constants/metrics';
import { useFoundAt, useToggleFound } from '@/hooks/useFound';
import { formatDate } from '@/lib/format';

interface Props {
  markerId: string;
  /** The tick alone, for the end of a row. */
  compact?: boolean;
}

export function FoundToggle({ markerId, compact }: Props) {
  const toggle = useToggleFound();
  const { colours, washOf } = useTheme();
  const foundAt = useFoundAt(markerId);
  const found = foundAt !== undefined;
  const look = found
    ? { borderColor: colours.done, backgroundColor: washOf(colours.done) }
    : { borderColor: colours.border, backgroundColor: colours.card };
  return (
    <Tap
      role="checkbox"
      aria-label="Found"
      aria-checked={found}
      onPress={() => toggle(markerId)}
      style={[styles.toggle, !compact && [styles.button, look]]}
    >
      <Tick key={markerId} checked={found} />
      {!compact && (
        <View style={styles.words}>
          <Text variant="label" tone={found ? 'done' : 'text'} numberOfLines={1}>
            Found
          </Text>
          {found && (
            <Text variant="tiny" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatDate(foundAt)}
            </Text>
          )}
        </View>
      )}
    </Tap>
  );
}

const WORDS_WIDTH = 68;

const styles = StyleSheet.create({
  toggle: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    gap: space.sm,
    paddingLeft: space.sm,
    borderWidth: stroke.thick,
    borderRadius: corner.pill,
  },
  // As wide as a date, so that nothing shifts when one appears.
  words: { minWidth: WORDS_WIDTH },
});
