import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/constants/metrics';

import { useTabBarCover } from '../layout';

const KEYBOARD_BEHAVIOUR = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const;

// By default a list opens two rows at a time, and lays the screen out after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

function useMargins() {
  const paddingBottom = useTabBarCover() + space.lg;
  return { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom };
}

/** A screen's scrolling body: spaced children, with an end that clears the tab bar. */
export function ScreenScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...KEYBOARD_BEHAVIOUR}
      contentContainerStyle={[styles.spaced, useMargins(), contentContainerStyle]}
      {...rest}
    />
  );
}

/** The same for a long list, which mounts only the rows in view. */
export function ScreenList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      {...KEYBOARD_BEHAVIOUR}
      // Otherwise new search results open scrolled to wherever the old first row went.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={FIRST_DRAW}
      contentContainerStyle={useMargins()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.md },
});
