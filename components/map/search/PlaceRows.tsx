import { View } from 'react-native';

import { Button, layout, Row, Stressed, useIsNarrow, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { formatCount } from '@/lib/format';
import { OWN_PINS, ownPinName } from '@/lib/places/ownPins';
import type { Marker } from '@/lib/schema';
import { matchRange, type Query } from '@/lib/search';
import type { OwnPin } from '@/store/pins';

interface Props {
  query: Query;
  onPress: () => void;
}

const stressed = (name: string, query: Query) => (
  <Stressed text={name} range={matchRange(name, query)} />
);

/** One row for all the markers that share a name. */
export function NamesakesRow({
  markers,
  query,
  onPress,
  onShowAll,
}: Props & { markers: readonly Marker[]; onShowAll: () => void }) {
  const catalog = useCatalog();
  const narrow = useIsNarrow();
  const [first] = markers;
  if (!first) return null;
  const category = catalog.markerCategory(first.categoryId);
  const several = markers.length > 1;
  const count = formatCount(markers.length);
  const where = several ? !narrow && `${count} places` : first.region;
  return (
    <View style={layout.row}>
      <Row
        leading={<Well glyph={category.icon} colour={category.colour} />}
        title={stressed(first.name, query)}
        detail={where ? `${category.name} · ${where}` : category.name}
        chevron={!several}
        onPress={onPress}
        style={layout.fill}
      />
      {several && (
        <Button
          compact
          kind="tinted"
          label={`All ${count}`}
          aria-label={`Show all ${count}: ${first.name}`}
          onPress={onShowAll}
        />
      )}
    </View>
  );
}

export function OwnPinRow({ pin, query, onPress }: Props & { pin: OwnPin }) {
  return (
    <Row
      leading={<Well glyph={pin.icon} colour={pin.colour} />}
      title={stressed(ownPinName(pin), query)}
      detail={OWN_PINS.name}
      onPress={onPress}
    />
  );
}
