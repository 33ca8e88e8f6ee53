// Tests make services fail on purpose, and the server logs that. The SDK logs each call over HTTP.
jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  warn: () => {},
  debug: () => {},
}));
