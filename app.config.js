const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// Gradle and Xcode bundle a release's code with `expo export:embed`.
const isRelease =
  ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE) ||
  (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production');

if (isRelease && !process.env.EXPO_PUBLIC_MANIFEST_URL?.startsWith('https://')) {
  throw new Error(
    'A phone release needs a content host. Set EXPO_PUBLIC_MANIFEST_URL to the https:// address of its manifest.json.',
  );
}

// Android's default of 6 MB holds one very long playthrough, but not several.
const RECORDS_ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

const withRoomForRecords = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== RECORDS_ROOM.key);
    return { ...gradle, modResults: [...others, RECORDS_ROOM] };
  });

// In Arabic or Hebrew, Android would swap `left` and `right`, and scramble the map's tiles and pins.
const withLeftToRight = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });

module.exports = ({ config }) => withLeftToRight(withRoomForRecords(config));
