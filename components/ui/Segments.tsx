import { StyleSheet, View } from 'react-native';

import { corner, space, TOUCH_TARGET } from '@/constants/metrics';

import { AccentFill } from './AccentFill';
import { useIsNarrow } from './layout';
import { Ripple } from './Ripple';
import { useSurface, type Surface } from './surfaces';
import { Text } from './Text';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  surface?: Surface;
}

/** One choice among a few, as radio buttons in a pill. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  surface = 'card',
}: Props<Value>) {
  const narrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, useSurface(surface)]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Ripple
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <>
              {chosen && <AccentFill style={styles.chosen} />}
              <Text
                variant={narrow ? 'smallControl' : 'control'}
                tone={chosen ? 'onAccent' : 'muted'}
              >
                {option.label}
              </Text>
            </>
          </Ripple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text takes a second line, so that no choice is cut short.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderRadius: corner.sheet,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
  },
  chosen: { top: space.xs, bottom: space.xs },
});
