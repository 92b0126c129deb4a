import { formatDate } from '@/lib/format';

import { marker, world } from '../fixtures/world';
import { expect, test } from './support/app';
import { cameraOf, drag, middleOf, tap, tapPin } from './support/touch';

const AT_THE_VEIN = '/map?x=4096&y=4096&z=2.5';

test('acceptance check 5: "Open entry" opens the Entry detail, and back finds the map as it was', async ({
  app,
  page,
}) => {
  await app.open(AT_THE_VEIN);
  await tapPin(page, 'vein-1');
  await app.button('Open entry').tap({ trial: true });
  const before = await cameraOf(page);
  await app.button('Open entry').tap();
  await expect(app.heading('Iron Ore')).toBeVisible();
  await expect(page).toHaveURL(/\/entry\/iron-ore$/);
  await expect(app.sheet('Iron Vein')).toBeHidden();

  await app.button('Back').tap();
  await expect(app.sheet('Iron Vein')).toBeInViewport({ ratio: 0.99 });
  expect(await cameraOf(page)).toEqual(before);
});

test('acceptance check 4: a found marker stays hidden after a restart, and Saved counts it', async ({
  app,
  page,
}) => {
  await app.open(AT_THE_VEIN);
  await tapPin(page, 'chest-1');
  await app.checkbox('Found').tap();
  await expect(app.text(formatDate(Date.now()))).toBeVisible();
  await app.checkbox('Hide found').tap();
  await expect(app.checkbox('Found')).toBeChecked();

  await app.restart();
  await expect(app.testId('marker-chest-2')).toBeVisible();
  await expect(app.testId('marker-chest-1')).toBeHidden();
  await app.goTo('Saved');
  await expect(app.button(/^Chests/)).toContainText('1 of 2');
});

test('the sheet tells all that is known of a marker, and swaps for another in place', async ({
  app,
  page,
}) => {
  await app.open('/map?x=4400&y=5200&z=2.5');
  await tapPin(page, 'chest-2');
  const sheet = app.sheet('Sunken Chest');
  for (const fact of [
    'Chests',
    'Southmere',
    '4,700 · 5,000',
    'Where Sunken Chest lies.',
    'Lost Luggage',
    'The Smith’s Ledger',
  ]) {
    await expect(sheet).toContainText(fact);
  }
  await expect(app.button('Open entry')).toBeHidden();

  await tapPin(page, 'vein-1');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(app.sheet('Iron Vein')).toContainText('used in 1 recipe');
  await tap(page, { x: 30, y: 200 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the camera moves only when the sheet would cover the pin', async ({ app, page }) => {
  await app.open(AT_THE_VEIN);
  const before = await cameraOf(page);
  await tapPin(page, 'chest-1');
  await app.button('Close').tap();
  expect(await cameraOf(page)).toEqual(before);

  await tapPin(page, 'chest-2');
  await app.button('Close').tap({ trial: true });
  expect((await cameraOf(page)).x).toBeCloseTo(before.x);
  const gap =
    (await app.sheet('Sunken Chest').boundingBox()).y -
    (await middleOf(app.testId('marker-chest-2'))).y;
  expect(gap).toBeGreaterThan(20);
  expect(gap).toBeLessThan(70);
});

test('a long description scrolls under buttons that stay in view, and a pull closes the sheet', async ({
  app,
  page,
  host,
}) => {
  const description = `${'Past the bend. '.repeat(150)}The end.`;
  host.publish({
    ...world,
    markers: [marker('m', 'Wordy', 4096, 4096, { description, entryId: 'log' })],
  });
  await app.open(AT_THE_VEIN);
  await tapPin(page, 'm');
  await expect(app.button('Open entry')).toBeInViewport({ ratio: 1 });
  await app.button('Close').tap({ trial: true });
  const top = async () => (await app.text(description).boundingBox()).y;
  const before = await top();
  await drag(page, { x: 200, y: 700 }, { x: 200, y: 480 });
  expect(await top()).toBeLessThan(before - 100);

  const grip = await middleOf(app.heading('Wordy'));
  await drag(page, grip, { x: grip.x, y: 830 });
  await expect(app.sheet('Wordy')).toBeHidden();
});

test('"Next nearest" walks outward and stops at the last', async ({ app, page }) => {
  await app.open(AT_THE_VEIN);
  await tapPin(page, 'vein-1');
  await app.button('Next nearest').tap();
  await expect(app.sheet('Iron Vein')).toContainText('4,900 · 3,700');
  await app.button('Next nearest').tap();
  await expect(app.sheet('Iron Vein')).toContainText('7,000 · 6,500');
  await expect(app.testId('marker-vein-3')).toBeInViewport();
  await expect(app.button('Next nearest')).toBeDisabled();
});

test('pins on one spot are listed, each with its Found toggle', async ({ app, page, host }) => {
  host.publish({
    ...world,
    markers: ['Coin', 'Ring'].map((name) => marker(name, name, 4096, 4096)),
  });
  await app.open(AT_THE_VEIN);
  await tap(page, await middleOf(app.testId('cluster')));
  await app.testId('stacked-Ring').getByRole('checkbox').tap();
  await app.button(/^Ring/).tap();
  await expect(app.sheet('Ring').getByRole('checkbox')).toBeChecked();
  await app.sheet('Ring').getByRole('button', { name: 'Close' }).tap();
  await expect(app.testId('stacked-Coin').getByRole('checkbox')).not.toBeChecked();
});

test('a private note is kept as it is typed', async ({ app, page }) => {
  await app.open(AT_THE_VEIN);
  await tapPin(page, 'forge');
  await expect(app.sheet('Hill Forge').getByRole('checkbox')).toHaveCount(0);
  await app.button('Add a note').tap();
  await expect(app.field('My note')).toBeFocused();
  await page.keyboard.type('<b>Bring</b> coal');
  await app.restart();
  await tapPin(page, 'forge');
  await expect(app.field('My note')).toHaveValue('<b>Bring</b> coal');
});

test('a tap on a focused pin opens it, and not a pin that it covers', async ({
  app,
  page,
  host,
}) => {
  host.publish({
    ...world,
    markers: [marker('top', 'Sought', 4096, 4096), marker('under', 'Covered', 4096, 4112)],
  });
  await app.open('/map?focus=top');
  const { x, y } = await middleOf(app.testId('marker-top'));
  await tap(page, { x, y: y + 4 });
  await expect(app.sheet('Sought')).toBeVisible();
});
