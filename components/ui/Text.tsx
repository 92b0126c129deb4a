import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/constants/theme';
import { GROWTH_LIMIT, lettering, type Lettering } from '@/constants/type';

import { useTheme } from './ThemeProvider';

interface Props extends TextProps {
  variant?: Lettering;
  tone?: Tone;
  /** A colour from the content, in place of a tone. Pass it through `readableOn` first. */
  colour?: string;
  centred?: boolean;
}

const growthLimit = (fontSize: number) => GROWTH_LIMIT[fontSize > 20 ? 'title' : 'print'];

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
