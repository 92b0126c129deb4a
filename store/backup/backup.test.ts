import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { storage } from '@/test/fakes/recordStorage';
import sample from '@/test/fixtures/backup-format-1.json';
import stored from '@/test/fixtures/records-format-1.json';
import { ids, launch, quit, relaunch } from '@/test/support/records';

import { selectFavouriteIds, toggleFavourite } from '../favourites';
import { selectFoundAt, selectFoundTotal, setFound } from '../found';
import { selectDoneObjectives } from '../objectives';
import { selectMarkerNote, setMarkerNote } from '../pins';
import { addToPlan, selectPlanItems, setPlanQuantity } from '../plan';
import { addPlaythrough } from '../playthroughs';
import { TABLE_NAMES } from '../schema';
import { selectActivePlaythrough, selectPlaythroughs, selectTable, selectValue } from '../select';
import { selectSettings } from '../settings';
import { entriesOf } from '../table';
import { readBackup } from './read';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

jest.mock('@react-native-async-storage/async-storage', () => require('@/test/fakes/recordStorage'));

beforeEach(() => storage.reset());
afterEach(quit);

const text = JSON.stringify(sample, null, 2);
const altered = (path, value) => JSON.stringify(set(cloneDeep(sample), path, value));

function read(content) {
  const bytes = Buffer.from(content);
  return readBackup({ size: bytes.length, text: async () => bytes.toString() });
}

// The two fixtures are what players hold. They never change: a new format gets new ones.
describe('format 1', () => {
  it('opens from storage, with every record where it is looked for', async () => {
    storage.reset('android', stored);
    const app = await launch();
    expect(app.health()).toEqual({ damaged: false });
    expect(app.select(selectFoundAt, 'chest-1')).toBe(Date.UTC(2027, 0, 4, 18, 30));
    expect([...app.select(selectDoneObjectives, 'forge')]).toEqual(['step1']);
    for (const name of TABLE_NAMES) {
      for (const [id, value] of entriesOf(app.select(selectTable, name))) {
        expect(app.select(selectValue, name, id)).toBe(value);
      }
    }
    const file = await app.dispatch(writeBackup('Testland'));
    expect(file.name).toMatch(/^wildmark-backup-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(file.text)).toEqual({ ...sample, exportedAt: expect.any(String) });
  });

  it('imports from a backup, which fills every table', async () => {
    const app = await launch();
    await app.dispatch(restoreBackup((await read(text)).backup, 'replace'));
    expect(storage.rows()).toEqual(stored);
    for (const name of TABLE_NAMES) expect(app.select(selectTable, name)).not.toEqual({});
  });
});

describe('reading a file', () => {
  const sorted = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line ends', `${text.replaceAll('\n', '\r\n')}\r\n`],
    ['no spacing', JSON.stringify(sample)],
    ['tabs and sorted keys', JSON.stringify(sample, sorted, '\t')],
    ['escaped letters', text.replace('é', '\\u00e9')],
    ['a field of its own', altered('comment', 'From my old phone')],
  ])('gives the same with %s', async (_, content) => {
    expect(await read(content)).toEqual({ backup: sample });
  });

  it.each([
    ['an empty file', ' \n', 'is empty'],
    ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff]), 'not a Wildmark backup'],
    ['other JSON', '{"markers": []}', 'not a Wildmark backup'],
    ['a backup inside other JSON', `[${text}]`, 'not a Wildmark backup'],
    ['half a backup', text.slice(0, 400), 'cut short'],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le'), 'Save it as UTF-8'],
    ['Latin-1', Buffer.from(text, 'latin1'), 'Save it as UTF-8'],
    ['a newer format', '{"app": "Wildmark", "format": 2}', 'newer Wildmark'],
    [
      'a bad date',
      altered('playthroughs[1].found[0].foundAt', 'soon'),
      'at playthroughs[1].found[0].foundAt',
    ],
    ['an id that is no storage key', altered('playthroughs[0].id', 'a/b'), 'at playthroughs[0].id'],
    ['one playthrough twice', altered('playthroughs[0].id', 'hard'), 'at playthroughs'],
    ['no playthroughs', altered('playthroughs', []), 'at playthroughs'],
  ])('refuses %s', async (_, content, why) => {
    expect(await read(content)).toEqual({ refusal: expect.stringContaining(why) });
  });

  it('refuses an oversized file without opening it', async () => {
    const file = { size: 33 * 1024 * 1024, text: jest.fn() };
    expect((await readBackup(file)).refusal).toContain('over 32 MB');
    expect(file.text).not.toHaveBeenCalled();
  });
});

