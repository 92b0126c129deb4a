import { StyleSheet, View } from 'react-native';

import { FOUND_OPACITY } from '@/constants/map';
import type { PinStyle } from '@/lib/appearance';

import type { PinLook } from '../types';
import { PinArt } from './PinArt';
import { shapeOf } from './shapes';

interface Props extends PinLook {
  pinStyle?: PinStyle;
  markerScale?: number;
  found?: boolean;
  /** More than one draws a cluster. */
  count?: number;
}

/** One pin as the map draws it, for previews and lists. It is decoration to a screen reader. */
export function PinFigure({ pinStyle = 'pin', markerScale = 1, found, count = 1, ...look }: Props) {
  const shape = shapeOf(pinStyle, markerScale);
  return (
    <View aria-hidden style={[{ width: shape.width, height: shape.height }, found && styles.found]}>
      <PinArt {...look} pinStyle={pinStyle} shape={shape} count={count} foundShare={0} />
    </View>
  );
}

const styles = StyleSheet.create({ found: { opacity: FOUND_OPACITY } });
