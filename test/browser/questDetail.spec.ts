import { FORGE_MARKERS, FORGE_STEPS, stories } from '../fixtures/stories';
import { expect, test } from './support/app';
import { cameraOf, doubleTap, middleOf, pinch, tap, tapPin } from './support/touch';

test.beforeEach(async ({ app, host }) => {
  host.publish(stories);
  await app.open('/quest/forge');
});

test('acceptance check 8: "Open on full map" highlights and fits the quest’s markers', async ({
  app,
  page,
}) => {
  await app.button('Open on full map').tap();
  expect((await cameraOf(page)).zoom).toBeGreaterThan(2);
  const chip = await app.testId('focus').boundingBox();
  const tab = await app.tab('Quests').boundingBox();
  for (const id of FORGE_MARKERS) {
    const pin = app.testId(`marker-${id}`);
    await expect(pin.getByTestId('focused-ring')).toBeAttached();
    await expect(pin).toBeInViewport({ ratio: 0.99 });
    const { y, height } = await pin.boundingBox();
    expect(y).toBeGreaterThan(chip.y + chip.height);
    expect(y + height).toBeLessThan(tab.y);
  }
  await expect(page.getByTestId('focused-ring')).toHaveCount(FORGE_MARKERS.length);

  await app.button('Back').tap();
  await expect(app.button('Open on full map')).toBeInViewport();
});

test('the mini-map ignores the Map’s filters and leaves its camera alone', async ({
  app,
  page,
}) => {
  await app.goTo('Map');
  await app.checkbox('Bosses').tap();
  await expect(app.testId('marker-den')).toBeHidden();
  const camera = await cameraOf(page);

  await app.goTo('Quests');
  await app.button('Locate: Drive off the wolf').tap();
  await expect(app.testId('marker-den')).toBeInViewport();
  await expect.poll(async () => (await cameraOf(page, 'mini-map')).zoom).toBeCloseTo(3);
  await app.goTo('Map');
  expect(await cameraOf(page)).toEqual(camera);
});

test('twenty fast taps end right, as no row moves meanwhile', async ({ app, page }) => {
  await expect(app.text('How to visit the forge.')).toBeVisible();
  const spots = await Promise.all(FORGE_STEPS.map((step) => middleOf(app.checkbox(step))));
  await Promise.all([...'01230123012301230012'].map((index) => tap(page, spots[index])));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /Mine iron ore/,
    /Cut firewood/,
  ]);
  await expect(app.text('2/4')).toBeVisible();
});

test('a tick survives a restart straight after the tap', async ({ app }) => {
  await app.checkbox('Visit the forge').tap();
  await app.restart();
  await expect(app.checkbox('Visit the forge')).toBeChecked();
  await expect(app.text(/^How to/)).toHaveText('How to mine iron ore.');
});

test('the mini-map opens on all of the quest’s markers, and stops at zoom 3', async ({
  app,
  page,
}) => {
  const miniMap = app.testId('mini-map');
  await miniMap.evaluate((map) => map.scrollIntoView({ block: 'center' }));
  for (const id of FORGE_MARKERS) {
    await expect(app.testId(`marker-${id}`)).toBeInViewport({ ratio: 0.99 });
  }
  const middle = await middleOf(miniMap);
  const fitted = await cameraOf(page, 'mini-map');

  await doubleTap(page, { x: middle.x - 140, y: middle.y - 100 });
  await expect
    .poll(async () => (await cameraOf(page, 'mini-map')).zoom)
    .toBeCloseTo(fitted.zoom + 1);
  await pinch(page, middle, 30, 300);
  expect((await cameraOf(page, 'mini-map')).zoom).toBeCloseTo(3);
  await doubleTap(page, middle);
  expect((await cameraOf(page, 'mini-map')).zoom).toBeCloseTo(3);
});

test('on a small screen, locating scrolls to the pin and a pin leads back to its row', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.button('Locate: Visit the forge').tap();
  await expect(app.button('Open on full map')).toBeInViewport({ ratio: 1 });
  await expect(app.checkbox('Visit the forge')).not.toBeInViewport();

  await tapPin(page, 'forge', 'mini-map');
  await app.button(/^Step 1 · Hill Forge/).tap();
  await expect(app.checkbox('Visit the forge')).toBeInViewport({ ratio: 1 });
});

test('the mini-maps of quests that were left are freed', async ({ app, page }) => {
  await app.open('/quests');
  await app.radio('Not started').tap();
  const left = await page.evaluateHandle(() => []);
  for (let visit = 0; visit < 6; visit++) {
    await app.button(/Light the Forge/).tap();
    await app.testId('mini-map').getByTestId('world').waitFor();
    await left.evaluate((all) =>
      all.push(new WeakRef(document.querySelector('[data-testid=mini-map] [data-testid=world]'))),
    );
    await app.button('Back').tap();
  }
  // The last ones can still be held by React's spare tree.
  const stillHeld = async () => {
    await page.requestGC();
    return left.evaluate((all) => all.slice(0, 4).filter((map) => map.deref()).length);
  };
  await expect.poll(stillHeld).toBe(0);
});
