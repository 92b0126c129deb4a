import { View } from 'react-native';

import { Badge, layout } from '@/components/ui';
import { formatPoint } from '@/lib/format';
import type { Point } from '@/lib/geometry';

export function Whereabouts({ place }: { place: Point & { region?: string } }) {
  return (
    <View style={layout.wrap}>
      {place.region ? <Badge icon="map-outline" label={place.region} /> : null}
      <Badge icon="locate-outline" label={formatPoint(place)} />
    </View>
  );
}
