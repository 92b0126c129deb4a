import { StyleSheet, Text } from 'react-native';
import Animated, { type DerivedValue } from 'react-native-reanimated';

import { mapColours, mapLettering } from '@/constants/map';
import type { MapLabel } from '@/lib/schema';
import { haloLayers } from '@/platform/halo';

import { useSteadiness, type Steadiness } from '../camera/useSteadiness';
import { useFadeIn } from '../useFadeIn';
import { labelKind } from './inView';

interface Props {
  labels: readonly MapLabel[];
  scale: DerivedValue<number>;
}

const WIDTH = 320;
const HALO = haloLayers(mapColours.paper);

function PlaceLabel({ label, steadiness }: { label: MapLabel; steadiness: Steadiness }) {
  const place = { left: label.x - WIDTH / 2, top: label.y - mapLettering.place.lineHeight / 2 };
  const fadeIn = useFadeIn();
  const size = styles[labelKind(label)];
  return (
    <Animated.View
      aria-hidden
      testID="place-label"
      style={[styles.label, place, fadeIn, steadiness]}
    >
      {HALO.map((halo, n) => (
        <Text key={n} allowFontScaling={false} numberOfLines={1} style={[styles.text, size, halo]}>
          {label.text}
        </Text>
      ))}
    </Animated.View>
  );
}

export function PlaceLabels({ labels, scale }: Props) {
  const steadiness = useSteadiness(scale);
  return labels.map((label) => (
    <PlaceLabel key={`${label.x},${label.y},${label.text}`} label={label} steadiness={steadiness} />
  ));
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
