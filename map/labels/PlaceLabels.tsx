import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated, { type DerivedValue } from 'react-native-reanimated';

import { mapColours, mapLettering } from '@/constants/map';
import { haloLayers } from '@/platform/halo';

import { useSteadiness, type Steadiness } from '../camera/useSteadiness';
import { middleOf } from '../plane';
import { useFadeIn } from '../useFadeIn';
import { labelKind, type PlacedLabel } from './placement';

interface Props {
  labels: readonly PlacedLabel[];
  scale: DerivedValue<number>;
}

const WIDTH = 320;
const HALO = haloLayers(mapColours.paper);

// Memoised by hand: the compiler cannot skip the unchanged items of a list.
const PlaceLabel = memo(function PlaceLabel({
  label,
  box,
  steadiness,
}: PlacedLabel & { steadiness: Steadiness }) {
  const { x, y } = middleOf(box);
  const place = { left: x - WIDTH / 2, top: y - mapLettering.place.lineHeight / 2 };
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
});

export function PlaceLabels({ labels, scale }: Props) {
  const steadiness = useSteadiness(scale);
  return labels.map(({ label, box }) => {
    const { x, y } = middleOf(box);
    // A label that has had to step aside fades in afresh.
    return <PlaceLabel key={`${Math.round(x)},${Math.round(y)}`} {...{ label, box, steadiness }} />;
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
