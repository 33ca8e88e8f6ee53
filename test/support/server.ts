import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { JobRunner } from '@/functions/src/core/jobRunner';
import { DEFAULT_SMS_POLICY } from '@/functions/src/core/services';
import { JOB_KINDS } from '@/functions/src/createFunctions';
import { complaintAboutIndexes } from './indexes';
import { foundVillage } from './village';

/** This test file's own project in the emulators. One that was emptied instead would stay slow. */
export const projectId = `demo-${randomUUID().slice(0, 8)}`;

// The worker's previous file has left its app.
await Promise.all(getApps().map(deleteApp));
initializeApp({ projectId });

/**
 * The server in this process. Its clock stands still until a test moves `time`, and its jobs wait
 * for `runJobs`.
 */
export const server = {
  time: 0,
  sms: [],
  pushes: [],
  pictures: new Set(),
  services: {},
  foundVillage: () => foundVillage(server.services),
  runJobs: () => new JobRunner(JOB_KINDS, server.services).runDue(),
  uploadPicture(owner) {
    const url = `https://media.test/${owner.id}/${randomUUID()}.jpg`;
    server.pictures.add(url);
    return url;
  },
  /** Delivers what is due, and returns the titles pushed to that person so far. */
  async pushesTo(person) {
    await server.runJobs();
    return server.pushes.filter(({ to }) => to === person.id).map(({ payload }) => payload.title);
  },
};

const workingServices = () => ({
  now: () => server.time,
  operator: () => ({ name: 'Operator', contact: 'operator@example.org' }),
  functionUrl: (name) => `https://functions.test/${name}`,
  digestKey: () => 'only for tests',
  smsPolicy: {
    ...DEFAULT_SMS_POLICY,
    perAddressHourly: Infinity,
    perAddressDaily: Infinity,
    totalDaily: Infinity,
  },
  sms: { send: async (to, message) => void server.sms.push({ to, message }) },
  push: {
    async send(to, payload, devices) {
      server.pushes.push({ to, payload, devices });
      return { deadTokens: [] };
    },
  },
  media: {
    ownerOf: (url) => url.match(/^https:\/\/media\.test\/(\w+)\//)?.[1] ?? null,
    remove: async (url) => void server.pictures.delete(url),
  },
});

function reset() {
  Object.assign(server, { time: Date.now(), sms: [], pushes: [] });
  Object.assign(server.services, workingServices());
}

beforeAll(reset);
beforeEach(reset);
afterAll(async () => {
  const complaint = await complaintAboutIndexes(projectId);
  if (complaint) throw new Error(complaint);
});

/** The code that a call is refused with. */
export async function refusalOf(call) {
  return call.then(
    () => 'not refused',
    (error) => error.code ?? error,
  );
}

export const read = async (ref) => (await ref.get()).data();
export const readAll = async (query) => (await query.get()).docs.map((doc) => doc.data());
