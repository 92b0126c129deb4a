import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { mapColours, RING_WIDTH } from '@/constants/map';
import { corner, duration } from '@/constants/metrics';

import { ringRadius, type Shape } from './shapes';

interface Props {
  shape: Shape;
  emphasis: 'focused' | 'selected';
}

export function PinRing({ shape, emphasis }: Props) {
  const radius = ringRadius(shape);
  const Ring = emphasis === 'selected' ? Opening : View;
  return (
    <Ring
      testID={`${emphasis}-ring`}
      style={[
        styles.ring,
        {
          left: shape.head.x - radius,
          top: shape.head.y - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderColor: emphasis === 'focused' ? mapColours.highlight : mapColours.rim,
        },
      ]}
    />
  );
}

const OPENING = { duration: duration.normal, easing: Easing.out(Easing.quad) };

// Not a CSS animation, for which a browser would draw the whole map again before the sheet could rise.
function Opening({ testID, style }: Pick<ViewProps, 'testID' | 'style'>) {
  const open = useSharedValue(0);
  useEffect(() => open.set(withTiming(1, OPENING)), [open]);
  const opening = useAnimatedStyle(() => ({
    opacity: open.get(),
    transform: [{ scale: (1 + open.get()) / 2 }],
  }));
  return <Animated.View testID={testID} style={[style, opening]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: corner.pill,
    borderWidth: RING_WIDTH,
    backgroundColor: mapColours.ring,
  },
});
