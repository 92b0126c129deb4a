import { expect, test } from './support/app';

test('Space ticks a checkbox, and picks a radio button and a tab', async ({ app, page }) => {
  await app.open('/quest/forge');
  const objective = page.getByRole('checkbox').first();
  await objective.press('Space');
  await expect(objective).toBeChecked();
  await expect(objective).not.toHaveCSS('outline-style', 'none');

  await app.tab('Quests').press('Space');
  await app.radio('Completed').press('Space');
  await expect(app.radio('Completed')).toBeChecked();
});

test('a modal sheet takes the focus, keeps it, and hands it back', async ({ app, page }) => {
  await app.open();
  await app.button(/^Filter categories/).press('Enter');
  await expect(app.sheet('Categories')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(app.button('Show all')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button(/^Filter categories/)).toBeFocused();
});

test('a sheet stays on the foot of the screen when the focus moves while it rises', async ({
  app,
  page,
}) => {
  await app.open('/map?focus=vein-1');
  await app.testId('marker-vein-1').press('Enter');
  await page.waitForFunction(() => document.activeElement.role === 'dialog');
  await page.keyboard.press('Tab');
  await expect(app.button('Close')).toBeFocused();
  await app.button('Close').tap({ trial: true });
  const { y, height } = await app.sheet('Iron Vein').boundingBox();
  expect(y + height).toBeCloseTo(page.viewportSize().height, -1);
});

test('a ringed pin gets the focus back from its sheet', async ({ app, page }) => {
  await app.open('/map?focus=chest-1');
  await app.testId('marker-chest-1').press('Enter');
  await expect(app.sheet('Mossy Chest')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.testId('marker-chest-1')).toBeFocused();
});
