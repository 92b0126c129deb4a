import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/settings';

/** Feeds the kit's theme from the player's settings, and from the device until they choose. */
export function ChosenTheme({ children }: { children: ReactNode }) {
  const choice = useAppSelector((state) => selectSettings(state).theme);
  const accent = useAppSelector((state) => selectSettings(state).accent);
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider scheme={choice === 'system' ? device : choice} accent={accent}>
      <SystemBars />
      {children}
    </ThemeProvider>
  );
}

function SystemBars() {
  const { scheme, colours } = useTheme();
  const [backdrop] = colours.backdrop;
  useEffect(() => void setBackgroundColorAsync(backdrop), [backdrop]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
