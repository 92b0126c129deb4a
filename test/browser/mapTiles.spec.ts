import sharp from 'sharp';

import { expect, test } from './support/app';
import { doubleTap, drag, mapAtRest, pinch } from './support/touch';

const MIDDLE = { x: 195, y: 422 };
const EMPTY_LAND = '/map?x=1500&y=6300&z=4';

test.use({ deviceScaleFactor: 2.625 });

/** The host's tiles have a red of 147 or 157, and parchment one of 243. */
async function redOnScreen(page) {
  await mapAtRest(page);
  const picture = await page.screenshot({ clip: { x: 0, y: 220, width: 300, height: 400 } });
  return (await sharp(picture).stats()).channels[0];
}

test('no seam shows between tiles at fractional zooms', async ({ app, page }) => {
  // Without the coarser tiles, whatever shows through a seam is parchment.
  await page.route(/tiles-1\/[0-3]\//, (route) => route.abort());
  await app.open(EMPTY_LAND);
  for (const gap of [187, 171, 183]) {
    await pinch(page, MIDDLE, 200, gap - 10, 2);
    await expect.poll(async () => (await redOnScreen(page)).max).toBeLessThan(160);
    await pinch(page, MIDDLE, 180, 200, 2);
  }
});

test('the coarser tiles stay while finer ones load, and none is asked for twice', async ({
  app,
  page,
  host,
}) => {
  await app.open(EMPTY_LAND);
  await expect(app.testId(/^tile-4/)).toHaveCount(10);
  host.fail('hang', 'tile');
  await doubleTap(page, MIDDLE);
  expect(await redOnScreen(page)).toMatchObject({ min: 147, max: 157 });
  const asked = host.requested('tile');
  expect(asked).toContain('tiles-1/5/5/24');
  expect(asked).toEqual([...new Set(asked)]);
});

test('a failed tile is faint parchment, and is tried again on the next view', async ({
  app,
  page,
  host,
}) => {
  await app.open(EMPTY_LAND);
  await expect(app.testId(/^tile-4/)).toHaveCount(10);
  host.fail('serverError', 'tile');
  await doubleTap(page, MIDDLE);
  await expect.poll(async () => (await redOnScreen(page)).mean).toBeGreaterThan(215);
  expect((await redOnScreen(page)).mean).toBeLessThan(235);

  host.mend();
  await drag(page, MIDDLE, { x: 180, y: 422 });
  await expect(app.testId('missing-tile')).toHaveCount(0);
});
