import { createCatalog } from '@/lib/catalog';
import { disk } from '@/test/fakes/disk';
import { entry, manifest, marker, world } from '@/test/fixtures/world';
import { withLiveHost } from '@/test/support/liveHost';

import { freeUnused } from './free';
import { createKeptPictures } from './keptPictures';
import { downloadAll, removeDownload, takeStock } from './offline';

const live = withLiveHost();

/** 1 + 2 + 6 + 24 tiles. */
const smallMap = { mapWidth: 1500, mapHeight: 900, maxZoom: 3 };
const TILES = 33;
const KEYS = ['entry', 'marker', 'note', 'objective', 'quest'];
const TOTAL = TILES + KEYS.length;

const pictured = {
  ...world,
  entries: [entry('a', 'A', { imageKey: 'entry' }), entry('b', 'B', { imageKey: 'entry' })],
  markers: [
    marker('a', 'A', 0, 0, { imageKey: 'marker' }),
    marker('b', 'B', 0, 0, { imageKey: '' }),
  ],
  loreNotes: [{ id: 'a', title: 'A', body: '![](note) and `![](code)`' }],
  quests: [{ ...world.quests[0], details: '![](quest)' }],
  objectives: [{ ...world.objectives[0], details: '![](images/objective)' }],
};
const catalogWith = (rows = {}, changes = {}) =>
  createCatalog({ ...pictured, ...rows }, { ...manifest, ...smallMap, ...changes });
const catalog = catalogWith();

function download(of = catalog, onStock = (_stock, _job) => {}) {
  const job = new AbortController();
  const pictures = createKeptPictures(live.source, of.manifest.tileVersion);
  return downloadAll(of, pictures, job.signal, (stock) => onStock(stock, job));
}

beforeEach(() => live.host.publish(pictured, smallMap));

it('fetches every tile and picture once, and counts their bytes', async () => {
  expect(await takeStock(catalog)).toEqual({
    version: '1.0',
    total: TOTAL,
    kept: 0,
    bytes: 0,
    download: 'unasked',
  });
  await createKeptPictures(live.source, 'tiles-1').load({ z: 0, x: 0, y: 0 });
  let last;
  await download(catalog, (stock) => (last = stock));

  expect(live.host.requested('tile')).toHaveLength(TILES);
  expect(live.host.requested('image').sort()).toEqual(KEYS.map((key) => `images/${key}`));
  const whole = {
    version: '1.0',
    total: TOTAL,
    kept: TOTAL,
    bytes: Buffer.concat([...disk.files.values()]).length,
  };
  expect(last).toMatchObject(whole);
  expect(await takeStock(catalog)).toEqual({ ...whole, download: 'finished' });
});

it.each([
  ['is cancelled', (job) => job.abort(), /Cancelled/],
  ['loses the network', () => live.host.fail('offline'), /could not be reached/],
  ['fills the disk', () => (disk.capacity = 0), /not enough free space/],
])('resumes where it stopped after it %s', async (_, mishap, cause) => {
  const stopped = download(catalog, ({ kept }, job) => kept === 5 && mishap(job));
  await expect(stopped).rejects.toThrow(cause);
  expect(live.host.requests.length).toBeLessThan(TOTAL);
  expect(await takeStock(catalog)).toMatchObject({ download: 'begun' });

  live.host.mend();
  disk.capacity = Infinity;
  await download();
  expect(await takeStock(catalog)).toMatchObject({ kept: TOTAL, download: 'finished' });
  expect(live.host.requested('tile').filter((path) => path.endsWith('/0/0/0'))).toHaveLength(1);
});

it('gets the rest when one file fails, and then says so', async () => {
  live.host.fail((response, body) =>
    response.end(response.req.url.endsWith('/1/0/0') ? '<html>' : body),
  );
  await expect(download()).rejects.toThrow('web page');
  expect(await takeStock(catalog)).toMatchObject({ kept: TOTAL - 1, download: 'begun' });
});

it('finishes without the pictures that the host lacks', async () => {
  const gappy = catalogWith({ entries: [entry('a', 'A', { imageKey: 'missing' })] });
  await download(gappy);
  expect(await takeStock(gappy)).toMatchObject({ kept: TOTAL - 1, download: 'finished' });
});

it('removes all of it', async () => {
  await download();
  await removeDownload();
  expect(disk.documents()).toEqual([]);
  expect(await takeStock(catalog)).toMatchObject({ kept: 0, download: 'unasked' });
});

it('stays whole through an update that changes no picture', async () => {
  await download();
  const updated = catalogWith({}, { version: '2.0' });
  await freeUnused(updated);
  expect(await takeStock(updated)).toMatchObject({ kept: TOTAL, download: 'finished' });
});

it('frees old tiles and unused pictures after an update, and can be resumed', async () => {
  await download();
  const updated = catalogWith({ quests: [], markers: [] }, { version: '2.0', tileVersion: 'T/2' });
  await freeUnused(updated);
  expect(disk.documents()).toEqual(['images/entry', 'images/note']);
  expect(await takeStock(updated)).toMatchObject({ kept: 2, total: TILES + 2, download: 'begun' });
});
