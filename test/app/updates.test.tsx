import { screen, waitFor } from '@testing-library/react-native';

import { disk, DOCUMENTS } from '../fakes/disk';
import { world } from '../fixtures/world';
import type { Fault } from '../support/host';
import { withLiveHost } from '../support/liveHost';
import { goTo, launchApp, openApp, press, restartApp, settle, shows } from '../support/renderApp';

const live = withLiveHost();
const FAILED = 'Update failed, still on 1.0.';
const UNREACHABLE = 'The content server could not be reached.';
const swordless = { ...world, entries: world.entries.filter(({ id }) => id !== 'sword') };

const check = () => press('button', 'Check for content update');
const manifestRequests = (count: number) =>
  waitFor(() => expect(live.host.requested('manifest')).toHaveLength(count));

it('acceptance check 12: a favourite that an update removes is counted as gone', async () => {
  await openApp('/entry/sword');
  await press('checkbox', 'Favourite');
  await goTo('Saved');
  live.host.publish(swordless, { version: '2.0' });
  await check();
  await shows('Game data updated to 2.0.');
  expect(screen.getByText('1 saved items no longer in the game data.')).toBeOnTheScreen();
  expect(screen.queryByText('Iron Sword')).toBeNull();

  live.host.publish(world, { version: '1.0' });
  await check();
  await shows('Game data updated to 1.0.');
  expect(screen.getByText('Iron Sword')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer in the game data/)).toBeNull();
});

it('launches without waiting for the host, and then follows an update that removes the open entry', async () => {
  await openApp();
  live.host.publish(swordless, { version: '2.0' });
  const release = live.host.hold('manifest');
  await restartApp('/entry/sword');
  expect(screen.getByRole('heading', { name: 'Iron Sword' })).toBeOnTheScreen();

  release();
  await shows('Game data updated to 2.0.');
  expect(screen.getByText('This entry is not in the game data')).toBeOnTheScreen();
});

it('joins the check that is under way when the player asks for one', async () => {
  await openApp();
  const release = live.host.hold('manifest');
  await restartApp('/saved');
  await check();
  release();
  await shows('Game data is up to date.');
  await manifestRequests(2);
});

it.each<[Fault, string]>([
  ['corrupt', 'The download does not match its checksum.'],
  ['offline', UNREACHABLE],
])('tells of a background update whose bundle is %s', async (fault, cause) => {
  await openApp();
  live.host.publish(swordless, { version: '2.0' });
  live.host.fail(fault, 'bundle');
  await restartApp('/entry/sword');
  await shows(FAILED);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Iron Sword' })).toBeOnTheScreen();
});

it('says nothing of finding no network, until the player asks', async () => {
  await openApp();
  live.host.fail('offline');
  // Only a quick failure is tried again, and a busy machine must not make this one slow.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await restartApp('/saved');
  await manifestRequests(3).finally(() => clock.mockRestore());
  await settle();
  expect(screen.queryByText(FAILED)).toBeNull();

  await check();
  await shows(FAILED);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

it('downloads a refused bundle again only when asked, or when it has changed', async () => {
  const downloads = () => live.host.requested('bundle').length;
  await openApp();
  live.host.publish({ format: 2 }, { version: '2.0' });
  for (let launch = 0; launch < 2; launch++) {
    await restartApp('/saved');
    await shows(/Update the app to get it/);
    expect(downloads()).toBe(2);
  }
  await check();
  await waitFor(() => expect(downloads()).toBe(3));

  live.host.publish(world, { version: '2.0' });
  await restartApp('/saved');
  await shows('Game data updated to 2.0.');
});

it('mends damage that parses but crashes the first screen', async () => {
  await openApp();
  screen.unmount();
  const markers = () => disk.documents().filter((path) => path.endsWith('markers-0.json'));
  disk.files.set(`${DOCUMENTS}/${markers()[0]}`, Buffer.from('[null]'));
  const complaints = jest.spyOn(console, 'error').mockImplementation();
  launchApp('/saved');
  await waitFor(() => expect(markers()).toEqual([expect.stringContaining('-again/')]));
  await press('button', 'Start again');
  complaints.mockRestore();
  await goTo('Saved');
  expect(screen.getByText('0 found')).toBeOnTheScreen();
});

it('downloads for offline, offers to fill the gaps after an update, and removes it all', async () => {
  const small = { mapWidth: 1024, mapHeight: 1024, maxZoom: 2 };
  const tiles = () => disk.documents().filter((path) => path.startsWith('tiles/'));
  live.host.publish(world, { ...small, offlineBytes: 3_500_000 });
  await openApp('/saved');
  expect(screen.getByText(/^3.3 MB in all/)).toBeOnTheScreen();
  await press('button', 'Download for offline');
  await screen.findByText('Ready for offline');

  live.host.publish(world, { ...small, version: '2.0', tileVersion: 'redrawn' });
  await restartApp('/saved');
  await press('button', /^Download$/);
  await screen.findByText('Ready for offline');
  expect(tiles()).toEqual(Array(21).fill(expect.stringContaining('/redrawn/')));

  await press('button', 'Remove offline data');
  await press('button', /^Remove$/);
  await screen.findByRole('button', { name: 'Download for offline', disabled: false });
  expect(tiles()).toEqual([]);
});
