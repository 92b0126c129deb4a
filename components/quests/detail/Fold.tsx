import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotion } from '@/components/ui';
import { duration } from '@/constants/metrics';
import { useSettled } from '@/hooks/useSettled';

/** Slides open and shut, so that the eye can follow what it moves. Shut, it mounts no children. */
export function Fold({ open, style, children }: ViewProps & { open: boolean }) {
  const motion = useMotion('height');
  const wasOpen = useSettled(open, duration.slow);
  // Unknown only in a fold that starts open, which takes its children's height without sliding.
  const [height, setHeight] = useState(open ? undefined : 0);
  // A phone eases from the unknown height too, and the children must hold it open until then.
  const sized = useSettled(height !== undefined, duration.slow);
  return (
    <Animated.View style={[styles.fold, { height: open ? height : 0 }, motion]}>
      {(open || wasOpen) && (
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
          style={[sized && styles.free, style]}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fold: { overflow: 'hidden' },
  free: { position: 'absolute', top: 0, left: 0, right: 0 },
});
