import { StyleSheet, Text, View } from 'react-native';

import { mapColours, mapLettering } from '@/constants/map';
import { corner } from '@/constants/metrics';

import type { Mark } from './marks';
import { NAME_PADDING, headReach, WIDEST_NAME } from './names';
import type { Shape } from './shapes';

interface Props extends Pick<Mark, 'name' | 'emphasis'> {
  side: 'left' | 'right';
  shape: Shape;
}

export function PinName({ name, side, shape, emphasis }: Props) {
  const gap = headReach(shape, emphasis);
  const left = shape.head.x + (side === 'right' ? gap : -gap - WIDEST_NAME);
  const top = shape.head.y - mapLettering.name.lineHeight / 2;
  return (
    <View aria-hidden style={[styles.room, styles[side], { left, top }]}>
      <Text allowFontScaling={false} numberOfLines={1} style={styles.plate}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', width: WIDEST_NAME, pointerEvents: 'none' },
  left: { alignItems: 'flex-end' },
  right: { alignItems: 'flex-start' },
  plate: {
    ...mapLettering.name,
    paddingHorizontal: NAME_PADDING,
    borderRadius: corner.md,
    backgroundColor: mapColours.nameplate,
    color: mapColours.ink,
  },
});
