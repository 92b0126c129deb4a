import { distance } from '@/map/plane';

import { expect, test } from './support/app';
import {
  cameraOf,
  doubleTap,
  doubleTapAndDrag,
  drag,
  fingersAround,
  fling,
  mapAtRest,
  middleOf,
  pinch,
  pointUnder,
  slide,
  spotOf,
  tap,
  touch,
} from './support/touch';

const MIDDLE = { x: 195, y: 422 };
/** No marker is near. */
const viewAt = (zoom: number, x = 2000) => `/map?x=${x}&y=6000&z=${zoom}`;

async function expectUnder(page, point, spot, testID?) {
  await mapAtRest(page, testID);
  expect(distance(await spotOf(page, point, testID), spot)).toBeLessThan(2);
}

test('the map stays under the fingers as they land, pinch, travel and lift', async ({
  app,
  page,
}) => {
  await app.open(viewAt(3.5));
  const [start, first, second] = [
    { x: 90, y: 330 },
    { x: 120, y: 380 },
    { x: 200, y: 440 },
  ];
  const grabbed = await pointUnder(page, start);
  await touch(page, 'touchStart', [start]);
  await slide(page, [start], [first]);
  await touch(page, 'touchStart', [first, second]);
  await expectUnder(page, grabbed, first);

  const alsoGrabbed = await pointUnder(page, second);
  const spread = [
    { x: 140, y: 450 },
    { x: 300, y: 570 },
  ];
  await slide(page, [first, second], spread);
  await expectUnder(page, grabbed, spread[0]);
  await expectUnder(page, alsoGrabbed, spread[1]);

  await touch(page, 'touchEnd', [spread[0]]);
  await expectUnder(page, alsoGrabbed, spread[1]);
  await touch(page, 'touchMove', [{ ...MIDDLE, id: 1 }]);
  await page.waitForTimeout(300);
  await touch(page, 'touchEnd');
  await expectUnder(page, alsoGrabbed, MIDDLE);
  expect((await cameraOf(page)).zoom).toBeCloseTo(4.5);
});

test('a pin keeps its size and its place in the middle of a pinch', async ({ app, page }) => {
  await app.open('/map?x=4096&y=4096&z=3');
  await mapAtRest(page);
  const before = await app.testId('marker-vein-1').boundingBox();
  await touch(page, 'touchStart', fingersAround(MIDDLE, 80));
  await slide(page, fingersAround(MIDDLE, 80), fingersAround(MIDDLE, 230));
  expect((await cameraOf(page)).zoom).toBeGreaterThan(4.4);
  const during = await app.testId('marker-vein-1').boundingBox();
  for (const key of ['x', 'y', 'width', 'height']) expect(during[key]).toBeCloseTo(before[key], 0);
});

test('a pinch stops at zoom 5 and at zoom 0, where the map is centred', async ({ app, page }) => {
  await app.open(viewAt(4));
  await pinch(page, MIDDLE, 40, 300);
  expect((await cameraOf(page)).zoom).toBeCloseTo(5);
  for (let again = 0; again < 2; again++) await pinch(page, MIDDLE, 300, 30);
  expect(await cameraOf(page)).toEqual({
    x: expect.closeTo(4096, 0),
    y: expect.closeTo(4096, 0),
    zoom: expect.closeTo(0),
  });
});

test('a double tap zooms in one level at the tap, and a two-finger tap back out', async ({
  app,
  page,
}) => {
  await app.open(viewAt(3));
  const spot = { x: 110, y: 560 };
  const tapped = await pointUnder(page, spot);
  await doubleTap(page, spot);
  await expectUnder(page, tapped, spot);
  expect((await cameraOf(page)).zoom).toBeCloseTo(4);

  await tap(page, ...fingersAround(spot, 80));
  await expectUnder(page, tapped, spot);
  expect((await cameraOf(page)).zoom).toBeCloseTo(3);
});

