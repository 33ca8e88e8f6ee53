import { chatBetween, say, storeMessage } from '@/dev/demo/messages';
import { FORMER_MEMBER } from '@/domain/byline';
import { totalUnread, unreadIn } from '@/domain/chat/chatState';
import { threadIdOf } from '@/domain/chat/thread';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { removeThread } from '@/functions/src/chat/threads';
import {
  blocks,
  chatStates,
  messages,
  notificationPrefs,
  notifications,
  profiles,
  threads,
} from '@/functions/src/core/collections';
import { enqueue } from '@/functions/src/core/jobs';
import { transact } from '@/functions/src/core/transaction';
import { restampBylines } from '@/functions/src/people/restampBylines';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { endpointNamed } from '../support/validCalls';
import { publish } from '../support/village';

let village, anna, beat, threadId;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  threadId = threadIdOf.direct(anna.id, beat.id);
});

const send = (sender, text, fields = {}) =>
  say(server.services, sender, { threadId, text, ...fields });
const record = (messageId) => recordMessage(messageId, server.services);
const thread = () => read(threads().doc(threadId));
const unreadFor = async ({ id }) =>
  unreadIn(await thread(), (await read(chatStates().doc(id))) ?? {});
const block = (owner, { id }) => blocks.of(owner.id).doc(id).set({ id, createdAt: 0 });

async function restamp(person) {
  await transact(async (tx) => enqueue(tx, restampBylines, { userId: person.id }));
  await server.runJobs();
}

describe('opening a chat', () => {
  test('two people who open it at once get one, listed once someone writes', async () => {
    const opened = await Promise.all([chatBetween(anna, beat), chatBetween(beat, anna)]);
    expect(opened).toEqual([threadId, threadId]);
    expect((await thread()).activeAt).toBe(0);
    await send(anna, 'Hello', { at: 1000 });
    await chatBetween(beat, anna);
    expect(await thread()).toMatchObject({ activeAt: 1000, messageCount: 1 });
  });

  test('is refused with oneself, another region and someone who has blocked one', async () => {
    const stranger = await (await server.foundVillage()).resident('Sepp');
    await block(beat, anna);
    expect(await refusalOf(chatBetween(anna, anna))).toBe('invalidInput');
    expect(await refusalOf(chatBetween(anna, stranger))).toBe('notInRegion');
    expect(await refusalOf(chatBetween(anna, beat))).toBe('takesNoMessages');
    expect(await thread()).toBeUndefined();
  });
});

describe('someone who opted out of the directory', () => {
  beforeEach(() => profiles().doc(beat.id).update({ directoryOptOut: true }));

  test('gets no chat out of the blue, but can start one', async () => {
    expect(await refusalOf(chatBetween(anna, beat))).toBe('takesNoMessages');
    await chatBetween(beat, anna);
    await send(beat, 'Hello');
    expect(await chatBetween(anna, beat)).toBe(threadId);
  });

  test('can be contacted about their own help or market post, and no other', async () => {
    for (const { id } of [await publish(beat), await publish(anna, { type: 'helpOffer' })]) {
      expect(await refusalOf(chatBetween(anna, beat, id))).toBe('forbidden');
    }
    const request = await publish(beat, { type: 'helpSeek' });
    await chatBetween(anna, beat, request.id);
    expect((await thread()).postId).toBe(request.id);
  });
});

