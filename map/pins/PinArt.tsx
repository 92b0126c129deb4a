import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui';
import { CONTRAST, readableOn } from '@/constants/colour';
import { mapColours } from '@/constants/map';
import { face } from '@/constants/type';
import type { PinStyle } from '@/lib/appearance';
import { Drawing } from '@/platform/Drawing';
import { PlainText } from '@/platform/PlainText';

import type { PinLook } from '../types';
import { PinCount } from './PinCount';
import type { Shape } from './shapes';

interface Props extends PinLook {
  pinStyle: PinStyle;
  shape: Shape;
  count: number;
  foundShare: number;
}

/** What a pin is made of. It fills a box of its shape's size, which the caller provides. */
export function PinArt({ colour, icon, text, pinStyle, shape, count, foundShare }: Props) {
  const styles = stylesFor(shape);
  const [fill, rim] = pinStyle === 'icon' ? [mapColours.paper, colour] : [colour, mapColours.rim];
  const ink = readableOn(rim, fill, CONTRAST.graphic);
  return (
    <>
      <Drawing artwork={artworkFor(shape)(fill, rim)} />
      {text === undefined ? (
        pinStyle !== 'dot' && (
          <Glyph name={icon} size={shape.glyphSize} colour={ink} style={styles.emblem} />
        )
      ) : (
        <PlainText style={[styles.emblem, styles.number, { color: ink }]}>{text}</PlainText>
      )}
      {count > 1 && <PinCount shape={shape} count={count} foundShare={foundShare} />}
    </>
  );
}

const artworkFor = memoize(({ width, height, shadow, outline, rim }: Shape) =>
  memoize(
    (fill: string, stroke: string) => {
      const figure = { d: outline, fill, stroke, strokeWidth: rim };
      return { width, height, paths: [{ d: shadow, fill: mapColours.shadow }, figure] };
    },
    (...colours) => colours.join(),
  ),
);

const stylesFor = memoize(({ width, head, glyphSize }: Shape) =>
  StyleSheet.create({
    emblem: {
      position: 'absolute',
      top: 0,
      left: 0,
      width,
      lineHeight: 2 * head.y,
      textAlign: 'center',
      includeFontPadding: false,
    },
    number: { fontFamily: face.heavy, fontSize: Math.round(glyphSize * 0.9) },
  }),
);
