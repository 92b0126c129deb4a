import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, corner, iconSize, TOUCH_TARGET } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Glyph } from './Glyph';
import { Icon, type IconName } from './Icon';
import { useSurface } from './surfaces';
import { Tap, type TapProps } from './Tap';
import { useTheme } from './ThemeProvider';

interface Props extends Omit<TapProps, 'children'> {
  /** One of the controls' icons or, where that set has none that fits, a `Glyph`'s name. */
  icon: IconName | { glyph: string };
  /** What a screen reader calls it. */
  label: string;
  /** `floating` over a backdrop or the map, `raised` on a card, `bare` at the end of a row. */
  kind?: 'floating' | 'raised' | 'bare';
  tone?: Tone;
}

export function RoundButton({
  icon,
  label,
  kind = 'floating',
  tone = 'text',
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const surface = useSurface(kind);
  return (
    <Tap
      aria-label={label}
      style={[styles.button, kind === 'floating' && styles.large, surface, style]}
      {...rest}
    >
      {typeof icon === 'string' ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Glyph name={icon.glyph} size={iconSize.md} colour={colours[tone]} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  large: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
