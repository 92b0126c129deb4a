import type { Page } from '@playwright/test';

import { marker, recipe, world } from '@/test/fixtures/world';

import type { App } from './app';
import { chooseFile, sampleBackup } from './backup';
import { middleOf, tap } from './touch';

export const LONG_NAME = 'The Exceedingly Long Name of a Thing That Nobody Shortened It';

const OUTWARD_NOTE = `# Heading

> A quote with a [link](https://elsewhere.example) and a [plank](/entry/plank).

![Ours](sketch.png) ![Theirs](https://elsewhere.example/pixel.png)
<img src="https://elsewhere.example/pixel.png">

| Ore | Bars |
| --- | ---- |
| 3   | 2    |`;

/** The fixture world, with what it takes to bring out every sheet. */
export const tourWorld = {
  ...world,
  markers: [...world.markers, ...['a', 'b'].map((id) => marker(id, LONG_NAME, 900, 900))],
  recipes: [
    ...world.recipes,
    recipe('sword', 1, { 'iron-bar': 5 }, { id: 'plain', label: 'Cast' }),
  ],
  loreNotes: [...world.loreNotes, { id: 'outward', title: LONG_NAME, body: OUTWARD_NOTE }],
};

/** Goes through every screen, sheet and dialog, naming each one while it shows. */
export async function* tour(app: App, page: Page) {
  async function* peekAt(name: string | RegExp, leave = 'Close') {
    await app.button(name).first().tap();
    await app.button(leave).tap({ trial: true });
    yield `what ${name} opens`;
    await app.button(leave).tap();
    await app.button(leave).waitFor({ state: 'detached' });
  }
  async function* visit(path: string) {
    await app.open(path);
    yield path;
  }

  yield* visit('/map?plan');
  yield* peekAt(/^Iron Ore|^Wolf Pelt|^Log/);
  yield* peekAt(/^Filter categories/);
  yield* peekAt('Map Settings');
  yield* peekAt('Drop a pin');
  await app.field('Search the map').fill('iron');
  yield 'the map’s search';
  yield* visit('/map?x=900&y=900&z=5');
  await tap(page, await middleOf(app.testId('cluster')));
  await app.button('Close').tap({ trial: true });
  yield 'a stack of pins';
  await app
    .button(/^The Exceedingly/)
    .last()
    .tap();
  await app.sheet('2 markers').waitFor({ state: 'detached' });
  yield 'a marker with a long name';

  yield* visit('/database');
  yield* peekAt('Category');
  yield* visit('/database?q=ir');
  yield* peekAt(/^Sort:/);
  yield* visit('/entry/iron-ore');
  yield* visit('/entry/sword');
  yield* peekAt(/^Choose recipe/);
  yield* visit('/plan');
  yield* peekAt(/^Wolf Pelt/);

  yield* visit('/quests');
  yield* visit('/quest/forge');
  yield* peekAt('Reset quest', 'Cancel');
  await app.button('Complete quest').tap();
  yield 'a completed quest';
  yield* visit('/lore');
  yield* visit('/note/outward');

  yield* visit('/found/chests');
  yield* visit('/nowhere');
  yield* visit('/saved');
  yield* peekAt(/^Playthroughs/);
  yield* peekAt(/^Credits/);
  await app.button('Check for content update').tap();
  yield 'About';
  await chooseFile(app, page, JSON.stringify(sampleBackup));
  await app.button('Merge').tap({ trial: true });
  yield 'a backup’s preview';
}
