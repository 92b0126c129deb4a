import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarCover } from '@/components/ui';
import { CONTROL_HEIGHT, space, TOUCH_TARGET } from '@/constants/metrics';
import type { Insets } from '@/map/types';

import { TRAY_HEIGHT } from './Tray';

const CHIP_LINE = TOUCH_TARGET + space.xs;

interface Covers {
  focusBar: boolean;
  tray: boolean;
  /** Pins that are fitted into view keep clear of them, while a lone pin stays in the middle. */
  sideButtons: boolean;
}

/** How much of the map the controls cover. Not measured, as a new focus is fitted before its bar shows. */
export function useControlInsets({ focusBar, tray, sideButtons }: Covers): Insets {
  const searchLine = useSafeAreaInsets().top + space.sm + CONTROL_HEIGHT;
  const top = searchLine + CHIP_LINE * (focusBar ? 2 : 1);
  const bottom = useTabBarCover() + (tray ? TRAY_HEIGHT : 0);
  return { top, bottom, left: 0, right: sideButtons ? CONTROL_HEIGHT + space.md : 0 };
}
