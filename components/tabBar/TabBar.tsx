import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout, useFootGap, useSurface } from '@/components/ui';
import { corner, FLOATING_WIDTH, space, TAB_BAR } from '@/constants/metrics';
import { tabRoute, TABS, type TabName } from '@/lib/routes';

import { ActiveDisc } from './ActiveDisc';
import { TabButton } from './TabButton';

const ICONS = {
  Map: 'map',
  Database: 'grid',
  Quests: 'flag',
  Lore: 'book',
  Saved: 'bookmark',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottom = useFootGap();
  const surface = useSurface('floating');
  const active = TABS[state.index] ?? 'Map';

  const choose = (tab: TabName) => {
    Keyboard.dismiss();
    const route = navigation.getState().routes.find(({ name }) => name === tabRoute(tab));
    if (!route) return;
    // The tab in front hears this, and goes back to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View style={[styles.dock, layout.seeThrough, { bottom }]}>
      <View style={[styles.bar, surface]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map((tab) => (
            <TabButton
              key={tab}
              tab={tab}
              icon={`${ICONS[tab]}-outline`}
              active={tab === active}
              onChoose={choose}
            />
          ))}
          <ActiveDisc index={state.index} count={TABS.length} icon={ICONS[active]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: FLOATING_WIDTH,
    height: TAB_BAR.height,
    paddingHorizontal: space.xs,
    borderRadius: corner.pill,
  },
  tabs: { flex: 1, flexDirection: 'row' },
});
