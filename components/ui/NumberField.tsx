import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { space, TOUCH_TARGET } from '@/constants/metrics';
import { face } from '@/constants/type';

import { Input } from './Input';

interface Props {
  /** What a screen reader calls it. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  style?: StyleProp<TextStyle>;
}

const DIGIT_WIDTH = 11;

/** A whole number that can be typed. */
export function NumberField({ label, value, onChange, min, max, style }: Props) {
  // What is being typed may be empty or out of range; the value never is.
  const [draft, setDraft] = useState<{ text: string; before: number }>();
  const settled = (text: string) => clamp(Math.round(parseFloat(text)) || 0, min, max);
  if (draft && value !== draft.before) {
    setDraft(value === settled(draft.text) ? { ...draft, before: value } : undefined);
  }
  const shown = draft?.text ?? String(value);
  const width = Math.max(TOUCH_TARGET, shown.length * DIGIT_WIDTH + space.sm);
  return (
    <Input
      aria-label={label}
      value={shown}
      onChangeText={(text) => {
        setDraft({ text, before: value });
        onChange(settled(text));
      }}
      onBlur={() => setDraft(undefined)}
      onSubmitEditing={() => setDraft(undefined)}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      maxLength={String(max).length + 1}
      style={[styles.number, { width }, style]}
    />
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: face.heavy, textAlign: 'center' },
});
