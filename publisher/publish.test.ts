import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { manifestSchema } from '@/lib/schema';
import { folderOf, lines, plain, snapshotOf, write } from '@/test/support/source';

import { sha256 } from './files';
import { init } from './init/init';
import { publish } from './publish';
import { unpackBundle } from './site/bundle';
import { describeRelease } from './terminal/summary';

const entries = (...rows: string[]) => ({ 'entries/tools.csv': lines('name,Weight', ...rows) });

async function releasedOnce(files = {}) {
  const source = folderOf({
    ...entries('Axe,1', 'Saw,2'),
    'map.png': await plain(600, 600).toBuffer(),
    ...files,
  });
  const out = folderOf();
  return { source, out, release: await publish(source, out), site: snapshotOf(out) };
}

test("init's source publishes as it is, to a site that the app's schema accepts", async () => {
  const [source, out] = [folderOf({ 'package.json': {} }), join(folderOf(), 'new/site')];
  await init(source);
  expect((await publish(source, out)).problems).toEqual([]);

  const read = (path: string) => readFileSync(join(out, path));
  const manifest = manifestSchema.parse(JSON.parse(String(read('manifest.json'))));
  expect(sha256(read(manifest.bundleUrl))).toBe(manifest.sha256);
  const axe = unpackBundle(read(manifest.bundleUrl)).entries.find(({ id }) => id === 'iron-axe');
  expect(read(`images/${axe.imageKey}`)).toEqual(
    readFileSync(join(source, 'pictures/iron-axe.png')),
  );
  const fetched = Object.keys(snapshotOf(out)).filter((path) => /^images|\/\d+$/.test(path));
  expect(manifest.offlineBytes).toBe(Buffer.concat(fetched.map(read)).length);
});

test('init leaves an existing source alone', async () => {
  const folder = folderOf({ 'Markers.json': [] });
  await expect(init(folder)).rejects.toThrow(/already has Markers.json/);
  expect(Object.keys(snapshotOf(folder))).toEqual(['Markers.json']);
});

test('the same source gives the same bytes', async () => {
  process.env.SOURCE_DATE_EPOCH = '1800000000';
  const [first, second] = [await releasedOnce(), await releasedOnce()];
  delete process.env.SOURCE_DATE_EPOCH;
  expect(first.release.manifest.publishedAt).toBe('2027-01-15T08:00:00.000Z');
  expect(second.site).toEqual(first.site);
  expect(snapshotOf(second.source)).toEqual(snapshotOf(first.source));

  const again = await publish(first.source, first.out);
  expect(snapshotOf(first.out)).toEqual(first.site);
  expect(describeRelease(again)).toMatch(/\(0 new, 14 reused\)\.\nNothing has changed/);
});

test('an id is dropped only when told to, and the changes are listed', async () => {
  const { source, out, site, release } = await releasedOnce();
  const edited = snapshotOf(write(source, entries('Axe,5', 'Awl,1')));

  await expect(publish(source, out)).rejects.toThrow(
    /Removed 1 entry:\n {2}saw "Saw".*--drop-ids/s,
  );
  expect([snapshotOf(out), snapshotOf(source)]).toEqual([site, edited]);

  const next = await publish(source, out, { dropIds: true });
  expect(describeRelease(next)).toContain(
    lines(
      'Added 1 entry: awl "Awl"',
      'Changed 1 entry: axe "Axe"',
      'Removed 1 entry:',
      '  saw "Saw"',
    ),
  );
  expect(next.manifest.version).not.toBe(release.manifest.version);
  expect(next.manifest.tileVersion).toBe(release.manifest.tileVersion);
});

test('a previous release that cannot be compared counts as dropping ids', async () => {
  const { source, out, release } = await releasedOnce();
  rmSync(join(out, release.manifest.bundleUrl));
  write(source, entries('Axe,1'));
  await expect(publish(source, out)).rejects.toThrow(/bundle cannot be read/);
  await publish(source, out, { dropIds: true });
});

test('errors publish nothing', async () => {
  const source = folderOf({ 'markers/m.csv': lines('name,x,y', 'Well,1,north') });
  const out = join(folderOf(), 'site');
  await expect(publish(source, out)).rejects.toThrow(
    /"north" is not a number.*Nothing was published/s,
  );
  expect([existsSync(out), existsSync(join(source, 'wildmark.lock'))]).toEqual([false, false]);
});

test('a version may not be used again for other content', async () => {
  const { source, out, release } = await releasedOnce({ 'wildmark.yaml': 'version: 1.10' });
  expect(release.manifest.version).toBe('1.10');
  write(source, entries('Axe,1', 'Saw,3'));
  await expect(publish(source, out)).rejects.toThrow(/"1.10" is already published/);
});

test('an interrupted run leaves the site whole, and the next one finishes it', async () => {
  const { source, out, site } = await releasedOnce();
  write(source, { 'map.png': await plain(2000, 2000, 'red').toBuffer() });
  const onProgress = (_stage, done: number) => {
    if (done === 20) throw new Error('Power cut');
  };
  await expect(publish(source, out, { onProgress })).rejects.toThrow('Power cut');
  expect(snapshotOf(out)).toMatchObject(site);

  const fresh = folderOf();
  const { tileVersion } = (await publish(source, out)).manifest;
  await publish(source, fresh);
  expect(snapshotOf(join(out, tileVersion))).toEqual(snapshotOf(join(fresh, tileVersion)));
  expect(snapshotOf(out)).toMatchObject({ ...site, 'manifest.json': expect.any(String) });
});

describe('files that are not ours', () => {
  test('stay as they are', async () => {
    const out = folderOf({ 'index.html': 'Hello', 'images/logo.png': 'Logo', CNAME: 'example' });
    const before = snapshotOf(out);
    await publish(folderOf(entries('Axe,1')), out);
    expect(snapshotOf(out)).toMatchObject(before);
  });

  test("stop the release if one has the manifest's name", async () => {
    const out = folderOf({ 'manifest.json': { name: 'A web app' } });
    const before = snapshotOf(out);
    await expect(publish(folderOf(entries('Axe,1')), out, { dropIds: true })).rejects.toThrow(
      /not a Wildmark manifest/,
    );
    expect(snapshotOf(out)).toEqual(before);
  });

  test('are not mixed with the site', async () => {
    const source = folderOf(entries('Axe,1'));
    await expect(publish(source, join(source, 'entries/site'))).rejects.toThrow(
      /among the source's entries/,
    );
    await expect(publish(source, source)).rejects.toThrow(/holds the source/);
  });
});

test('a picture that a phone could not show, or has no use for in full, is converted', async () => {
  const { out, release } = await releasedOnce({
    'pictures/axe.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 12"><path d="M0 0h9v9z"/></svg>',
    'pictures/saw.jpg': await plain(4096, 1024).jpeg().toBuffer(),
  });
  const published = release.content.entries.map(({ imageKey }) =>
    sharp(join(out, 'images', imageKey)).metadata(),
  );
  expect(await Promise.all(published)).toMatchObject([
    { format: 'webp', width: 512, height: 256 },
    { format: 'jpeg', width: 2048, height: 512 },
  ]);
});
