import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { RecordsNotices } from '@/components/saved/RecordsNotices';
import { useTheme } from '@/components/ui';

import { linking, stateShowing } from './linking';
import { Tabs } from './Tabs';

/** The screens, and above them the sheets. */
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
      <Portal.Host>
        <Tabs />
      </Portal.Host>
      <RecordsNotices />
    </NavigationContainer>
  );
}
