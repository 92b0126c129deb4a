module.exports = {
  entry: [
    // Metro picks these in place of their phone twins.
    'platform/*.web.ts',
    // Bundled or run by path.
    'platform/serviceWorker.ts',
    'publisher/main.ts',
  ],
};
