import { StyleSheet } from 'react-native';

import { EntryRow } from '@/components/entry/EntryRow';
import { Icon, Text, useSurface } from '@/components/ui';
import { corner, space, wellSize } from '@/constants/metrics';
import { useAppSelector } from '@/hooks/useStore';
import { statText } from '@/lib/database/stats';
import type { Entry } from '@/lib/schema';
import type { Query } from '@/lib/search';
import { selectIsFavourite } from '@/store/favourites';

interface Props {
  entry: Entry;
  query: Query;
  /** The stat that the list is sorted by. */
  stat?: string;
}

export function ResultRow({ entry, query, stat }: Props) {
  const card = useSurface('card');
  const favourite = useAppSelector((state) => selectIsFavourite(state, entry.id));
  return (
    <EntryRow
      entry={entry}
      query={query}
      chevron={stat === undefined}
      style={[styles.row, card]}
      trailing={
        <>
          {favourite && <Icon name="star" size="sm" tone="star" />}
          {stat !== undefined && (
            <Text variant="label" tone="accent" numberOfLines={1} style={styles.stat}>
              {statText(entry, stat) ?? '–'}
            </Text>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: corner.lg,
  },
  stat: { flexShrink: 0, maxWidth: wellSize.xl + space.lg },
});
