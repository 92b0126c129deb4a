import { storage, SYSTEMS } from '@/test/fakes/recordStorage';
import { idle, ids, launch, leftovers, quit, relaunch } from '@/test/support/records';

import { toggleFavourite } from '../favourites';
import { resetFound, setFound, toggleFound } from '../found';
import { setObjectives } from '../objectives';
import { setMarkerNote } from '../pins';
import { addPlaythrough, deletePlaythrough } from '../playthroughs';

jest.mock('@react-native-async-storage/async-storage', () => require('@/test/fakes/recordStorage'));

afterEach(quit);

const CHANGES = {
  'one tick': () => toggleFound('chest'),
  'a long note cut short': () => setMarkerNote('den', 'Short now.'),
  'a short note made long': () => setMarkerNote('cave', 'Long now. '.repeat(150)),
  'marks in 40 buckets': () => setFound(ids(40, 'more'), true),
  'a reset of found marks': resetFound,
  'a new playthrough': () => addPlaythrough('Second'),
  'a deleted playthrough': () => deletePlaythrough('first'),
};

async function playedAWhile(system) {
  await quit();
  storage.reset(system);
  const app = await launch();
  app.dispatch(setFound(ids(6), true));
  app.dispatch(setObjectives('forge', ['one', 'two'], true));
  app.dispatch(setMarkerNote('den', 'A long note. '.repeat(100)));
  app.dispatch(setMarkerNote('cave', 'A short note.'));
  return relaunch();
}

/** Makes the change once for each step that saving it takes, with a fault at that step. */
async function atEveryStep(system, change, fault, check) {
  for (let step = 0; ; step++) {
    const app = await playedAWhile(system);
    const before = app.records();
    fault(step);
    const undo = app.dispatch(change());
    await idle();
    const untouched = !storage.crashed && storage.steps <= step;
    await check({ app, before, after: app.records(), undo, untouched });
    if (untouched) return expect(step).toBeGreaterThan(0);
  }
}

describe.each(SYSTEMS)('on %s', (system) => {
  describe.each(Object.entries(CHANGES))('%s', (_, change) => {
    const crash = (step) => (storage.crashAt = step);

    it('is whole or absent after a crash at any step', () =>
      atEveryStep(system, change, crash, async ({ before, after, untouched }) => {
        const app = await relaunch();
        expect(untouched ? [after] : [before, after]).toContainEqual(app.records());
        expect(app.health()).toEqual({ damaged: false });
        expect(leftovers()).toEqual([]);

        app.dispatch(toggleFavourite('sword'));
        expect((await relaunch()).records()).toEqual(app.records());
      }));

    it('is saved on the next try after any step is refused', () =>
      atEveryStep(
        system,
        change,
        (step) => (storage.refusesStep = (number) => number === step),
        async ({ app, after }) => {
          expect(await app.flush()).toBe(true);
          expect((await relaunch()).records()).toEqual(after);
        },
      ));

    it('can be undone while storage refuses everything from any step on', () =>
      atEveryStep(
        system,
        change,
        (step) => (storage.refusesStep = (number) => number >= step),
        async ({ app, before, undo }) => {
          undo();
          await idle();
          storage.refusesStep = () => false;
          expect(await app.flush()).toBe(true);
          expect((await relaunch()).records()).toEqual(before);
        },
      ));
  });

  it('stays whole when the recovery from a crash crashes too', () =>
    atEveryStep(
      system,
      CHANGES['a deleted playthrough'],
      (step) => (storage.crashAt = step),
      async ({ before, after }) => {
        for (let step = 0; storage.crashed; step++) {
          await quit();
          storage.restart();
          storage.crashAt = step;
          expect([before, after]).toContainEqual((await launch()).records());
        }
        expect(leftovers()).toEqual([]);
      },
    ));

  it('never commits a change that it has no room to finish', async () => {
    const outcomes = new Set();
    for (let room = 0; room < 8000; room += 200) {
      const app = await playedAWhile(system);
      const before = app.records();
      storage.capacity = storage.size() + room;
      app.dispatch(setFound(ids(40, 'more'), true));
      const saved = await app.flush();
      outcomes.add(saved);
      expect(leftovers()).toEqual([]);
      expect((await relaunch()).records()).toEqual(saved ? app.records() : before);
    }
    expect(outcomes.size).toBe(2);
  });
});
