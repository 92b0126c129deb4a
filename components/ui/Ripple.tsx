import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { withAlpha } from '@/constants/colour';

import { useTheme } from './ThemeProvider';

/** Paper's ripple, which in a browser is a plain wash, as it is on iOS. */
export function Ripple({ style, ...rest }: TouchableRippleProps & { style: StyleProp<ViewStyle> }) {
  const wash = { backgroundColor: withAlpha(useTheme().colours.text, 0.12) };
  const washed = ({ pressed }: { pressed: boolean }) => [style, atOnce, pressed && wash];
  return <TouchableRipple borderless style={Platform.OS === 'web' ? washed : style} {...rest} />;
}

// Paper would ease the wash in, too slowly for a quick tap to show.
const atOnce = { transitionDuration: '0s' };
