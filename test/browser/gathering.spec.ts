import { expect, test } from './support/app';

test('from two recipes to the map and back, and all still there after a restart', async ({
  app,
}) => {
  const missing = (id: string) => app.testId(`plan-${id}`).getByTestId('amount');
  for (const id of ['sword', 'shield']) {
    await app.open(`/entry/${id}`);
    await app.button(/^Add.* to plan/).tap();
  }
  await app.goTo('Saved');
  await app.testId('craft-plan').tap();
  await expect(missing('iron-ore')).toHaveText('6');
  await app.field('Iron Ore owned').fill('2');
  await expect(missing('iron-ore')).toHaveText('4');

  await app.button('Gather').tap();
  await expect(app.testId('marker-den').getByTestId('focused-ring')).toBeVisible();
  await expect(app.testId('gather-iron-ore')).toContainText('4 left');
  await app.testId('gather-iron-ore').tap();
  await expect(app.sheet('Iron Vein')).toBeVisible();
  for (let picked = 0; picked < 3; picked++) await app.button('Increase').tap();
  await expect(app.testId('pick-up-iron-ore')).toContainText('1 left');

  await app.restart();
  await expect(app.testId('gather-iron-ore')).toContainText('1 left');
  await app.open('/plan');
  await expect(missing('iron-ore')).toHaveText('1');
  await expect(missing('log')).toHaveText('6');
  await expect(app.field('Iron Ore owned')).toHaveValue('5');
});
