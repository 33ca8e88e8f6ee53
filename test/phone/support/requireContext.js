/** A Babel plugin that stands in for Metro's `require.context`, with Expo Router's mock of it. */
module.exports = ({ template }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return;
      path.replaceWith(template.expression.ast`(folder, _deep, pattern = /./) => {
        const all = require('expo-router/testing-library').getMockContext(folder);
        const keys = () => all.keys().filter((file) => pattern.test(file));
        return Object.assign((file) => all(file), { keys });
      }`);
    },
  },
});
