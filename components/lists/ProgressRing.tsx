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
  /** In place of the percentage. */
  figures?: string;
  colour?: string;
}

const SIDE = wellSize.lg - space.sm;
const RADIUS = (SIDE - stroke.bar) / 2;
const ROUND = 2 * Math.PI * RADIUS;

/** How much is done, for the corner of a header. */
export function ProgressRing({ label, done, begun = 0, total, figures, colour }: Props) {
  const { colours } = useTheme();
  const surface = useSurface('floating');
  // Rounded down, so that only all of it is 100%.
  const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
  const text = figures ?? `${percent}%`;
  const arc = (share: number, ink: string) =>
    share > 0 && (
      <Circle
        cx={SIDE / 2}
        cy={SIDE / 2}
        r={RADIUS}
        fill="none"
        stroke={ink}
        strokeWidth={stroke.bar}
        strokeLinecap="round"
        strokeDasharray={[ROUND * share, ROUND]}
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
          {arc(1, colours.border)}
          {arc(begun && (done + begun) / total, colours.accentFill[0])}
          {arc(done / total, colour ?? colours.done)}
        </Svg>
      </View>
      <Text variant={text.length > 3 ? 'tiny' : 'figure'} allowFontScaling={false}>
        {text}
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
