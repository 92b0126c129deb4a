import { worldWithScrap } from '../fixtures/crafting';
import { expect, test, type App } from './support/app';

const missing = (app: App, id: string) => app.testId(`plan-${id}`).getByTestId('amount');

test.use({ viewport: { width: 390, height: 1500 } });

test.beforeEach(async ({ app, host }) => {
  host.publish(worldWithScrap);
  await app.open('/entry/sword');
  await app.button('Add to plan').tap();
  await app.testId('ingredient-plank').tap();
  await app.field('Quantity').fill('3');
  await app.button('Add to plan').tap();
  await app.button('3 in your plan').tap();
});

test('pools its items, and shrinks by what is owned, raw or half-made', async ({ app }) => {
  await expect(missing(app, 'log')).toHaveText('6');
  await expect(app.testId('step-iron-bar')).toContainText('1. Iron Bar2 batches of 2 at Furnace');
  await expect(app.testId('leftover-iron-bar').getByTestId('amount')).toHaveText('1');

  await app.field('Iron Bar owned').fill('1');
  await expect(missing(app, 'iron-ore')).toHaveText('3');
  await expect(app.testId('leftover-iron-bar')).toBeHidden();
  await app.field('Plank to make').fill('5');
  await app.field('Log owned').fill('4');
  await expect(missing(app, 'log')).toHaveText('5');

  await app.restart();
  await expect(missing(app, 'iron-ore')).toHaveText('3');
  await expect(missing(app, 'log')).toHaveText('5');
});

test('typing goes on in its field while the rows above it vanish', async ({ app, page }) => {
  await app.field('Iron Sword owned').tap();
  await page.waitForFunction(() => getSelection().toString() === '0');
  await page.keyboard.type('12', { delay: 200 });
  await expect(app.testId('plan-iron-ore')).toBeHidden();
  await expect(app.field('Iron Sword owned')).toHaveValue('12');
});

test('a row can take another recipe, or be gathered instead', async ({ app }) => {
  await app.button(/^1\. Iron Bar/).tap();
  await app.radio(/^Recast/).tap();
  await expect(missing(app, 'scrap')).toHaveText('12');
  await expect(app.text('No known source: Scrap')).toBeVisible();
  await app.radio('Gather instead').tap();
  await expect(missing(app, 'iron-bar')).toHaveText('3');
  await expect(app.testId('plan-scrap')).toBeHidden();
  await app.checkbox('Have all').tap();
  await expect(missing(app, 'iron-bar')).toHaveText('0');
});

test('a craft turns its ingredients into its product, and can be undone', async ({ app }) => {
  await expect(app.button('Mark as crafted')).toBeHidden();
  await app.field('Iron Ore owned').fill('7');
  await app.button('Mark as crafted').tap();
  await expect(app.field('Iron Bar owned')).toHaveValue('4');
  await app.button('Undo').tap();
  await expect(app.field('Iron Ore owned')).toHaveValue('7');
  await app.button('Mark as crafted').tap();
  await app.field('Iron Sword to make').fill('2');
  await expect(app.field('Iron Ore owned')).toHaveValue('1');
});

test('removing an item and clearing the plan can be undone', async ({ app }) => {
  await app.field('Log owned').fill('2');
  await app.button('Remove Iron Sword').tap();
  await expect(app.testId('plan-iron-ore')).toBeHidden();
  await app.button('Undo').tap();
  await expect(missing(app, 'iron-ore')).toHaveText('6');

  await app.button('Clear plan').tap();
  await app.button('Undo').tap();
  await expect(missing(app, 'log')).toHaveText('4');

  await app.button('Clear plan').tap();
  await app.button('Browse the Database').tap();
  await expect(app.heading('Database')).toBeVisible();
});
