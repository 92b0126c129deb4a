import type { ComponentProps, ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Appear, layout, Row, useSurface, useTabBarCover } from '@/components/ui';
import { corner, space, wellSize } from '@/constants/metrics';

export const TRAY_HEIGHT = wellSize.md + space.wide;
const WIDEST_CARD = 270;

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
    <Appear testID={testID} style={[styles.tray, layout.column, { bottom }]}>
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
  return <Row lines={1} chevron={false} style={[styles.card, useSurface('floating')]} {...props} />;
}

const styles = StyleSheet.create({
  tray: { position: 'absolute' },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  card: {
    maxWidth: WIDEST_CARD,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderRadius: corner.card,
  },
});
