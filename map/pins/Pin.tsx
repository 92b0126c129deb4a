import { memo } from 'react';

import { FOUND_OPACITY } from '@/constants/map';
import type { PinStyle } from '@/lib/appearance';
import { countOf, formatCount } from '@/lib/format';
import { Steady, type Steadiness } from '@/platform/Steady';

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
  const foundShare = found && found / collectible;

  return (
    <Steady
      {...{ steadiness, x, y }}
      box={shape}
      opacity={foundShare === 1 ? FOUND_OPACITY : undefined}
      zIndex={emphasis === 'selected' ? 1 : undefined}
      testID={count > 1 ? 'cluster' : `marker-${id}`}
      button={{
        label: count > 1 ? describeCluster(props) : name,
        hint: count === 1 && found > 0 ? 'Found' : undefined,
        selected: emphasis !== 'plain',
        onActivate: () => onActivate(id),
        onReach: () => onReach(id),
      }}
    >
      {emphasis !== 'plain' && <PinRing key={emphasis} shape={shape} emphasis={emphasis} />}
      <PinArt {...{ colour, icon, text, pinStyle, shape, count, foundShare }} />
      {nameSide && <PinName name={name} side={nameSide} shape={shape} emphasis={emphasis} />}
    </Steady>
  );
});
