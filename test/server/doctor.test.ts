/** The deployed functions run in this process, where a test can break each of them. */
import { getAuth } from 'firebase-admin/auth';
import { DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { HOUR } from '@/domain/durations';
import { users } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { CLOUD_FUNCTIONS, createFunctions } from '@/functions/src/createFunctions';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { heartbeats, newProbeRef } from '@/functions/src/probes/probes';
import { PROBE_HEADER } from '@/functions/src/probes/questions';
import { runAdmin } from '../support/admin';
import { readDatabase } from '../support/fixtures';
import { serveFunctions } from '../support/http';
import { projectId, server } from '../support/server';
import { beat, mona, restoreSnapshot } from '../support/snapshot';

const BEATS_PHONE = '079 000 00 02';
const down = () => Promise.reject(new Error('Down'));

let functions;
let origin;

function deployWith(services) {
  functions = createFunctions({ ...server.services, ...services });
}

/** Stands in for Eventarc, which tells the triggers of each write. */
function deliverWrites() {
  const { set } = DocumentReference.prototype;
  vi.spyOn(DocumentReference.prototype, 'set').mockImplementation(async function (data) {
    const change = (await this.get()).exists ? 'updated' : 'created';
    await set.call(this, data);
    for (const { name, collection, on } of CLOUD_FUNCTIONS) {
      if (collection === this.parent.id && on === change)
        await functions[name].run({ params: { id: this.id } });
    }
  });
}

beforeAll(async () => {
  const frontEnd = (request, response) => {
    request.headers['x-forwarded-for'] = '192.0.2.7';
    return functions[request.params.name](request, response);
  };
  origin = await serveFunctions({ ':name': frontEnd }, `/${projectId}/europe-west6`);
  process.env.TILIA_FUNCTIONS_EMULATOR_HOST = new URL(origin).host;
});

beforeEach(async () => {
  vi.restoreAllMocks();
  await restoreSnapshot();
  server.time = Date.now();
  await Promise.all((await jobs().get()).docs.map(({ ref }) => ref.delete()));
  for (const id of ['2422', '2427']) await appointModerator(mona.id, id);
  deployWith({});
  await functions.runDueJobs.run();
  deliverWrites();
});

const doctor = (...options) => runAdmin('doctor', '--wait', '0', ...options);
const linesWith = (verdict, printed) =>
  printed
    .split('\n')
    .flatMap((line) => (line.startsWith(verdict) ? line.slice(verdict.length).trim() : []));

test('a sound deployment passes, is left as it was, and hears what the emulator cannot show', async () => {
  await jobs().add({ kind: 'fanOut', dueAt: 0, failures: 0 });
  const before = await readDatabase();
  const printed = await doctor();

  const subjects = (verdict) => linesWith(verdict, printed).map((line) => line.split(':')[0]);
  const names = CLOUD_FUNCTIONS.map(({ name }) => name);
  expect(subjects('ok')).toEqual([
    ...names,
    'DIGEST_KEY',
    'Stored data',
    'Jobs',
    'Moderators',
    'Your address',
  ]);
  expect(subjects('skipped')).toEqual([
    'Sign-in tokens',
    'Indexes and expiry',
    'SMS',
    'Push',
    'Pictures',
  ]);
  expect(printed).toContain('the server sees 192.0.2.7');
  expect([...server.sms, ...server.pushes]).toEqual([]);
  expect(await readDatabase()).toEqual(before);
});

test('with a number, it sends an SMS and a push through the adapters', async () => {
  await doctor('--phone', BEATS_PHONE);
  expect(server.sms).toEqual([{ to: '+41790000002', message: 'Tilia: Test' }]);
  expect(server.pushes).toMatchObject([{ to: beat.id, devices: [{ token: 'phone-of-beat' }] }]);
});

const answering = (status) => (_, response) => response.status(status).send('<h1>Error</h1>');
const addJob = (job) => jobs().add({ kind: 'eraseAccount', ...job });

test.each([
  [/^api: is private.*firebase deploy/, () => (functions.api = answering(403))],
  [/^files: answers with HTTP 404.*firebase deploy/, () => (functions.files = answering(404))],
  [
    /^calendarFeed: does not answer/,
    () => (functions.calendarFeed = ({ socket }) => socket.destroy()),
  ],
  [
    /^messageCreated: is not triggered.*functions:delete/,
    () => (functions.messageCreated = { run() {} }),
  ],
  [/^profileChanged: is not triggered/, () => (functions.profileChanged = { run() {} })],
  [
    /^runDueJobs: does not run.*Cloud Scheduler/,
    () =>
      heartbeats()
        .doc('runDueJobs')
        .set({ at: Date.now() - HOUR }),
  ],
  [
    /^Sign-in tokens: failed.*TokenCreator/,
    () => vi.spyOn(getAuth(), 'createCustomToken').mockImplementation(down),
  ],
  [/^DIGEST_KEY: is missing/, () => deployWith({ digestKey: () => '' })],
  [/^Stored data: .*migrate/, () => getFirestore().doc('migrations/progress').delete()],
  [/^Jobs: these fail: eraseAccount/, () => addJob({ dueAt: Date.now() + HOUR, failures: 3 })],
  [
    /^Jobs: these are overdue: eraseAccount/,
    () => addJob({ dueAt: Date.now() - HOUR, failures: 0 }),
  ],
  [
    /^Moderators: none in Balsthal \(2422\), Matzendorf/,
    () => users().doc(mona.id).update({ suspended: true }),
  ],
  [/^SMS: there is no adapter/, () => deployWith({ sms: undefined })],
  [/^SMS: failed with "Down"/, () => deployWith({ sms: { send: down } })],
  [/^Push: failed with "Down"/, () => deployWith({ push: { send: down } })],
])('it fails with the one line %s', async (line, breakIt) => {
  await breakIt();
  const failure = await doctor('--phone', BEATS_PHONE).catch((error) => error);
  expect(failure.message).toBe('Faults found: 1.');
  expect(linesWith('FAULT', failure.printed)).toEqual([expect.stringMatching(line)]);
});

test('a question without a stored probe is no more than a bad call', async () => {
  for (const id of [newProbeRef().id, 'a/b', '']) {
    const { status } = await fetch(`${origin}/requestCode`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', [PROBE_HEADER]: id },
      body: JSON.stringify({ question: 'sendSms', to: '+41790000002' }),
    });
    expect(status).toBe(400);
  }
  expect(server.sms).toEqual([]);
});
