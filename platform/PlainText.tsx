import { Text, type StyleProp, type TextStyle } from 'react-native';

export interface PlainTextProps {
  style: StyleProp<TextStyle>;
  children: string;
}

/** Lettering that is part of a picture: it keeps its size, and a screen reader skips it. */
export function PlainText(props: PlainTextProps) {
  return <Text aria-hidden allowFontScaling={false} {...props} />;
}
