import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { corner, space, stroke, TOUCH_TARGET } from '@/constants/metrics';

import { Input } from './Input';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, multiline, ...rest }: Props) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = error ? colours.danger : focused ? colours.accent : colours.border;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="capitals" tone="accent">
        {label}
      </Text>
      <Input
        aria-label={label}
        multiline={multiline}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          multiline && styles.tall,
          { backgroundColor: colours.raised, borderColor: edge },
        ]}
        {...rest}
      />
      {Boolean(error) && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { padding: space.md, borderWidth: stroke.thin, borderRadius: corner.lg },
  tall: { minHeight: TOUCH_TARGET * 1.75, textAlignVertical: 'top' },
});
