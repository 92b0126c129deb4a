import sharp from 'sharp';

import { marker, world } from '../fixtures/world';
import { expect, test } from './support/app';
import { cameraOf, drag, mapAtRest, middleOf, tapPin, touch } from './support/touch';

const BOTH_CHESTS = '/map?x=4096&y=4096&z=2.5';

test('acceptance check 3: hiding Chests in the filter leaves no chest on the map', async ({
  app,
}) => {
  await app.open(BOTH_CHESTS);
  await expect(app.testId(/^marker-chest/)).toHaveCount(2);
  await app.button(/^Filter categories/).tap();
  await app.sheet('Categories').getByRole('checkbox', { name: 'Chests' }).tap();
  await app.button('Close').tap();
  await expect(app.testId(/^marker-chest/)).toHaveCount(0);
  await expect(app.testId('marker-den')).toBeVisible();
  await expect(app.button(/^Filter categories/)).toContainText('3 of 4');
});

test('acceptance check 10: size 1.6 and Dot redraw the markers, and last past a restart', async ({
  app,
  page,
}) => {
  await app.open(BOTH_CHESTS);
  const pinSize = async () => {
    await mapAtRest(page);
    return app.testId('marker-chest-1').boundingBox();
  };
  await app.button('Map Settings').tap();
  await app.radio('Dot').tap();
  const before = await pinSize();
  const slider = page.getByRole('slider', { name: 'Marker size' });
  const thumb = await middleOf(slider);
  await drag(page, thumb, { x: 380, y: thumb.y });
  await expect(slider).toHaveAttribute('aria-valuenow', '1.6');

  await app.restart();
  const after = await pinSize();
  expect(after.width).toBeCloseTo(after.height, 0);
  expect(after.width / before.width).toBeGreaterThan(1.4);
  await app.button('Map Settings').tap();
  await expect(app.radio('Dot')).toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuenow', '1.6');
});

test('a pin is painted in the colour of its category, with or without a ring', async ({
  app,
  host,
  page,
}) => {
  const categories = world.categories.map((category) => ({ ...category, colour: '#2050C0' }));
  host.publish({ ...world, categories });
  for (const link of ['/map?x=3600&y=3000&z=4', '/map?focus=chest-1']) {
    await app.open(link);
    const { x, y, width } = await app.testId('marker-chest-1').boundingBox();
    const inItsTail = { x: x + width / 2, y: y + 34, width: 1, height: 1 };
    const pixel = async () =>
      sharp(await page.screenshot({ clip: inItsTail }))
        .raw()
        .toBuffer();
    await expect.poll(async () => (await pixel()).toString('hex', 0, 3)).toBe('2050c0');
  }
});

test('a chip darkens under the finger, and stays there when its count loses a digit', async ({
  app,
  host,
  page,
}) => {
  const categories = Array.from({ length: 10 }, (_, n) => ({
    ...world.categories[0],
    id: `kind-${n}`,
    name: `Kind ${n}`,
  }));
  const markers = categories.map(({ id }, n) => ({
    ...marker(`m${n}`, 'Flint', 500 * n, 2000),
    categoryId: id,
  }));
  host.publish({ ...world, categories: [...world.categories, ...categories], markers });
  await app.open();
  const chip = app.checkbox('Kind 0');
  const place = await middleOf(chip);
  await touch(page, 'touchStart', [place]);
  await expect(chip).toHaveCSS('background-color', /, 0\.12\)$/);
  await touch(page, 'touchEnd');
  await expect(app.button(/^Filter categories/)).toContainText('9 of 10');
  expect((await middleOf(chip)).x).toBeCloseTo(place.x, 0);
});

test('"Only", "Hide all" and the banner that undoes it', async ({ app }) => {
  await app.open(BOTH_CHESTS);
  await app.button(/^Filter categories/).tap();
  await app.button('Only Bosses').tap();
  await expect(app.testId(/^marker-/)).toHaveCount(1);
  await app.button('Hide all').tap();
  await app.button('Close').tap();
  await expect(app.sheet('Categories')).toBeHidden();
  await expect(app.text('All categories hidden')).toBeVisible();
  await app.button('Show all').tap();
  await expect(app.testId('marker-chest-1')).toBeVisible();
});

