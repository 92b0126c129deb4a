import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { SteadyProps } from './Steady.types';

/** Undoes the scale of a parent that is at its full size when `zoom` is `fullZoom`. */
export function useSteadiness(zoom: SharedValue<number>, fullZoom: number) {
  return useAnimatedStyle(() => ({ transform: [{ scale: 2 ** (fullZoom - zoom.get()) }] }));
}

export type Steadiness = ReturnType<typeof useSteadiness>;
type Props = SteadyProps<Steadiness>;

function roleOf(button: Props['button']): ViewProps {
  if (!button) return { 'aria-hidden': true };
  return {
    accessible: true,
    role: 'button',
    'aria-label': button.label,
    accessibilityHint: button.hint,
    accessibilityState: { selected: button.selected },
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: button.onActivate,
    onAccessibilityTap: button.onActivate,
  };
}

/** A view that keeps its size while its parent is zoomed. */
export function Steady({ steadiness, x, y, box, opacity, zIndex, button, ...rest }: Props) {
  const { width, height, anchor } = box;
  return (
    <Animated.View
      {...rest}
      {...roleOf(button)}
      style={[
        { position: 'absolute', left: x - anchor.x, top: y - anchor.y, width, height },
        { opacity, zIndex, pointerEvents: button ? 'auto' : 'none' },
        { transformOrigin: [anchor.x, anchor.y, 0] },
        steadiness,
      ]}
    />
  );
}
