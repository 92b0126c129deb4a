const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const path = require('node:path');
const sirv = require('sirv');

const config = getDefaultConfig(__dirname);

// These settings are compiled into the code, yet Metro's cache takes no notice of them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name, value]) => value && name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// Thousands of tiles that Metro need not watch.
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${escapeRegExp(__dirname + path.sep)}(\\.cache|dist|build)[\\\\/]`),
].flat();

// Whatever reaches Metro, a phone included, gets the sample world from the same address.
const SAMPLE_PATH = '/sample-world';
const serveSample = sirv(path.join(__dirname, '.cache', SAMPLE_PATH), { dev: true });
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (!request.url.startsWith(`${SAMPLE_PATH}/`)) return metro(request, response, next);
  request.url = request.url.slice(SAMPLE_PATH.length);
  return serveSample(request, response);
};

module.exports = config;
