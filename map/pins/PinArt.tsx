import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import memoize from 'lodash/memoize';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { knownGlyph } from '@/components/ui';
import { CONTRAST, readableOn } from '@/constants/colour';
import { mapColours, mapLettering } from '@/constants/map';
import { corner, space, stroke } from '@/constants/metrics';
import { face } from '@/constants/type';
import type { PinStyle } from '@/lib/appearance';

import type { PinLook } from '../types';
import { rimArc, type Shape } from './shapes';

interface Props extends PinLook {
  pinStyle: PinStyle;
  shape: Shape;
  count: number;
  foundShare: number;
}

// The glyph is plain text: an icon component for each pin would add to what a pan has to mount.
const glyphOf = (icon: string) =>
  String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[knownGlyph(icon)]));

const shortCount = (count: number) => (count < 10_000 ? count : `${Math.round(count / 1000)}k`);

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
        {foundShare > 0 && foundShare < 1 && (
          <Path
            d={rimArc(shape, foundShare)}
            fill="none"
            stroke={mapColours.found}
            strokeWidth={shape.rim * 2}
            strokeLinecap="round"
          />
        )}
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
      {count > 1 && (
        <Text allowFontScaling={false} style={styles.count}>
          {shortCount(count)}
        </Text>
      )}
    </>
  );
}

const stylesFor = memoize(({ width, head, radius, glyphSize }: Shape) =>
  StyleSheet.create({
    figure: { overflow: 'visible' },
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
    count: {
      ...mapLettering.count,
      position: 'absolute',
      left: Math.round(head.x + radius * 0.35),
      top: Math.round(head.y - radius * 0.45 - mapLettering.count.lineHeight),
      minWidth: mapLettering.count.lineHeight + 2 * stroke.thin,
      paddingHorizontal: space.xs,
      borderRadius: corner.md,
      borderWidth: stroke.thin,
      borderColor: mapColours.shadow,
      backgroundColor: mapColours.rim,
      color: mapColours.ink,
      textAlign: 'center',
    },
  }),
);
