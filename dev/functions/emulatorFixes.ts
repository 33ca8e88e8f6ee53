import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';
import { originOf } from '@/dev/addresses';

// Or firebase-admin asks a cloud metadata address who it is.
process.env.METADATA_SERVER_DETECTION = 'none';

// The CLI names the emulator itself, so in tests the server would bypass the gate.
process.env.FIRESTORE_EMULATOR_HOST = new URL(originOf('firestore')).host;

// The emulator names the next function in a message, and then sends the request. On a connection
// that is kept open the request can overtake the message, and so reach the previous function.
subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
});
