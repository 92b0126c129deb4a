import { expect, test } from './support/app';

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
