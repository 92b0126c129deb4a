import { StyleSheet, View, type ViewProps } from 'react-native';

import { Tap, Text, Tick, useTheme } from '@/components/ui';
import { BUTTON_HEIGHT, corner, space, stroke, TOUCH_TARGET } from '@/constants/metrics';
import { useFoundAt } from '@/hooks/useFound';
import { useAppDispatch } from '@/hooks/useStore';
import { formatDate } from '@/lib/format';
import { feelTick } from '@/platform/haptics';
import { toggleFound } from '@/store/found';

interface Props extends Pick<ViewProps, 'accessibilityHint' | 'style'> {
  markerId: string;
  /** The tick alone, for the end of a row. */
  compact?: boolean;
}

export function FoundToggle({ markerId, compact, style, ...rest }: Props) {
  const dispatch = useAppDispatch();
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
      onPress={() => {
        feelTick();
        dispatch(toggleFound(markerId));
      }}
      style={[styles.toggle, !compact && [styles.button, look], style]}
      {...rest}
    >
      {/* Keyed, or it would animate from the tick of the marker that it showed before. */}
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
