import { StyleSheet, Text } from 'react-native';
import Animated, { type DerivedValue } from 'react-native-reanimated';

import { mapColours, mapLettering } from '@/constants/map';
import type { MapExtent } from '@/lib/geometry';
import type { MapLabel } from '@/lib/schema';
import { haloLayers } from '@/platform/halo';

import { scaleAt } from '../camera/projection';
import type { Region } from '../camera/useRegion';
import { useSteadiness, type Steadiness } from '../camera/useSteadiness';
import { overlap } from '../plane';

interface Props {
  labels: readonly MapLabel[];
  map: MapExtent;
  region: Region;
  scale: DerivedValue<number>;
}

const WIDTH = 280;
const HALO = haloLayers(mapColours.paper);

function PlaceLabel({ label, steadiness }: { label: MapLabel; steadiness: Steadiness }) {
  const place = { left: label.x - WIDTH / 2, top: label.y - mapLettering.place.lineHeight / 2 };
  const size = (label.minZoom ?? 0) < 2.5 ? styles.region : styles.place;
  return (
    <Animated.View aria-hidden testID="place-label" style={[styles.label, place, steadiness]}>
      {HALO.map((halo, n) => (
        <Text key={n} allowFontScaling={false} numberOfLines={1} style={[styles.text, size, halo]}>
          {label.text}
        </Text>
      ))}
    </Animated.View>
  );
}

export function PlaceLabels({ labels, map, region, scale }: Props) {
  const steadiness = useSteadiness(scale);
  const reach = WIDTH / 2 / scaleAt(region.zoom, map);
  return labels.map((label, n) => {
    const { x, y, minZoom = 0, maxZoom = Infinity } = label;
    const inView = overlap(region, { left: x - reach, top: y, right: x + reach, bottom: y });
    if (!inView || region.zoom < minZoom || region.zoom > maxZoom) return null;
    return <PlaceLabel key={n} label={label} steadiness={steadiness} />;
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: WIDTH,
    height: mapLettering.place.lineHeight,
    pointerEvents: 'none',
  },
  text: { position: 'absolute', inset: 0, textAlign: 'center', color: mapColours.ink },
  region: mapLettering.region,
  place: mapLettering.place,
});
