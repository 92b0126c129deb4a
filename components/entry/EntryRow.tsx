import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Row, Stressed } from '@/components/ui';
import { corner, stroke, wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import type { Entry } from '@/lib/schema';
import { matchRange, type Query } from '@/lib/search';
import { tierName } from '@/lib/tiers';

import { EntryWell } from './EntryWell';

interface Props extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  entry: Entry;
  /** The search whose match is stressed in the name. */
  query?: Query;
}

/** An entry in a list: tier bar, picture and name. A tap opens it. */
export function EntryRow({ entry, query, ...rest }: Props) {
  const catalog = useCatalog();
  const open = useOpen();
  const tier = catalog.tier(entry.tier);
  return (
    <Row
      testID={`entry-${entry.id}`}
      leading={
        <View style={layout.row}>
          <View style={[styles.tierBar, { backgroundColor: tier.colour }]} />
          <EntryWell entry={entry} />
        </View>
      }
      title={<Stressed text={entry.name} range={query && matchRange(entry.name, query)} />}
      detail={`${tierName(tier)} · ${catalog.entryCategory(entry.categoryId).name}`}
      onPress={() => open({ name: 'Entry', params: { id: entry.id } })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  tierBar: { width: stroke.bar, height: wellSize.sm, borderRadius: corner.pill },
});
