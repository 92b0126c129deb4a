import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { space, stroke } from '@/constants/metrics';

import { useTabBarCover } from '../layout';
import { useTheme } from '../ThemeProvider';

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

/** A line under the header, once there is something scrolled away behind it. */
function useTopEdge(listener: ScrollViewProps['onScroll']) {
  const { colours } = useTheme();
  const [scrolled, setScrolled] = useState(false);
  const onScroll: typeof listener = (event) => {
    setScrolled(event.nativeEvent.contentOffset.y > space.xs);
    listener?.(event);
  };
  const edge = <View style={[styles.edge, scrolled && { backgroundColor: colours.border }]} />;
  return { edge, onScroll };
}

/** A screen's scrolling body: spaced children, with an end that clears the tab bar. */
export function ScreenScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { edge, onScroll } = useTopEdge(rest.onScroll);
  return (
    <>
      {edge}
      <ScrollView
        {...KEYBOARD_BEHAVIOUR}
        contentContainerStyle={[styles.spaced, useMargins(), contentContainerStyle]}
        {...rest}
        onScroll={onScroll}
      />
    </>
  );
}

/** The same for a long list, which mounts only the rows in view. */
export function ScreenList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const { edge, onScroll } = useTopEdge(props.onScroll);
  return (
    <>
      {edge}
      <FlashList
        {...KEYBOARD_BEHAVIOUR}
        // Otherwise new search results open scrolled to wherever the old first row went.
        maintainVisibleContentPosition={{ disabled: true }}
        overrideProps={FIRST_DRAW}
        contentContainerStyle={useMargins()}
        {...props}
        onScroll={onScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edge: { height: stroke.thin },
  spaced: { gap: space.md },
});
