import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { mapColours, mapLettering } from '@/constants/map';
import { haloLayers } from '@/platform/halo';
import { Steady, useSteadiness, type Steadiness } from '@/platform/Steady';

import { middleOf } from '../plane';
import { useFadeIn } from '../useFadeIn';
import { labelKind, type PlacedLabel } from './placement';

interface Props {
  labels: readonly PlacedLabel[];
  zoom: SharedValue<number>;
  maxZoom: number;
}

const [WIDTH, HEIGHT] = [320, mapLettering.place.lineHeight];
const ROOM = { width: WIDTH, height: HEIGHT, anchor: { x: WIDTH / 2, y: HEIGHT / 2 } };
const HALO = haloLayers(mapColours.paper);

// Memoised by hand: the compiler cannot skip the unchanged items of a list.
const PlaceLabel = memo(function PlaceLabel({
  label,
  box,
  steadiness,
}: PlacedLabel & { steadiness: Steadiness }) {
  const fadeIn = useFadeIn();
  const size = styles[labelKind(label)];
  return (
    <Steady testID="place-label" steadiness={steadiness} {...middleOf(box)} box={ROOM}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeIn]}>
        {HALO.map((halo, n) => (
          <Text
            key={n}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, size, halo]}
          >
            {label.text}
          </Text>
        ))}
      </Animated.View>
    </Steady>
  );
});

export function PlaceLabels({ labels, zoom, maxZoom }: Props) {
  const steadiness = useSteadiness(zoom, maxZoom);
  return labels.map(({ label, box }) => {
    const { x, y } = middleOf(box);
    // A label that has had to step aside fades in afresh.
    return <PlaceLabel key={`${Math.round(x)},${Math.round(y)}`} {...{ label, box, steadiness }} />;
  });
}

const styles = StyleSheet.create({
  text: { position: 'absolute', inset: 0, textAlign: 'center', color: mapColours.ink },
  region: mapLettering.region,
  place: mapLettering.place,
});
