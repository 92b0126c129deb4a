import { FORGE_STEPS, manyQuests } from '../fixtures/stories';
import { expect, test, type App } from './support/app';
import { doubleTap, drag, fling, middleOf, tap } from './support/touch';

async function tickInDetail(app: App, steps: string[]) {
  await app.button(/Light the Forge/).tap();
  for (const step of steps) await app.checkbox(step).tap();
  await app.button('Back').tap();
}

test('acceptance check 7: two ticks of four are In progress, and the rest move it to Completed', async ({
  app,
}) => {
  await app.open('/quests');
  const card = app.testId('quest-forge');
  await tickInDetail(app, FORGE_STEPS.slice(0, 2));
  await app.radio('In progress').tap();
  await expect(card).toContainText(/In progress.*2\/4/);

  await tickInDetail(app, FORGE_STEPS.slice(2));
  await expect(app.text('Nothing under way')).toBeVisible();
  await app.radio('Completed').tap();
  await expect(card).toContainText(/Completed.*4\/4/);
  await expect(app.testId(/^quest-/)).toHaveCount(1);
});

test('a card is ticked to its end on one spot, and nothing moves', async ({ app, page }) => {
  await app.open('/quests');
  await tickInDetail(app, FORGE_STEPS.slice(0, 2));
  await app.radio('In progress').tap();
  const card = app.testId('quest-forge');
  const place = await card.boundingBox();
  const spot = await middleOf(app.checkbox('Cut firewood'));

  await doubleTap(page, spot);
  await expect(app.checkbox('Cut firewood')).not.toBeChecked();
  await expect(card).toContainText('2/4');

  await tap(page, spot);
  await expect(app.checkbox('Drive off the wolf')).toBeVisible();
  await tap(page, spot);
  await expect(card).toContainText(/Completed.*4\/4/);
  expect(await card.boundingBox()).toEqual(place);

  await expect(app.text('Quest complete!')).toBeVisible();
  await tap(page, await middleOf(page.getByTestId('confetti')));
  await expect(card).toContainText('3/4');
  await expect(app.text('Quest complete!')).toBeHidden();
});

test('the segments fit a 320-point screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/quests');
  for (const name of ['All', 'In progress', 'Completed', 'Not started']) {
    const label = app.radio(name).getByText(name);
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    await expect(app.radio(name)).toBeInViewport({ ratio: 1 });
  }
});

test('1,000 quests scroll without blanks, and a recycled card brings nothing along', async ({
  app,
  host,
  page,
}) => {
  host.publish(manyQuests(1000));
  await app.open('/quests');
  await app.testId('quest-q0').getByRole('button', { name: 'Checklist' }).tap();
  await app.checkbox('Begin Errand 0').tap();

  const frames = await page.evaluateHandle(() => {
    const counts = { all: 0, blank: 0 };
    const onCard = (y: number) =>
      document.elementFromPoint(100, y)?.closest('[data-testid^=quest-]');
    requestAnimationFrame(function look() {
      counts.all++;
      if (![300, 500, 700].every((y) => onCard(y) || onCard(y + 20))) counts.blank++;
      requestAnimationFrame(look);
    });
    return counts;
  });
  while (await app.testId('quest-q0').count())
    await fling(page, { x: 200, y: 700 }, { x: 200, y: 400 });
  for (let swipe = 0; swipe < 6; swipe++) await fling(page, { x: 200, y: 700 }, { x: 200, y: 400 });
  await drag(page, { x: 200, y: 500 }, { x: 200, y: 400 });
  const { all, blank } = await frames.jsonValue();
  expect(all).toBeGreaterThan(10);
  expect(blank).toBe(0);
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await app.radio('In progress').tap();
  await expect(app.checkbox('Begin Errand 0')).toBeInViewport();
  await expect(app.checkbox('Begin Errand 0')).toBeChecked();
});

test('back from a quest returns to the same place in a long list', async ({ app, host, page }) => {
  host.publish(manyQuests(100));
  await app.open('/quests');
  await app.radio('Not started').tap();
  for (let swipe = 0; swipe < 3; swipe++) await drag(page, { x: 200, y: 700 }, { x: 200, y: 200 });
  const place = await app.testId('quest-q15').boundingBox();

  await app.button(/^Errand 15/).tap();
  await app.checkbox('Begin Errand 15').tap();
  await app.button('Back').tap();
  await expect(app.testId('quest-q15')).toBeHidden();
  await expect.poll(() => app.testId('quest-q16').boundingBox()).toEqual(place);
});