describe('exporting', () => {
  it('includes what could not be saved, and what could not be read', async () => {
    storage.reset('android', { 'records/favourites/0': '{"#swo' });
    const app = await launch();
    storage.refusesStep = () => true;
    app.dispatch(setMarkerNote('den', 'Pasted \uFFFD\0 text'));
    const file = await app.dispatch(writeBackup());
    expect(Object.values(JSON.parse(file.text).unreadable)).toEqual(['{"#swo']);
    expect((await read(file.text)).backup.playthroughs[0].markerNotes).toEqual([
      { markerId: 'den', note: 'Pasted \uFFFD\0 text' },
    ]);
  });
});

describe('importing', () => {
  it('merges in what the device lacks, and changes nothing that it has', async () => {
    storage.reset('android', stored);
    const app = await launch();
    app.dispatch(setFound(['chest-1'], false));
    app.dispatch(setFound(['grove'], true));
    app.dispatch(setMarkerNote('den', 'Done.'));
    app.dispatch(setPlanQuantity('sword', 0));
    app.dispatch(addToPlan('shield', 4));
    await app.dispatch(restoreBackup(sample, 'merge'));
    expect(app.select(selectFoundTotal)).toBe(3);
    expect(app.select(selectMarkerNote, 'den')).toBe('Done.');
    expect([...app.select(selectPlanItems)]).toEqual([
      ['shield', 5],
      ['sword', 2],
    ]);

    const once = app.records();
    await app.dispatch(restoreBackup(sample, 'merge'));
    expect(app.records()).toBe(once);
  });

  it('stays in the same playthrough and theme after a merge', async () => {
    const app = await launch();
    app.dispatch(toggleFavourite('log'));
    await app.dispatch(
      restoreBackup({ ...sample, playthroughs: [sample.playthroughs[1]] }, 'merge'),
    );
    expect(app.select(selectPlaythroughs)).toHaveLength(2);
    expect(app.select(selectActivePlaythrough).id).toBe('first');
    expect(app.select(selectSettings).theme).toBe('system');
  });

  it.each(['merge', 'replace'])('undoes a %s, but not what was done since', async (way) => {
    const app = await launch();
    app.dispatch(addPlaythrough('Mine'));
    app.dispatch(setFound(ids(300), true));
    app.dispatch(toggleFavourite('log'));
    const before = app.records();
    const { undo } = await app.dispatch(restoreBackup(sample, way));
    app.dispatch(toggleFavourite('pelt'));
    undo();
    const again = await relaunch();
    expect(again.select(selectFavouriteIds)).toEqual(new Set(['log', 'pelt']));
    expect(again.records()).toEqual({ ...before, favourites: expect.anything() });
  });

  function withMarks(prefix) {
    const found = ids(50_000, prefix).map((markerId) => ({ markerId, foundAt: sample.exportedAt }));
    return set(cloneDeep(sample), 'playthroughs[1].found', found);
  }

  it("replaces 50,000 marks with 50,000 others within Android's default limits", async () => {
    const app = await launch();
    await app.dispatch(restoreBackup(withMarks('old-resource-node'), 'replace'));
    await app.dispatch(restoreBackup(withMarks('new-resource-node'), 'replace'));
    const again = await relaunch();
    expect(again.select(selectFoundTotal)).toBe(50_000);
    expect(again.select(selectFoundAt, 'new-resource-node-7')).toBeDefined();
  });

  it.each([
    ['does not fit', () => withMarks('x'.repeat(120))],
    [
      'could not be read back',
      () => set(cloneDeep(sample), 'playthroughs[1].pins[0].note', 'я'.repeat(1_100_000)),
    ],
  ])('takes back an import that %s, and goes on saving', async (_, backup) => {
    storage.reset('android', stored);
    const app = await launch();
    const before = app.records();
    expect(await app.dispatch(restoreBackup(backup(), 'replace'))).toEqual({
      trouble: 'storageFull',
    });
    expect(app.records()).toEqual(before);
    expect(app.health()).toEqual({ damaged: false });
    expect(storage.rows()).toEqual(stored);
  });
});
