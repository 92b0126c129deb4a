import { StyleSheet, View } from 'react-native';

import { Ring, Text, useSurface, useTheme } from '@/components/ui';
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

/** How much is done, for the corner of a header. */
export function ProgressRing({ label, done, begun = 0, total, figures, colour }: Props) {
  const { colours } = useTheme();
  const surface = useSurface('floating');
  // Rounded down, so that only all of it is 100%.
  const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
  const text = figures ?? `${percent}%`;
  const arcs = [
    { amount: done, colour: colour ?? colours.done },
    { amount: begun, colour: colours.accentFill[0] },
  ];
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
      <Ring rounded arcs={arcs} total={total} side={SIDE} thickness={stroke.bar}>
        <Text variant={text.length > 3 ? 'tiny' : 'figure'} allowFontScaling={false}>
          {text}
        </Text>
      </Ring>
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
});
