import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Chip, RoundButton, Row, Sheet, SheetList, Tick } from '@/components/ui';
import { space } from '@/constants/metrics';
import type { Order } from '@/lib/database/browse';
import { numericStats } from '@/lib/database/stats';
import type { Entry } from '@/lib/schema';

interface Props {
  results: readonly Entry[];
  searching: boolean;
  order: Order | undefined;
  onChange: (order: Order | undefined) => void;
}

const BY_NAME: Order = { by: 'name', descending: false };

const labelOf = (order: Order | undefined) =>
  order ? (order.stat ?? (order.by === 'name' ? 'Name' : 'Tier')) : 'Best match';

const keyOf = (order: Order | undefined) => `${order?.by}:${order?.stat}`;

export function SortControl({ results, searching, order: asked, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const order = asked ?? (searching ? undefined : BY_NAME);
  return (
    <>
      <Chip
        surface="bare"
        label={labelOf(order)}
        aria-label={`Sort: ${labelOf(order)}`}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {order && (
        <RoundButton
          kind="bare"
          tone="accent"
          icon={order.descending ? 'arrow-down' : 'arrow-up'}
          label={order.descending ? 'Sort ascending' : 'Sort descending'}
          onPress={() => onChange({ ...order, descending: !order.descending })}
          style={styles.direction}
        />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title="Sort by" scrolls={false}>
        <Orders
          results={results}
          searching={searching}
          order={order}
          onChange={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </>
  );
}

function Orders({ results, searching, order, onChange }: Props) {
  // Taken once, so that a pick does not shuffle the rows while the sheet slides away.
  const [stats] = useState(() => numericStats(results));
  const orders: Order[] = [
    BY_NAME,
    { by: 'tier', descending: true },
    ...stats.map((stat): Order => ({ by: 'stat', stat, descending: true })),
  ];
  const options = (searching ? [undefined, ...orders] : orders).map((option) => ({ option }));
  return (
    <SheetList
      data={options}
      keyExtractor={({ option }) => keyOf(option)}
      renderItem={({ item: { option } }) => (
        <Row
          role="radio"
          aria-label={labelOf(option)}
          aria-checked={keyOf(option) === keyOf(order)}
          onPress={() => onChange(option)}
          title={labelOf(option)}
          trailing={<Tick checked={keyOf(option) === keyOf(order)} tone="accent" />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  direction: { marginLeft: -space.sm },
});
