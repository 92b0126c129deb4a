import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { ownLayer } from '@/platform/ownLayer';

import { toScreen, type Frame } from './camera/projection';
import type { Rig } from './camera/rig';

interface Props {
  camera: Rig['camera'];
  scale: DerivedValue<number>;
  frame: Frame;
  children: ReactNode;
}

/** Its children are laid out in map pixels. A pan changes one transform, and redraws nothing. */
export function World({ camera, scale, frame, children }: Props) {
  const size = { width: frame.map.width, height: frame.map.height };
  const panned = useAnimatedStyle(() => {
    const { x, y } = toScreen({ x: 0, y: 0 }, camera.get(), frame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View testID="world-offset" style={[styles.plane, ownLayer, size, panned]}>
      <Animated.View testID="world" style={[styles.plane, size, zoomed]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
