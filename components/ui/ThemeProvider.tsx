import { createContext, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';

import { buildTheme, type Scheme, type Theme } from '@/constants/theme';
import { face } from '@/constants/type';
import type { AccentName } from '@/lib/appearance';

const ThemeContext = createContext(buildTheme('light', 'ember'));

export const useTheme = () => use(ThemeContext);

const paperFonts = configureFonts({
  // eslint-disable-next-line no-restricted-syntax -- this takes away Paper's own weights
  config: { fontFamily: face.bold, fontWeight: 'normal' },
});

// In a browser, Paper's ripple lays the page out twice before a press is answered.
const paperSettings = { rippleEffectEnabled: Platform.OS !== 'web' };

// Paper's Babel plugin does not know its MD3 themes, and importing one bundles all of Paper.
function paperTheme({ scheme, colours }: Theme) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colours.accent,
      onPrimary: colours.onAccent,
      surface: colours.card,
      onSurface: colours.text,
      onSurfaceVariant: colours.text,
      outline: colours.border,
      error: colours.danger,
      backdrop: colours.scrim,
    },
  };
}

interface Props {
  scheme: Scheme;
  accent: AccentName;
  children: ReactNode;
}

export function ThemeProvider({ scheme, accent, children }: Props) {
  const theme = buildTheme(scheme, accent);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme(theme)} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

/** Its children take the dark theme, whichever the player has chosen. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  const { accentName } = useTheme();
  return <ThemeContext value={buildTheme('dark', accentName)}>{children}</ThemeContext>;
}
