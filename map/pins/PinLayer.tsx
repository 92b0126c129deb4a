import { Platform, StyleSheet } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import type { PinStyle } from '@/lib/appearance';
import { useSteadiness } from '@/platform/Steady';

import { useFadeIn } from '../useFadeIn';
import { Pin } from './Pin';
import type { Row } from './seats';

interface Shared {
  zoom: SharedValue<number>;
  maxZoom: number;
  pinStyle: PinStyle;
  markerScale: number;
  onActivate(id: string): void;
  onReach(id: string): void;
}

function PinRow({ seats, fades, zoom, maxZoom, ...shared }: Row & Shared) {
  const steadiness = useSteadiness(zoom, maxZoom);
  const fadeIn = useFadeIn(fades);
  const onTop = seats.some((mark) => mark?.emphasis === 'selected');
  return (
    <Animated.View collapsable={false} style={[styles.row, onTop && styles.onTop, fadeIn]}>
      {seats.map((mark, seat) => {
        if (!mark) return null;
        const { members: _, ...shown } = mark;
        return <Pin key={seat} {...shown} {...shared} steadiness={steadiness} />;
      })}
    </Animated.View>
  );
}

export function PinLayer({ rows, ...shared }: Shared & { rows: readonly Row[] }) {
  return rows.map((row, n) => <PinRow key={n} {...row} {...shared} />);
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    inset: 0,
    // Under `none`, a finger that explores with TalkBack would find no pin.
    pointerEvents: Platform.OS === 'android' ? 'box-none' : 'none',
  },
  onTop: { zIndex: 1 },
});
