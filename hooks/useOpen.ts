import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { use } from 'react';
import { Keyboard } from 'react-native';

import { isTab, tabRoute, TABS, type Destination } from '@/lib/routes';

/**
 * Opens any screen, so that back retraces the way. A detail screen goes on the stack that the
 * player is in, and so does a tab's first screen when it is asked for from inside its own tab.
 */
export function useOpen(): (destination: Destination) => void {
  // The root, so that this works in a sheet, which is drawn outside its screen.
  const root = use(NavigationContainerRefContext);
  return ({ name, params }) => {
    if (!root) return;
    const current = root.getCurrentRoute();
    // A double tap opens one screen.
    if (current?.name === name && isEqual(current.params, params)) return;

    Keyboard.dismiss();
    const from = TABS[root.getRootState()?.index ?? 0];
    if (!isTab(name) || name === from) {
      root.dispatch(StackActions.push(name, params));
    } else {
      const first = { screen: name, params: name === 'Map' ? { ...params, from } : params };
      root.dispatch(CommonActions.navigate(tabRoute(name), { ...first, pop: true }));
    }
  };
}