test('a search hit is centred at zoom 4 and drawn, though its category stays hidden', async ({
  app,
  page,
}) => {
  await app.open();
  await app.checkbox('Chests').tap();
  await app.field('Search the map').fill('m');
  await expect(app.text(/^Keep typing/)).toBeVisible();
  await app.field('Search the map').fill('moss');
  await app.button(/^Mossy Chest/).tap();
  await app.button('Close').tap({ trial: true });
  const camera = await cameraOf(page);
  expect(camera.zoom).toBeCloseTo(4);
  expect(camera.x).toBeCloseTo(3600, -1);
  expect(camera.y).toBeCloseTo(3000, -1);
  await expect(app.testId('marker-chest-1')).toBeVisible();
  await expect(app.checkbox('Chests')).not.toBeChecked();
});

test('400 namesakes are one row, which shows them all and marks them found with Undo', async ({
  app,
  host,
}) => {
  const markers = Array.from({ length: 400 }, (_, n) =>
    marker(`m${n}`, 'Flint', 2000 + (n % 20) * 200, 2000 + n * 10),
  );
  host.publish({ ...world, markers });
  await app.open();
  await app.field('Search the map').fill('fl');
  await expect(app.testId('map-results').getByRole('button')).toHaveCount(2);
  await app.button('Show all 400: Flint').tap();
  await expect(app.testId('focus')).toContainText('Flint400');
  await app.button('Mark all found').tap();
  await expect(app.text('400 markers marked as found')).toBeVisible();
  await expect(app.button('Mark all found')).toBeHidden();
  await app.button('Undo').tap();
  await expect(app.button('Mark all found')).toBeVisible();
  await app.testId('focus').tap();
  await expect(app.testId('focused-ring')).toHaveCount(0);
});

test('a search that only entries match leads to them', async ({ app }) => {
  await app.open();
  await app.field('Search the map').fill('plank');
  await expect(app.text("No matches for 'plank'.")).toBeVisible();
  await app.button('See 1 entry in the Database').tap();
  await expect(app.testId('entry-plank')).toBeVisible();
});

test('resetting one category asks with the count, and leaves the others', async ({ app, page }) => {
  await app.open('/map?named=Iron%20Vein');
  await app.button('Mark all found').tap();
  await app.open('/map?focus=chest-1');
  await tapPin(page, 'chest-1');
  await app.checkbox('Found').tap();

  await app.button('Map Settings').tap();
  await app.radio('Resource nodes').tap();
  await app.button('Reset found marks').tap();
  await expect(app.text('3 found marks in Resource nodes will be cleared.')).toBeVisible();
  await app.button('Reset').tap();
  await app.button(/^Filter categories/).tap();
  const row = (name: string) => app.sheet('Categories').getByRole('checkbox', { name });
  await expect(row('Resource nodes')).toContainText('0 of 4 found');
  await expect(row('Chests')).toContainText('1 of 2 found');
});

test('a later launch opens where the map was left', async ({ app, page }) => {
  await app.open();
  await app.button('Zoom in').tap();
  await mapAtRest(page);
  await drag(page, { x: 200, y: 500 }, { x: 100, y: 300 });
  const left = await cameraOf(page);
  await app.restart();
  const restored = await cameraOf(page);
  for (const part of ['x', 'y', 'zoom']) expect(restored[part]).toBeCloseTo(left[part], 1);
});

test('a link to a marker that is not there says so', async ({ app }) => {
  await app.open('/map?focus=gone');
  await expect(app.text('This place is not in the game data')).toBeVisible();
  await app.button('Dismiss').tap();
  await expect(app.text('This place is not in the game data')).toBeHidden();
});

test('"Next steps" shows where each quest in progress goes on', async ({ app }) => {
  await app.open('/quest/chests');
  await app.checkbox('Open the mossy chest').tap();
  await app.goTo('Map');
  await app.checkbox('Next steps').tap();
  await expect(app.testId('marker-chest-2').getByTestId('focused-ring')).toBeVisible();
  await app.button(/^Raise the sunken chest/).tap();
  await expect(app.sheet('Sunken Chest')).toBeVisible();
});
