/** The phone suite. Run through `npm test -- phone`, which starts its backend. */
module.exports = { testTimeout: 60_000, projects: require('./test/phone/jest.projects') };
