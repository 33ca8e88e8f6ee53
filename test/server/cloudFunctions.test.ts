import { pathOfCall } from '@/domain/contract';
import { createFunctions, ENDPOINTS } from '@/functions/src/createFunctions';
import { runAdmin } from '../support/admin';
import { changedPaths, readDatabase, RELEASE_1_0, resetDatabaseTo } from '../support/fixtures';
import { serveFunctions } from '../support/http';
import { server } from '../support/server';

/** By name, what the Firebase CLI reads of each function. */
const manifestWith = (options?) =>
  Object.entries(createFunctions(server.services, options)).map(([name, { __endpoint }]) => ({
    name,
    ...__endpoint,
  }));

async function refusalAt(url, data = {}) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify({ data }) });
  return (await response.json()).error?.details.code;
}

beforeEach(RELEASE_1_0.restore);

test('there are at most 12 services, and each deployment makes those for HTTP public', () => {
  const manifest = manifestWith();
  expect(manifest.length).toBeLessThanOrEqual(12);
  for (const { eventTrigger, scheduleTrigger, httpsTrigger } of manifest) {
    if (!eventTrigger && !scheduleTrigger) expect(httpsTrigger).toEqual({ invoker: ['public'] });
  }
});

test('every call is under api/, except signing in and reading files', () => {
  const paths = ENDPOINTS.filter(({ kind }) => kind === 'call').map(pathOfCall);
  expect(paths.filter((path) => !/^(api|files)\//.test(path))).toEqual([
    'requestCode',
    'verifyCode',
  ]);
  expect(paths).toEqual(
    expect.arrayContaining([
      'files/previewCalendar',
      'files/importCalendar',
      'files/importWasteDays',
    ]),
  );
});

test('only the functions for signing in hold the SMS secret', () => {
  const manifest = manifestWith({ secrets: ['PUSH_KEY'], smsSecrets: ['SMS_KEY'] });
  const holders = (secret) =>
    manifest.filter((one) => one.secretEnvironmentVariables.some(({ key }) => key === secret));
  expect(holders('SMS_KEY').map(({ name }) => name)).toEqual(['requestCode', 'verifyCode']);
  expect(holders('PUSH_KEY')).toEqual(manifest);
});

test('a call answers at its own address and at no other', async () => {
  const origin = await serveFunctions(createFunctions(server.services));
  expect(await refusalAt(`${origin}/requestCode`, { phone: '079 000 00 02' })).toBeUndefined();
  expect(server.sms).toHaveLength(1);
  expect(await refusalAt(`${origin}/api/exportData`)).toBe('notSignedIn');
  for (const path of [
    'api',
    'api/constructor',
    'api/requestCode',
    'files/exportData',
    'requestCode/exportData',
  ]) {
    expect(await refusalAt(`${origin}/${path}`)).toBe('notFound');
  }
});

test('a newly deployed server leaves old data alone until it is migrated', async () => {
  await resetDatabaseTo(RELEASE_1_0.stored);
  const functions = createFunctions(server.services);
  const origin = await serveFunctions(functions);
  const askForCode = () => refusalAt(`${origin}/requestCode`, { phone: '079 000 00 02' });
  const [fanOut] = Object.entries(RELEASE_1_0.stored).find(([, { kind }]) => kind === 'fanOut');

  const triggered = functions.startJob.run({ params: { id: fanOut.split('/')[1] } });
  await functions.runDueJobs.run();
  expect(await askForCode()).toBe('busy');
  expect(changedPaths()).toEqual(['heartbeats/runDueJobs']);

  await runAdmin('migrate');
  expect(await askForCode()).toBeUndefined();
  await triggered;
  expect(await readDatabase()).not.toHaveProperty([fanOut]);
});

test('a browser may keep its preflight, and can read that the server is busy', async () => {
  await resetDatabaseTo(RELEASE_1_0.stored);
  const url = `${await serveFunctions(createFunctions(server.services))}/api/search`;
  const preflight = await fetch(url, { method: 'OPTIONS' });
  const call = await fetch(url, { method: 'POST' });

  expect([preflight.status, call.status]).toEqual([204, 503]);
  expect(preflight.headers.get('Access-Control-Max-Age')).toBe('86400');
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toContain('Authorization');
  expect(call.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
