import { MINUTE } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import { useNetwork } from '@/lib/device/network';
import { provideServices } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';
import { Outbox } from '@/lib/sync/outbox';

import { newDisk } from '../support/disk';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
jest.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
jest.mock('@/lib/stores/toast', () => ({ showToast: jest.fn() }));
jest.useFakeTimers();

const PICTURES = ['front', 'back'].map((name) => [`accounts/anna/drafts/sofa/${name}.jpg`, name]);
const sofa = {
  id: 'sofa',
  content: 'A sofa',
  pictures: PICTURES.map(([path]) => ({ path, url: null })),
};
const note = { id: 'note', content: 'A note', pictures: [] };

const never = () => new Promise(() => {});
const timePasses = () => jest.advanceTimersByTimeAsync(5 * MINUTE);

let disk, received, media, server;

beforeEach(() => {
  jest.clearAllMocks();
  useNetwork.setState({ online: true });
  disk = newDisk(PICTURES);
  received = new Map();
  media = {
    upload: async ({ uri }) => disk.read(uri) ?? Promise.reject(new Error('No such file')),
  };
  // Like the real one, it knows a repeat by its `sendId`.
  server = { save: async ({ sendId, content }, urls) => received.set(sendId, [content, ...urls]) };
});

/** Starts the app afresh. It is ended after so many `steps`: the start or end of anything it asks. */
function startApp({ steps = Infinity } = {}) {
  jest.clearAllTimers();
  const goOn = () => (steps-- > 0 ? undefined : never());
  const mortal =
    (service, name) =>
    async (...args) => {
      await goOn();
      return service[name](...args).finally(goOn);
    };
  const files = { ...disk, write: mortal(disk, 'write'), remove: mortal(disk, 'remove') };
  provideServices({
    device: { files },
    media: { upload: mortal(media, 'upload') },
    reportFault() {},
  });
  const outbox = new Outbox('posts', mortal(server, 'save'));
  outbox.open('anna');
  return Object.assign(outbox, { wasEnded: () => steps < 0 });
}

async function draftsAfterRestart() {
  const outbox = startApp();
  await timePasses();
  return outbox.store.getState().drafts;
}

test('at whichever step the app is ended, the post arrives once, with its pictures', async () => {
  let steps = 0;
  let outbox;
  do {
    steps += 1;
    disk = newDisk(PICTURES);
    received.clear();
    outbox = startApp({ steps });
    void outbox.submit(sofa);
    await timePasses();

    expect({ steps, drafts: await draftsAfterRestart(), posts: [...received.values()] }).toEqual({
      steps,
      drafts: [],
      posts: [['A sofa', 'front', 'back']],
    });
  } while (outbox.wasEnded());
  expect(steps).toBeGreaterThan(10);
});

describe('on a full disk', () => {
  test('a submission is refused and not sent, and its text stays to try again', async () => {
    const outbox = startApp();
    disk.isFull = true;
    await expect(outbox.submit(note)).rejects.toMatchObject({ code: 'storageFull' });
    await timePasses();
    expect(received.size).toBe(0);

    disk.isFull = false;
    await outbox.submit(outbox.find('note'));
    await timePasses();
    expect([...received.values()]).toEqual([['A note']]);
  });

  async function withSofaWaiting(others) {
    useNetwork.setState({ online: false });
    const outbox = startApp();
    await Promise.all([outbox.submit(sofa), ...others.map((one) => outbox.keepUnfinished(one))]);
    disk.isFull = true;
    useNetwork.setState({ online: true });
    return outbox;
  }

  test('what was waiting is sent, and does not come back as a failure', async () => {
    (await withSofaWaiting([note])).send();
    await timePasses();
    expect(await draftsAfterRestart()).toMatchObject([{ id: 'note' }]);
    expect([...received.values()]).toEqual([['A sofa', 'front', 'back']]);
  });

  test('a discarded draft is not sent after a restart', async () => {
    (await withSofaWaiting([])).discard('sofa');
    await timePasses();
    expect(await draftsAfterRestart()).toEqual([]);
    expect(received.size).toBe(0);
  });

  test('the person is told when a discard could not be stored', async () => {
    (await withSofaWaiting([note])).discard('sofa');
    await timePasses();
    expect(showToast).toHaveBeenCalledWith('refusals.storageFull', 'danger');
  });
});

test('an upload that hangs ends in a retry, which uploads only what is missing', async () => {
  const upload = jest
    .spyOn(media, 'upload')
    .mockResolvedValueOnce('front')
    .mockImplementationOnce(never);
  const outbox = startApp();
  await outbox.submit(sofa);
  await outbox.submit(note);
  await timePasses();
  expect(outbox.store.getState().drafts).toMatchObject([{ id: 'sofa', refusal: 'uploadFailed' }]);

  outbox.retry('sofa');
  await timePasses();
  expect([...received.values()]).toEqual([['A note'], ['A sofa', 'front', 'back']]);
  expect(upload).toHaveBeenCalledTimes(3);
});

test('while the server is gone drafts wait, and then go out in order by themselves', async () => {
  const outage = jest.spyOn(server, 'save').mockRejectedValue(new Refusal('offline'));
  const outbox = startApp();
  await outbox.submit(sofa);
  await outbox.submit(note);
  await timePasses();
  expect(outbox.store.getState().stalled).toBe(true);

  outage.mockRestore();
  await timePasses();
  expect([...received.values()].map(([text]) => text)).toEqual(['A sofa', 'A note']);
  expect(outbox.store.getState()).toEqual({ drafts: [], stalled: false });
});

test('a draft on its way is not sent as the next person who signs in', async () => {
  const outbox = startApp();
  await outbox.submit(sofa);
  outbox.open('beat');
  await timePasses();
  expect(received.size).toBe(0);

  outbox.open('anna');
  await timePasses();
  expect(received.size).toBe(1);
});

test('a refusal is told at once, wherever its author is by then', async () => {
  server.save = () => Promise.reject(new Refusal('notFound'));
  await startApp().submit(note);
  await timePasses();
  expect(showToast.mock.calls).toEqual([['drafts.refused · refusals.notFound', 'danger']]);
});

test('a field shows the unfinished draft that was touched last, then the one before', async () => {
  const outbox = startApp();
  for (const writing of [note, sofa, note]) {
    await outbox.keepUnfinished(writing);
    await timePasses();
  }
  expect(outbox.beingTyped(() => true).id).toBe('note');
  await outbox.submit(note);
  expect(outbox.beingTyped(() => true).id).toBe('sofa');
});
