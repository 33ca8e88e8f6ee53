// Tests make services fail on purpose, and the server logs that.
jest.mock('firebase-functions/logger', () => ({ ...jest.requireActual('firebase-functions/logger'), warn: () => {} }));
