import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, corner, space } from '@/constants/metrics';

import { Icon } from './Icon';
import { Input } from './Input';
import { layout } from './layout';
import { RoundButton } from './RoundButton';
import { useSurface, type Surface } from './surfaces';
import { useTheme } from './ThemeProvider';

interface Props {
  /** Its name and its placeholder, such as "Search the map". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  surface?: Surface;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChange,
  onFocus,
  onSubmit,
  autoFocus,
  surface = 'card',
  style,
}: Props) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.field, useSurface(surface), focused && { borderColor: colours.accent }, style]}
    >
      <Icon name="search" tone={focused ? 'accent' : 'muted'} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={layout.fill}
      />
      {value !== '' && (
        <RoundButton
          kind="bare"
          icon="close-circle"
          tone="muted"
          label="Clear text"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: corner.pill,
  },
});
