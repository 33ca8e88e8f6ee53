const resolveForPhone = require('react-native/jest/resolver');

const FIREBASE_EXCEPT_AUTH = /^(firebase\/|@firebase\/(?!auth$))/;

/** Firestore's phone build needs a phone's network stack. Auth's runs here, with the session store. */
module.exports = (request, options) =>
  FIREBASE_EXCEPT_AUTH.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForPhone(request, options);
