import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { world } from '@/test/fixtures/world';
import { startHost } from '@/test/support/host';
import { withLiveHost } from '@/test/support/liveHost';

import { readCurrent } from './shelf';
import { update } from './update';

const live = withLiveHost();
const json = JSON.stringify(world);
const bytes = strToU8(json);

/** As archivers that stream write it: each file's size follows its data. */
function streamed(contents: Record<string, Uint8Array>) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, data] of Object.entries(contents)) {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(data, true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

async function expectTheWorld() {
  expect((await update(live.source)).content).toEqual(world);
  expect((await readCurrent()).content).toEqual(world);
}

it.each([
  ['a byte order mark', `\uFEFF${json}`],
  ['indentation and CRLF', JSON.stringify(world, null, '\t').replaceAll('\n', '\r\n')],
  ['no compression', zipSync({ 'content.json': bytes }, { level: 0 })],
  ['other files beside it', zipSync({ 'README.txt': bytes, 'content.json': bytes })],
  ['a zipped folder', zipSync({ export: { 'content.json': bytes } })],
  [
    'a Mac’s extras',
    streamed({ '__MACOSX/._content.json': bytes.slice(9), 'content.json': bytes }),
  ],
  [
    'unknown fields',
    { ...world, weather: [1], markers: world.markers.map((row) => ({ ...row, depth: 3 })) },
  ],
  [
    'nulls for what is optional',
    {
      ...world,
      format: null,
      mapLabels: null,
      markers: world.markers.map((row) => ({ entryId: null, region: null, ...row })),
      entries: world.entries.map((row) => ({ imageKey: null, drops: null, ...row })),
    },
  ],
])('reads a bundle with %s as it reads a clean one', async (_, bundle) => {
  live.host.publish(bundle);
  await expectTheWorld();
});

it('reads a manifest with a byte order mark, an upper-case hash and unknown fields', async () => {
  const { manifest } = live.host;
  const text = JSON.stringify({ ...manifest, sha256: manifest.sha256.toUpperCase(), by: 'us' });
  live.host.fail((response) => response.end(`\uFEFF${text}\r\n`), 'manifest');
  await expectTheWorld();
});

it('fetches an absolute bundleUrl as written, so that its signature holds', async () => {
  const elsewhere = await startHost();
  const signed = '/content/bundle.zip?signature=a%2Fb';
  live.host.publish(world, { bundleUrl: elsewhere.origin + signed });
  await expectTheWorld().finally(elsewhere.close);
  expect(elsewhere.requests.map(({ url }) => url)).toEqual([signed]);
});

it('asks past HTTP caches', async () => {
  await update(live.source);
  const uncached = {
    url: expect.stringMatching(/\?at=\d+$/),
    headers: { 'cache-control': 'no-cache' },
  };
  expect(live.host.requests).toMatchObject([uncached, uncached]);
});
