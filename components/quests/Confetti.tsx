import { StyleSheet, View } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { space } from '@/constants/metrics';
import { hueFor } from '@/lib/palette';

const PIECES = 14;
const FLIGHT_MS = 900;

const flights = Array.from({ length: PIECES }, (_, index) => {
  const angle = (2 * Math.PI * index) / PIECES;
  const at = (reach: number, fall: number, turn: number) => [
    { translateX: Math.round(Math.cos(angle) * reach) },
    { translateY: Math.round(Math.sin(angle) * reach) + fall },
    { rotate: `${turn + index * 40}deg` },
  ];
  const reach = index % 2 ? space.wider : space.widest;
  return {
    backgroundColor: hueFor(index),
    animationName: css.keyframes({
      from: { opacity: 1, transform: at(0, 0, 0) },
      '65%': { opacity: 1, transform: at(reach, 0, 200) },
      to: { opacity: 0, transform: at(reach, space.md, 260) },
    }),
  };
});

/** One burst from the middle of its parent, when it mounts. Touches pass through it. */
export function Confetti() {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.origin}>
      {flights.map((flight, index) => (
        <Animated.View key={index} style={[styles.piece, FLYING, flight]} />
      ))}
    </View>
  );
}

const FLYING = {
  animationDuration: FLIGHT_MS,
  animationTimingFunction: cubicBezier(0.15, 0.8, 0.4, 1),
};

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: {
    position: 'absolute',
    width: space.xs + space.hair,
    height: space.md,
    borderRadius: space.hair,
    opacity: 0,
  },
});
