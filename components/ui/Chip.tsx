import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, space, TOUCH_TARGET } from '@/constants/metrics';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Ripple } from './Ripple';
import { useSurface, type Surface } from './surfaces';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface Props {
  label: string;
  /** A figure after the label, which a long label never pushes out. */
  count?: string;
  onPress: () => void;
  /** Makes the chip a checkbox, or with `role` a radio button. */
  checked?: boolean;
  role?: 'checkbox' | 'radio';
  /** Whether the accent fills it. A checked chip is filled unless told otherwise. */
  filled?: boolean;
  /** Struck through, as a category that is hidden. */
  struck?: boolean;
  icon?: IconName;
  /** In place of `icon`, such as a category's glyph. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  surface?: Surface;
  'aria-label'?: string;
  testID?: string;
}

// Paper's own Chip cannot say "checked" to a screen reader, so this is built on its ripple.
export function Chip({
  label,
  count,
  checked,
  role,
  filled,
  struck,
  icon,
  leading,
  trailingIcon,
  surface = 'card',
  ...rest
}: Props) {
  const { colours } = useTheme();
  const ground = useSurface(surface);
  const accented = filled ?? checked;
  const tone = accented ? 'onAccent' : struck ? 'muted' : 'text';
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, ground]} />
      {accented && <AccentFill style={styles.pill} />}
      <Ripple
        role={role ?? (checked === undefined ? 'button' : 'checkbox')}
        aria-label={label}
        aria-checked={checked}
        style={styles.target}
        {...rest}
      >
        <>
          {leading}
          {icon && <Icon name={icon} size="sm" tone={tone} />}
          <Text
            variant="control"
            tone={tone}
            numberOfLines={1}
            style={[styles.label, struck && styles.struck]}
          >
            {label}
          </Text>
          {count !== undefined && (
            <Text
              variant="figure"
              tone={accented ? 'accent' : 'muted'}
              style={[styles.count, { backgroundColor: accented ? colours.card : colours.raised }]}
            >
              {count}
            </Text>
          )}
          {trailingIcon && <Icon name={trailingIcon} size="sm" tone={tone} />}
        </>
      </Ripple>
    </View>
  );
}

/** A line of chips that scrolls sideways from edge to edge. */
export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const WIDEST = 260;
/** The pill is drawn a little slimmer than the target that it stands for. */
const PILL_INSET = 3;

const styles = StyleSheet.create({
  chip: { maxWidth: WIDEST, flexShrink: 1 },
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: PILL_INSET,
    bottom: PILL_INSET,
    borderRadius: corner.pill,
  },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.hair,
    paddingHorizontal: space.md + space.hair,
    borderRadius: corner.pill,
  },
  label: { flexShrink: 1 },
  count: { flexShrink: 0, paddingHorizontal: space.xs + space.hair, borderRadius: corner.pill },
  struck: { textDecorationLine: 'line-through' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
