import times from 'lodash/times';

import { files } from '@/platform/files';
import { disk, DOCUMENTS } from '@/test/fakes/disk';
import type { Fault } from '@/test/support/host';
import { stopTheClock, until, withLiveHost } from '@/test/support/liveHost';

import { TIMEOUT_MS } from '../source';
import { createKeptPictures } from './keptPictures';

const live = withLiveHost();
const launch = () => createKeptPictures(live.source, 'tiles-1');
const tileAt = (n: number) => ({ z: 5, x: n % 32, y: n >> 5 });
const tile = tileAt(0);

afterEach(() => jest.mocked(files.release).mockRestore?.());

it('fetches a tile once, and has it after a restart offline with the caches cleared', async () => {
  const pictures = launch();
  expect(pictures.peek(tile)).toBeUndefined();
  const [uri, again] = await Promise.all([pictures.load(tile), pictures.load(tile)]);
  expect(uri).toMatch(DOCUMENTS);
  expect([again, pictures.peek(tile)]).toEqual([uri, uri]);

  disk.clearCaches();
  live.host.fail('offline');
  expect(await launch().load(tile)).toBe(uri);
  expect(live.host.requested('tile')).toEqual(['tiles-1/5/0/0']);
});

it.each<Fault>(['offline', 'serverError', 'notFound', 'loginPage', 'cutOff'])(
  'keeps nothing after the fault %s, and tries again on the next view',
  async (fault) => {
    const pictures = launch();
    live.host.fail(fault);
    await expect(pictures.load(tile)).rejects.toThrow();
    expect(disk.documents()).toEqual([]);
    live.host.mend();
    await pictures.load(tile);
    expect(disk.documents()).toEqual(['tiles/tiles-1/5-0-0']);
  },
);

it('gives up on a tile after 20 seconds', async () => {
  stopTheClock();
  live.host.fail('stall');
  const outcome = launch().load(tile);
  await until(() => live.host.requests.length);
  jest.advanceTimersByTime(TIMEOUT_MS);
  await expect(outcome).rejects.toMatchObject({ code: 'timeout' });
  expect(disk.documents()).toEqual([]);
});

it('fetches six at a time, and never asks for those that left the view while waiting', async () => {
  const pictures = launch();
  const views = times(40, () => new AbortController());
  live.host.fail('hang');
  const loads = Promise.allSettled(views.map(({ signal }, n) => pictures.load(tileAt(n), signal)));
  await until(() => live.host.requests.length >= 6);
  views.forEach((view) => view.abort());
  expect((await loads).filter(({ status }) => status === 'rejected')).toHaveLength(40);

  live.host.mend();
  await pictures.load(tile);
  expect(live.host.requests).toHaveLength(7);
});

it('fetches a picture before the tiles that are still waiting', async () => {
  const pictures = launch();
  const views = times(20, () => new AbortController());
  live.host.fail('hang', 'tile');
  const loads = Promise.allSettled(views.map(({ signal }, n) => pictures.load(tileAt(n), signal)));
  await until(() => live.host.requests.length >= 6);
  const picture = pictures.load({ imageKey: 'chest' });
  views[0].abort();
  await until(() => live.host.requests.length >= 7);
  expect(live.host.requested('image')).toEqual(['images/chest']);
  await picture;
  views.forEach((view) => view.abort());
  await loads;
});

it('finishes a fetch that someone else still waits for', async () => {
  const pictures = launch();
  const miniMap = new AbortController();
  const loads = Promise.allSettled([pictures.load(tile, miniMap.signal), pictures.load(tile)]);
  miniMap.abort();
  expect(await loads).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

it('draws from the host while the disk is full', async () => {
  disk.capacity = 10;
  expect(await launch().load(tile)).toBe(`${live.host.origin}/content/tiles-1/5/0/0`);
  expect(disk.documents()).toEqual([]);
});

it('fetches again what would not decode', async () => {
  const pictures = launch();
  await pictures.load(tile);
  pictures.discard(tile);
  await pictures.load(tile);
  expect(live.host.requests).toHaveLength(2);
});

it('releases every URI that it opened, and holds a bounded number meanwhile', async () => {
  const release = jest.spyOn(files, 'release');
  const pictures = launch();
  const uris = await Promise.all(times(600, (n) => pictures.load(tileAt(n))));
  expect(release).toHaveBeenCalledTimes(600 - 512);
  pictures.closeAll();
  expect(release.mock.calls.flat().sort()).toEqual(uris.sort());
});

it('gives odd keys their own address and file', async () => {
  const long = 'я'.repeat(120);
  const keys = [
    'constructor',
    '__proto__',
    'a/b',
    'a_b',
    'A_b',
    'ö 1',
    '50%?#.png',
    `${long}1`,
    `${long}2`,
  ];
  for (const imageKey of keys) await launch().load({ imageKey });
  expect(live.host.requested('image')).toEqual(keys.map((key) => `images/${key}`));
  expect(disk.documents()).toEqual(
    keys.map(() => expect.stringMatching(/^images\/[a-z\d_-]{1,255}$/)),
  );
});

it('asks for nothing outside the images folder', async () => {
  await expect(launch().load({ imageKey: '../manifest.json' })).rejects.toThrow('no such picture');
  expect(live.host.requests).toEqual([]);
});
