import { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { duration } from '@/constants/metrics';

const CURVES = { glide: cubicBezier(0.2, 0.8, 0.3, 1), spring: cubicBezier(0.3, 1.7, 0.5, 1) };

/** A style for an `Animated.View` that eases changes to a property, unless motion is reduced. */
export function useMotion(
  property: 'transform' | 'width' | 'height' | 'all',
  curve: keyof typeof CURVES = 'glide',
) {
  if (useReducedMotion()) return undefined;
  return {
    transitionProperty: property,
    transitionDuration: duration.normal,
    transitionTimingFunction: CURVES[curve],
  };
}
