import { FlatList, StyleSheet } from 'react-native';

import { KeepTyping, NoMatches } from '@/components/lists/SearchNotes';
import { Button, Card, useKeyboardHeight, useTabBarCover } from '@/components/ui';
import { CLOSE_UP_ZOOM } from '@/constants/map';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/format';
import { entryIndex } from '@/lib/database/browse';
import type { MapRequest } from '@/lib/routes';
import { parseQuery, type Query } from '@/lib/search';
import { selectPlaceIndex } from '@/store/pins';

import { type OverlayActions } from '../useOverlays';
import { NamesakesRow, OwnPinRow } from './PlaceRows';

interface Props {
  text: string;
  overlays: OverlayActions;
  onAsk: (request: MapRequest) => void;
}

export function SearchResults({ text, overlays, onAsk }: Props) {
  const query = parseQuery(text);
  const catalog = useCatalog();
  const places = useAppSelector((state) => selectPlaceIndex(state, catalog)).find(query);
  const marginBottom = Math.max(useTabBarCover(), useKeyboardHeight()) + space.sm;
  if (query.state === 'empty') return null;
  return (
    <Card testID="map-results" style={[styles.panel, { marginBottom }]}>
      <FlatList
        data={places}
        // By position, so that a keystroke refills the rows instead of mounting new ones.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) =>
          'pin' in item ? (
            <OwnPinRow
              pin={item.pin}
              query={query}
              onPress={() =>
                overlays.flyTo({ kind: 'ownPin', id: item.pin.id, mode: 'view' }, CLOSE_UP_ZOOM)
              }
            />
          ) : (
            <NamesakesRow
              markers={item.markers}
              query={query}
              onPress={() => overlays.flyToNearest(item.markers)}
              onShowAll={() => onAsk({ named: item.name })}
            />
          )
        }
        ListEmptyComponent={
          query.state === 'short' ? <KeepTyping query={query} /> : <NoPlaces query={query} />
        }
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </Card>
  );
}

function NoPlaces({ query }: { query: Query }) {
  const open = useOpen();
  const entries = entryIndex(useCatalog()).find(query).length;
  return (
    <NoMatches compact query={query}>
      {entries > 0 && (
        <Button
          compact
          kind="tinted"
          label={`See ${countOf(entries, 'entry', 'entries')} in the Database`}
          trailingIcon="arrow-forward"
          onPress={() => open({ name: 'Database', params: { query: query.text } })}
        />
      )}
    </NoMatches>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, marginTop: space.sm, marginHorizontal: space.lg, padding: 0 },
  list: { flexGrow: 0 },
  rows: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