describe('a message', () => {
  beforeEach(() => chatBetween(anna, beat));

  test('counts and notifies once, though triggers arrive twice and out of order', async () => {
    const first = await storeMessage(anna, { threadId, text: 'First', at: 1000 });
    const second = await storeMessage(anna, { threadId, text: 'Second', at: 2000 });
    await Promise.all([second, second].map(record));
    await Promise.all([first, second, first].map(record));

    expect(await thread()).toMatchObject({ activeAt: 2000, lastMessage: { text: 'Second' } });
    expect([await unreadFor(anna), await unreadFor(beat)]).toEqual([0, 2]);
    expect(await server.pushesTo(beat)).toEqual(['Anna Muster', 'Anna Muster']);
    expect(await server.pushesTo(anna)).toEqual([]);
    expect(await readAll(notifications.of(beat.id))).toEqual([]);
  });

  test('in a direct chat reaches the badge through the reader’s own state', async () => {
    const ref = chatStates().doc(beat.id);
    const badge = async () => totalUnread([], await read(ref));
    const nora = await village.resident('Nora');
    const withNora = await chatBetween(nora, beat);
    for (const sender of [anna, anna, beat]) await send(sender, 'Hello');
    expect(await badge()).toBe(2);

    await ref.update({ seen: { [threadId]: 3 } });
    expect(await badge()).toBe(0);
    await send(nora, 'Hello', { threadId: withNora });
    expect((await read(ref)).directCounts).toEqual({ [withNora]: 1 });
    await ref.update({ mutedIds: [withNora] });
    expect(await badge()).toBe(0);
  });

  describe('whose trigger is lost', () => {
    const runSchedule = () => endpointNamed('runDueJobs').handle(server.services);

    test('is recorded by the schedule, once', async () => {
      await storeMessage(anna, { threadId, text: 'Hello', at: 1000 });
      await runSchedule();
      await runSchedule();
      expect(await thread()).toMatchObject({ activeAt: 1000, messageCount: 1 });
      expect(await server.pushesTo(beat)).toEqual(['Anna Muster']);
    });

    test.each([
      ['its sender', () => anna.call(deleteAccount, {})],
      ['its chat', () => threads().doc(threadId).delete()],
    ])('leaves no picture behind when %s has gone meanwhile', async (_, remove) => {
      const imageUrl = server.uploadPicture(anna);
      await storeMessage(anna, { threadId, text: 'Look', imageUrl });
      await remove();
      await server.runJobs();
      await runSchedule();
      await server.runJobs();
      expect(server.pictures).not.toContain(imageUrl);
      expect(await readAll(messages().where('imageUrl', '==', imageUrl))).toEqual([]);
    });
  });

  test('that leaves the outbox late does not mark what came meanwhile as read', async () => {
    await send(beat, 'Are you there?');
    await send(anna, 'Written on the pass');
    expect([await unreadFor(anna), await unreadFor(beat)]).toEqual([1, 1]);
  });

  test('gets the title of its post only if its sender may read that', async () => {
    const club = await foundGroup(beat);
    const open = await publish(beat, { type: 'helpOffer', title: 'Ladder' });
    const secret = await publish(beat, { visibility: 'groupInternal', groupIds: [club.id] });
    const titleFor = async (postId) =>
      (await read(messages().doc(await send(anna, 'Yes please', { postId })))).postTitle;
    expect(await titleFor(open.id)).toBe('Ladder');
    expect(await titleFor(secret.id)).toBeUndefined();
    expect(await titleFor('missing')).toBeUndefined();
  });

  test('keeps only a picture of its sender, which goes with the thread', async () => {
    const [own, foreign] = [server.uploadPicture(anna), server.uploadPicture(beat)];
    const ids = [
      await send(anna, '', { imageUrl: own }),
      await send(anna, 'Look', { imageUrl: foreign }),
    ];
    const stored = await Promise.all(ids.map((id) => read(messages().doc(id))));
    expect(stored).toMatchObject([{ imageUrl: own }, { imageUrl: null }]);
    expect(await server.pushesTo(beat)).toContain('Anna Muster sent a photo');

    await storeMessage(anna, { threadId, text: 'Not yet checked', imageUrl: foreign });
    await transact(async (tx) => removeThread(tx, threadId));
    await server.runJobs();
    expect(await readAll(messages().where('threadId', '==', threadId))).toEqual([]);
    expect([own, foreign].filter((url) => server.pictures.has(url))).toEqual([foreign]);
  });

  test('follows its sender’s name and photo, until they are a former member', async () => {
    const id = await send(anna, 'Hello');
    async function expectEverywhere(byline) {
      await restamp(anna);
      expect(await read(messages().doc(id))).toMatchObject(byline);
      expect(await thread()).toMatchObject({
        lastMessage: byline,
        people: [byline, { authorUserId: beat.id }],
      });
    }

    const photoUrl = server.uploadPicture(anna);
    await profiles().doc(anna.id).update({ lastName: 'Meier', photoUrl });
    await expectEverywhere({ authorName: 'Anna Meier', authorPhotoUrl: photoUrl });
    await profiles().doc(anna.id).delete();
    await expectEverywhere(FORMER_MEMBER);
    expect((await thread()).audiences).toEqual([`user:${beat.id}`]);

    await profiles().doc(beat.id).delete();
    await restamp(beat);
    expect([await thread(), await read(messages().doc(id))]).toEqual([undefined, undefined]);
  });
});

describe('in a group', () => {
  beforeEach(async () => {
    const { id } = await foundGroup(anna, { name: 'Choir' });
    await admit(anna, id, beat);
    await server.runJobs();
    server.pushes = [];
    threadId = threadIdOf.group(id);
  });

  test('members hear who wrote where', async () => {
    await send(anna, 'Rehearsal at eight');
    await server.runJobs();
    const payload = {
      title: 'Anna Muster (Choir)',
      body: 'Rehearsal at eight',
      link: `/chat/${threadId}`,
    };
    expect(server.pushes).toMatchObject([{ to: beat.id, payload }]);
  });

  test.each([
    [
      'muted the chat',
      () =>
        chatStates()
          .doc(beat.id)
          .set({ mutedIds: [threadId] }),
    ],
    ['blocked the sender', () => block(beat, anna)],
    ['turned chat notifications off', () => notificationPrefs().doc(beat.id).set({ chat: false })],
  ])('a member who has %s gets no push', async (_, change) => {
    await change();
    await send(anna, 'Rehearsal at eight');
    expect(await server.pushesTo(beat)).toEqual([]);
  });

  test('the last message loses the name of a former member', async () => {
    await send(beat, 'Goodbye');
    await profiles().doc(beat.id).delete();
    await restamp(beat);
    expect((await thread()).lastMessage).toEqual({ ...FORMER_MEMBER, text: 'Goodbye' });
  });
});
