const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Metro has no address for a lazily built part that lies outside the project's own folder.
process.env.EXPO_NO_METRO_LAZY = '1';

/** A dev entry is a small Expo project of its own that sees the whole repository. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
