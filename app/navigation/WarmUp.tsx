import type { NavigationHelpers, TabNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppStore } from '@/hooks/useStore';
import { entryIndex } from '@/lib/database/browse';
import { productsByStation } from '@/lib/database/relations';
import { formatCount, formatDate } from '@/lib/format';
import { createLullQueue } from '@/lib/lullQueue';
import { TABS, type TabParams } from '@/lib/routes';
import { selectPlaceIndex } from '@/store/pins';

interface Props {
  state: TabNavigationState<TabParams>;
  navigation: NavigationHelpers<TabParams>;
  children: ReactNode;
}

/**
 * While no finger is on the screen, builds the indexes and mounts the tabs that a first tap would
 * otherwise wait for. Start-up itself pays for none of them.
 */
export function WarmUp({ state, navigation, children }: Props) {
  const catalog = useCatalog();
  const store = useAppStore();
  const [queue] = useState(createLullQueue);

  const mountTab = useEffectEvent((index: number) => {
    const route = state.routes[index];
    if (route && !state.history.some(({ key }) => key === route.key)) {
      navigation.preload(route.name);
    }
  });

  useEffect(() => {
    // Each index, and each formatter, is built by its first use.
    queue.start([
      () => [formatCount(1000), formatDate(0)],
      () => catalog.marker(''),
      () => catalog.markersByName(),
      () => [catalog.entry(''), catalog.recipesUsing(''), catalog.objectivesAt('')],
      () => selectPlaceIndex(store.getState(), catalog),
      () => entryIndex(catalog),
      () => [catalog.entryNamed(''), catalog.droppedBy(''), productsByStation(catalog)],
      () => catalog.markersOf(''),
      ...TABS.map((_, index) => () => mountTab(index)),
    ]);
    return queue.hold;
  }, [queue, catalog, store]);

  return (
    <View
      style={layout.fill}
      onTouchStart={queue.hold}
      onTouchEnd={queue.release}
      onTouchCancel={queue.releaseAfterDrag}
    >
      {children}
    </View>
  );
}
