import { strToU8, zipSync } from 'fflate';
import { deflateRawSync } from 'node:zlib';

import { CONTENT_LIMITS, MEGABYTE } from '@/lib/limits';
import { files } from '@/platform/files';
import { disk } from '@/test/fakes/disk';
import { world } from '@/test/fixtures/world';
import { zipOf } from '@/test/support/bundle';
import type { Fault } from '@/test/support/host';
import { stopTheClock, until, withLiveHost } from '@/test/support/liveHost';

import { readCurrent } from './shelf';
import { TIMEOUT_MS } from './source';
import { update } from './update';

const live = withLiveHost();
const next = { ...world, loreNotes: [] };
let stored: string[];

beforeEach(async () => {
  await update(live.source);
  stored = disk.documents();
  live.host.publish(next, { version: '2.0' });
  live.host.requests.length = 0;
});

const attempt = (report?) => update(live.source, '1.0', report).catch((error) => error);

async function expectRefusal(cause: string | RegExp, outcome = attempt()) {
  expect((await outcome)?.message).toMatch(cause);
  expect(await readCurrent()).toMatchObject({ content: world, manifest: { version: '1.0' } });
  expect(disk.documents()).toEqual(stored);
}

describe.each(['manifest', 'bundle'] as const)('the old content stays when the %s', (kind) => {
  const tooLarge = kind === 'manifest' ? 'manifest is over 1 MB' : 'download is over 32 MB';

  it.each<[string, Fault, string]>([
    ['cannot be reached', 'offline', 'could not be reached'],
    ['answers 503', 'serverError', 'HTTP 503'],
    ['answers 404', 'notFound', 'HTTP 404'],
    ['is a login page served as 200', 'loginPage', 'It may want you to sign in'],
    ['is cut off', 'cutOff', 'was cut off'],
    ['is garbled', 'corrupt', kind === 'manifest' ? 'not valid JSON' : 'match its checksum'],
    ['announces too many bytes', 'oversized', tooLarge],
    ['never ends', 'endless', tooLarge],
  ])('%s', async (_, fault, cause) => {
    live.host.fail(fault, kind);
    await expectRefusal(cause);
  });

  it('hangs for 20 seconds', async () => {
    stopTheClock();
    live.host.fail('hang', kind);
    const outcome = attempt();
    await until(() => live.host.requested(kind).length);
    jest.advanceTimersByTime(TIMEOUT_MS);
    await expectRefusal('stopped answering', outcome);
  });
});

describe('a slow bundle', () => {
  /** Sends a quarter of it every 15 seconds, this many times. */
  async function trickle(quarters: number) {
    stopTheClock();
    let response, body;
    let received = 0;
    live.host.fail((...held) => ([response, body] = held), 'bundle');
    const outcome = attempt((progress) => (received = progress.received ?? received));
    await until(() => response);
    const step = Math.ceil(body.length / 4);
    response.writeHead(200, { 'Content-Length': body.length });
    for (let at = 0; at < quarters * step; at += step) {
      jest.advanceTimersByTime(15_000);
      response.write(body.subarray(at, at + step));
      await until(() => received > at);
    }
    return { outcome };
  }

  it('finishes while bytes keep coming', async () => {
    const { outcome } = await trickle(4);
    expect((await outcome).content).toEqual(next);
  });

  it('is given up 20 seconds after its last byte', async () => {
    const { outcome } = await trickle(2);
    jest.advanceTimersByTime(TIMEOUT_MS);
    await expectRefusal('stopped answering', outcome);
  });
});

it.each([
  ['not a zip', strToU8(JSON.stringify(next)), 'could not be unpacked'],
  ['empty', new Uint8Array(), 'could not be unpacked'],
  ['half a zip', zipOf(next).subarray(0, 500), 'could not be unpacked'],
  ['a zip with a broken stream', zipOf(next).fill(255, 42, 200), 'could not be unpacked'],
  ['a zip of something else', zipSync({ 'data.json': strToU8('{}') }), 'one content.json'],
  ['not JSON', '{"markers": [', 'not valid JSON'],
  ['an array', [], 'expected object'],
  ['short of a table', { ...next, quests: undefined }, /quests: .*expected array/],
  ['wrong in a row', { ...next, tiers: [world.tiers[0], { level: 'one' }] }, 'tiers[1].level'],
  ['of a newer format', { format: 2, places: {} }, 'Update the app'],
])('the old content stays when the bundle is %s', async (_, bundle, cause) => {
  live.host.publish(bundle, { version: '2.0' });
  await expectRefusal(cause);
});

it('names the field that is wrong in a manifest', async () => {
  live.host.publish(next, { version: '2.0', mapWidth: 0 });
  await expectRefusal('mapWidth');
});

const BOMB_SIZE = CONTENT_LIMITS.unpacked + 30 * MEGABYTE;

it.each([
  ['admits it', BOMB_SIZE, 0],
  ['claims to be small', 1000, CONTENT_LIMITS.unpacked],
])('stops a zip bomb that %s', async (_, claimed, mostWritten) => {
  const stream = deflateRawSync(Buffer.alloc(BOMB_SIZE, ' '));
  // Stored as it is, and then marked as deflated in both of its headers.
  const bomb = Buffer.from(zipSync({ 'content.json': [new Uint8Array(stream), { level: 0 }] }));
  for (const method of [8, bomb.lastIndexOf('PK\x01\x02') + 10]) {
    bomb.writeUInt16LE(8, method);
    bomb.writeUInt32LE(claimed, method + 14);
  }
  live.host.publish(bomb, { version: '2.0' });

  let written = 0;
  const { writeChunks } = files;
  const spy = jest.spyOn(files, 'writeChunks').mockImplementationOnce(writeChunks);
  spy.mockImplementationOnce(async (_path, chunks) => {
    for await (const chunk of chunks) written += chunk.length;
  });
  await expectRefusal('unpacked data is over 96 MB');
  spy.mockRestore();
  expect(written).toBeLessThanOrEqual(mostWritten);
});
