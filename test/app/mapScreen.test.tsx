import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler, StyleSheet } from 'react-native';

import { marker, world } from '../fixtures/world';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { layOutMap, longPressMap, tapPin } from '../support/mapGestures';
import { goTo, openApp, press, restartApp, typeInto } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const mockArranged = jest.fn();
jest.mock('@/map/pins/arrange', () => {
  const real = jest.requireActual('@/map/pins/arrange');
  return { ...real, arrange: (...given) => (mockArranged(), real.arrange(...given)) };
});

beforeEach(resetDevice);
afterEach(() => jest.restoreAllMocks());

async function openMap(start = openApp) {
  await start('/map?x=4096&y=4096&z=2.5');
  await layOutMap();
}

const pinSize = (id: string) => {
  const pin = screen.getByTestId(`marker-${id}`, { includeHiddenElements: true });
  const { width, height } = StyleSheet.flatten(pin.props.style);
  return { width, height };
};
const sheetGone = () => waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());

it('acceptance check 3: hiding Chests in the filter leaves no chest on the map', async () => {
  await openMap();
  expect(screen.getAllByTestId(/^marker-chest/)).toHaveLength(2);
  await press('button', /^Filter categories/);
  fireEvent.press(
    within(screen.getByLabelText('Categories')).getByRole('checkbox', { name: 'Chests' }),
  );
  await press('button', 'Close');
  expect(screen.queryAllByTestId(/^marker-chest/)).toHaveLength(0);
  expect(screen.getByTestId('marker-den')).toBeOnTheScreen();
});

it('acceptance check 4: a found marker stays hidden after a restart, and Saved counts it', async () => {
  await openMap();
  await tapPin('chest-1');
  await press('checkbox', 'Found');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  await press('checkbox', 'Hide found');
  expect(screen.getByRole('checkbox', { name: 'Found' })).toBeChecked();

  await openMap(restartApp);
  expect(screen.getByTestId('marker-chest-2')).toBeOnTheScreen();
  expect(screen.queryByTestId('marker-chest-1')).toBeNull();
  await goTo('Saved');
  expect(screen.getByRole('button', { name: /^Chests/ })).toHaveTextContent(/1 of 2/);
});

it('acceptance check 5: "Open entry" opens the Entry detail', async () => {
  await openMap();
  await tapPin('vein-1');
  await press('button', 'Open entry');
  expect(screen.getByRole('heading', { name: 'Iron Ore' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Iron Vein' })).toBeNull();
  await press('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Iron Vein' })).toBeOnTheScreen();
});

it('acceptance check 10: size 1.6 and Dot redraw the markers, and last past a restart', async () => {
  await openMap();
  await press('button', 'Map Settings');
  await press('radio', 'Dot');
  const dot = pinSize('chest-1');
  expect(dot.width).toBe(dot.height);
  // As a native slider reports its last step.
  fireEvent(screen.getByLabelText('Marker size'), 'valueChange', 1.600000023);

  await openMap(restartApp);
  expect(pinSize('chest-1').width).toBe(pinSize('chest-1').height);
  expect(pinSize('chest-1').width / dot.width).toBeGreaterThan(1.4);
});

it('offers no entry that the content lacks, and no Found toggle unless collectible', async () => {
  const stray = marker('stray', 'Stray', 4096, 4096, { entryId: 'gone', collectible: false });
  standIn.publish({ ...world, markers: [stray] });
  await openMap();
  await tapPin('stray');
  expect(screen.getByRole('heading', { name: 'Stray' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Open entry|Found)$/)).toBeNull();
});

it('keeps a dropped pin, and finds it by name', async () => {
  await openMap();
  await longPressMap({ x: 60, y: 620 });
  await typeInto('Name', 'Base camp');
  await openMap(restartApp);
  await typeInto('Search the map', 'camp');
  expect(screen.getByTestId('map-results')).toHaveTextContent(/Base campMy pins/);
});

it('gives the back button to the sheet first, and then lets go of it', async () => {
  const remove = jest.fn();
  await openMap();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  await tapPin('chest-1');
  const [, onBack] = listen.mock.lastCall;
  await act(async () => expect(onBack()).toBe(true));
  await sheetGone();
  expect(remove).toHaveBeenCalledTimes(1);
});

it('hides the screen from a screen reader under a modal sheet, but not under the Marker sheet', async () => {
  await openMap();
  await press('button', 'Map Settings');
  expect(screen.queryByLabelText('Search the map')).toBeNull();
  await press('button', 'Close');
  await tapPin('chest-1');
  expect(screen.getByLabelText('Search the map')).toBeOnTheScreen();
});

it('arranges the pins once for a tap on one, and not at all for a sheet that changes none', async () => {
  await openMap();
  mockArranged.mockClear();
  await press('button', 'Map Settings');
  await press('button', 'Close');
  expect(mockArranged).not.toHaveBeenCalled();
  await tapPin('chest-1');
  await screen.findByRole('heading', { name: 'Mossy Chest' });
  expect(mockArranged).toHaveBeenCalledTimes(1);
});
