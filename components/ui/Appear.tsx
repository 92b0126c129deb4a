import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { duration, space } from '@/constants/metrics';

interface Props extends ViewProps {
  /** Its place among siblings that appear together. */
  order?: number;
}

const STAGGER_MS = 40;
const LAST_STAGGERED = 5;

/** Fades and slides its children in when it mounts. */
export function Appear({ order = 0, style, ...rest }: Props) {
  const still = useReducedMotion();
  const delay = { animationDelay: Math.min(order, LAST_STAGGERED) * STAGGER_MS };
  return <Animated.View style={still ? style : [styles.rising, delay, style]} {...rest} />;
}

const styles = css.create({
  rising: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: space.md }] } }),
    animationDuration: duration.normal,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  },
});
