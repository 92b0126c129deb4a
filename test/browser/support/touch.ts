import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Point } from '@/lib/geometry';

const FRAME_MS = 16;
/** Longer than the map waits for a second tap, and than it takes a resting finger to lose its speed. */
const PAUSE_MS = 350;
const HOLD_MS = 750;

const sessions = new WeakMap<Page, Promise<CDPSession>>();

type TouchType = 'touchStart' | 'touchMove' | 'touchEnd';

/**
 * One real touch event, in the page's coordinates. A finger's id is its place in the list unless it
 * has its own. `touchEnd` lifts the fingers listed, or all of them.
 */
export async function touch(
  page: Page,
  type: TouchType,
  fingers: (Point & { id?: number })[] = [],
  timestamp?: number,
) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  const touchPoints = fingers.map(({ x, y, id }, place) => ({ x, y, id: id ?? place }));
  await (
    await sessions.get(page)
  )?.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
}

const between = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Moves fingers that are already down, one step a frame. */
export async function slide(page: Page, from: Point[], to: Point[], steps = 12) {
  for (let step = 1; step <= steps; step++) {
    const fingers = from.map((start, n) => between(start, to[n] ?? start, step / steps));
    await touch(page, 'touchMove', fingers);
  }
}

// The events of a quick gesture are sent together, so that a busy machine cannot stretch it.
const tapEvents = (page: Page, fingers: Point[]) => [
  touch(page, 'touchStart', fingers),
  touch(page, 'touchEnd'),
];

/** With two spots, a two-finger tap. */
export async function tap(page: Page, ...fingers: Point[]) {
  await Promise.all(tapEvents(page, fingers));
}

export async function doubleTap(page: Page, spot: Point) {
  await Promise.all([...tapEvents(page, [spot]), ...tapEvents(page, [spot])]);
}

export async function doubleTapAndDrag(page: Page, from: Point, to: Point) {
  await Promise.all([...tapEvents(page, [from]), touch(page, 'touchStart', [from])]);
  await slide(page, [from], [to]);
  await touch(page, 'touchEnd');
}

export async function longPress(page: Page, spot: Point) {
  await touch(page, 'touchStart', [spot]);
  await page.waitForTimeout(HOLD_MS);
  await touch(page, 'touchEnd');
}

/** The finger rests before it lifts, so nothing glides on. */
export async function drag(page: Page, from: Point, to: Point, steps?: number) {
  await touch(page, 'touchStart', [from]);
  await slide(page, [from], [to], steps);
  await page.waitForTimeout(PAUSE_MS);
  await touch(page, 'touchEnd');
}

/** Its events carry their own times, so its speed is the same on a busy machine. */
export async function fling(page: Page, from: Point, to: Point, steps = 8) {
  const start = Date.now();
  const timeOf = (step: number) => (start + step * FRAME_MS) / 1000;
  const move = (step: number) =>
    touch(page, 'touchMove', [between(from, to, step / steps)], timeOf(step));
  await touch(page, 'touchStart', [from], timeOf(0));
  for (let step = 1; step < steps; step++) await move(step);
  await Promise.all([move(steps), touch(page, 'touchEnd', [], timeOf(steps))]);
}

/** Two fingers side by side, `gap` points apart. */
export const fingersAround = ({ x, y }: Point, gap: number) => [
  { x: x - gap / 2, y },
  { x: x + gap / 2, y },
];

export async function pinch(page: Page, at: Point, fromGap: number, toGap: number, steps?: number) {
  await touch(page, 'touchStart', fingersAround(at, fromGap));
  await slide(page, fingersAround(at, fromGap), fingersAround(at, toGap), steps);
  await touch(page, 'touchEnd');
}

const mapIn = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });

/** Where the map's top left corner is in the page, and how many points a map pixel takes. */
function mapPlacement(page: Page, testID = 'map') {
  return mapIn(page, testID)
    .getByTestId('world')
    .evaluate((world: HTMLElement) => {
      const { x, y, width } = world.getBoundingClientRect();
      return { x, y, scale: width / world.offsetWidth };
    });
}

/** Where a point of the map is in the page. */
export async function spotOf(page: Page, point: Point, testID = 'map'): Promise<Point> {
  const { x, y, scale } = await mapPlacement(page, testID);
  return { x: x + point.x * scale, y: y + point.y * scale };
}

/** The point of the map under a spot in the page. */
export async function pointUnder(page: Page, spot: Point, testID = 'map'): Promise<Point> {
  const { x, y, scale } = await mapPlacement(page, testID);
  return { x: (spot.x - x) / scale, y: (spot.y - y) / scale };
}

export async function middleOf(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not drawn.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Waits until the map has not moved for several frames. */
export async function mapAtRest(page: Page, testID = 'map') {
  await mapIn(page, testID)
    .getByTestId('world')
    .evaluate(async (world) => {
      for (let still = 0, last = ''; still < 8;) {
        await new Promise(requestAnimationFrame);
        const now = JSON.stringify(world.getBoundingClientRect());
        still = now === last ? still + 1 : 0;
        last = now;
      }
    });
}

/** The camera once it is at rest, read from what is drawn. */
export async function cameraOf(page: Page, testID = 'map', maxZoom = 5) {
  await mapAtRest(page, testID);
  const centre = await pointUnder(page, await middleOf(mapIn(page, testID)), testID);
  return { ...centre, zoom: maxZoom + Math.log2((await mapPlacement(page, testID)).scale) };
}

/** Waits long enough afterwards that the next tap is not the second half of a double tap. */
export async function tapPin(page: Page, id: string, testID = 'map') {
  await mapAtRest(page, testID);
  await tap(page, await middleOf(mapIn(page, testID).getByTestId(`marker-${id}`)));
  await page.waitForTimeout(PAUSE_MS);
}
