import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/constants/metrics';
import { face, lettering } from '@/constants/type';

import { useTheme } from './ThemeProvider';

/** The bare text input under every field. In a sheet, it lifts the sheet above the keyboard. */
export function Input({ style, ...rest }: TextInputProps) {
  const { colours, scheme } = useTheme();
  // gorhom's input relies on parts of React Native that the web lacks, and throws there on blur.
  const lifts = useBottomSheetInternal(true) && Platform.OS !== 'web';
  const Field = lifts ? BottomSheetTextInput : TextInput;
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
