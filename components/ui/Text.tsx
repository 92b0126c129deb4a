import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/constants/theme';
import { lettering, type Lettering } from '@/constants/type';

import { useTheme } from './ThemeProvider';

interface Props extends TextProps {
  variant?: Lettering;
  tone?: Tone;
  /** A colour from the content, in place of a tone. Pass it through `readableOn` first. */
  colour?: string;
  centred?: boolean;
}

/** Titles are large already, so they follow the device's text size less far than small print. */
const growthLimit = (fontSize: number) => (fontSize > 20 ? 1.3 : 1.8);

export function Text({ variant = 'body', tone = 'text', colour, centred, style, ...rest }: Props) {
  const { colours } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={growthLimit(lettering[variant].fontSize)}
      style={[
        styles[variant],
        { color: colour ?? colours[tone] },
        centred && styles.centred,
        rest.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...lettering,
  centred: { textAlign: 'center' },
  // A set line height never shrinks, so on iOS a rounding error shrinks the letters to a speck.
  fitted: { lineHeight: undefined },
});
