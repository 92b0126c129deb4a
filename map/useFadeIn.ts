import { css, useReducedMotion } from 'react-native-reanimated';

import { duration } from '@/constants/metrics';

// An animation starts again only when its keyframes change, so two that look alike take turns.
const FADES = [0, 0.01].map((opacity) => ({
  animationName: css.keyframes({ from: { opacity } }),
  animationDuration: duration.normal,
}));

/** A style that fades its view in each time `turn` goes up by one. */
export function useFadeIn(turn = 1) {
  return useReducedMotion() || turn === 0 ? undefined : FADES[turn % FADES.length];
}
