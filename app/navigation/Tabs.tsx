import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { TabBar } from '@/components/tabBar/TabBar';
import { layout } from '@/components/ui';
import { tabRoute, TABS, type TabRouteName } from '@/lib/routes';
import { outOfSight } from '@/platform/outOfSight';

import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<Record<TabRouteName, undefined>>();

export function Tabs() {
  return (
    <Tab.Navigator
      // A browser's history holds every visit, and the two must agree.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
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

function Scene({ children }: { children: ReactNode }) {
  return <View style={[layout.fill, !useIsFocused() && outOfSight]}>{children}</View>;
}
