import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text, useSurface, useTheme } from '@/components/ui';
import { corner, space, stroke, wellSize } from '@/constants/metrics';

interface Props {
  label: string;
  done: number;
  /** Under way: drawn after `done`, in the accent. */
  begun?: number;
  total: number;
}

const SIDE = wellSize.lg - space.sm;
const RADIUS = (SIDE - stroke.bar) / 2;
const ROUND = 2 * Math.PI * RADIUS;

/** How much of a whole list is done, for the corner of its header. */
export function ProgressRing({ label, done, begun = 0, total }: Props) {
  const { colours } = useTheme();
  const surface = useSurface('floating');
  if (total === 0) return null;
  // Rounded down, so that only all of it is 100%.
  const percent = Math.floor((100 * done) / total);
  const arc = (count: number, colour: string) =>
    count > 0 && (
      <Circle
        cx={SIDE / 2}
        cy={SIDE / 2}
        r={RADIUS}
        fill="none"
        stroke={colour}
        strokeWidth={stroke.bar}
        strokeLinecap="round"
        strokeDasharray={[(ROUND * count) / total, ROUND]}
      />
    );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.disc, surface]}
    >
      <View style={styles.fromTop}>
        <Svg width={SIDE} height={SIDE}>
          {arc(total, colours.border)}
          {arc(begun && done + begun, colours.accentFill[0])}
          {arc(done, colours.done)}
        </Svg>
      </View>
      <Text variant={percent < 100 ? 'figure' : 'tiny'} allowFontScaling={false}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: wellSize.lg,
    height: wellSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
