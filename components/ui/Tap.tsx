import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { fade } from '@/constants/metrics';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: a button unless told otherwise, with the kit's pressed look. */
export function Tap({ style, disabled, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: fade.pressed, transform: [{ scale: 0.97 }] },
  disabled: { opacity: fade.disabled },
});
