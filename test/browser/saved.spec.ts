import { entry, world } from '../fixtures/world';
import { expect, test } from './support/app';
import { openRestored, sampleBackup } from './support/backup';

test('the empty sections fit one screen, and the disclaimer is a tap away', async ({ app }) => {
  await app.open('/saved');
  for (const text of ['No favourites yet', 'No quests in progress', '0 found']) {
    await expect(app.text(text)).toBeInViewport();
  }
  await app.button('About').tap();
  await expect(app.text(/not affiliated with or endorsed by Test Studio/)).toBeInViewport();
});

test('each row leads to its detail, and a region to what it lacks on the Map', async ({
  app,
  page,
}) => {
  await openRestored(app, page);
  for (const [row, address] of [
    [app.testId('favourite-sword'), /\/entry\/sword$/],
    [app.button(/^Light the Forge/), /\/quest\/forge$/],
    [app.testId('craft-plan'), /\/plan$/],
  ] as const) {
    await row.tap();
    await expect(page).toHaveURL(address);
    await app.button('Back').tap();
  }
  await app.button('Resource nodes, 0 of 4 found').tap();
  await expect(app.button('Elsewhere, 0 of 1 found')).toBeVisible();
  await app.button('Northwood, 0 of 2 found').tap();
  await expect(page).toHaveURL(/\/map\?missing=nodes&region=Northwood$/);
});

test('thousands of favourites mount only a screenful', async ({ app, host, page }) => {
  const entries = Array.from({ length: 3000 }, (_, index) => entry(`e${index}`, `Relic ${index}`));
  host.publish({ ...world, entries: [...world.entries, ...entries] });
  const favourites = entries.map(({ id }, index) => ({
    entryId: id,
    addedAt: new Date(index).toISOString(),
  }));
  await openRestored(app, page, { ...sampleBackup, favourites });
  await expect(app.testId(/^favourite-/)).toHaveCount(6);
  await app.button('Show all 3,000').tap();
  await expect(app.testId('entry-e2992')).toBeVisible();
  expect(await app.testId(/^entry-/).count()).toBeLessThan(200);
  await app.testId('entry-e2992').tap();
  await expect(page).toHaveURL(/\/entry\/e2992$/);
  await expect(app.sheet('Favourites')).toBeHidden();
});

test('a playthrough is added, renamed, switched, deleted and brought back', async ({
  app,
  page,
}) => {
  await openRestored(app, page, {
    ...sampleBackup,
    playthroughs: sampleBackup.playthroughs.slice(1),
  });
  await expect(app.text('2 found')).toBeVisible();
  await expect(app.button(/^Playthrough:/)).toBeHidden();
  await app.button(/^Playthroughs/).tap();
  await app.button('New playthrough').tap();
  await app.button('Start playthrough').tap();
  await expect(app.text('Give it a name.')).toBeVisible();
  await app.field('Name').fill('Second');
  await app.button('Start playthrough').tap();
  await expect(app.text('0 found')).toBeVisible();

  await app.button('Playthrough: Second').tap();
  await app.button('Edit Hard mode').tap();
  await expect(app.sheet('Playthroughs')).toBeHidden();
  await app.field('Name').fill('Winter');
  await app.button('Close').tap();
  await expect(app.heading('Discard this name?')).toBeVisible();
  await app.button('Cancel').tap();
  await app.button('Save').tap();
  await app.radio(/^Winter/).tap();
  await expect(app.text('2 found')).toBeVisible();

  await app.button('Playthrough: Winter').tap();
  await app.button('Edit Winter').tap();
  await app.button('Delete playthrough').tap();
  await app.button('Delete').tap();
  await expect(app.text('0 found')).toBeVisible();
  await expect(app.button(/^Playthrough:/)).toBeHidden();
  await app.button('Undo').tap();
  await app.restart();
  await expect(app.button('Playthrough: Winter')).toBeVisible();
  await expect(app.text('2 found')).toBeVisible();
});
