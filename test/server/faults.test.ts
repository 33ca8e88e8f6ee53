import { getAuth } from 'firebase-admin/auth';
import { DAY, MINUTE } from '@/domain/durations';
import { requestCode } from '@/functions/src/accounts/signIn';
import { saveComment } from '@/functions/src/comments/saveComment';
import { notifications, posts, profiles } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { deletePost } from '@/functions/src/posts/deletePost';
import { read, readAll, refusalOf, server } from '../support/server';
import { anna, beat, DOCUMENTS, restoreSnapshot } from '../support/snapshot';
import { endpointNamed } from '../support/validCalls';

// A stand-in that works answers before any timer, so no deadline needs to be waited for.
vi.mock('@/domain/durations', async (importOriginal) => {
  const durations = await importOriginal();
  return { ...durations, withDeadline: (work) => durations.withDeadline(work, 0) };
});

const COMMENTED = 'Beat Muster commented on your post';
const comment = () => beat.call(saveComment, { id: 'new', postId: 'fair', body: 'Lovely' });
const noticesOfComment = () => readAll(notifications.of(anna.id).where('postId', '==', 'fair'));
const deliver = (trigger, change) => endpointNamed(trigger).handle(server.services, change);

beforeEach(async () => {
  await restoreSnapshot();
  await server.runJobs();
  server.pushes = [];
});

describe.each([
  ['fails', () => Promise.reject(new Error('Service unavailable'))],
  ['hangs', () => new Promise(() => {})],
])('a service that %s', (_, broken) => {
  test('SMS: the person is told, and the next code works', async () => {
    const phone = '079 000 00 02';
    vi.spyOn(server.services.sms, 'send').mockImplementationOnce(broken);
    expect(await refusalOf(beat.call(requestCode, { phone }))).toBe('smsFailed');

    await beat.call(requestCode, { phone });
    const code = server.sms[0].message.slice(0, 6);
    const { account } = await beat.call(endpointNamed('verifyCode'), { phone, code });
    expect(account.user.id).toBe(beat.id);
  });

  test('push: the list in the app has the news at once, and one push follows', async () => {
    vi.spyOn(server.services.push, 'send').mockImplementationOnce(broken);
    await comment();
    expect(await server.pushesTo(anna)).toEqual([]);
    expect(await noticesOfComment()).toHaveLength(1);

    server.time += MINUTE;
    expect(await server.pushesTo(anna)).toEqual([COMMENTED]);
  });

  test('media: the post goes at once, and its picture when the store is back', async () => {
    const [url] = DOCUMENTS['posts/sledge'].imageUrls;
    server.pictures.add(url);
    const outage = vi.spyOn(server.services.media, 'remove').mockImplementation(broken);
    await anna.call(deletePost, { postId: 'sledge' });
    for (const pause of [MINUTE, DAY]) {
      await server.runJobs();
      server.time += pause;
    }
    expect(await read(posts().doc('sledge'))).toBeUndefined();
    expect(server.pictures).toContain(url);

    outage.mockRestore();
    await server.runJobs();
    expect(server.pictures).not.toContain(url);
  });
});

test('an identity that Firebase Auth failed to delete is deleted at the next try', async () => {
  await getAuth().createUser({ uid: beat.id });
  const errors = [{ index: 0, error: new Error('Internal error') }];
  vi.spyOn(getAuth(), 'deleteUsers').mockResolvedValueOnce({ failureCount: 1, errors });
  await beat.call(endpointNamed('deleteAccount'), {});
  await server.runJobs();
  expect(await getAuth().getUser(beat.id)).toMatchObject({ uid: beat.id });

  server.time += MINUTE;
  await server.runJobs();
  await expect(getAuth().getUser(beat.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

describe('triggers that arrive twice and out of order', () => {
  test('run each job once, also beside the schedule', async () => {
    await comment();
    const { docs } = await jobs().get();
    const startAll = () => docs.map(({ id }) => deliver('startJob', { id }));
    await Promise.all([...startAll(), deliver('runDueJobs', {}), ...startAll()]);
    await Promise.all(startAll());

    expect(await server.pushesTo(anna)).toEqual([COMMENTED]);
    expect(await noticesOfComment()).toHaveLength(1);
    expect(await readAll(jobs().where('kind', '==', 'closePoll'))).toHaveLength(1);
  });

  test('leave the newest photo on every post, and only it in the store', async () => {
    const urls = [1, 2, 3].map(() => server.uploadPicture(anna));
    await profiles().doc(anna.id).update({ photoUrl: urls[2] });
    const version = (at) => ({ id: anna.id, photoUrl: urls[at] });
    for (const at of [2, 1, 2, 1]) {
      await deliver('profileChanged', { before: version(at - 1), after: version(at) });
      await server.runJobs();
    }

    expect(await read(posts().doc('fair'))).toMatchObject({ authorPhotoUrl: urls[2] });
    expect(urls.filter((url) => server.pictures.has(url))).toEqual([urls[2]]);
  });
});
