import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList, Text } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useResults } from '@/hooks/useBrowse';
import type { Filters, Order } from '@/lib/database/browse';
import { countOf } from '@/lib/format';
import type { Entry } from '@/lib/schema';
import type { Query } from '@/lib/search';

import { NoResults } from './NoResults';
import { ResultRow } from './ResultRow';
import { SortControl } from './SortControl';

interface Props {
  query: Query;
  filters: Filters;
  order: Order | undefined;
  onOrder: (order: Order | undefined) => void;
  onClearFilters: () => void;
}

/** In points. Every keystroke redraws all the mounted rows, so few are kept beyond the view. */
const DRAWN_AHEAD = 150;

export function Results({ query, filters, order, onOrder, onClearFilters }: Props) {
  const { results, matchCount } = useResults(query, filters, order);
  const list = useRef<FlashListRef<Entry>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.key, filters, order]);

  return (
    <>
      {results.length > 0 && (
        <View style={styles.bar}>
          <Text aria-live="polite" variant="capitals" tone="accent" style={styles.count}>
            {countOf(results.length, 'result')}
          </Text>
          <SortControl
            results={results}
            searching={query.state === 'ready'}
            order={order}
            onChange={onOrder}
          />
        </View>
      )}
      <ScreenList
        ref={list}
        data={results}
        drawDistance={DRAWN_AHEAD}
        renderItem={({ item }) => <ResultRow entry={item} query={query} stat={order?.stat} />}
        ListEmptyComponent={
          <NoResults
            query={query}
            filters={filters}
            matchCount={matchCount}
            onClearFilters={onClearFilters}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  count: { flexGrow: 1, flexShrink: 0 },
});
