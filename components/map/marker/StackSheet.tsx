import { View } from 'react-native';

import { layout, Row, Sheet, SheetList, useLastDefined, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { countOf } from '@/lib/format';
import type { Marker } from '@/lib/schema';

import type { OverlayActions } from '../useOverlays';
import { FoundToggle } from './FoundToggle';

/** Lists the pins that no zoom would part. */
export function StackSheet({
  ids,
  overlays,
}: {
  ids?: readonly string[];
  overlays: OverlayActions;
}) {
  const stack = useLastDefined(ids) ?? [];
  const markers = useCatalog().markersWithIds(stack);
  return (
    <Sheet
      open={Boolean(ids)}
      scrolls={false}
      maxCover={0.6}
      eyebrow="On this spot"
      title={countOf(markers.length, 'marker')}
      onClose={overlays.close}
    >
      <SheetList
        data={markers}
        renderItem={({ item }) => (
          <StackRow
            marker={item}
            onPress={() => overlays.show({ kind: 'marker', id: item.id, stack })}
          />
        )}
      />
    </Sheet>
  );
}

function StackRow({ marker, onPress }: { marker: Marker; onPress: () => void }) {
  const category = useCatalog().markerCategory(marker.categoryId);
  return (
    <View testID={`stacked-${marker.id}`} style={layout.row}>
      <Row
        leading={<Well glyph={category.icon} colour={category.colour} />}
        title={marker.name}
        detail={marker.description || category.name}
        chevron={!marker.collectible}
        onPress={onPress}
        style={layout.fill}
      />
      {marker.collectible && <FoundToggle compact markerId={marker.id} />}
    </View>
  );
}
