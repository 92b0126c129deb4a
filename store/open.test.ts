import AsyncStorage from '@react-native-async-storage/async-storage';

import { watchOtherTabs } from '@/platform/otherTabs';
import { storage } from '@/test/fakes/recordStorage';
import { idle, ids, launch, quit, relaunch } from '@/test/support/records';

import { selectIsFavourite, toggleFavourite } from './favourites';
import { selectFoundAt, setFound, toggleFound } from './found';
import { selectDoneByQuest } from './objectives';
import { selectPlaythroughs, selectTable } from './select';
import { changeSettings, selectSettings } from './settings';
import { bucketNumber, idsOf } from './table';

jest.mock('@react-native-async-storage/async-storage', () => require('@/test/fakes/recordStorage'));
jest.mock('@/platform/otherTabs', () => ({ watchOtherTabs: jest.fn(() => () => {}) }));

beforeEach(() => {
  storage.reset();
  watchOtherTabs.mockClear();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterEach(quit);

const found = (app) => idsOf(app.select(selectTable, 'found')).sort();
const keyFor = (id) => `records/found@first/${bucketNumber('found', id)}`;
const [a, b, c] = ids(2000).filter((id) => keyFor(id) === keyFor('marker-0'));
const setAside = () =>
  Object.entries(storage.rows()).flatMap(([key, text]) => (/unreadable/.test(key) ? [text] : []));

describe('saving', () => {
  it('writes nothing until something changes', async () => {
    await launch();
    expect(storage.rows()).toEqual({});
  });

  it('keeps the last of many quick taps, without waiting for a timer', async () => {
    const app = await launch();
    for (let tap = 0; tap < 51; tap++) {
      app.dispatch(toggleFound('chest'));
      // Lands the next tap in the middle of this one's write.
      for (let turn = 0; turn < tap % 9; turn++) await null;
    }
    expect(found(await relaunch())).toEqual(['chest']);
    expect(storage.rows()['records/format']).toBe('1');
  });

  it.each(['constructor', '__proto__', 'a/b', 'ö 1', 'a@b', '","#', '\ud83d'])(
    'keeps the id %j',
    async (id) => {
      const app = await launch();
      app.dispatch(toggleFound(id));
      app.dispatch(toggleFavourite(id));
      const again = await relaunch();
      expect(found(again)).toEqual([id]);
      expect(again.select(selectIsFavourite, id)).toBe(true);
    },
  );

  it("holds 50,000 marks within Android's limits, and a tap still writes one small row", async () => {
    (await launch()).dispatch(setFound(ids(50_000, 'resource-node-iron-vein'), true));
    const app = await relaunch();
    expect(found(app)).toHaveLength(50_000);
    expect(storage.size()).toBeLessThan(storage.capacity / 2);

    app.dispatch(toggleFound('first of this launch'));
    await idle();
    Object.assign(storage, { steps: 0, written: 0 });
    app.dispatch(toggleFound('chest'));
    await idle();
    expect(storage.steps).toBe(1);
    expect(storage.written).toBeLessThan(12_000);
  });
});

describe('a failed write', () => {
  it('is reported, and tried again by itself until it works', async () => {
    const app = await launch();
    storage.refusesStep = () => true;
    app.dispatch(toggleFound('chest'));
    await jest.advanceTimersByTimeAsync(120_000);
    expect(app.health().trouble).toBe('notSaved');
    expect(found(app)).toEqual(['chest']);
    expect(storage.steps).toBeLessThan(12);

    storage.refusesStep = () => false;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.health().trouble).toBeUndefined();
    expect(found(await relaunch())).toEqual(['chest']);
  });

  it.each(['android', 'web'])('names full storage as the cause on %s', async (system) => {
    storage.reset(system);
    const app = await launch();
    storage.capacity = 0;
    app.dispatch(toggleFound('chest'));
    await idle();
    expect(app.health().trouble).toBe('storageFull');
  });
});

describe('damaged records', () => {
  it.each([
    ['cut short', `{"#${a}":5,"#${b}":6,"#${c}":17`, [a, b]],
    ['garbled in the middle', `{"#${a}":5,"#${b}\0\0\0,"#${c}":7}`, [a, c]],
    ['of the wrong kind', `{"#${a}":5,"#${b}":"soon","#${c}":null,"__proto__":1}`, [a]],
    ['not an object', '[1,2]', []],
    ['blank', '', []],
  ])('%s: the text is kept, the rest is loaded, the player is told', async (_, text, readable) => {
    storage.reset('android', { [keyFor(a)]: text, [keyFor('chest')]: '{"#chest":9}' });
    const app = await launch();
    expect(found(app)).toEqual(['chest', ...readable].sort());
    expect(app.health()).toEqual({ damaged: true });
    expect(setAside()).toEqual([text]);

    const again = await relaunch();
    expect(again.records()).toEqual(app.records());
    expect(again.health()).toEqual({ damaged: false });
    expect(setAside()).toEqual([text]);
  });

  it('are not replaced while their text cannot be set aside', async () => {
    storage.reset('android', { 'records/format': '1', [keyFor(a)]: 'x'.repeat(500) });
    storage.capacity = storage.size() + 100;
    (await launch()).dispatch(toggleFound(a));
    await idle();
    expect(storage.rows()[keyFor(a)]).toBe('x'.repeat(500));
  });

  it('never reach a screen', async () => {
    storage.reset('android', {
      'records/settings/0': '{"#accent":"plaid","#markerScale":true,"#theme":"dark"}',
      'records/objectives@first/3': '{"#not a pair":5}',
    });
    const app = await launch();
    expect(app.select(selectSettings)).toMatchObject({
      accent: 'ember',
      markerScale: 1,
      theme: 'dark',
    });
    expect(app.select(selectDoneByQuest).size).toBe(0);
  });

  it('leave a playthrough within reach when its name is lost', async () => {
    storage.reset('android', {
      'records/playthroughs/0': '{"#sec',
      [keyFor('chest').replace('first', 'second')]: '{"#chest":9}',
    });
    const app = await launch();
    expect(app.select(selectPlaythroughs)).toMatchObject([{ name: 'Recovered playthrough' }]);
    expect(found(app)).toEqual(['chest']);
  });
});

describe('storage that will not be read', () => {
  it('is reported on iOS, which forgets a row that it fails to read', async () => {
    storage.reset('ios', { [keyFor(a)]: `{"#${a}":5}`, [keyFor('chest')]: '{"#chest":9}' });
    storage.refusesRead = (key) => key === keyFor(a);
    const app = await launch();
    expect(found(app)).toEqual(['chest']);
    expect(app.health()).toEqual({ damaged: true });
  });

  it.each([
    ['at all', () => true, []],
    ['for one row', (key) => key === keyFor(a), ['chest']],
  ])('%s: nothing is overwritten, and all joins up later', async (_, refusesRead, readable) => {
    const rows = {
      'records/format': '1',
      [keyFor(a)]: `{"#${a}":5}`,
      [keyFor('chest')]: '{"#chest":9}',
    };
    storage.reset('android', rows);
    storage.refusesRead = refusesRead;
    const app = await launch();
    expect(found(app)).toEqual(readable);
    expect(app.health().trouble).toBe('notLoaded');

    app.dispatch(toggleFound(b));
    await idle();
    expect(storage.rows()).toEqual(rows);

    storage.refusesRead = () => false;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(app.health().trouble).toBeUndefined();
    expect(found(app)).toEqual(['chest', a, b].sort());
    expect(found(await relaunch())).toEqual(found(app));
  });
});

describe('records from a newer app', () => {
  it('are left exactly as they are', async () => {
    const rows = { 'records/format': '2', [keyFor(a)]: 'new', 'records/staged/camera/0': 'new' };
    storage.reset('android', rows);
    const app = await launch();
    app.dispatch(toggleFound(a));
    expect(await app.flush()).toBe(false);
    expect(app.health()).toEqual({ trouble: 'newerFormat', damaged: false });
    expect(storage.rows()).toEqual(rows);
  });

  it('keep the tables and settings that this one does not know', async () => {
    storage.reset('android', { 'records/pets/0': 'cat', 'records/settings/0': '{"#sound":true}' });
    (await launch()).dispatch(changeSettings({ theme: 'dark' }));
    await idle();
    expect(storage.rows()).toMatchObject({
      'records/pets/0': 'cat',
      'records/settings/0': '{"#sound":true,"#theme":"dark"}',
    });
  });
});

describe('two tabs', () => {
  it('keep both of their changes to one row, even unaware of each other', async () => {
    const [left, right] = [await launch(), await launch()];
    left.dispatch(toggleFound(a));
    right.dispatch(toggleFound(b));
    expect(found(await relaunch())).toEqual([a, b].sort());
  });

  it.each([
    ['put back a change that the other wrote over in the same moment', { [`#${b}`]: 1 }, [a, b]],
    ['let the other take a change back at once', {}, []],
  ])('%s', async (_, written, kept) => {
    const left = await launch();
    const tellLeft = watchOtherTabs.mock.calls[0][0];
    left.dispatch(toggleFound(a));
    await idle();
    await AsyncStorage.setItem(keyFor(a), JSON.stringify(written));
    tellLeft(keyFor(a));
    await jest.advanceTimersByTimeAsync(100);
    expect(found(await relaunch())).toEqual(kept.sort());
  });

  it("show each other's changes beside their own unsaved ones", async () => {
    const [left, right] = [await launch(), await launch()];
    const tellRight = watchOtherTabs.mock.calls[1][0];
    left.dispatch(toggleFound(a));
    await idle();
    storage.refusesStep = () => true;
    right.dispatch(toggleFound(b));
    tellRight(keyFor(a));
    await jest.advanceTimersByTimeAsync(100);
    expect(found(right)).toEqual([a, b].sort());
    expect(right.select(selectFoundAt, a)).toBe(left.select(selectFoundAt, a));
  });
});
