import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Appear, Row, useSurface, useTabBarCover } from '@/components/ui';
import { corner, FLOATING_WIDTH, space, wellSize } from '@/constants/metrics';

export const TRAY_HEIGHT = wellSize.md + space.wide;

interface Props<Item> {
  testID: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A `TrayCard` for each item. */
  children: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A line of cards that floats above the tab bar. */
export function Tray<Item>({ testID, items, keyOf, children, empty }: Props<Item>) {
  const bottom = useTabBarCover() - space.sm;
  return (
    <Appear testID={testID} style={[styles.tray, { bottom }]}>
      <FlatList
        horizontal
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => children(item)}
        ListEmptyComponent={empty}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </Appear>
  );
}

export function TrayCard(props: ComponentProps<typeof Row>) {
  // The next card peeps in, which shows that the line scrolls.
  const maxWidth = Math.min(useWindowDimensions().width, FLOATING_WIDTH) - space.wider;
  return (
    <Row
      lines={1}
      chevron={false}
      style={[styles.card, useSurface('floating'), { maxWidth }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', alignSelf: 'center', maxWidth: '100%' },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  card: {
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderRadius: corner.card,
  },
});
