module.exports = {
  entry: [
    '{babel,metro}.config.js',
    // Metro picks these in place of their phone twins.
    'platform/*.web.{ts,tsx}',
    // These are bundled or loaded by their paths.
    'platform/serviceWorker.ts',
    'publisher/main.ts',
    'dev/bench/{logic,stories,content/unpacking,map/indexing,records/measure}.ts',
    'dev/bench/map/leafletPage.js',
    'test/fakes/expo*.ts',
    'test/support/ids/fuzz.ts',
  ],
  ignoreDependencies: [
    // Leaflet's page gets it as a script tag.
    'leaflet.markercluster',
    // expo-font imports it without listing it.
    'expo-asset',
    // Knip assumes that every Expo app has it.
    'expo-updates',
  ],
  // It comes with Jest.
  ignoreUnresolved: ['babel-jest'],
  babel: true,
};
