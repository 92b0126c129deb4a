import { StyleSheet, View, type ViewProps } from 'react-native';

import { readableOn } from '@/constants/colour';
import { corner, space, stroke } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface Props extends ViewProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A colour from the content, such as a tier's. It is the border, the wash and the text's hue. */
  colour?: string;
}

/** A short fact in a small pill. */
export function Badge({ label, icon, tone = 'muted', colour, style, ...rest }: Props) {
  const { colours, washOf } = useTheme();
  const hue = colour ?? colours[tone];
  const ground = hue === colours.muted ? colours.raised : washOf(hue);
  const ink = readableOn(hue, ground);
  const border = colour ? { borderWidth: stroke.thin, borderColor: colour } : undefined;
  return (
    <View style={[styles.badge, { backgroundColor: ground }, border, style]} {...rest}>
      {icon && <Icon name={icon} size="xs" colour={ink} />}
      <Text variant="figure" colour={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + space.hair,
    paddingVertical: space.xs,
    borderRadius: corner.lg,
  },
  label: { flexShrink: 1 },
});
