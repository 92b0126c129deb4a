import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/constants/metrics';
import { face, lettering } from '@/constants/type';

import { useTheme } from './ThemeProvider';

/** The bare text input under every field. In a sheet, it lifts the sheet above the keyboard. */
export function Input({ style, ...rest }: TextInputProps) {
  const { colours, scheme } = useTheme();
  const Field = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <Field
      placeholderTextColor={colours.muted}
      cursorColor={colours.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.5}
      style={[styles.input, { color: colours.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: face.semibold,
    fontSize: lettering.body.fontSize,
    // The field round the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
