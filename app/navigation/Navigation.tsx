import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { ConfirmProvider, ToastProvider, useTheme } from '@/components/ui';

import { linking, stateShowing } from './linking';
import { Tabs } from './Tabs';

/** The screens, and above them in this order the sheets, a toast and a dialog. */
export function Navigation({ ignoreLink }: { ignoreLink: boolean }) {
  const { scheme, colours } = useTheme();
  const colors = { ...DefaultTheme.colors, background: colours.backdrop[0] };
  return (
    <NavigationContainer
      linking={linking}
      initialState={ignoreLink ? stateShowing({ name: 'Map' }) : undefined}
      theme={{ ...DefaultTheme, dark: scheme === 'dark', colors }}
      documentTitle={{ formatter: (_, route) => (route ? `${route.name} · Wildmark` : 'Wildmark') }}
    >
      <ConfirmProvider>
        <ToastProvider>
          <Portal.Host>
            <Tabs />
          </Portal.Host>
        </ToastProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
