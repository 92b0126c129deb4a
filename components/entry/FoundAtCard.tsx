import { StyleSheet } from 'react-native';

import { FirstFew } from '@/components/lists/FirstFew';
import { Badge, Button, Row, Text, Track, useTheme, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useFoundAt, useFoundCount } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { byRegion } from '@/lib/database/relations';
import { countOf, formatShare } from '@/lib/format';
import type { Marker } from '@/lib/schema';

import { TitledCard } from './TitledCard';

/** More markers than this are listed by region. */
const MOST_BY_NAME = 4;

export function FoundAtCard({ entryId }: { entryId: string }) {
  const markers = useCatalog().markersOf(entryId);
  return markers.length > 0 && <Places entryId={entryId} markers={markers} />;
}

interface PlacesProps {
  entryId: string;
  markers: Marker[];
}

function Places({ entryId, markers }: PlacesProps) {
  const { colours } = useTheme();
  const open = useOpen();
  const { found, total } = useFoundCount(markers);
  const count = `${formatShare(found, total)} found`;
  return (
    <TitledCard
      title="Found at"
      aside={total > 0 && <Badge label={count} tone={found === total ? 'done' : 'muted'} />}
    >
      {total > 1 && (
        <Track done={found} total={total} colour={colours.done} style={styles.spaced} />
      )}
      {markers.length <= MOST_BY_NAME ? (
        markers.map((marker) => <MarkerRow key={marker.id} marker={marker} />)
      ) : (
        <FirstFew
          title="Found at"
          items={byRegion(markers)}
          row={(group) => <RegionRow entryId={entryId} {...group} />}
        />
      )}
      <Button
        compact
        kind="tinted"
        icon="map-outline"
        label="Show on map"
        onPress={() => open({ name: 'Map', params: { entry: entryId } })}
        style={styles.spaced}
      />
    </TitledCard>
  );
}

function MarkerWell({ marker }: { marker: Marker }) {
  const { icon, colour } = useCatalog().markerCategory(marker.categoryId);
  return <Well glyph={icon} colour={colour} size="sm" />;
}

function MarkerRow({ marker }: { marker: Marker }) {
  const open = useOpen();
  const found = useFoundAt(marker.id) !== undefined && marker.collectible;
  return (
    <Row
      leading={<MarkerWell marker={marker} />}
      title={marker.name}
      detail={marker.region}
      trailing={found && <Badge icon="checkmark" label="Found" tone="done" />}
      onPress={() => open({ name: 'Map', params: { focus: [marker.id] } })}
    />
  );
}

function RegionRow({ entryId, region, markers }: PlacesProps & { region: string }) {
  const open = useOpen();
  const { found, total } = useFoundCount(markers);
  return (
    <Row
      leading={markers[0] && <MarkerWell marker={markers[0]} />}
      title={region || 'Across the map'}
      detail={countOf(markers.length, 'place')}
      trailing={
        total > 0 && (
          <Text variant="figure" tone={found === total ? 'done' : 'muted'} style={styles.share}>
            {formatShare(found, total)}
          </Text>
        )
      }
      onPress={() => open({ name: 'Map', params: { entry: entryId, region } })}
    />
  );
}

const styles = StyleSheet.create({
  share: { flexShrink: 0 },
  spaced: { marginVertical: space.xs },
});
