import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { dependencies } from '@/package.json';

const project = mkdtempSync(join(tmpdir(), 'wildmark-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const androidManifest = () => read('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const part of ['package.json', 'app.json', 'app.config.js', 'assets']) {
    cpSync(part, join(project, part), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 600_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

function permissionsIn(manifest: string, removed: boolean) {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /android:name="(?:android\.permission\.)?(.+?)"/.exec(tag)[1]);
}

describe('Android', () => {
  it('asks for nothing but the network and vibration, with the libraries merged in', () => {
    const ofLibraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .map(read);
    const asked = [androidManifest(), ...ofLibraries].flatMap((xml) => permissionsIn(xml, false));
    const blocked = permissionsIn(androidManifest(), true);
    const left = new Set(asked.filter((name) => !blocked.includes(name)));
    expect(left).toEqual(new Set(['INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE']));
  });

  it('keeps saved data out of the cloud backup', () => {
    expect(androidManifest()).toContain('android:allowBackup="false"');
  });

  it('allows no cleartext traffic in a release', () => {
    expect(androidManifest()).not.toMatch(/usesCleartextTraffic="true"|networkSecurityConfig/);
  });

  it('is never mirrored by a right-to-left language', () => {
    expect(androidManifest()).toContain('android:supportsRtl="false"');
  });

  it('has its own id and scheme, and room for the records', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId .*app\.wildmark\.companion/);
    expect(androidManifest()).toContain('android:scheme="wildmark"');
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });
});

describe('iOS', () => {
  const infoPlist = () => read('ios/Wildmark/Info.plist');

  it('has no usage strings', () => {
    expect(infoPlist()).not.toContain('UsageDescription');
  });

  it('allows no cleartext traffic to the internet', () => {
    expect(infoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('has its own id and scheme', () => {
    expect(read('ios/Wildmark.xcodeproj/project.pbxproj')).toContain('app.wildmark.companion');
    expect(infoPlist()).toContain('<string>wildmark</string>');
  });
});
