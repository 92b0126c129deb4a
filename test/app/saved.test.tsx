import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import stored from '../fixtures/records-format-1.json';
import { resetDevice } from '../support/device';
import { openApp, press, restartApp, shows, typeInto } from '../support/renderApp';

beforeEach(resetDevice);

async function openPlayed(path = '/saved') {
  await AsyncStorage.multiSet(Object.entries(stored));
  await openApp(path);
}

it('shows a new player the disclaimer, and nothing that does not apply yet', async () => {
  await openApp('/saved');
  await shows(/companion for Testland\. It is not affiliated with or endorsed by Test Studio\./);
  expect(screen.queryByText(/no longer in the game data|sample world/)).toBeNull();
  expect(screen.queryByRole('button', { name: /^Playthrough:|^Places/ })).toBeNull();
});

it('leads from a category to its regions and latest finds', async () => {
  await openPlayed();
  await shows('Light the Forge');
  await press('button', 'Chests, 2 of 2 found');
  await shows('All found');
  expect(screen.getByLabelText('Northwood, 1 of 1 found')).toBeOnTheScreen();
  const finds = screen.getAllByText(/ Chest$/).map(({ props }) => props.children);
  expect(finds).toEqual(['Sunken Chest', 'Mossy Chest']);
});

it('says so when a link names no category', async () => {
  await openApp('/found/nothing');
  await shows('This collection is not in the game data');
});

it('keeps playthroughs apart, and shares their favourites', async () => {
  await openPlayed();
  await press('button', 'Playthrough: Hard mode');
  await press('button', 'New playthrough');
  await typeInto('Name', ' hard MODE ');
  await press('button', 'Start playthrough');
  await shows('Another playthrough has this name.');
  await typeInto('Name', 'Third');
  await press('button', 'Start playthrough');

  await restartApp('/saved');
  await shows('0 found');
  await shows('No quests in progress');
  expect(screen.getByTestId('favourite-sword')).toBeOnTheScreen();
  await press('button', 'Playthrough: Third');
  await press('radio', /Hard mode/);
  await shows('2 found');
});

it('shows a failed save until it has been made good', async () => {
  await openApp('/saved');
  const refuse = () => Promise.reject(new Error('Failed to write value.'));
  await AsyncStorage.multiSet.withImplementation(refuse, async () => {
    await press('radio', 'Frost');
    await press('button', 'Try again');
    await press('button', 'Dismiss');
    await shows("Couldn't save your latest changes.");
  });
  await press('radio', 'Dark');
  expect(screen.queryByText("Couldn't save your latest changes.")).toBeNull();

  await restartApp('/saved');
  expect(screen.getByRole('radio', { name: 'Frost' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('opens on damaged records, and says what happened', async () => {
  await AsyncStorage.setItem('records/found@hard/0', '{"#gro');
  await openPlayed();
  await shows("Some of your saved progress couldn't be read.");
  await shows('2 found');
  await press('button', 'Dismiss');
  expect(screen.queryByText(/couldn't be read/)).toBeNull();
});
