import times from 'lodash/times';

import { marker, world } from '../fixtures/world';
import type { Fault } from '../support/host';
import { expect, test } from './support/app';
import { storedFiles } from './support/storedFiles';

const CHECK = 'Check for content update';
const FAILED = 'Update failed, still on 1.0.';
const UPDATED = 'Game data updated to 2.0.';

const without = (id: string) => ({
  ...world,
  entries: world.entries.filter((entry) => entry.id !== id),
  markers: world.markers.filter((place) => place.id !== id),
});

test('acceptance check 12: a favourite that an update removes is counted as gone', async ({
  app,
  host,
}) => {
  await app.open('/entry/sword');
  await app.checkbox('Favourite').tap();
  await app.goTo('Saved');
  // The host lets browsers cache both the manifest and the bundle, whose address stays the same.
  host.publish(without('sword'), { version: '2.0' });
  await app.button(CHECK).tap();
  await expect(app.text(UPDATED)).toBeVisible();
  await expect(app.text('1 saved items no longer in the game data.')).toBeVisible();

  await app.restart();
  await expect(app.text('1 saved items no longer in the game data.')).toBeVisible();
});

test('the open entry can vanish in an update', async ({ app, host }) => {
  await app.open('/entry/sword');
  host.publish(without('sword'), { version: '2.0' });
  const release = host.hold('manifest');
  await app.restart();
  await expect(app.heading('Iron Sword')).toBeVisible();

  release();
  await expect(app.text(UPDATED)).toBeVisible();
  await app.button('Return').tap();
  await expect(app.heading('Database')).toBeVisible();
});

test('the selected marker can vanish in an update', async ({ app, host }) => {
  await app.open();
  host.publish(without('vein-1'), { version: '2.0', tileVersion: 'redrawn' });
  const release = host.hold('manifest');
  await app.open('/map?x=4096&y=4096&z=2');
  await app.testId('marker-vein-1').tap({ force: true });
  await expect(app.button('Open entry')).toBeVisible();

  release();
  await expect(app.testId('marker-vein-1')).toBeHidden();
  await expect(app.button('Open entry')).toBeHidden();
  await app.testId('marker-vein-2').tap({ force: true });
  await expect(app.button('Open entry')).toBeVisible();
});

test('the list of a stack closes when an update removes its markers', async ({ app, host }) => {
  host.publish({
    ...world,
    markers: ['Coin', 'Ring'].map((name) => marker(name, name, 4096, 4096)),
  });
  await app.open();
  host.publish(world, { version: '2.0' });
  const release = host.hold('manifest');
  await app.open('/map?x=4096&y=4096&z=5');
  await app.testId('cluster').tap({ force: true });
  await expect(app.text('On this spot')).toBeVisible();
  release();
  await expect(app.text('On this spot')).toBeHidden();
});

test('each fault keeps the old data, leaves no file and names its cause', async ({
  app,
  host,
  page,
}) => {
  await app.open('/saved');
  const stored = await storedFiles(page, 'content');
  host.publish(without('sword'), { version: '2.0' });
  const faults: [Fault, RegExp][] = [
    ['offline', /could not be reached/],
    ['serverError', /HTTP 503/],
    ['oversized', /larger than this app accepts/],
    ['loginPage', /may want you to sign in/],
    ['cutOff', /was cut off/],
    ['endless', /larger than this app accepts/],
    ['corrupt', /not valid JSON|does not match its checksum/],
  ];
  for (const kind of ['manifest', 'bundle'] as const) {
    for (const [fault, cause] of faults) {
      host.mend();
      host.fail(fault, kind);
      await app.button(CHECK).tap();
      await expect(app.text(cause), `${kind}: ${fault}`).toBeVisible();
      await expect(app.text(FAILED)).toBeVisible();
      expect(await storedFiles(page, 'content')).toEqual(stored);
    }
  }
});

test('a full disk keeps the old data', async ({ app, host, page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: host.origin, quotaSize: 500_000 });
  await app.open('/saved');
  const stored = await storedFiles(page, 'content');
  const markers = times(15_000, (n) => marker(`m${n}`, `Chest ${n}`, n % 8000, n / 2));
  host.publish({ ...world, markers }, { version: '2.0' });

  await app.button(CHECK).tap();
  await expect(app.text('There is not enough free space on this device.')).toBeVisible();
  await expect(app.text(FAILED)).toBeVisible();
  expect(await storedFiles(page, 'content')).toEqual(stored);
});

test('two tabs share one download, and each follows an update made in the other', async ({
  app,
  host,
  context,
}) => {
  const other = await context.newPage();
  const release = host.hold('manifest');
  const opening = Promise.all([app.open('/saved'), other.goto(`${host.origin}/saved`)]);
  await expect.poll(() => host.requested('manifest')).toHaveLength(2);
  release();
  await opening;
  await expect(other.getByText('Content version 1.0')).toBeVisible();

  host.publish(without('sword'), { version: '2.0' });
  await app.button(CHECK).tap();
  await expect(other.getByText('Content version 2.0')).toBeVisible();
  expect(host.requested('bundle')).toHaveLength(2);

  host.fail('offline');
  await other.reload();
  await expect(other.getByText('Content version 2.0')).toBeVisible();
});
