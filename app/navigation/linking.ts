import { findFocusedRoute, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { linkTo, parseLink } from '@/lib/links';
import { homeTab, isTab, tabRoute, TABS, type Destination } from '@/lib/routes';

type State = Parameters<typeof findFocusedRoute>[0];

/** A detail screen opens over its tab's first screen, so that there is always a way back. */
export function stateShowing(destination: Destination) {
  const tab = homeTab(destination.name);
  const routes = isTab(destination.name) ? [destination] : [{ name: tab }, destination];
  return { routes: [{ name: tabRoute(tab), state: { index: routes.length - 1, routes } }] };
}

function shownBy(state: State): Destination {
  const route = findFocusedRoute(state);
  // A tab has no state of its own until its stack has changed.
  const tab = TABS.find((name) => tabRoute(name) === route?.name);
  if (!tab) return route as Destination;
  const asked: { screen?: string; params?: object } = route?.params ?? {};
  return { name: asked.screen ?? tab, params: asked.params } as Destination;
}

export const linking: LinkingOptions<object> = {
  prefixes: ['wildmark://', Linking.createURL('/')],
  // `expo run` starts a debug build with this link, which names no screen.
  filter: (url) => !url.includes('://expo-development-client/'),
  // The newest link and not the first, as one may arrive while the first download runs.
  getInitialURL: Linking.getLinkingURL,
  getStateFromPath: (path) =>
    stateShowing(parseLink(path.replace(/^\/*/, '/')) ?? { name: 'Lost' }),
  getPathFromState: (state) => linkTo(shownBy(state)),
  getActionFromState(state) {
    const { name, params } = shownBy(state);
    const inside = { screen: name, params, initial: isTab(name), pop: isTab(name) };
    return { type: 'NAVIGATE', payload: { name: tabRoute(homeTab(name)), params: inside } };
  },
};
