const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

/**
 * Wraps jest-expo's Babel transformer, so that both platforms share one cache. Outside a release,
 * Expo compiles a file differently for them only if it names `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ babel, ...options }) => {
  const setUp = ['package-lock.json', 'babel.config.js', ...options.plugins];
  const version = hashOf(...setUp.map((file) => readFileSync(file)));
  return {
    process: require(babel).createTransformer(options).process,
    getCacheKey: (source, file) =>
      hashOf(version, file, source, source.includes('EXPO_OS') && options.caller.platform),
  };
};
