import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, NARROW_WIDTH, space, TAB_BAR } from '@/constants/metrics';

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

/** The gap between the foot of the screen and the lowest control. */
export function useFootGap(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** How much of the screen's foot the tab bar covers, its raised disc included. */
export function useTabBarCover(): number {
  return useFootGap() + TAB_BAR.height + TAB_BAR.rise;
}

/** How much of the screen's foot the keyboard covers. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );
  useEffect(() => {
    // Only iOS says so beforehand.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android leaves out the navigation bar, on which the keyboard stands.
  return Platform.OS === 'android' && height > 0 ? height + bottom : height;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes its content's size, and a share of what is left. */
  grow: { flexGrow: 1, flexShrink: 1 },
  /** Keeps to a readable width in a wide window. */
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Lets touches through, except on its children. */
  seeThrough: { pointerEvents: 'box-none' },
});
