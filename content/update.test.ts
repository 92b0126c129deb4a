import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';

import { describeProgress } from '@/components/gameData/describeProgress';
import { disk, DOCUMENTS } from '@/test/fakes/disk';
import { marker, world } from '@/test/fixtures/world';
import { standIn } from '@/test/standIn';
import { resetDevice } from '@/test/support/device';

import { readCurrent } from './shelf';
import { update } from './update';

const next = { ...world, markers: world.markers.slice(1), entries: world.entries.slice(1) };
const folders = () => new Set(disk.documents().map((path) => path.split('/')[1]));

beforeEach(resetDevice);

it('installs content that reads back the same, however many parts it takes', async () => {
  const large = { ...world, markers: times(4500, (n) => marker(`m${n}`, `Ö ${n} 🦊`, n, n)) };
  standIn.publish(large);
  expect((await update(standIn)).content).toEqual(large);
  expect(await readCurrent()).toEqual({ content: large, manifest: await standIn.getManifest() });
});

it('reports progress that never goes back', async () => {
  const shares = [];
  await update(standIn, undefined, (progress) => shares.push(describeProgress(progress).done));
  expect(shares.length).toBeGreaterThan(1);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

it('neither downloads nor writes while the version is the same', async () => {
  await update(standIn);
  const { operations } = disk;
  standIn.publish(next);
  expect(await update(standIn, '1.0')).toBeUndefined();
  expect([standIn.calls.bundle, disk.operations]).toEqual([1, operations]);
});

it.each([
  ['a newer version', next, '2.0'],
  ['a roll-back', next, '0.9'],
  ['the same bundle under another version', world, '1.0b'],
])('takes %s, and keeps only that', async (_, content, version) => {
  await update(standIn);
  standIn.publish(content, { version });
  await update(standIn, '1.0');
  expect(await readCurrent()).toMatchObject({ content, manifest: { version } });
  expect(folders().size).toBe(1);
});

it('downloads once for two updates at a time, and hands both the result', async () => {
  const editions = await Promise.all([update(standIn), update(standIn)]);
  expect(editions.map(({ content }) => content)).toEqual([world, world]);
  expect(standIn.calls.bundle).toBe(1);
});

it.each<[string, (bytes: Buffer) => Buffer | undefined]>([
  ['gone', () => undefined],
  ['empty', () => Buffer.alloc(0)],
  ['cut short', (bytes) => bytes.subarray(0, -5)],
  ['one letter different', (bytes) => Buffer.from(String(bytes).replace(/:"\w/, ':"~'))],
])('downloads again when any stored file is %s', async (_, harm) => {
  await update(standIn);
  for (const index of disk.documents().keys()) {
    const uri = `${DOCUMENTS}/${disk.documents()[index]}`;
    const harmed = harm(disk.files.get(uri));
    if (harmed) disk.files.set(uri, harmed);
    else disk.files.delete(uri);

    expect((await update(standIn, '1.0')).content).toEqual(world);
    expect((await readCurrent()).content).toEqual(world);
    expect(folders().size).toBe(1);
  }
});

describe.each([
  ['the first install', false],
  ['an update', true],
])('%s', (_, hadContent) => {
  const old = hadContent ? { content: world, version: '1.0' } : undefined;
  const fresh = { content: next, version: '2.0' };

  async function prepare() {
    await resetDevice();
    if (hadContent) await update(standIn);
    standIn.publish(next, { version: '2.0' });
  }

  async function opened() {
    const edition = await readCurrent();
    return edition && { content: edition.content, version: edition.manifest.version };
  }

  it('killed after any storage operation leaves whole old or whole new content', async () => {
    const versions = [];
    for (let steps = 0, finished = false; !finished; steps += 1) {
      await prepare();
      const setItem = jest.mocked(AsyncStorage.setItem);
      const write = setItem.getMockImplementation();
      setItem.mockImplementation(async (...pair) => (disk.operate(), write(...pair)));
      disk.crashAfter = disk.operations + steps;
      await update(standIn, old?.version).catch(() => {});
      finished = disk.operations < disk.crashAfter;
      disk.crashAfter = Infinity;
      setItem.mockImplementation(write);

      const found = await opened();
      expect([old, fresh]).toContainEqual(found);
      versions.push(found?.version);

      await update(standIn, found?.version);
      expect(await opened()).toEqual(fresh);
      expect(folders().size).toBe(1);
    }
    expect(versions.indexOf('2.0')).toBeGreaterThan(30);
    expect(versions.lastIndexOf(old?.version)).toBe(versions.indexOf('2.0') - 1);
  });

  it('says so and leaves nothing behind, wherever the disk fills up', async () => {
    let failures = 0;
    for (let room = 0; ; room += 500) {
      await prepare();
      const before = disk.documents();
      disk.capacity = Buffer.concat([...disk.files.values()]).length + room;
      const outcome = await update(standIn, old?.version).catch((error) => error);
      if (!outcome.code) break;
      expect([outcome.code, await opened(), disk.documents()]).toEqual(['diskFull', old, before]);
      failures += 1;
    }
    expect(failures).toBeGreaterThan(20);
  });
});
