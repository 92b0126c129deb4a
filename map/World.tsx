import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { giveOwnLayer } from '@/platform/ownLayer';

import { scaleAt, toScreen, type Frame } from './camera/projection';
import type { Rig } from './camera/rig';

interface Props {
  rig: Rig;
  frame: Frame;
  children: ReactNode;
}

/** Its children are laid out in map pixels. A pan changes one transform, and redraws nothing. */
export function World({ rig: { camera, zoom }, frame, children }: Props) {
  const layer = useRef<View>(null);
  useEffect(() => giveOwnLayer(layer.current), []);
  const { map } = frame;
  const size = { width: map.width, height: map.height };
  const panned = useAnimatedStyle(() => {
    const { x, y } = toScreen({ x: 0, y: 0 }, camera.get(), frame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: scaleAt(zoom.get(), map) }] }));
  return (
    <Animated.View ref={layer} testID="world-offset" style={[styles.plane, size, panned]}>
      <Animated.View testID="world" style={[styles.plane, size, zoomed]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
