import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { TabBar } from '@/components/tabBar/TabBar';
import { tabRoute, TABS, type TabParams } from '@/lib/routes';

import { HiddenWhenCovered } from './HiddenWhenCovered';
import { TabStack } from './TabStack';
import { WarmUp } from './WarmUp';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      // A browser's history holds every visit, and the two must agree.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      layout={(props) => <WarmUp {...props} />}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab} name={tabRoute(tab)}>
          {() => <TabStack tab={tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
