import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList, SectionTitle, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { isHeading, type Heading, type Line } from '@/lib/groups';

interface Props<Row> {
  lines: readonly Line<Row>[];
  /** Names the filter and the search. A new one starts at the top. */
  view: string;
  renderHeading: (heading: Heading<Row>) => ReactElement;
  renderRow: (row: Row) => ReactElement;
  top?: ReactElement;
  empty: ReactElement;
}

type AnyLine = Line<{ id: string }>;

const typeOf = (line: AnyLine) => (isHeading(line) ? 'heading' : 'row');
const keyOf = (line: AnyLine) => (isHeading(line) ? `heading ${line.heading}` : `row ${line.id}`);

/** A long list of rows under headings. */
export function GroupedList<Row extends { id: string }>(props: Props<Row>) {
  const { lines, view, renderHeading, renderRow, top, empty } = props;
  const list = useRef<FlashListRef<Line<Row>>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [view]);
  return (
    <ScreenList
      ref={list}
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => (isHeading(item) ? renderHeading(item) : renderRow(item))}
      ListHeaderComponent={top}
      ListEmptyComponent={empty}
    />
  );
}

export function GroupHeading({ title, tally }: { title: string; tally: string }) {
  return (
    <SectionTitle title={title} style={styles.heading}>
      <Text variant="caption" tone="muted">
        {tally}
      </Text>
    </SectionTitle>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
});
