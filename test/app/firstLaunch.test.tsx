import { act, screen } from '@testing-library/react-native';

import { TIMEOUT_MS } from '@/content/source';

import { disk } from '../fakes/disk';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { stopTheClock } from '../support/liveHost';
import {
  goTo,
  launchApp,
  openApp,
  press,
  restartApp,
  settle,
  shows,
  TAB_ROLE,
} from '../support/renderApp';

const FAILED = "Couldn't download game data. Check your connection.";

beforeEach(resetDevice);
afterEach(() => {
  jest.useRealTimers();
  process.env.EXPO_PUBLIC_CONTENT_SOURCE = 'stand-in';
});

it('acceptance check 1: a fresh install downloads, shows the Map, and has nothing saved', async () => {
  await openApp();
  expect(standIn.calls).toEqual({ manifest: 1, bundle: 1 });
  expect(screen.getByTestId('map')).toBeOnTheScreen();

  await goTo('Saved');
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.getByText('No quests in progress')).toBeOnTheScreen();
  expect(screen.getByText('0 found')).toBeOnTheScreen();
  expect(screen.queryByText(/^Game data/)).toBeNull();
});

it('acceptance check 2: offline, a fresh install offers Retry, which then loads the Map', async () => {
  standIn.setFault('fail');
  launchApp();
  await shows(FAILED);
  expect(screen.getByText('The content server could not be reached.')).toBeOnTheScreen();

  standIn.setFault();
  await press('button', 'Retry');
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
  await settle();
});

it('shows progress and a tip, and fails after one hang of 20 seconds', async () => {
  stopTheClock();
  standIn.setFault('hang');
  launchApp();
  await screen.findByRole('progressbar', { name: 'Looking for game data' });
  await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1000));
  expect(screen.getByText('Tip')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1100));
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(standIn.calls.manifest).toBe(1);
});

it('keeps nothing of a first download with a bad hash', async () => {
  standIn.setFault('badHash');
  launchApp();
  await shows('The download does not match its checksum.');
  expect(disk.documents()).toEqual([]);
});

it('downloads damaged content again, and keeps what the player saved', async () => {
  await openApp('/entry/sword');
  await press('checkbox', 'Favourite');
  for (const uri of disk.files.keys()) disk.files.set(uri, Buffer.from('{"cut'));
  await restartApp('/entry/sword');
  expect(screen.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  expect(standIn.calls.bundle).toBe(2);
});

it('stops with a message in a store build that names no manifest', async () => {
  process.env.EXPO_PUBLIC_CONTENT_SOURCE = '';
  launchApp();
  await shows(/Set EXPO_PUBLIC_MANIFEST_URL/);
  expect(screen.queryByRole(TAB_ROLE)).toBeNull();
});
