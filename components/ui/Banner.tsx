import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, corner, space } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useSurface } from './surfaces';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

export interface BannerProps {
  message: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Over the map or a list, instead of a wash within the page. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A notice, with its remedy beside it. */
export function Banner({
  message,
  detail,
  icon = 'information-circle',
  tone = 'accent',
  action,
  floating,
  style,
}: BannerProps) {
  const { colours, washOf } = useTheme();
  const afloat = useSurface('floating');
  const ground = floating ? afloat : { backgroundColor: washOf(colours[tone]) };
  return (
    <View role="status" aria-live="polite" style={[styles.banner, ground, style]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="control">{message}</Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: corner.card,
  },
  words: { flex: 1, padding: space.sm + space.hair },
});
