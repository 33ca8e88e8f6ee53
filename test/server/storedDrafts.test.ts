import { getFirestore } from 'firebase-admin/firestore';
import { acting } from '@/dev/demo/resident';
import { DAY } from '@/domain/durations';
import { comments, messages, posts } from '@/functions/src/core/collections';
import { call } from '@/lib/api/call';
import { OUTBOXES } from '@/lib/outboxes';
import { postOutbox } from '@/lib/outboxes/posts';
import { provideServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { readStored } from '@/lib/sync/storedJson';
import { newDisk } from '../support/disk';
import { RELEASE_1_0, RELEASE_1_1, RELEASE_2_0 } from '../support/fixtures';
import { backendOf } from '../support/lists';
import { read, server } from '../support/server';
import { endpointNamed } from '../support/validCalls';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
vi.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
vi.mock('@/lib/api/call', async (importOriginal) => ({
  ...(await importOriginal()),
  call: vi.fn(),
}));

const POSTS_FILE = 'accounts/anna/drafts/posts.json';
const PHONE_FILES = RELEASE_1_0.phoneFiles;

function startAppWith(stored) {
  const owner = acting(stored['account.json'].data.user, server.services);
  const files = newDisk(Object.entries(stored).map(([path, data]) => [path, JSON.stringify(data)]));
  call.mockImplementation((name, input) => owner.call(endpointNamed(name), input));
  provideServices({
    backend: backendOf(owner),
    device: { files },
    media: {
      upload: async ({ uri }) => files.read(uri) && `https://media.test/${owner.id}/table.jpg`,
      uploadPdf: async ({ uri }) => files.read(uri) && `https://media.test/${owner.id}/agenda.pdf`,
    },
    reportFault: console.error,
  });
  useSession.setState({ userId: owner.id, account: readStored('account.json') });
  OUTBOXES.forEach((outbox) => outbox.open(owner.id));
}

/** The drafts that are left when nothing waits any more. */
function leftIn({ store }) {
  return new Promise((resolve) => {
    const check = ({ drafts }) =>
      drafts.every(({ state }) => state !== 'waiting') && resolve(drafts);
    store.subscribe(check);
    check(store.getState());
  });
}

test('the drafts of release 1.0 open as they were left, and each can be sent', async () => {
  await RELEASE_1_0.restore();
  startAppWith(PHONE_FILES);
  expect((await Promise.all(OUTBOXES.map(leftIn))).flat()).toMatchObject([
    { id: 'table', state: 'refused', refusal: 'uploadFailed' },
    { id: 'storm', state: 'unfinished', content: { title: 'Storm' } },
  ]);
  postOutbox.retry('table');
  await postOutbox.submit(postOutbox.find('storm'));
  expect(await leftIn(postOutbox)).toEqual([]);

  const sent = ['table', 'colour', 'walk', 'storm', 'fair'].map((id) => posts().doc(id));
  const refs = [...sent, comments().doc('reply'), messages().doc('deal')];
  expect(await Promise.all(refs.map(read))).toMatchObject([
    { market: { priceRappen: 2000 }, imageUrls: ['https://media.test/anna/table.jpg'] },
    { poll: { options: [{ label: 'Red' }, { label: 'Green' }] } },
    { event: { maxParticipants: 12, shifts: [{ label: 'Tea' }] }, series: { rhythm: 'weekly' } },
    { authorGroupId: 'council', alert: { allClear: false } },
    { title: 'Winter fair', event: { acceptedCount: 1 } },
    { body: 'It is.' },
    { text: 'It is yours.' },
  ]);
});

/** Opens the clerk's phone, finds her unsent drafts as she left them, and sends them all. */
async function sendDraftsOf({ restore, phoneFiles }) {
  await restore();
  startAppWith(phoneFiles);
  const unsent = ['posts', 'comments', 'messages']
    .flatMap((name) => phoneFiles[`accounts/sandra/drafts/${name}.json`].data)
    .filter(({ state }) => state !== 'waiting');
  const standing = ({ id, state, refusal }) => [id, state, refusal];
  const left = await Promise.all(OUTBOXES.map(leftIn));
  expect(left.flat().map(standing)).toEqual(unsent.map(standing));

  for (const [index, outbox] of OUTBOXES.entries()) {
    for (const draft of left[index]) await outbox.submit(draft);
    expect((await leftIn(outbox)).map(standing)).toEqual([]);
  }
}

async function expectStored(expected) {
  const found = Object.keys(expected).map((path) => read(getFirestore().doc(path)));
  expect(await Promise.all(found)).toMatchObject(Object.values(expected));
}

test('the drafts of release 1.1, new and edits of every type, open and can be sent', async () => {
  const { stored } = RELEASE_1_1;
  await sendDraftsOf(RELEASE_1_1);
  const uploaded = 'https://media.test/sandra/table.jpg';
  const importedDate = Object.keys(stored).find(
    (path) => stored[path].title === 'Gemeindeversammlung',
  );
  await expectStored({
    'posts/new-news': { onWebsite: true, imageUrls: ['https://media.test/sandra/fountain.jpg'] },
    'posts/new-alert': { alert: { translation: { title: 'Tempête' } } },
    'posts/new-discussion': { visibility: 'groupInternal', groupIds: ['gemeinde'] },
    'posts/new-poll': {
      poll: { options: [{ label: 'Rot' }, { label: 'Grün' }, { label: 'Blau' }] },
    },
    'posts/new-event': {
      event: { allDay: true, maxParticipants: 30, shifts: [{ label: 'Znüni' }] },
    },
    'posts/new-series': { series: { rhythm: 'weekly' } },
    'posts/new-helpSeek': { type: 'helpSeek' },
    'posts/new-helpOffer': { type: 'helpOffer' },
    'posts/new-marketOffer': { market: { priceRappen: 2000 }, imageUrls: [uploaded] },
    'posts/new-marketSeek': { market: { isFree: true } },
    'posts/schalter': { imageUrls: [...stored['posts/schalter'].imageUrls, uploaded] },
    'posts/rohrbruch': { alert: { endsAt: stored['posts/rohrbruch'].alert.endsAt + DAY } },
    'posts/tempo30': { title: 'Tempo 30 im ganzen Dorf?' },
    'posts/badi': { body: 'Der Gemeinderat entscheidet im Februar.' },
    'posts/apero': { event: { maxParticipants: 3, shifts: [{ maxParticipants: 2 }] } },
    'posts/sprechstunde': { event: { place: 'Bibliothek' } },
    [importedDate]: { event: { place: 'Turnhalle' } },
    'posts/leiter': { body: 'Mindestens vier Meter.' },
    'posts/steuern': { visibility: 'municipality' },
    'posts/lampe': { market: { priceRappen: 1000 } },
    'posts/skis': { market: { priceRappen: 8000 } },
    'comments/new-comment': { postId: 'katze' },
    'comments/half-comment': { body: 'Herzlichen' },
    'comments/schulweg-sandra': { body: 'Die Gemeinde stellt Leuchtwesten.' },
    'messages/new-message': { postId: 'lampe' },
    'messages/new-photo': { imageUrl: uploaded },
    'messages/half-message': { text: 'Guten Abend' },
  });
});

test('the drafts of release 2.0 open and can be sent', async () => {
  await sendDraftsOf(RELEASE_2_0);
  const uploaded = 'https://media.test/sandra/table.jpg';
  await expectStored({
    'posts/new-notice': { phase: 'scheduled', documents: [{ name: 'Traktanden.pdf' }] },
    'posts/new-alert': { alert: { translation: { title: 'Tempête' } } },
    'posts/new-discussion': { audiences: ['team:kanzlei'] },
    'posts/new-poll': { poll: { options: [{ label: 'Rot' }, { label: 'Grün' }] } },
    'posts/new-datePoll': { type: 'datePoll', groupIds: ['gemeinde'] },
    'posts/new-series': { series: { rhythm: 'weekly' }, event: { everyoneComes: true } },
    'posts/new-marketOffer': { market: { forLending: true }, imageUrls: [uploaded] },
    'posts/baugesuch': {
      body: 'Die Pläne liegen am Schalter auf.',
      documents: RELEASE_2_0.stored['posts/baugesuch'].documents,
    },
    'posts/apero': { event: { place: 'Bibliothek', maxExtraGuests: 1 } },
    'comments/new-comment': { authorGroupId: 'gemeinde' },
    'comments/half-comment': { body: 'Herzlichen' },
    'messages/new-reply': { replyToId: expect.any(String), imageUrl: uploaded },
    'messages/half-message': { text: 'Guten Abend' },
    'messages/new-damage': { text: 'Dorfstrasse 3: Die Lampe flackert.', imageUrl: uploaded },
  });
});

test('a draft from before the form had some of its fields is completed and sent', async () => {
  await RELEASE_1_0.restore();
  const walk = PHONE_FILES[POSTS_FILE].data.find(({ id }) => id === 'walk');
  const { startsAt, endsAt, place } = walk.content.event;
  const early = { title: 'Early', body: '', visibility: 'region' };
  const data = [
    { ...walk, id: 'news', content: { ...early, type: 'news' } },
    { ...walk, content: { ...early, type: 'event', event: { startsAt, endsAt, place } } },
  ];
  startAppWith({ 'account.json': PHONE_FILES['account.json'], [POSTS_FILE]: { format: 1, data } });

  expect(await leftIn(postOutbox)).toEqual([]);
  expect(await read(posts().doc('news'))).toMatchObject(early);
  expect(await read(posts().doc('walk'))).toMatchObject({ event: { startsAt, place, shifts: [] } });
});
