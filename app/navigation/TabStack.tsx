import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { ScreenParams, TabName } from '@/lib/routes';
import { STACK_PRESENTATION } from '@/platform/outOfSight';

import { DatabaseScreen } from '../screens/DatabaseScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { FoundScreen } from '../screens/FoundScreen';
import { LoreScreen } from '../screens/LoreScreen';
import { LostScreen } from '../screens/LostScreen';
import { MapScreen } from '../screens/MapScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { QuestScreen } from '../screens/QuestScreen';
import { QuestsScreen } from '../screens/QuestsScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { HiddenWhenCovered } from './HiddenWhenCovered';
import { LagWhenCovered } from './LagWhenCovered';

const Stack = createNativeStackNavigator<ScreenParams>();

const FIRST_SCREENS = {
  Map: <Stack.Screen name="Map" component={MapScreen} />,
  Database: <Stack.Screen name="Database" component={DatabaseScreen} />,
  Quests: <Stack.Screen name="Quests" component={QuestsScreen} />,
  Lore: <Stack.Screen name="Lore" component={LoreScreen} />,
  Saved: <Stack.Screen name="Saved" component={SavedScreen} />,
};

const DETAIL_SCREENS = [
  ['Entry', EntryScreen],
  ['Quest', QuestScreen],
  ['Note', NoteScreen],
  ['Found', FoundScreen],
] as const;

/** One tab's stack. Every tab has every detail screen, so that back always retraces the way. */
export function TabStack({ tab }: { tab: TabName }) {
  return (
    <Stack.Navigator
      screenLayout={({ children }) => (
        <HiddenWhenCovered>
          <LagWhenCovered>{children}</LagWhenCovered>
        </HiddenWhenCovered>
      )}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      {FIRST_SCREENS[tab]}
      {DETAIL_SCREENS.map(([name, Detail]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => <Detail key={route.params.id} id={route.params.id} />}
        </Stack.Screen>
      ))}
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Lost" component={LostScreen} />
    </Stack.Navigator>
  );
}
