import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TABS } from '@/lib/routes';

import { resetDevice } from '../support/device';
import { goTo, openApp, press, TAB_ROLE } from '../support/renderApp';

beforeEach(resetDevice);

const activeTab = () => screen.getByRole(TAB_ROLE, { selected: true });

it('opens on the Map and reaches every tab', async () => {
  await openApp();
  expect(activeTab()).toHaveAccessibleName('Map');
  for (const tab of TABS.slice(1)) {
    await goTo(tab);
    expect(activeTab()).toHaveAccessibleName(tab);
    expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
  }
});

it('offers a way back from a link that leads nowhere', async () => {
  await openApp('/nowhere');
  expect(screen.getByText('This page is not in the game data')).toBeOnTheScreen();
  await press('button', 'Return');
  expect(screen.queryByText('This page is not in the game data')).toBeNull();
  expect(activeTab()).toHaveAccessibleName('Map');
});

it('opens on the Map when `expo run` starts a debug build', async () => {
  await openApp('/expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081');
  expect(screen.getByLabelText('Search the map')).toBeOnTheScreen();
});

it('follows a link on a first launch, and one that arrives while it runs', async () => {
  await openApp('/entry/plank');
  expect(screen.getByRole('heading', { name: 'Plank' })).toBeOnTheScreen();

  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => onLink({ url: 'wildmark://quest/rest' }));
  expect(await screen.findByRole('heading', { name: 'A Quiet Night' })).toBeOnTheScreen();
  await press('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Quests' })).toBeOnTheScreen();
});
