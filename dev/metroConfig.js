const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** A dev entry is a small Expo project of its own that sees the whole repository. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
