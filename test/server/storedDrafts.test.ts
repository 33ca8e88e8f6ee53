import { comments, messages, posts } from '@/functions/src/core/collections';
import { call } from '@/lib/api/call';
import { OUTBOXES } from '@/lib/outboxes';
import { postOutbox } from '@/lib/outboxes/posts';
import { provideServices } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { readStored } from '@/lib/sync/storedJson';
import { newDisk } from '../support/disk';
import { clientOf } from '../support/rules';
import { read } from '../support/server';
import { anna, PHONE_FILES, restoreSnapshot } from '../support/snapshot';
import { endpointNamed } from '../support/validCalls';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
jest.mock('@/lib/i18n', () => ({ i18n: { t: (key) => key } }));
jest.mock('@/lib/api/call', () => ({ ...jest.requireActual('@/lib/api/call'), call: jest.fn() }));

const POSTS_FILE = 'accounts/anna/drafts/posts.json';

beforeEach(restoreSnapshot);

function startAppWith(stored) {
  const files = newDisk(Object.entries(stored).map(([path, data]) => [path, JSON.stringify(data)]));
  call.mockImplementation(({ name }, input) => anna.call(endpointNamed(name), input));
  provideServices({
    backend: { firestore: clientOf(anna) },
    device: { files },
    media: { upload: async ({ uri }) => files.read(uri) && 'https://media.test/anna/table.jpg' },
    reportFault: console.error,
  });
  useSession.setState({ userId: anna.id, account: readStored('account.json') });
  OUTBOXES.forEach((outbox) => outbox.open(anna.id));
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

test('stored drafts open as they were left, and each can be sent', async () => {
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
    { title: 'Winter fair', event: { acceptedIds: ['beat'] } },
    { body: 'It is.' },
    { text: 'It is yours.' },
  ]);
});

test('a draft from before the form had some of its fields is completed and sent', async () => {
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
