import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

/** A style that undoes the world's scale, so that what stands on the map keeps its size. */
export function useSteadiness(scale: DerivedValue<number>) {
  return useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
}

export type Steadiness = ReturnType<typeof useSteadiness>;
