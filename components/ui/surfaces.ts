import type { ViewStyle } from 'react-native';

import { stroke } from '@/constants/metrics';

import { useTheme } from './ThemeProvider';

export type Surface = 'card' | 'floating' | 'raised' | 'parchment' | 'bare';

/** The ground, border and shadow of each kind of surface. The caller gives it its shape. */
export function useSurface(kind: Surface): ViewStyle {
  const { colours, shadows } = useTheme();
  const edge = { borderWidth: stroke.thin, borderColor: colours.border, boxShadow: shadows.low };
  switch (kind) {
    case 'card':
      return { ...edge, backgroundColor: colours.card };
    case 'floating':
      return { ...edge, backgroundColor: colours.glass, boxShadow: shadows.mid };
    case 'parchment':
      return { ...edge, backgroundColor: colours.parchment, borderColor: colours.parchmentEdge };
    case 'raised':
      return { backgroundColor: colours.raised };
    case 'bare':
      return {};
  }
}
