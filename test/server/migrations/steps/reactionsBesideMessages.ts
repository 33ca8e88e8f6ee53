import { getFirestore } from 'firebase-admin/firestore';
import { migrate } from '@/functions/src/migrations/migrate';
import { readDatabase, RELEASE_2_0 } from '../../../support/fixtures';
import { server } from '../../../support/server';

const { stored, migrated } = RELEASE_2_0;
const messageId = 'dc78a14e-0758-42a9-a143-cfbc8d8ad1d0';
const message = `messages/${messageId}`;

test('a reaction moves beside its message, unless its person is being erased', async () => {
  await RELEASE_2_0.restore();
  const emoji = '🙏';
  const earlier = {
    'migrations/progress': stored['migrations/progress'],
    'users/leaver': { id: 'leaver', phoneVerified: false, deletedAt: server.time },
    'jobs/leaver': {
      kind: 'restampBylines',
      state: { userId: 'leaver', names: ['reactions', 'threads'], afterId: 'a' },
    },
    [message]: {
      ...stored[message],
      reactions: [...stored[message].reactions, { userId: 'leaver', emoji }],
    },
  };
  for (const [path, data] of Object.entries(earlier)) await getFirestore().doc(path).set(data);
  await migrate({ now: server.services.now, report() {} });

  const after = await readDatabase();
  for (const documents of [migrated, after]) {
    expect(documents[message].reactionCounts).toEqual({ [emoji]: 1 });
    expect(documents[message]).not.toHaveProperty('reactions');
    expect(documents[`reactions/${messageId}:ruedi`]).toEqual({
      messageId,
      userId: 'ruedi',
      emoji,
    });
    expect(documents['ownAnswers/ruedi']).toEqual({
      ...stored['ownAnswers/ruedi'],
      reactions: [{ messageId, emoji }],
    });
  }
  expect(
    Object.keys(after)
      .filter((path) => path.endsWith('leaver'))
      .sort(),
  ).toEqual(['jobs/leaver', 'users/leaver']);
  expect(after['jobs/leaver'].state).toEqual({ userId: 'leaver', names: ['threads'] });
});
