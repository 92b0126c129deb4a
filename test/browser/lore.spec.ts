import { world } from '../fixtures/world';
import { expect, test } from './support/app';
import { cameraOf } from './support/touch';

test('acceptance check 9: "Show on map" centres the map on the note’s marker', async ({
  app,
  page,
}) => {
  await app.open();
  await app.goTo('Lore');
  await app.button(/The Smith’s Ledger/).tap();
  await app.button('Show on map').tap();
  await expect
    .poll(() => cameraOf(page))
    .toEqual({ x: expect.closeTo(4700, -1), y: expect.closeTo(5000, -1), zoom: expect.closeTo(4) });
  await expect(app.testId('marker-chest-2')).toBeInViewport();

  await app.button('Back').tap();
  await expect(app.heading('The Smith’s Ledger')).toBeVisible();
});

test('turning the page changes the address, and back returns to the same search', async ({
  app,
  page,
}) => {
  await app.open('/lore');
  await app.field('Search lore').pressSequentially('coal');
  await app.button(/The Smith’s Ledger/).tap();
  await app.button(/Next.*A Walking Song/).tap();
  await expect(page).toHaveURL(/\/note\/song$/);
  await app.button('Back').tap();
  await expect(app.field('Search lore')).toHaveValue('coal');
  await expect(app.testId(/^note-/)).toHaveCount(1);
});

test('a wide table scrolls within a 320-point page, and a foreign picture is not fetched', async ({
  app,
  host,
  page,
}) => {
  const row = (cell: string) => `|${`${cell}|`.repeat(8)}\n`;
  const body = `${row('Ferryman')}${row('-')}${row('11')}\n${'x'.repeat(90)}\n\n![Far](https://example.invalid/a.png)`;
  host.publish({ ...world, loreNotes: [{ id: 'wide', title: 'Wide', body }] });
  const outside: string[] = [];
  await page.route(/example\.invalid/, (route) => {
    outside.push(route.request().url());
    return route.abort();
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/note/wide');

  await expect(app.text(/^x+$/)).toBeInViewport({ ratio: 1 });
  const lastColumn = page.getByRole('columnheader').last();
  await lastColumn.scrollIntoViewIfNeeded();
  await expect(lastColumn).toBeInViewport({ ratio: 0.9 });
  await expect(app.heading('Wide')).toBeInViewport({ ratio: 1 });
  await expect(app.text('Far')).toBeVisible();
  expect(outside).toEqual([]);
});
