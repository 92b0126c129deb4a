import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, space } from '@/constants/metrics';

import { useSurface, type Surface } from './surfaces';
import { Tap } from './Tap';

interface Props extends ViewProps {
  surface?: Surface;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
}

export function Card({ surface = 'card', onPress, style, ...rest }: Props) {
  const look = [styles.card, useSurface(surface), style];
  return onPress ? (
    <Tap onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: corner.card },
});
