import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { CACHES, disk } from '../fakes/disk';
import sample from '../fixtures/backup-format-1.json';
import stored from '../fixtures/records-format-1.json';
import { resetDevice } from '../support/device';
import { openApp, press, restartApp, settle, shows } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetDevice);

const COPY = `${CACHES}/picked.json`;

async function pick(content) {
  disk.files.set(COPY, Buffer.from(content));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: COPY, name: 'old phone.json' }] });
  await press('button', /^Import backup/);
}

it('carries everything to a new phone through the share sheet and the file picker', async () => {
  await AsyncStorage.multiSet(Object.entries(stored));
  await openApp('/saved');
  await press('button', /^Export backup/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/json', UTI: 'public.json' });
  const file = disk.files.get(uri);

  await settle();
  screen.unmount();
  await resetDevice();
  await openApp('/saved');
  await pick(`\uFEFF${file}`);
  await shows('2 found marks · 1 quest step · 1 pin · 1 note · 2 planned items');
  expect(disk.files.has(COPY)).toBe(false);
  await press('button', 'Import');
  await shows('Backup imported');

  await restartApp('/saved');
  await shows('2 found');
  expect(Object.fromEntries(await AsyncStorage.multiGet(Object.keys(stored)))).toEqual(stored);
});

it("warns of another game's backup, and can take a replacement back", async () => {
  await AsyncStorage.multiSet(Object.entries(stored));
  await openApp('/saved');
  await pick(
    JSON.stringify({ ...sample, game: 'Elsewhere', playthroughs: [sample.playthroughs[0]] }),
  );
  await shows('This backup is for Elsewhere.');
  await press('button', 'Replace');
  await shows('1 found');
  await press('button', /^Take back the import/);
  await shows('2 found');
});

it('says why a file is refused, and nothing when the picker is cancelled', async () => {
  await openApp('/saved');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press('button', /^Import backup/);
  expect(screen.queryByText('Nothing was imported')).toBeNull();

  await pick('A shopping list');
  await shows('This file is not a Wildmark backup.');
});

it('says when there is no room for the file', async () => {
  await openApp('/saved');
  disk.capacity = 0;
  await press('button', /^Export backup/);
  await shows('There is not enough room for it on this device.');
});

it('does not pass off what little it could read as a whole backup', async () => {
  await AsyncStorage.setItem('records/format', '2');
  await openApp('/saved');
  await shows('Your progress was saved by a newer Wildmark.');
  await press('button', /^Export backup/);
  await shows('This backup is not complete');
});