test('a double tap and drag zooms with one hand', async ({ app, page }) => {
  await app.open(viewAt(3));
  const spot = { x: 120, y: 380 };
  const tapped = await pointUnder(page, spot);
  await doubleTapAndDrag(page, spot, { x: 140, y: 560 });
  await expectUnder(page, tapped, spot);
  expect((await cameraOf(page)).zoom).toBeCloseTo(4.5);
});

test('a fling glides on, and stops at the edge of the map', async ({ app, page }) => {
  await app.open(viewAt(5, 520));
  await fling(page, { x: 30, y: 422 }, { x: 330, y: 422 });
  await mapAtRest(page);
  const edge = await spotOf(page, { x: 0, y: 0 });
  expect(edge.x).toBeGreaterThanOrEqual(0);
  expect(edge.x).toBeLessThan(44);
});

test('a finger catches a glide', async ({ app, page }) => {
  await app.open(viewAt(5));
  await fling(page, { x: 330, y: 422 }, { x: 30, y: 422 });
  await touch(page, 'touchStart', [MIDDLE]);
  const caught = await pointUnder(page, MIDDLE);
  await touch(page, 'touchEnd');
  await expectUnder(page, caught, MIDDLE);
});

test('a touch interrupts a jump', async ({ app, page }) => {
  await page.clock.install();
  await app.open(viewAt(3));
  await mapAtRest(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.testId('map').press('+');
  await page.clock.runFor(80);
  await tap(page, MIDDLE);
  await page.clock.resume();
  const { zoom } = await cameraOf(page);
  expect(zoom).toBeGreaterThan(3.1);
  expect(zoom).toBeLessThan(3.9);
});

test('with reduced motion, nothing glides', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(viewAt(5));
  await fling(page, { x: 330, y: 422 }, { x: 30, y: 422 });
  expect((await cameraOf(page)).x).toBeCloseTo(2300, 0);
});

test('a drag on a mini-map moves it, and not the page', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await app.open('/quest/forge');
  await app.testId('mini-map').scrollIntoViewIfNeeded();
  await mapAtRest(page, 'mini-map');
  const middle = await middleOf(app.testId('mini-map'));
  await pinch(page, middle, 30, 320);
  expect((await cameraOf(page, 'mini-map')).zoom).toBeCloseTo(3);

  const grabbed = await pointUnder(page, middle, 'mini-map');
  const above = { x: middle.x, y: middle.y - 160 };
  await drag(page, middle, above);
  expect(await middleOf(app.testId('mini-map'))).toEqual(middle);
  await expectUnder(page, grabbed, above, 'mini-map');
});

test.describe('at a desk', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 1100, height: 800 } });

  test('the wheel zooms at the pointer, the mouse drags, and keys pan and zoom', async ({
    app,
    page,
  }) => {
    await app.open('/map?x=4000&y=4000&z=3');
    const [spot, elsewhere] = [
      { x: 200, y: 500 },
      { x: 320, y: 420 },
    ];
    const pointed = await pointUnder(page, spot);
    await page.mouse.move(spot.x, spot.y);
    for (let notch = 0; notch < 2; notch++) await page.mouse.wheel(0, -100);
    await expectUnder(page, pointed, spot);
    await page.mouse.down();
    await page.mouse.move(elsewhere.x, elsewhere.y, { steps: 5 });
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expectUnder(page, pointed, elsewhere);

    const before = await cameraOf(page);
    for (const key of ['ArrowRight', 'ArrowRight', '+']) await page.keyboard.press(key);
    expect(await cameraOf(page)).toMatchObject({
      x: expect.closeTo(before.x + 384, 0),
      zoom: expect.closeTo(5),
    });
  });

  test('the keyboard opens a pin', async ({ app }) => {
    await app.open('/map?x=3600&y=3000&z=5');
    await app.button('Mossy Chest').press('Enter');
    await expect(app.sheet('Mossy Chest')).toBeVisible();
  });
});
