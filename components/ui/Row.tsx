import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends ViewProps {
  /** Usually a `Well` or a `Tick`. */
  leading?: ReactNode;
  title: ReactNode;
  tone?: Tone;
  detail?: ReactNode;
  /** An amount or a badge. A control goes beside the row instead, so that the two do not nest. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default a row that is a plain button has one. */
  chevron?: boolean;
  /** Where the title and the detail are cut short. */
  lines?: number;
}

/** A picture, a title over a detail, and an amount. Children go under the detail. */
export function Row({
  leading,
  title,
  tone,
  detail,
  trailing,
  onPress,
  chevron,
  lines = 2,
  children,
  style,
  ...rest
}: Props) {
  const parts = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong" tone={tone} numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {(chevron ?? (onPress && !rest.role)) && (
        <Icon name="chevron-forward" size="sm" tone="muted" />
      )}
    </>
  );
  const shared = { style: [styles.row, style], children: parts, ...rest };
  return onPress ? <Tap onPress={onPress} {...shared} /> : <View {...shared} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs + space.hair,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
