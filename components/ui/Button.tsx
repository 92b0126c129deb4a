import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, corner, iconSize, space, stroke, TOUCH_TARGET } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  /** `filled` is a screen's main action, and `plain` is text alone. */
  kind?: 'filled' | 'outlined' | 'tinted' | 'plain';
  /** Has no say on a filled button. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  tone,
  icon,
  trailingIcon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { colours, shadows, washOf } = useTheme();
  const ink = kind === 'filled' ? 'onAccent' : (tone ?? (kind === 'outlined' ? 'text' : 'accent'));
  const small = compact ?? kind === 'plain';
  const look = {
    filled: { boxShadow: shadows.mid },
    outlined: {
      borderWidth: stroke.thick,
      borderColor: colours.border,
      backgroundColor: colours.card,
    },
    tinted: { backgroundColor: washOf(colours[ink]) },
    plain: undefined,
  }[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, look, style]}
      {...rest}
    >
      {kind === 'filled' && <AccentFill />}
      {busy && <ActivityIndicator aria-hidden size={iconSize.sm} color={colours[ink]} />}
      {icon && !busy && <Icon name={icon} size={small ? 'sm' : 'md'} tone={ink} />}
      <Text variant={small ? 'strong' : 'label'} tone={ink} centred style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" tone={ink} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
