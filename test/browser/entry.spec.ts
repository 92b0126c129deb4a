import { chain, lattice, recipeBook, timberland, worldWithScrap } from '../fixtures/crafting';
import { recipe, world } from '../fixtures/world';
import { expect, test, type App } from './support/app';
import { middleOf, touch } from './support/touch';

const total = (app: App, id: string) => app.testId(`rollup-${id}`).getByTestId('amount');

test('acceptance check 6: three shields roll up to 9 logs', async ({ app }) => {
  await app.open('/entry/shield');
  await app.button('Increase').tap();
  await app.button('Increase').tap();
  await expect(total(app, 'log')).toHaveText('9');
  await app.button('How it adds up').tap();
  await expect(app.testId('branch-plank')).toContainText('6 × Plank3 batches of 2 · Sawbench');
  await expect(app.testId('branch-log')).toContainText('9 × Log');
});

test('a typed quantity settles on a whole number from 1 to 999', async ({ app }) => {
  await app.open('/entry/shield');
  for (const [typed, settled] of [
    ['1000', 999],
    ['', 1],
    ['2.5', 3],
    ['0', 1],
    ['40', 40],
    ['x', 1],
  ] as const) {
    await app.field('Quantity').fill(typed);
    await app.field('Quantity').blur();
    await expect(app.field('Quantity')).toHaveValue(String(settled));
    await expect(total(app, 'log')).toHaveText((settled * 3).toLocaleString('en'));
  }
});

test('a held button counts on until it is let go', async ({ app, page }) => {
  await app.open('/entry/shield');
  const quantity = async () => Number(await app.field('Quantity').inputValue());
  await touch(page, 'touchStart', [await middleOf(app.button('Increase'))]);
  await expect.poll(quantity).toBeGreaterThan(8);
  await touch(page, 'touchEnd', []);
  await page.waitForTimeout(300);
  const reached = await quantity();
  await page.waitForTimeout(300);
  expect(await quantity()).toBe(reached);
});

test('a chosen recipe is remembered, also inside other roll-ups', async ({ app, host }) => {
  host.publish(worldWithScrap);
  await app.open('/entry/sword');
  await expect(total(app, 'iron-ore')).toHaveText('6');
  await app.testId('ingredient-iron-bar').tap();
  await app.button('Choose recipe: 1 of 2').tap();
  await app.radio(/^Recast/).tap();
  await app.button('Back').tap();
  await expect(total(app, 'scrap')).toHaveText('12');
  await app.restart();
  await expect(total(app, 'scrap')).toHaveText('12');
  await expect(app.testId('rollup-iron-ore')).toBeHidden();
});

test('station, ingredients, drops and uses all lead on, and back retraces', async ({
  app,
  host,
  page,
}) => {
  host.publish(worldWithScrap);
  await app.open('/entry/sword');
  const way = [
    ['Iron Sword', 'Recipe', 'Wolf Pelt'],
    ['Wolf Pelt', 'Dropped by', 'Dire Wolf'],
    ['Dire Wolf', 'Drops', 'Wolf Pelt'],
    ['Wolf Pelt', 'Used in', 'Iron Sword'],
    ['Iron Sword', 'Recipe', 'Anvil'],
    ['Anvil', 'Made here', 'Iron Sword'],
  ];
  for (const [, card, name] of way) {
    await page.getByRole('group', { name: card }).getByRole('button', { name }).tap();
    await expect(app.heading(name)).toBeVisible();
  }
  for (const [name] of way.reverse()) {
    await app.button('Back').tap();
    await expect(app.heading(name)).toBeVisible();
  }
});

test('the Map shows where to gather, creatures included, and where an entry is found', async ({
  app,
}) => {
  const ring = (id: string) => app.testId(`marker-${id}`).getByTestId('focused-ring');
  await app.open('/entry/sword');
  await app.button('Show where to gather').tap();
  for (const id of ['den', 'vein-3']) await expect(ring(id)).toBeVisible();
  await app.button('Back').tap();

  await app.testId('rollup-iron-ore').tap();
  await expect(app.text('0 of 3 found')).toBeVisible();
  await app.button('Show on map').tap();
  await expect(ring('vein-3')).toBeVisible();
  await expect(ring('den')).toBeHidden();
});

test('loops, great depth, unknown items and huge totals are all said plainly', async ({
  app,
  host,
}) => {
  const book = recipeBook([
    ...chain(12),
    ...lattice({ qty: () => 9 }),
    recipe('seed', 2, { seed: 1, gone: 7 }),
  ]);
  host.publish({ ...world, ...book, entries: book.entries.filter(({ id }) => id !== 'gone') });
  await app.open('/entry/seed');
  await expect(app.text('Recipe loops; totals partial.')).toBeVisible();
  await expect(app.testId('rollup-gone')).toContainText('Unknown item7');
  await app.open('/entry/c0');
  await expect(app.text('Recipe is more than 10 steps deep; totals partial.')).toBeVisible();
  await expect(total(app, 'c10')).toHaveText('1');
  await app.open('/entry/top');
  await expect(total(app, '10a')).toHaveText('≈ 4.68 × 10¹⁷');
  await app.button('How it adds up').tap();
  await app.button('Ingredients of 1a').tap();
  await expect(app.testId(/^branch-/)).toHaveCount(17);
  await app.open('/entry/gone');
  await expect(app.text('This entry is not in the game data')).toBeVisible();
});

test('2,000 uses and 5,000 markers open as a few rows, with the rest in reach', async ({
  app,
  host,
  page,
}) => {
  host.publish(timberland());
  await app.open('/entry/log');
  await expect(app.text('0 of 5,001 found')).toBeVisible();
  await expect(app.button(/^(Plank|Stool|Wood) /)).toHaveCount(10);
  await app.button('Show all 2,001').tap();
  await app.sheet('Used in').getByRole('button', { name: 'Stool 1040' }).tap();
  await expect(app.heading('Stool 1040')).toBeVisible();
  await page.goBack();
  await expect(app.sheet('Used in')).toBeVisible();
});
