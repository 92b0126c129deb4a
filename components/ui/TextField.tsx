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

export function TextField({ label, error, multiline, value, onChangeText, ...rest }: Props) {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  // A value reaches a sheet one render late. A phone would undo each keystroke meanwhile, which
  // moves the caret and breaks off the word that the keyboard is composing.
  const [typed, setTyped] = useState<string>();
  const edge = error ? colours.danger : focused ? colours.accent : colours.border;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="capitals" tone="accent">
        {label}
      </Text>
      <Input
        aria-label={label}
        multiline={multiline}
        value={typed ?? value}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyped(undefined);
        }}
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
