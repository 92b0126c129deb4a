import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import omitBy from 'lodash/omitBy';

import { runPreview } from '@/test/support/command';
import { folderOf, lines, write } from '@/test/support/source';

const HALF_AN_HOUR = 30 * 60_000;

// What `npm test` says of this package must not reach the npm that installs it elsewhere.
const env = omitBy(process.env, (_, name) => /^(npm_(package|config_local)|NODE_ENV)/.test(name));

const run = async (cwd: string, command: string, ...args: string[]) =>
  (await promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity })).stdout;

async function packed() {
  const folder = folderOf();
  await run('.', 'npm', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

/** A repository of the working tree, so that uncommitted changes are tested too. */
async function committed() {
  const folder = folderOf();
  const files = await run(
    '.',
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  );
  for (const file of files.split('\0').filter(existsSync)) cpSync(file, join(folder, file));
  const git = (...args: string[]) =>
    run(folder, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args);
  await git('init');
  await git('add', '.');
  await git('commit', '--no-gpg-sign', '--message', 'Working tree');
  return `git+${pathToFileURL(folder)}`;
}

async function previewedManifest(home: string, ...args: string[]) {
  const preview = await runPreview(['node_modules/.bin/wildmark'], args, home);
  const get = (path: string) => fetch(preview.url + path);
  try {
    const [, script] = /<script src="([^"]+)"/.exec(await (await get('/entry/a.b')).text());
    expect((await get(script)).headers.get('Content-Type')).toMatch(/javascript/);
    const manifest = await (await get('/content/manifest.json')).json();
    expect((await get(`/content/${manifest.tileVersion}/0/0/0`)).status).toBe(200);
    return manifest;
  } finally {
    await preview.stop();
  }
}

async function expectCommandsToWork(specifier: string) {
  const home = folderOf();
  await run(home, 'npm', 'install', '--prefix', '.', '--prefer-offline', '--no-audit', specifier);
  const wildmark = (...args: string[]) => run(home, 'npx', '--no', 'wildmark', ...args);

  await wildmark('init', 'game');
  expect(await wildmark('check', 'game')).toContain('0 errors, 0 warnings');
  const published = await wildmark('publish', 'game', 'site');
  expect(published).toContain(
    `Published version ${(await previewedManifest(home, 'game')).version}`,
  );
  expect(await previewedManifest(home)).toMatchObject({ mapWidth: 8192, maxZoom: 5 });

  write(home, { 'game/recipes.csv': lines('output,ingredients', 'Plnak,Log') });
  const refusal = { code: 1, stdout: expect.stringContaining('Did you mean "Plank"?') };
  await expect(wildmark('check', 'game')).rejects.toMatchObject(refusal);
}

// Each install takes minutes and needs the registry. `CI=1 npm test` runs them anywhere.
const inCi = process.env.CI ? test.concurrent : test.skip;

inCi.each([
  ["npm pack's file", packed],
  ['a git URL', committed],
])(
  'installed in an empty folder from %s, all four commands work',
  async (_, make) => expectCommandsToWork(await make()),
  HALF_AN_HOUR,
);
