const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
require('./texts/write');

/** For web/ and dev/, which are Expo projects one folder below the code that they bundle. */
module.exports = function sharedMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(projectRoot)];

  // Without Watchman, Metro tries some 40 patterns on every file at each start. No bundle needs these.
  config.resolver.blockList.push(
    /\.(d\.[cm]?ts|map|flow|md|txt|log|proto|h|mm?|cpp|swift|podspec|kt|java|gradle|md5|sha\d+)$/,
    /[\\/](LICENSE|license|\.\w+(rc|config|ignore))$/,
    /sandboxes[\\/]\w+-\d+([\\/]|$)/,
  );

  // A module then runs when it is first used, and most of what a library's index names never does.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // Babel writes the settings into a browser's bundle, and Metro's cache would keep earlier ones.
  const { version, extra } = getConfig(projectRoot).exp;
  if (extra.firebaseProjectId) config.cacheVersion = JSON.stringify({ version, extra });

  return config;
};
