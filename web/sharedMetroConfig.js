const { readFileSync } = require('node:fs');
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

  // Metro's cache knows neither Babel's config nor the settings that Babel writes into the bundle.
  const { version, extra } = getConfig(projectRoot).exp;
  const settings = extra.firebaseProjectId && { version, extra };
  const babelConfig = readFileSync(require.resolve('./babel.config'), 'utf8');
  config.cacheVersion = JSON.stringify([settings, babelConfig]);

  return config;
};
