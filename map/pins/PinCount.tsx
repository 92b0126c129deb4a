import memoize from 'lodash/memoize';
import { StyleSheet, View } from 'react-native';

import { mapColours } from '@/constants/map';
import { stroke } from '@/constants/metrics';
import { face } from '@/constants/type';
import { PlainText } from '@/platform/PlainText';

import type { Shape } from './shapes';

interface Props {
  shape: Shape;
  count: number;
  foundShare: number;
}

/** Of the font's size. Left to measure itself, the text would wrap to the width of a small pin. */
const DIGIT_WIDTH = 0.62;
/** A little found, or a little left, must still be seen past the round ends. */
const LEAST_SHARE = 0.15;

/** A cluster's count, on a pill that fills with green as its markers are found. */
export function PinCount({ shape, count, foundShare }: Props) {
  const figure = count < 10_000 ? String(count) : `${Math.round(count / 1000)}k`;
  const styles = stylesFor(shape)(figure.length);
  const share = foundShare === 1 ? 1 : LEAST_SHARE + foundShare * (1 - 2 * LEAST_SHARE);
  const label = (
    <PlainText style={[styles.figure, foundShare === 0 && styles.pill]}>{figure}</PlainText>
  );
  if (foundShare === 0) return label;
  return (
    <View style={[styles.pill, styles.clipped]}>
      <View style={[styles.found, { width: `${share * 100}%` }]} />
      {label}
    </View>
  );
}

const stylesFor = memoize(({ head, radius, countSize }: Shape) =>
  memoize((digits: number) => {
    const lineHeight = Math.round(countSize * 1.45);
    const height = lineHeight + 2 * stroke.thin;
    return StyleSheet.create({
      pill: {
        position: 'absolute',
        left: Math.round(head.x + radius * 0.35),
        top: Math.round(head.y - radius * 0.45 - lineHeight),
        width: height + Math.round((digits - 1) * countSize * DIGIT_WIDTH),
        height,
        borderRadius: height / 2,
        borderWidth: stroke.thin,
        borderColor: mapColours.shadow,
        backgroundColor: mapColours.rim,
      },
      clipped: { overflow: 'hidden' },
      found: { position: 'absolute', left: 0, height: '100%', backgroundColor: mapColours.found },
      figure: {
        fontFamily: face.heavy,
        fontSize: countSize,
        lineHeight,
        color: mapColours.ink,
        textAlign: 'center',
      },
    });
  }),
);
