import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import memoize from 'lodash/memoize';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { knownGlyph } from '@/components/ui';
import { CONTRAST, readableOn } from '@/constants/colour';
import { mapColours } from '@/constants/map';
import { face } from '@/constants/type';
import type { PinStyle } from '@/lib/appearance';

import type { PinLook } from '../types';
import { PinCount } from './PinCount';
import type { Shape } from './shapes';

interface Props extends PinLook {
  pinStyle: PinStyle;
  shape: Shape;
  count: number;
  foundShare: number;
}

// The glyph is plain text: an icon component for each pin would add to what a pan has to mount.
const glyphOf = (icon: string) =>
  String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[knownGlyph(icon)]));

/** What a pin is made of. It fills a box of its shape's size, which the caller provides. */
export function PinArt({ colour, icon, text, pinStyle, shape, count, foundShare }: Props) {
  const styles = stylesFor(shape);
  const [fill, rim] = pinStyle === 'icon' ? [mapColours.paper, colour] : [colour, mapColours.rim];
  const emblem = text ?? (pinStyle === 'dot' ? undefined : glyphOf(icon));
  return (
    <>
      <Svg width={shape.width} height={shape.height} style={styles.figure}>
        <Path d={shape.shadow} fill={mapColours.shadow} />
        <Path
          d={shape.outline}
          fill={fill}
          stroke={rim}
          strokeWidth={shape.rim}
          strokeLinejoin="round"
        />
      </Svg>
      {emblem !== undefined && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.emblem,
            text === undefined ? styles.glyph : styles.number,
            { color: readableOn(rim, fill, CONTRAST.graphic) },
          ]}
        >
          {emblem}
        </Text>
      )}
      {count > 1 && <PinCount shape={shape} count={count} foundShare={foundShare} />}
    </>
  );
}

const stylesFor = memoize(({ width, head, glyphSize }: Shape) =>
  StyleSheet.create({
    figure: { position: 'absolute', overflow: 'visible' },
    emblem: {
      position: 'absolute',
      top: 0,
      left: 0,
      width,
      lineHeight: 2 * head.y,
      textAlign: 'center',
      includeFontPadding: false,
    },
    glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: glyphSize },
    number: { fontFamily: face.heavy, fontSize: Math.round(glyphSize * 0.9) },
  }),
);
