import { entry, world } from '../fixtures/world';
import { expect, test } from './support/app';
import { cameraOf } from './support/touch';

const LINKS = [
  ['/database', 'Database', 'Database'],
  ['/entry/plank', 'Database', 'Plank'],
  ['/quests', 'Quests', 'Quests'],
  ['/quest/forge', 'Quests', 'Light the Forge'],
  ['/lore', 'Lore', 'Lore'],
  ['/note/song', 'Lore', 'A Walking Song'],
  ['/saved', 'Saved', 'Saved'],
  ['/plan', 'Saved', 'Craft plan'],
];

test('every link opens its screen in its own tab', async ({ app }) => {
  for (const [path, tab, heading] of LINKS) {
    await app.open(path);
    await expect(app.heading(heading)).toBeVisible();
    await expect(app.tab(tab)).toHaveAttribute('aria-selected', 'true');
  }
});

test('a link to a view is followed on a first launch', async ({ app, page }) => {
  await app.open('/map?x=3000&y=5000&z=3');
  expect(await cameraOf(page)).toEqual({
    x: expect.closeTo(3000, 0),
    y: expect.closeTo(5000, 0),
    zoom: expect.closeTo(3),
  });
});

test('odd ids work in links, and back leads to the tab', async ({ app, host }) => {
  const ids = ['constructor', '__proto__', 'a/b', 'ö 1', '50%?'];
  host.publish({ ...world, entries: ids.map((id) => entry(id, `Named ${id}`)) });
  for (const id of ids) {
    await app.open(`/entry/${encodeURIComponent(id)}`);
    await app.restart();
    await expect(app.heading(`Named ${id}`)).toBeVisible();
  }
  await app.button('Back').tap();
  await expect(app.heading('Database')).toBeVisible();
});

test('an unknown id gets a screen with a way back', async ({ app }) => {
  for (const [kind, tab] of Object.entries({ entry: 'Database', quest: 'Quests', note: 'Lore' })) {
    await app.open(`/${kind}/constructor`);
    await expect(app.text(`This ${kind} is not in the game data`)).toBeVisible();
    await app.button('Return').tap();
    await expect(app.heading(tab)).toBeVisible();
  }
});
