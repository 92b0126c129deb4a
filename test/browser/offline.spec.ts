import type { Page } from '@playwright/test';

import { world } from '../fixtures/world';
import { expect, test } from './support/app';
import { storedFiles } from './support/storedFiles';

test.use({ serviceWorkers: 'allow' });

const pictured = {
  ...world,
  entries: world.entries.map((entry) => ({ ...entry, imageKey: `ö ${entry.id}/#1.png` })),
  loreNotes: world.loreNotes.map((note) => ({ ...note, body: '![A sketch](sketch.png)' })),
};
const IMAGES = world.entries.length + 1;

const smallMap = { mapWidth: 2048, mapHeight: 2048, maxZoom: 3 };
const TILES = 85;

/** How many kept tiles and pictures have been decoded on the page. */
const drawn = (page: Page) => () =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth).length,
    );

test('every screen starts with no network, with the tiles and pictures that were viewed', async ({
  app,
  host,
  page,
  context,
}) => {
  const pictures = { '/map?x=4096&y=4096&z=3': 8, '/entry/sword': 4, '/note/ledger': 1 };
  const viewAll = async () => {
    for (const [path, count] of Object.entries(pictures)) {
      await app.open(path);
      await expect.poll(drawn(page), path).toBeGreaterThanOrEqual(count);
    }
  };
  host.publish(pictured);
  await viewAll();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await host.close();
  const unanswered = [];
  page.on('requestfailed', (request) => unanswered.push(request.url()));

  await viewAll();
  const screens = {
    '/map?focus=den': app.testId('marker-den'),
    '/database': app.text('Weapons'),
    '/quests': app.text('Light the Forge'),
    '/quest/forge': app.checkbox('Cut firewood'),
    '/lore': app.text('A Walking Song'),
    '/plan': app.heading('Craft plan'),
    '/saved': app.text('Content version 1.0'),
  };
  for (const [path, landmark] of Object.entries(screens)) {
    await app.open(path);
    await expect(landmark.first()).toBeVisible();
  }
  await app.testId('found-chests').tap();
  await expect(app.text('Northwood')).toBeVisible();
  expect(unanswered.filter((url) => /\.(ttf|js)$/.test(url))).toEqual([]);
});

test('"Download for offline" can be cancelled, resumed after a restart, and removed', async ({
  app,
  host,
  page,
}) => {
  host.publish(pictured, smallMap);
  host.fail('hang', 'image');
  await app.open('/saved');
  await app.button('Download for offline').tap();
  await expect.poll(() => storedFiles(page, 'tiles')).toHaveLength(TILES);
  await app.button('Cancel download').tap();
  await expect(app.text('Paused')).toBeVisible();

  host.mend();
  await app.restart();
  await expect(app.text(`${TILES} of ${TILES + IMAGES} files on this device`)).toBeVisible();
  await app.button('Resume download').tap();
  await expect(app.text('Ready for offline')).toBeVisible();
  expect(host.requested('tile')).toHaveLength(TILES);

  host.fail('offline');
  await app.open('/map?x=1024&y=1024&z=3');
  await expect.poll(drawn(page)).toBeGreaterThanOrEqual(8);

  await app.goTo('Saved');
  await app.button('Remove offline data').tap();
  await app.button('Remove').tap();
  await expect(app.button('Download for offline')).toBeEnabled();
  expect([await storedFiles(page, 'tiles'), await storedFiles(page, 'images')]).toEqual([[], []]);
});

test('a new tile version redraws the map, and frees the old tiles and their URLs', async ({
  app,
  host,
  page,
}) => {
  await app.open();
  await expect.poll(drawn(page)).toBeGreaterThan(0);
  host.publish(world, { version: '2.0', tileVersion: 'redrawn' });
  const release = host.hold('manifest');
  await app.restart();
  const old = await page.locator('img[src^="blob:"]').first().getAttribute('src');

  release();
  await expect.poll(() => storedFiles(page, 'tiles/tiles-1')).toEqual([]);
  await expect(page.locator(`img[src="${old}"]`)).toHaveCount(0);
  await expect.poll(drawn(page)).toBeGreaterThan(0);
  await expect(page.evaluate((url) => fetch(url), old)).rejects.toThrow('Failed to fetch');
});
