import { readFile } from 'node:fs/promises';

import { expect, test } from './support/app';
import { chooseFile, openRestored, sampleBackup } from './support/backup';

const stored = (page) => page.evaluate(() => ({ ...localStorage }));

test('a backup downloads as it was imported', async ({ app, page }) => {
  await openRestored(app, page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.button(/^Export backup/).tap(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^wildmark-backup-.*\.json$/);
  const backup = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(backup).toEqual({ ...sampleBackup, exportedAt: expect.any(String) });
});

test('a re-saved backup merges or replaces, with Undo', async ({ app, page }) => {
  await openRestored(app, page);
  const found = [{ markerId: 'grove', foundAt: sampleBackup.exportedAt }];
  const other = { ...sampleBackup, playthroughs: [{ ...sampleBackup.playthroughs[1], found }] };
  const resaved = `\uFEFF${JSON.stringify(other, null, '\t').replaceAll('\n', '\r\n')}`;
  for (const [way, outcome] of [
    ['Merge', '3 found'],
    ['Replace', '1 found'],
  ]) {
    await chooseFile(app, page, resaved);
    await expect(app.sheet('Import this backup?')).toContainText('1 found mark');
    await app.button(way).tap();
    await expect(app.text(outcome)).toBeVisible();
    await app.button('Undo').tap();
    await app.restart();
    await expect(app.text('2 found')).toBeVisible();
  }
});

test('a damaged backup, or one that the browser has no room for, changes nothing', async ({
  app,
  page,
}) => {
  await openRestored(app, page);
  const before = await stored(page);
  await chooseFile(app, page, JSON.stringify(sampleBackup).slice(0, -20));
  await expect(app.sheet('Nothing was imported')).toContainText('cut short or damaged');
  await app.button('OK').tap();

  const favourites = Array.from({ length: 6000 }, (_, index) => ({
    entryId: String(index).padEnd(1000, '-'),
    addedAt: sampleBackup.exportedAt,
  }));
  await chooseFile(app, page, JSON.stringify({ ...sampleBackup, favourites }));
  await app.button('Replace').tap();
  await expect(app.sheet('Nothing was imported')).toContainText('not enough room');
  expect(await stored(page)).toEqual(before);
});

test("two tabs show and keep each other's changes", async ({ app, page, context }) => {
  await app.open('/saved');
  const other = await context.newPage();
  await other.goto(page.url());
  await other.getByRole('radio', { name: 'Dark' }).tap();
  await expect(app.radio('Dark')).toBeChecked();
  await app.radio('Rune').tap();
  await expect(other.getByRole('radio', { name: 'Rune' })).toBeChecked();
  await app.restart();
  await expect(app.radio('Dark')).toBeChecked();
  await expect(app.radio('Rune')).toBeChecked();

  await chooseFile(app, page, JSON.stringify(sampleBackup));
  await app.button('Import').tap();
  await expect(other.getByText('2 found', { exact: true })).toBeVisible();
  await expect(other.getByTestId('favourite-sword')).toBeVisible();
});

test('full storage is shown, and the change is saved once there is room', async ({ app, page }) => {
  await app.open('/saved');
  await page.evaluate(() => {
    for (let size = 2 ** 23, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`f${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.radio('Moss').tap();
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await page.evaluate(() => localStorage.clear());
  await expect(page.getByRole('alert')).toBeHidden();
  await app.restart();
  await expect(app.radio('Moss')).toBeChecked();
});
