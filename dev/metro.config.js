const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.dirname(__dirname)],
  // An export inlines this variable, and Metro's own cache key ignores it.
  cacheVersion: `EXPO_PUBLIC_API_URL=${process.env.EXPO_PUBLIC_API_URL ?? ''}`,
};
