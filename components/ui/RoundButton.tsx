import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, corner, TOUCH_TARGET } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useSurface } from './surfaces';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  /** `floating` over a backdrop or the map, `raised` on a card, `bare` at the end of a row. */
  kind?: 'floating' | 'raised' | 'bare';
  tone?: Tone;
}

export function RoundButton({ icon, label, kind = 'floating', tone, style, ...rest }: Props) {
  const surface = useSurface(kind);
  return (
    <Tap
      aria-label={label}
      style={[styles.button, kind === 'floating' && styles.large, surface, style]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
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
