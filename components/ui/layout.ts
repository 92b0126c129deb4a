import { StyleSheet, useWindowDimensions } from 'react-native';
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
