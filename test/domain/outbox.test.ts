import { DAY, MINUTE, SECOND } from '@/domain/durations';
import { Refusal } from '@/domain/refusal';
import { call } from '@/lib/api/call';
import { reportUploads } from '@/lib/api/uploads';
import { useNetwork } from '@/lib/device/network';
import { provideServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';
import { Outbox } from '@/lib/sync/outbox';

import { newDisk } from '../support/disk';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
vi.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
vi.mock('@/lib/stores/toast', () => ({ showToast: vi.fn() }));
vi.mock('@/lib/api/call', () => ({ call: vi.fn() }));
vi.useFakeTimers();

const PICTURES = ['front', 'back'].map((name) => [`accounts/anna/drafts/sofa/${name}.jpg`, name]);
const sofa = {
  id: 'sofa',
  content: 'A sofa',
  pictures: PICTURES.map(([path]) => ({ path, url: null })),
};
const note = { id: 'note', content: 'A note', pictures: [] };

const never = () => new Promise(() => {});
const timePasses = () => vi.advanceTimersByTimeAsync(5 * MINUTE);

const offline = () => Promise.reject(new Refusal('offline'));
const texts = () => [...received.values()].map(([text]) => text);

let disk, received, media, server;

beforeEach(() => {
  vi.clearAllMocks();
  call.mockResolvedValue();
  useSession.setState({ userId: 'anna' });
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
  vi.clearAllTimers();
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
    media: { upload: mortal(media, 'upload'), uploadPdf: mortal(media, 'uploadPdf') },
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

describe('a picture', () => {
  const reported = () => new Set(call.mock.calls.flatMap(([, { urls }]) => urls));

  test('whose upload hangs is tried again by itself, and only what is missing', async () => {
    const upload = vi
      .spyOn(media, 'upload')
      .mockResolvedValueOnce('front')
      .mockImplementationOnce(never);
    const outbox = startApp();
    await outbox.submit(sofa);
    await outbox.submit(note);
    await timePasses();
    expect([...received.values()]).toEqual([['A note'], ['A sofa', 'front', 'back']]);
    expect(upload).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['Retry', (outbox) => outbox.retry('sofa')],
    ['a restart', () => startApp()],
  ])(
    'that the store keeps refusing holds up no text, and goes at once after %s',
    async (_, act) => {
      const outage = vi.spyOn(media, 'upload').mockRejectedValue(new Error('Store is down'));
      const outbox = startApp();
      await outbox.submit(sofa);
      await outbox.submit(note);
      await timePasses();
      expect(outbox.find('sofa')).toMatchObject({ state: 'waiting', refusal: 'uploadFailed' });
      expect(outage.mock.calls.length).toBeLessThan(10);

      outage.mockRestore();
      act(outbox);
      await vi.advanceTimersByTimeAsync(0);
      expect(texts()).toEqual(['A note', 'A sofa']);
    },
  );

  test('on a dead network that looks alive keeps its place, and goes out by itself', async () => {
    call.mockImplementation(offline);
    const outage = vi.spyOn(media, 'upload').mockRejectedValue(new Error('Request failed'));
    const outbox = startApp();
    await outbox.submit(sofa);
    await outbox.submit(note);
    await timePasses();
    expect(outbox.find('sofa')).toMatchObject({ state: 'waiting', refusal: null });

    outage.mockRestore();
    await timePasses();
    expect(texts()).toEqual(['A sofa', 'A note']);
    expect(showToast).not.toHaveBeenCalled();
  });

  test('is uploaded anew once the server may have swept it', async () => {
    const upload = vi.spyOn(media, 'upload');
    server.save = () => Promise.reject(new Refusal('suspended'));
    const outbox = startApp();
    await outbox.submit(sofa);
    const uploadsAfter = async (wait) => {
      await vi.advanceTimersByTimeAsync(wait);
      outbox.retry('sofa');
      await timePasses();
      return upload.mock.calls.length;
    };
    expect([await uploadsAfter(MINUTE), await uploadsAfter(DAY)]).toEqual([2, 4]);
  });

  test('is reported to the server, even if it arrived late, offline and for a discarded draft', async () => {
    call.mockImplementation(offline);
    media.upload = () => new Promise((resolve) => setTimeout(resolve, 2 * MINUTE, 'late'));
    const outbox = startApp();
    await outbox.submit(sofa);
    outbox.discard('sofa');
    await timePasses();

    call.mockReset().mockResolvedValue();
    await reportUploads();
    expect(reported()).toEqual(new Set(['late']));
    expect(disk.contents.size).toBe(0);
  });
});

describe('a waiting draft that is opened again', () => {
  async function reopened(writing) {
    useNetwork.setState({ online: false });
    const outbox = startApp();
    await outbox.submit(writing);
    outbox.reopen(writing.id);
    useNetwork.setState({ online: true });
    outbox.send();
    await timePasses();
    return outbox;
  }

  test.each([
    ['its screen is left', (outbox) => outbox.putBack()],
    ['the app is ended', () => startApp()],
  ])('stands in its field, and goes out once %s', async (_, leave) => {
    const outbox = await reopened(note);
    expect(outbox.beingTyped(() => true).id).toBe('note');
    expect(texts()).toEqual([]);
    leave(outbox);
    await timePasses();
    expect(texts()).toEqual(['A note']);
    expect(showToast).not.toHaveBeenCalled();
  });

  test('and changed is not sent half written, and its author is told', async () => {
    const outbox = await reopened(note);
    await outbox.keepUnfinished({ ...note, content: 'A no' });
    outbox.putBack();
    await timePasses();
    expect(texts()).toEqual([]);
    expect(showToast.mock.calls).toEqual([['drafts.changedNotSent']]);
  });

  test('while a try is on its way keeps its pictures, and arrives once', async () => {
    const { save } = server;
    const outbox = startApp();
    vi.spyOn(server, 'save').mockImplementationOnce((...sent) => {
      outbox.reopen('sofa');
      return save(...sent);
    });
    await outbox.submit(sofa);
    await timePasses();
    expect(PICTURES.map(([path]) => disk.read(path))).toEqual(['front', 'back']);

    outbox.putBack();
    await timePasses();
    expect([texts(), outbox.store.getState().drafts]).toEqual([['A sofa'], []]);
  });
});

describe('typing', () => {
  const onDisk = () => JSON.parse(disk.read('accounts/anna/drafts/posts.json')).data[0].content;

  async function type(outbox, text) {
    for (let length = 1; length <= text.length; length += 1) {
      await outbox.keepUnfinished({ ...note, content: text.slice(0, length) });
      await vi.advanceTimersByTimeAsync(SECOND / 5);
    }
  }

  test('is written at the first letter, every five seconds and after a pause', async () => {
    const write = vi.spyOn(disk, 'write');
    const text = 'x'.repeat(60);
    await type(startApp(), text);
    expect(write).toHaveBeenCalledTimes(3);
    await vi.advanceTimersByTimeAsync(SECOND);
    expect([write.mock.calls.length, onDisk()]).toEqual([4, text]);
  });

  test.each([
    ['the app is left', (outbox) => outbox.saveTyping()],
    ['the session ends', (outbox) => outbox.open(null)],
  ])('is written at once when %s', async (_, leave) => {
    const outbox = startApp();
    await type(outbox, 'Hello');
    leave(outbox);
    await vi.advanceTimersByTimeAsync(0);
    expect(onDisk()).toBe('Hello');
  });

  test('that finds the disk full stays in its field, and the person is told', async () => {
    const outbox = startApp();
    await type(outbox, 'Hello');
    disk.isFull = true;
    await timePasses();
    expect(outbox.find('note').content).toBe('Hello');
    expect(showToast.mock.calls).toEqual([['refusals.storageFull', 'danger']]);
  });
});

test('while the server is gone drafts wait, and then go out in order by themselves', async () => {
  const outage = vi.spyOn(server, 'save').mockRejectedValue(new Refusal('offline'));
  const outbox = startApp();
  await outbox.submit(sofa);
  await outbox.submit(note);
  await timePasses();
  expect(outbox.store.getState().stalled).toBe(true);

  outage.mockRestore();
  await timePasses();
  expect(texts()).toEqual(['A sofa', 'A note']);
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

test('a PDF outlasts a restart, and is uploaded once and as a PDF', async () => {
  const pdf = { name: 'Budget.pdf', size: 900 };
  media.uploadPdf = vi.fn(async () => 'stored');
  server.save = vi.fn(offline);
  const documents = [{ ...pdf, path: 'accounts/anna/drafts/note/1.pdf', url: null }];
  await startApp().submit({ ...note, documents });
  await timePasses();
  server.save = vi.fn(async () => {});
  expect(await draftsAfterRestart()).toEqual([]);
  expect(media.uploadPdf).toHaveBeenCalledTimes(1);
  expect(server.save.mock.lastCall[2]).toEqual([{ ...pdf, url: 'stored' }]);
});
