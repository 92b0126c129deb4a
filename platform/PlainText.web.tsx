import { StyleSheet } from 'react-native';
// @ts-expect-error -- react-native-web has no types
import { unstable_createElement as createElement } from 'react-native-web';

import type { PlainTextProps } from './PlainText';

// `Text` also sets up layout events, touch handling and a text direction for each one.
export function PlainText({ style, children }: PlainTextProps) {
  return createElement('span', { 'aria-hidden': true, style: [styles.plain, style], children });
}

const styles = StyleSheet.create({
  plain: {
    position: 'relative',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    userSelect: 'none',
  },
});
