const resolveForPhone = require('react-native/jest/resolver');

const FIREBASE_EXCEPT_AUTH = /^(firebase\/|@firebase\/(?!auth$))/;

/**
 * Of Firebase's phone builds only Auth's runs here, with the session store. Firestore's browser build
 * speaks the protocol of a phone. Its Node build speaks gRPC, whose streams the emulator garbles.
 */
module.exports = (request, options) => {
  if (!FIREBASE_EXCEPT_AUTH.test(request)) return resolveForPhone(request, options);
  const build = request === '@firebase/firestore' ? 'browser' : 'node';
  return options.defaultResolver(request, {
    ...options,
    conditions: [build, 'require', 'default'],
  });
};
