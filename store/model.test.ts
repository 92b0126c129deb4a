import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';

import { storage, SYSTEMS } from '@/test/fakes/recordStorage';
import { catalogOf, entry, marker } from '@/test/fixtures/world';
import { idle, launch, quit, relaunch } from '@/test/support/records';

import { readBackup } from './backup/read';
import { restoreBackup } from './backup/restore';
import { writeBackup } from './backup/write';
import { selectFavouriteIds, toggleFavourite } from './favourites';
import { resetFound, selectFoundAt, toggleFound } from './found';
import { selectDoneObjectives, toggleObjective } from './objectives';
import { selectMarkerNote, setMarkerNote } from './pins';
import { addPlaythrough, deletePlaythrough, switchPlaythrough } from './playthroughs';
import { selectGoneCount } from './present';
import { selectActivePlaythrough, selectPlaythroughs } from './select';
import { selectFoundByCategory } from './tally';

jest.mock('@react-native-async-storage/async-storage', () => require('@/test/fakes/recordStorage'));

const IDS = ['a', 'b', 'c,d', '__proto__', 'constructor', 'a/b', 'ö 1', '"'];

const contentWith = (ids) =>
  catalogOf({
    markers: ids.map((id) => marker(id, id, 0, 0)),
    entries: ids.map((id) => entry(id, id)),
    objectives: ids.map((id) => ({ id, questId: 'forge', order: 0, text: id, markerIds: [] })),
  });

const blank = () => ({ found: new Map(), ticks: new Map(), notes: new Map() });
const toggle = (marks, id) => marks.delete(id) || marks.set(id, true);
const fillGaps = (own, other) => new Map([...other, ...own]);
const played = ({ model }) => model.playthroughs.get(model.active);

/** Each step acts on the real store, and on a model made of plain maps. */
const STEPS = {
  find(run, { id }) {
    run.app.dispatch(toggleFound(id));
    toggle(played(run).found, id);
  },
  tick(run, { id }) {
    run.app.dispatch(toggleObjective('forge', id));
    toggle(played(run).ticks, id);
  },
  star(run, { id }) {
    run.app.dispatch(toggleFavourite(id));
    toggle(run.model.favourites, id);
  },
  note(run, { id, text }) {
    run.app.dispatch(setMarkerNote(id, `Note: ${text}`));
    played(run).notes.set(id, `Note: ${text}`);
  },
  reset(run) {
    run.app.dispatch(resetFound());
    played(run).found.clear();
  },
  slipAndUndo(run) {
    run.app.dispatch(deletePlaythrough(run.model.active))();
  },
  addPlaythrough({ app, model }) {
    app.dispatch(addPlaythrough('Another'));
    model.active = app.select(selectActivePlaythrough).id;
    model.playthroughs.set(model.active, blank());
  },
  switchPlaythrough({ app, model }, { number }) {
    model.active = [...model.playthroughs.keys()][number % model.playthroughs.size];
    app.dispatch(switchPlaythrough(model.active));
  },
  deletePlaythrough({ app, model }) {
    if (model.playthroughs.size === 1) return;
    app.dispatch(deletePlaythrough(model.active));
    model.playthroughs.delete(model.active);
    model.active = app.select(selectPlaythroughs)[0].id;
  },
  update(run, { ids }) {
    run.catalog = contentWith(ids);
  },
  wait: idle,
  storageFalters(_, { number }) {
    storage.refusesStep = (step) => step % (number + 2) === 0;
  },
  async restart(run) {
    storage.refusesStep = () => false;
    await run.app.flush();
    run.app = await relaunch();
  },
  async export(run) {
    const { text } = await run.app.dispatch(writeBackup());
    const { backup } = await readBackup({ size: text.length, text: async () => text });
    run.file = { backup, model: cloneDeep(run.model) };
  },
  async replace(run) {
    const { undo } = await run.app.dispatch(restoreBackup(run.file.backup, 'replace'));
    if (undo) run.model = cloneDeep(run.file.model);
  },
  async merge({ app, model, file }) {
    if (!(await app.dispatch(restoreBackup(file.backup, 'merge'))).undo) return;
    model.favourites = fillGaps(model.favourites, file.model.favourites);
    for (const [id, theirs] of file.model.playthroughs) {
      const own = model.playthroughs.get(id) ?? blank();
      for (const table of Object.keys(own)) own[table] = fillGaps(own[table], theirs[table]);
      model.playthroughs.set(id, own);
    }
  },
};

function compare(run) {
  const { app, model, catalog } = run;
  const { found, ticks, notes } = played(run);
  const listed = app.select(selectPlaythroughs).map(({ id }) => id);
  expect(new Set(listed)).toEqual(new Set(model.playthroughs.keys()));
  expect(app.select(selectActivePlaythrough).id).toBe(model.active);
  expect(app.select(selectFavouriteIds)).toEqual(new Set(model.favourites.keys()));
  expect(app.select(selectDoneObjectives, 'forge')).toEqual(new Set(ticks.keys()));
  expect(new Set(IDS.filter((id) => app.select(selectFoundAt, id)))).toEqual(new Set(found.keys()));
  expect(IDS.map((id) => app.select(selectMarkerNote, id))).toEqual(
    IDS.map((id) => notes.get(id) ?? ''),
  );

  const gone = (marks) => [...marks.keys()].filter((id) => !catalog.marker(id)).length;
  expect(app.select(selectGoneCount, catalog)).toBe(
    gone(found) + gone(ticks) + gone(model.favourites),
  );
  expect(app.select(selectFoundByCategory, catalog).get('chests') ?? 0).toBe(
    found.size - gone(found),
  );
}

const anyStep = fc.record({
  name: fc.oneof(fc.constantFrom('find', 'tick', 'star'), fc.constantFrom(...Object.keys(STEPS))),
  id: fc.constantFrom(...IDS),
  ids: fc.subarray(IDS),
  text: fc.string({ unit: 'binary' }),
  number: fc.nat(8),
});

it('loses nothing over random taps, updates, failed writes, restarts and backups', async () => {
  const steps = fc.array(anyStep, { minLength: 20, maxLength: 90, size: 'max' });
  const property = fc.asyncProperty(fc.constantFrom(...SYSTEMS), steps, async (system, chosen) => {
    storage.reset(system);
    const model = {
      active: 'first',
      favourites: new Map(),
      playthroughs: new Map([['first', blank()]]),
    };
    const run = { app: await launch(), model, catalog: contentWith(IDS) };
    for (const step of [{ name: 'export' }, ...chosen, { name: 'restart' }]) {
      await STEPS[step.name](run, step);
      compare(run);
    }
    for (let number = 0; number < run.model.playthroughs.size; number++) {
      STEPS.switchPlaythrough(run, { number });
      compare(run);
    }
  });
  await fc.assert(property.afterEach(quit), { seed: 20270107, numRuns: 60 });
});
