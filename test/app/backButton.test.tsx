import { act, screen } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

import { resetDevice } from '../support/device';
import { goTo, openApp, settle, TAB_ROLE, typeInto } from '../support/renderApp';

const listeners = [];
const activeTab = () => screen.getByRole(TAB_ROLE, { selected: true });

async function pressBack() {
  act(() => void listeners.findLast((listener) => listener()));
  await settle();
}

beforeEach(resetDevice);
beforeAll(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => pull(listeners, listener) };
  });
});

it('goes to the screen in front, and not to a search left open on another tab', async () => {
  await openApp();
  await typeInto('Search the map', 'chest');
  await goTo('Lore');

  await pressBack();
  expect(activeTab()).toHaveAccessibleName('Map');
  expect(screen.getByLabelText('Search the map')).toHaveDisplayValue('chest');

  await pressBack();
  expect(screen.getByLabelText('Search the map')).toHaveDisplayValue('');
});
