import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { mapColours, RING_WIDTH } from '@/constants/map';
import { corner, duration } from '@/constants/metrics';

import { ringRadius, type Shape } from './shapes';

interface Props {
  shape: Shape;
  emphasis: 'focused' | 'selected';
}

export function PinRing({ shape, emphasis }: Props) {
  const still = useReducedMotion();
  const radius = ringRadius(shape);
  return (
    <Animated.View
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
        emphasis === 'selected' && !still && motion.opening,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: corner.pill,
    borderWidth: RING_WIDTH,
    backgroundColor: mapColours.ring,
  },
});

const motion = css.create({
  opening: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ scale: 0.5 }] } }),
    animationDuration: duration.normal,
    animationTimingFunction: 'ease-out',
  },
});
