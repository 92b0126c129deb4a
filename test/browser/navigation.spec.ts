import { expect, test } from './support/app';
import { cameraOf, tapPin } from './support/touch';

test('each tab has its own address, and the browser goes back through them', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page).toHaveURL(/\/map$/);
  for (const tab of ['Database', 'Quests', 'Lore', 'Saved'] as const) {
    await app.goTo(tab);
    await expect(app.heading(tab)).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/${tab.toLowerCase()}$`));
  }
  await page.goBack();
  await expect(app.tab('Lore')).toHaveAttribute('aria-selected', 'true');
});

test('a Map opened from inside the Map tab leaves the first one as it was', async ({
  app,
  page,
}) => {
  await app.open('/map?x=4096&y=4600&z=3');
  await tapPin(page, 'vein-1');
  const before = await cameraOf(page);
  await app.button('Open entry').tap();
  await app.button(/^Show (all )?on map/).tap();
  await expect(app.testId('focus')).toContainText('Iron Ore');
  await expect(page.getByTestId('map')).toHaveCount(1);

  await app.button('Back').tap();
  await expect(app.heading('Iron Ore')).toBeVisible();
  await app.button('Back').tap();
  await expect(app.sheet('Iron Vein')).toBeVisible();
  await expect(app.testId('focus')).toBeHidden();
  expect(await cameraOf(page)).toEqual(before);
});

test('the Map offers a way back only until the player goes elsewhere', async ({ app, page }) => {
  await app.open('/note/ledger');
  await app.button('Show on map').tap();
  await expect(page).toHaveURL(/\/map\?focus=chest-2$/);
  await page.goBack();
  await app.button('Show on map').tap();
  await expect(app.testId('focus')).toBeVisible();
  await expect(app.button('Back')).toBeVisible();
  await app.goTo('Saved');
  await app.goTo('Map');
  await expect(app.testId('focus')).toBeVisible();
  await expect(app.button('Back')).toBeHidden();
});

test('a tap on the tab in front returns to its first screen', async ({ app }) => {
  await app.open('/entry/sword');
  await app.goTo('Database');
  await expect(app.heading('Database')).toBeVisible();
});

test('a question goes with the screen that asked it', async ({ app, page }) => {
  await app.open('/quests');
  await app.button(/^Light the Forge/).tap();
  await app.button('Complete quest').tap();
  await app.button('Reset quest').tap();
  await expect(app.heading('Reset this quest?')).toBeVisible();
  await page.goBack();
  await expect(app.heading('Reset this quest?')).toBeHidden();
  await expect(app.text('4/4')).toBeVisible();
});
