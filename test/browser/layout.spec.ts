import type { Locator } from '@playwright/test';

import { marker, world } from '@/test/fixtures/world';

import { expect, test } from './support/app';
import { openRestored } from './support/backup';
import { tapPin } from './support/touch';
import { LONG_NAME } from './support/tour';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const edges = (view: Locator) =>
  view.evaluate((element) => element.getBoundingClientRect().toJSON());

test('a toast keeps off the map’s tray, its buttons and an open sheet', async ({ app, page }) => {
  await openRestored(app, page);
  await app.open('/map?steps');
  await app.button('Drop a pin').tap();
  await app.button('Delete pin').tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const toast = await edges(app.testId('toast'));
  expect(toast.top).toBeGreaterThan((await edges(app.checkbox('Next steps'))).bottom);
  expect(toast.bottom).toBeLessThanOrEqual((await edges(app.testId('steps-tray'))).top);
  expect(toast.right).toBeLessThan((await edges(app.button('Zoom out'))).left);

  await app.button(/^Filter categories/).tap();
  expect((await edges(app.testId('toast'))).bottom).toBeLessThan(
    (await edges(app.button('Close'))).top,
  );
});

test('the Marker sheet shows all of a long name, and its coordinates', async ({
  app,
  page,
  host,
}) => {
  const far = marker('far', LONG_NAME, 4096, 4096, { region: LONG_NAME, entryId: 'log' });
  host.publish({ ...world, markers: [far] });
  await app.open('/map?focus=far');
  await tapPin(page, 'far');
  await expect(app.text('4,096 · 4,096')).toBeInViewport({ ratio: 1 });
  const cutOff = await app
    .heading(LONG_NAME)
    .evaluate((title) => title.scrollHeight - title.clientHeight);
  expect(cutOff).toBeLessThan(4);
  expect((await edges(app.checkbox('Found'))).top).toBe(
    (await edges(app.button('Open entry'))).top,
  );
});

test('pins that are fitted into view keep clear of the zoom buttons', async ({ app, host }) => {
  host.publish({
    ...world,
    markers: [marker('west', 'West', 3000, 3000), marker('east', 'East', 5000, 4500)],
  });
  await app.open('/map?focus=west,east');
  expect((await edges(app.testId('marker-east'))).right).toBeLessThan(
    (await edges(app.button('Zoom in'))).left,
  );
});
