import Ionicons from '@expo/vector-icons/Ionicons';

import { iconSize } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { FontIcon } from './FontIcon';
import { useTheme } from './ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
  colour?: string;
}

/** A control's icon. It is decoration: the control carries the name. */
export function Icon({ name, size = 'md', tone = 'text', colour }: Props) {
  const { colours } = useTheme();
  return (
    <FontIcon set={Ionicons} name={name} size={iconSize[size]} colour={colour ?? colours[tone]} />
  );
}
