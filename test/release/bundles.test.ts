import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, parse } from 'node:path';

const MINUTES = 60_000;
const HOST = 'https://content.example/manifest.json';

function expo(args: string, settings: object) {
  const env = { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', ...settings };
  const cli = require.resolve('expo/bin/cli');
  return spawnSync(process.execPath, [cli, ...args.split(' ')], { env, encoding: 'utf8' });
}

describe.each(['android', 'ios'])('the release bundle for %s', (platform) => {
  const folder = `.cache/release-${platform}`;
  let code: string;
  let sources: string[];

  beforeAll(() => {
    const options = `--platform ${platform} --no-bytecode --source-maps --output-dir ${folder}`;
    const { status, stderr } = expo(`export ${options}`, { EXPO_PUBLIC_MANIFEST_URL: HOST });
    if (status !== 0) throw new Error(stderr);
    const scripts = join(folder, '_expo/static/js', platform);
    const [script, map] = readdirSync(scripts).map((name) =>
      readFileSync(join(scripts, name), 'utf8'),
    );
    code = script;
    sources = JSON.parse(map).sources;
  }, 15 * MINUTES);

  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  it('holds the app, and nothing from dev/, test/ or publisher/', () => {
    expect(sources).toContain('/app/App.tsx');
    expect(sources.filter((path) => /^\/(dev|test|publisher)\/|\.test\./.test(path))).toEqual([]);
  });

  it('holds none of the browser’s twins', () => {
    expect(sources.filter((path) => /^\/platform\/.*\.web\./.test(path))).toEqual([]);
  });

  it('holds only the fonts that the app loads', () => {
    const faces = readFileSync('constants/type.ts', 'utf8');
    const fonts = sources.filter((path) => path.endsWith('.ttf')).map((path) => parse(path).name);
    expect(fonts.filter((name) => !faces.includes(`'${name}'`)).sort()).toEqual([
      'Ionicons',
      'MaterialCommunityIcons',
    ]);
  });

  it('holds parts of Paper, and not the whole', () => {
    expect(sources).toContain('/node_modules/react-native-paper/lib/module/core/PaperProvider.js');
    expect(sources).not.toContain('/node_modules/react-native-paper/lib/module/index.js');
  });

  it('points at the content host that it was given', () => {
    expect(code.includes(HOST)).toBe(true);
  });
});

it('never takes code from a Metro cache that was filled under other settings', () => {
  const cacheVersion = (settings: object) =>
    spawnSync(process.execPath, ['-p', 'require("./metro.config").cacheVersion'], {
      env: { ...process.env, ...settings },
      encoding: 'utf8',
    }).stdout;
  const versions = [
    {},
    { EXPO_PUBLIC_MANIFEST_URL: HOST },
    { EXPO_PUBLIC_CONTENT_SOURCE: 'stand-in' },
  ];
  expect(new Set(versions.map(cacheVersion)).size).toBe(3);
});

it.each([
  [
    'Gradle or Xcode',
    'export:embed --platform android --dev false --bundle-output .cache/none',
    {},
  ],
  ['a store profile', 'config', { EAS_BUILD_PROFILE: 'production' }],
])('stops a release by %s that names no content host', (_, args, settings) => {
  const { status, stderr } = expo(args, { ...settings, EXPO_PUBLIC_MANIFEST_URL: '' });
  expect(status).not.toBe(0);
  expect(stderr).toContain('Set EXPO_PUBLIC_MANIFEST_URL');
});
