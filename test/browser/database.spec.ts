import { timberland } from '../fixtures/crafting';
import { entry, world } from '../fixtures/world';
import { expect, test, type App } from './support/app';

/** From top to bottom, as the list reuses its rows in any order. */
const listed = (app: App) =>
  app
    .testId(/^entry-/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid.replace('entry-', '')),
    );

const expectListed = (app: App, ...ids: string[]) => expect.poll(() => listed(app)).toEqual(ids);

test('acceptance check 11: "ir" lists names that start with it first, and "zzqq" nothing', async ({
  app,
}) => {
  await app.open('/database');
  await app.field(/^Search/).pressSequentially('i');
  await expect(app.text(/^Keep typing/)).toBeVisible();
  await app.field(/^Search/).pressSequentially('r');
  await expectListed(app, 'iron-bar', 'iron-ore', 'sword', 'wolf');
  await expect(app.testId('entry-wolf').getByText('ir', { exact: true })).toBeVisible();
  await app.field(/^Search/).fill('zzqq');
  await expect(app.text("No matches for 'zzqq'.")).toBeVisible();
});

test('filters widen within a facet, narrow across facets, and clear in one tap', async ({
  app,
}) => {
  await app.open('/database');
  await app.button('Weapons, 2 entries').tap();
  await expectListed(app, 'sword', 'shield');
  await app.button('Category: Weapons').tap();
  await app.checkbox('Creatures').tap();
  await app.button('Done').tap();
  await expect(app.text('3 results')).toBeVisible();
  await app.button('Tier').tap();
  await app.checkbox('Tier 2 · Sturdy').tap();
  await app.button('Done').last().tap();
  await expectListed(app, 'wolf', 'sword');

  await app.testId('entry-wolf').tap();
  await app.checkbox('Favourite').tap();
  await app.button('Back').tap();
  await app.checkbox('Favourites only').tap();
  await expectListed(app, 'wolf');
  await app.checkbox('Craftable').tap();
  await expect(app.text('Nothing fits these filters')).toBeVisible();

  await app.button('Clear').tap();
  await expect(app.button('Resources, 5 entries')).toBeVisible();
  await expect(app.checkbox('Favourites only')).not.toBeChecked();
});

test('matches that the filters hide are one tap away', async ({ app }) => {
  await app.open('/database');
  await app.button(/^Creatures/).tap();
  await app.field(/^Search/).fill('iron');
  await app.button('Show 3 hidden by filters').tap();
  await expectListed(app, 'iron-bar', 'iron-ore', 'sword');
});

test('sorts a linked search by tier, either way, and by a stat that it then shows', async ({
  app,
}) => {
  await app.open('/database?q=ro');
  await expectListed(app, 'shield', 'iron-bar', 'iron-ore', 'sword');
  await app.button('Sort: Best match').tap();
  await app.radio('Tier').tap();
  await expectListed(app, 'sword', 'iron-bar', 'iron-ore', 'shield');
  await app.button('Sort ascending').tap();
  await expectListed(app, 'shield', 'iron-bar', 'iron-ore', 'sword');
  await app.button('Sort: Tier').tap();
  await app.radio('Damage').tap();
  await expectListed(app, 'sword', 'shield', 'iron-bar', 'iron-ore');
  await expect(app.testId('entry-sword')).toContainText('12-18');

  await app.button('Clear text').tap();
  await app.button(/^Creatures/).tap();
  await expect(app.button('Sort: Name')).toBeVisible();
});

test('the back button and the tab both lead from results to the grid', async ({ app, page }) => {
  await app.open('/database');
  for (const leave of [() => page.keyboard.press('Escape'), () => app.goTo('Database')]) {
    await app.button(/^Weapons/).tap();
    await expect(app.button(/^Resources/)).toBeHidden();
    await leave();
    await expect(app.button(/^Resources/)).toBeVisible();
  }
});

test('back retraces the way to the same search and scroll', async ({ app, host, page }) => {
  host.publish(timberland());
  await app.open('/database');
  await app.field(/^Search/).fill('stool');
  await expect(app.text('2,000 results')).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 7000);
  const row = app.testId('entry-stool-1103');
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.tap({ trial: true });
  const place = await row.boundingBox();
  expect((await listed(app)).length).toBeLessThan(40);

  await row.tap();
  await app.testId('ingredient-log').tap();
  await expect(app.heading('Log')).toBeVisible();
  await app.button('Back').tap();
  await expect(app.heading('Stool 1103')).toBeVisible();
  await page.goBack();
  await expect(app.field(/^Search/)).toHaveValue('stool');
  await expect.poll(() => row.boundingBox()).toEqual(place);

  await app.field(/^Search/).fill('stool 2');
  await expect(app.testId('entry-stool-2000')).toBeInViewport();
});

test('a long name does not squeeze the stat beside it', async ({ app, host }) => {
  const name = 'Reinforced Thunderforged Greatsword of the Long Winter Nights';
  host.publish({ ...world, entries: [entry('long', name, { stats: { Damage: '120-180' } })] });
  await app.open('/database?q=sword');
  await app.button(/^Sort:/).tap();
  await app.radio('Damage').tap();
  const cutOff = await app.text('120-180').evaluate((text) => text.scrollWidth - text.clientWidth);
  expect(cutOff).toBe(0);
});
