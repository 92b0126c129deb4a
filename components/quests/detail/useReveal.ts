import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTabBarCover } from '@/components/ui';
import { space } from '@/constants/metrics';

/** Scrolls a page just far enough to show one of its views clear of the tab bar. */
export function useReveal() {
  const page = useRef<ScrollView>(null);
  const offset = useRef(0);
  const cover = useTabBarCover();
  const animated = !useReducedMotion();

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = nativeEvent.contentOffset.y;
  };

  const reveal = (target: View | null) =>
    page.current?.getNativeScrollRef()?.measureInWindow((_x, pageTop, _width, pageHeight) =>
      target?.measureInWindow((_left, top, _span, height) => {
        const roomAbove = top - pageTop - space.sm;
        const overhang = top + height - (pageTop + pageHeight - cover);
        const shift = Math.min(Math.max(overhang, 0), roomAbove);
        if (shift !== 0) page.current?.scrollTo({ y: offset.current + shift, animated });
      }),
    );

  return { page, onScroll, reveal };
}
