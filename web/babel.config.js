/**
 * Libraries that TypeScript has compiled to CommonJS, like expo-router, require all of React Native
 * as one object. Once the parts are named, Expo's preset bundles only those.
 */
function nameRequiredParts() {
  const getterOf = (name) =>
    `get ${name}() { const { ${name} } = require('react-native'); return ${name}; }`;

  function Program({ scope }) {
    const whole = scope.getBinding('react_native_1');
    if (!whole) return;
    const used = new Set(whole.referencePaths.map(({ parent }) => parent.property.name));
    whole.path.get('init').replaceWithSourceString(`{ ${[...used].map(getterOf).join()} }`);
  }
  return { visitor: { Program } };
}

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [nameRequiredParts] : [],
});
