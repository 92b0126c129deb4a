import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { FORGE_MARKERS, FORGE_STEPS, stories } from '../fixtures/stories';
import { marker, objectives, world } from '../fixtures/world';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { layOutMap, mapAtRest, mapPlacement, spotOf, tapPin } from '../support/mapGestures';
import { openApp, press } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

beforeEach(async () => {
  await resetDevice();
  jest.clearAllMocks();
  standIn.publish(stories);
});

const step = (index) => screen.getByRole('checkbox', { name: FORGE_STEPS[index] });
const ticks = () => FORGE_STEPS.map((_, index) => step(index).props.accessibilityState.checked);
const layOutMiniMap = () => layOutMap('mini-map', { width: 356, height: 280 });
const numberOn = (id) =>
  within(screen.getByTestId(`marker-${id}`)).queryByText(/^\d$/, { includeHiddenElements: true })
    ?.props.children;

it('acceptance check 8: "Open on full map" highlights and fits the quest’s markers', async () => {
  await openApp('/quest/forge');
  await press('button', 'Open on full map');
  await layOutMap();
  await mapAtRest();
  const ringsIn = (part) => part.queryAllByTestId('focused-ring', { includeHiddenElements: true });
  expect(ringsIn(screen)).toHaveLength(FORGE_MARKERS.length);
  const spots = FORGE_MARKERS.map((id) => {
    expect(ringsIn(within(screen.getByTestId(`marker-${id}`)))).toHaveLength(1);
    return spotOf(world.markers.find((place) => place.id === id));
  });
  expect(spots.filter(({ x, y }) => x < 0 || x > 390 || y < 200 || y > 700)).toEqual([]);
  const across = spots.map(({ x }) => x);
  expect(Math.max(...across) - Math.min(...across)).toBeGreaterThan(200);

  await press('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Light the Forge' })).toBeOnTheScreen();
});

it('ends right after twenty fast taps, each with a haptic', async () => {
  await openApp('/quest/forge');
  for (const index of '01230123012301230012') fireEvent.press(step(index));
  expect(ticks()).toEqual([false, true, true, false]);
  expect(screen.getByText('2/4')).toBeOnTheScreen();
  expect(screen.queryByText('Quest complete!')).toBeNull();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(18);
});

it('keeps a tick through a restart straight after the tap', async () => {
  await openApp('/quest/forge');
  fireEvent.press(step(2));
  screen.unmount();
  await openApp('/quest/forge');
  expect(ticks()).toEqual([false, false, true, false]);
});

it('celebrates the last tick and "Complete quest", and Undo takes back only that', async () => {
  await openApp('/quest/forge');
  fireEvent.press(step(1));
  await press('button', 'Complete quest');
  expect(ticks()).toEqual([true, true, true, true]);
  await press('button', 'Undo');
  expect(ticks()).toEqual([false, true, false, false]);

  for (const index of [3, 0, 2]) fireEvent.press(step(index));
  expect(screen.getByText('Quest complete!')).toBeOnTheScreen();
  await press('button', 'Undo');
  expect(ticks()).toEqual([true, true, false, true]);
});

it('asks before a reset', async () => {
  await openApp('/quest/forge');
  fireEvent.press(step(0));
  await press('button', 'Reset quest');
  await press('button', 'Cancel');
  expect(step(0)).toBeChecked();
  await press('button', 'Reset quest');
  await press('button', 'Reset');
  expect(step(0)).not.toBeChecked();
});

it('unfolds the next step’s guidance once the taps stop, and any other on request', async () => {
  await openApp('/quest/forge');
  const guidance = () => screen.getAllByText(/^How to/);
  fireEvent.press(step(0));
  expect(guidance()).toHaveLength(1);
  expect(guidance()[0]).toHaveTextContent('How to visit the forge.');
  expect(await screen.findByText('How to mine iron ore.')).toBeOnTheScreen();
  await press('button', 'Guidance: Cut firewood');
  expect(screen.getByText('How to cut firewood.')).toBeOnTheScreen();
});

it('leads to the quests before and after, and to a reward’s entry', async () => {
  await openApp('/quest/forge');
  await press('button', 'A Quiet Night, Not started');
  expect(screen.queryByTestId('mini-map')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Locate|^Open on full map/ })).toBeNull();
  await press('button', /Light the Forge/);
  await press('link', 'Iron Sword');
  expect(screen.getByRole('heading', { name: 'Iron Sword' })).toBeOnTheScreen();
});

it('numbers the pins, turns them to ticks, and points from each to its objective', async () => {
  await openApp('/quest/forge');
  await layOutMiniMap();
  const numbers = () => FORGE_MARKERS.map(numberOn);
  expect(numbers()).toEqual(['1', '2', '2', '3', '4']);
  await press('checkbox', 'Mine iron ore');
  expect(numbers()).toEqual(['1', undefined, undefined, '3', '4']);

  await tapPin('den', 'mini-map');
  expect(within(screen.getByTestId('pointed-step')).getByRole('checkbox')).toBe(step(3));
  await press('button', 'Locate: Cut firewood');
  await mapAtRest('mini-map');
  expect(screen.getByText('Step 3 · Old Grove')).toBeOnTheScreen();
  expect(mapPlacement('mini-map').scale).toBeCloseTo(2 ** (3 - 5));
});

it('clusters an objective’s hundreds of markers', async () => {
  const markers = Array.from({ length: 900 }, (_, n) =>
    marker(`m${n}`, 'Chest', (n % 30) * 200, n * 7),
  );
  standIn.publish({
    ...world,
    markers,
    objectives: objectives('forge', [['Loot', ...markers.map(({ id }) => id)]]),
  });
  await openApp('/quest/forge');
  await layOutMiniMap();
  expect(screen.getAllByTestId(/^cluster|^marker-/).length).toBeLessThan(50);
});

it.each([
  ['/quest/__proto__', 'This quest is not in the game data'],
  [`/quest/${encodeURIComponent('a/b ö')}`, 'Nothing to tick'],
])('%s says "%s"', async (path, words) => {
  await openApp(path);
  expect(screen.getByText(words)).toBeOnTheScreen();
});
