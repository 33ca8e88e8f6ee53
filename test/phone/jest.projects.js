const path = require('node:path');

const SOURCE = '\\.[jt]sx?$';
const TRANSFORMER = require.resolve('./support/transformer');

/** Expo's preset leaves `import()` and `require.context` to Metro. */
const LEFT_TO_METRO = [
  require.resolve('@babel/plugin-transform-dynamic-import'),
  require.resolve('./support/requireContext'),
];

function projectFor(platform) {
  const { watchPlugins: _globalOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform[SOURCE];
  return {
    ...preset,
    displayName: platform,
    // Names the cache's folder, which the platforms share.
    id: 'tilia',
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: [`${__dirname}/*.test.ts?(x)`, `${__dirname}/*.test.${platform}.ts?(x)`],
    resolver: `${__dirname}/support/resolver.js`,
    transform: {
      ...preset.transform,
      [SOURCE]: [TRANSFORMER, { babel, ...options, plugins: LEFT_TO_METRO }],
    },
    transformIgnorePatterns: [
      // The chat library and FlashList are published as ES modules only.
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@flyerhq|@shopify/flash-list|'),
      ),
      // Large, and plain JavaScript already.
      '/Libraries/Renderer/implementations/',
      '/expo/virtual/streams',
    ],
    setupFilesAfterEnv: [`${__dirname}/support/nativeModules.ts`],
  };
}

module.exports = ['ios', 'android'].map(projectFor);
