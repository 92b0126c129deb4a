import { expect, test } from './support/app';
import { longPress, mapAtRest, tap, tapPin } from './support/touch';

test('a pin is dropped, edited, found again, filtered, moved, deleted and brought back', async ({
  app,
  page,
}) => {
  const pin = app.testId(/^marker-pin-/);
  await app.open('/map?x=1000&y=1000&z=5');
  await mapAtRest(page);
  await longPress(page, { x: 195, y: 422 });
  await app.field('Name').fill('Base camp');
  await app.field('Note').fill('Spare axe here');
  await app.radio('Camp').tap();
  await app.radio('Teal').tap();
  await app.button('Done').tap();
  await expect(app.sheet('Base camp')).toContainText('1,000 · 1,000');

  await app.open();
  await app.checkbox('My pins').tap();
  await expect(pin).toHaveCount(0);
  await app.button(/^Filter categories/).tap();
  const category = app.sheet('Categories').getByRole('checkbox', { name: 'My pins' });
  await expect(category).toContainText('1 on the map');
  await category.tap();
  await app.button('Close').tap();

  await app.field('Search the map').fill('base');
  await app.testId('map-results').getByRole('button').tap();
  await expect(app.sheet('Base camp')).toContainText('Spare axe here');
  await app.button('Edit').tap();
  await expect(app.radio('Teal')).toBeChecked();
  await app.button('Done').tap();
  await app.button('Move').tap();
  await mapAtRest(page);
  await tap(page, { x: 295, y: 300 });
  await expect(app.text('Pin moved')).toBeVisible();
  await pin.tap();
  await expect(app.sheet('Base camp')).toContainText('1,200 · ');

  await app.button('Delete pin').tap();
  await expect(pin).toHaveCount(0);
  await app.button('Undo').tap();
  await expect(pin).toHaveAccessibleName('Base camp');
});

test('a pin dropped on a marker leaves both within reach', async ({ app, page }) => {
  await app.open('/map?x=4096&y=4096&z=4');
  await mapAtRest(page);
  await app.button('Drop a pin').tap();
  await app.button('Done').tap();
  await tapPin(page, 'vein-1');
  await expect(app.sheet('Iron Vein')).toBeVisible();
  await tapPin(page, 'vein-1');
  await expect(app.sheet('My pin')).toBeVisible();
});
