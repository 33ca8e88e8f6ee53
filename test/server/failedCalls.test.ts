/** The app's calls through Firebase's own SDK, against what Google answers in Tilia's place. */
import { initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { call } from '@/lib/api/call';
import { provideServices } from '@/lib/services';
import { serveFunctions } from '../support/http';

const reportFault = vi.fn();
const api = vi.fn();
const refusalOfCall = () => call('savePost', {}).catch(({ code }) => code);

beforeAll(async () => {
  const functions = getFunctions(initializeApp({}), await serveFunctions({ api }));
  provideServices({ backend: { callable: (path) => httpsCallable(functions, path) }, reportFault });
});
beforeEach(() => void reportFault.mockClear());

test.each([
  [401, 'serverRefused'],
  [403, 'serverRefused'],
  [404, 'serverRefused'],
  [429, 'busy'],
  [500, 'busy'],
  [503, 'busy'],
])('an error page with status %d is %s, and is reported once', async (status, refusal) => {
  api.mockImplementation((_, response) => response.status(status).send('<h1>Error</h1>'));
  expect([await refusalOfCall(), await refusalOfCall()]).toEqual([refusal, refusal]);
  expect(reportFault.mock.calls.map(([{ name }]) => name)).toEqual([
    `The server refused with HTTP ${status}`,
  ]);
});

test.each([
  ['before an answer', (request) => request.socket.destroy()],
  ['within an answer', (request, response) => response.write('{', () => request.socket.destroy())],
])('a connection that breaks %s is offline, and is not reported', async (_, breakOff) => {
  api.mockImplementation(breakOff);
  expect(await refusalOfCall()).toBe('offline');
  expect(reportFault).not.toHaveBeenCalled();
});

test("Tilia's own refusal keeps its code, and is not reported", async () => {
  const error = { status: 'PERMISSION_DENIED', details: { code: 'suspended' } };
  api.mockImplementation((_, response) => response.status(403).json({ error }));
  expect(await refusalOfCall()).toBe('suspended');
  expect(reportFault).not.toHaveBeenCalled();
});
