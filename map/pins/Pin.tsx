import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { FOUND_OPACITY } from '@/constants/map';
import type { PinStyle } from '@/lib/appearance';
import { countOf, formatCount } from '@/lib/format';
import { activation } from '@/platform/activation';

import type { Steadiness } from '../camera/useSteadiness';
import type { Mark } from './marks';
import { PinArt } from './PinArt';
import { PinName } from './PinName';
import { PinRing } from './PinRing';
import { shapeOf } from './shapes';

interface Props extends Omit<Mark, 'members'> {
  pinStyle: PinStyle;
  markerScale: number;
  steadiness: Steadiness;
  onActivate(id: string): void;
  onReach(id: string): void;
}

function describeCluster({ name, count, found }: Props): string {
  const all = `${countOf(count, 'marker')} near ${name}`;
  return found > 0 ? `${all}, ${formatCount(found)} found` : all;
}

// Memoised by hand: the compiler cannot skip the unchanged items of a list.
export const Pin = memo(function Pin(props: Props) {
  const { id, name, x, y, colour, icon, text, emphasis, count, collectible, found } = props;
  const { nameSide, pinStyle, markerScale, steadiness, onActivate, onReach } = props;
  const shape = shapeOf(pinStyle, markerScale, emphasis === 'selected');
  const { width, height, anchor } = shape;
  const foundShare = found && found / collectible;

  return (
    <Animated.View
      testID={count > 1 ? 'cluster' : `marker-${id}`}
      aria-label={count > 1 ? describeCluster(props) : name}
      {...activation({
        hint: count === 1 && found > 0 ? 'Found' : undefined,
        selected: emphasis !== 'plain',
        onActivate: () => onActivate(id),
        onReach: () => onReach(id),
      })}
      style={[
        styles.pin,
        emphasis === 'selected' && styles.selected,
        foundShare === 1 && styles.found,
        { left: x - anchor.x, top: y - anchor.y, width, height },
        { transformOrigin: [anchor.x, anchor.y, 0] },
        steadiness,
      ]}
    >
      {emphasis !== 'plain' && <PinRing key={emphasis} shape={shape} emphasis={emphasis} />}
      <PinArt {...{ colour, icon, text, pinStyle, shape, count, foundShare }} />
      {nameSide && <PinName name={name} side={nameSide} shape={shape} emphasis={emphasis} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pin: { position: 'absolute', pointerEvents: 'auto', cursor: 'pointer' },
  selected: { zIndex: 1 },
  found: { opacity: FOUND_OPACITY },
});
