import { screen } from '@testing-library/react-native';

import { resetDevice } from '../support/device';
import { launchApp, press, shows, TAB_ROLE } from '../support/renderApp';

jest.mock('@/app/screens/LoreScreen', () => ({
  LoreScreen() {
    throw new Error('The ink ran');
  },
}));

it('names the cause of a crash, and starts again on the Map instead of the link that caused it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await resetDevice();
  launchApp('/lore');
  await shows('The ink ran');
  await press('button', 'Start again');
  expect(await screen.findByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Map');
});
