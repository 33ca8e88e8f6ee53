const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// Without Watchman, Metro tries some 40 patterns on every file at each start. No bundle needs these.
config.resolver.blockList.push(
  /\.(d\.[cm]?ts|map|flow|md|txt|log|proto|h|mm?|cpp|swift|podspec|kt|java|gradle|md5|sha\d+)$/,
  /[\\/](LICENSE|license|\.\w+(rc|config|ignore))$/,
  /sandboxes[\\/]\w+-\d+([\\/]|$)/,
);

module.exports = config;
