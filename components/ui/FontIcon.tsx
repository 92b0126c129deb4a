import memoize from 'lodash/memoize';
import { StyleSheet, type TextStyle } from 'react-native';

import { PlainText } from '@/platform/PlainText';

interface IconSet<Name extends string> {
  glyphMap: Record<Name, number | string>;
  getFontFamily(): string;
}

interface Props<Name extends string> {
  set: IconSet<Name>;
  name: Name;
  size: number;
  colour: string;
  style?: TextStyle;
}

// An icon set's own component is three deep, to wait for a font that the app loads at its start.
export function FontIcon<Name extends string>({ set, name, size, colour, style }: Props<Name>) {
  return (
    <PlainText style={[styleFor(set.getFontFamily(), size), style, { color: colour }]}>
      {String.fromCodePoint(Number(set.glyphMap[name]))}
    </PlainText>
  );
}

const styleFor = memoize(
  (fontFamily: string, fontSize: number) =>
    StyleSheet.create({ icon: { fontFamily, fontSize } }).icon,
  (...font) => font.join(),
);
