import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { corner, space } from '@/constants/metrics';

import { useTheme } from './ThemeProvider';
import { useMotion } from './useMotion';

interface Props {
  done: number;
  total: number;
  colour?: string;
  /** Without one the track is decoration, as when its figures stand beside it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Track({ done, total, colour, label, style }: Props) {
  const { colours, graphicOf } = useTheme();
  const glide = useMotion('width');
  const percent = total > 0 ? Math.min(100, (100 * done) / total) : 0;
  const meaning = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      } as const)
    : undefined;
  return (
    <View {...meaning} style={[styles.track, { backgroundColor: colours.border }, style]}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: graphicOf(colour ?? colours.accentFill[0]) },
          glide,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs + space.hair, borderRadius: corner.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corner.pill },
});
