import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { RecordsNotices } from '@/components/saved/RecordsNotices';
import { ConfirmProvider, SheetHost, useTheme } from '@/components/ui';

import { linking, stateShowing } from './linking';
import { Tabs } from './Tabs';

/** The screens, and above them the sheets. */
export function Navigation({ ignoreLink }: { ignoreLink: boolean }) {
  const { scheme, colours } = useTheme();
  const colors = { ...DefaultTheme.colors, background: colours.backdrop[0] };
  // Android can keep the process of a closed app, and with it the link that was last followed.
  useEffect(() => clearInitialURL, []);
  return (
    <NavigationContainer
      linking={linking}
      initialState={ignoreLink ? stateShowing({ name: 'Map' }) : undefined}
      theme={{ ...DefaultTheme, dark: scheme === 'dark', colors }}
      documentTitle={{ formatter: (_, route) => (route ? `${route.name} · Wildmark` : 'Wildmark') }}
    >
      <ConfirmProvider>
        <SheetHost>
          <Tabs />
        </SheetHost>
      </ConfirmProvider>
      <RecordsNotices />
    </NavigationContainer>
  );
}
