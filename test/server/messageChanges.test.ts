import { chatBetween, say } from '@/dev/demo/messages';
import { unreadIn } from '@/domain/chat/chatState';
import { threadIdOf } from '@/domain/chat/thread';
import { editMessage, reactToMessage, retractMessage } from '@/functions/src/chat/changeMessage';
import { reactions } from '@/functions/src/chat/reactions';
import {
  blocks,
  chatStates,
  messages,
  ownAnswers,
  threads,
  users,
} from '@/functions/src/core/collections';
import { reports } from '@/functions/src/moderation/collections';
import { sendReport } from '@/functions/src/moderation/sendReport';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { admit, foundGroup } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let anna, beat, cleo, threadId, messageId, replyId, imageUrl;

const send = (sender, saying) => say(server.services, sender, { threadId, ...saying });
const stored = (id) => read(messages().doc(id));
const reactionsTo = (id) => readAll(reactions().where('messageId', '==', id));
const thread = () => read(threads().doc(threadId));

beforeEach(async () => {
  const village = await server.foundVillage();
  [anna, beat, cleo] = await Promise.all(
    ['Anna', 'Beat', 'Cleo'].map((name) => village.resident(name)),
  );
  threadId = await chatBetween(anna, beat);
  imageUrl = server.uploadPicture(anna);
  messageId = await send(anna, { text: 'The code is 4711', imageUrl });
  replyId = await send(beat, { text: 'Thanks', replyToId: messageId });
});

test('only its sender changes a message, and its quote and preview follow', async () => {
  expect(await refusalOf(beat.call(editMessage, { messageId, text: 'Mine' }))).toBe('forbidden');
  expect(await refusalOf(beat.call(retractMessage, { messageId }))).toBe('forbidden');
  expect(await refusalOf(cleo.call(reactToMessage, { messageId, emoji: '👍' }))).toBe('notFound');

  await anna.call(editMessage, { messageId, text: 'The code is 4712' });
  await beat.call(editMessage, { messageId: replyId, text: 'Thank you' });
  await server.runJobs();
  expect(await stored(replyId)).toMatchObject({
    revision: 1,
    quote: { authorName: 'Anna Muster', text: 'The code is 4712' },
  });
  expect((await thread()).lastMessage.text).toBe('Thank you');
});

test('a deleted message leaves no word or picture, not even in a push that waited', async () => {
  await anna.call(retractMessage, { messageId });
  expect(await server.pushesTo(beat)).toEqual([]);
  expect(JSON.stringify([await stored(messageId), await stored(replyId)])).not.toContain('code is');
  expect(server.pictures.has(imageUrl)).toBe(false);
});

test('a report keeps the words and the picture of a deleted message', async () => {
  await beat.call(sendReport, {
    targetType: 'user',
    targetId: anna.id,
    threadId,
    messageId,
    reason: 'Rude',
  });
  await anna.call(retractMessage, { messageId });
  await server.runJobs();
  expect(await readAll(reports().where('reporterId', '==', beat.id))).toMatchObject([
    { evidence: { body: 'The code is 4711', imageUrls: [imageUrl] } },
  ]);
  expect(server.pictures.has(imageUrl)).toBe(true);
});

test('a message of another chat cannot be quoted', async () => {
  const id = await send(cleo, {
    threadId: await chatBetween(cleo, beat),
    text: 'What?',
    replyToId: messageId,
  });
  await anna.call(editMessage, { messageId, text: 'The code is 4712' });
  await server.runJobs();
  expect(await stored(id)).not.toHaveProperty('quote');
});

test('each person has one reaction, which is exported and goes with the account', async () => {
  for (const emoji of ['👍', '❤️']) await anna.call(reactToMessage, { messageId: replyId, emoji });
  expect((await anna.call(exportData, {})).reactions).toEqual([
    { messageId: replyId, emoji: '❤️' },
  ]);
  await blocks.of(anna.id).doc(beat.id).set({ id: beat.id, createdAt: 0 });
  expect(await refusalOf(beat.call(reactToMessage, { messageId, emoji: '😂' }))).toBe(
    'cannotWriteHere',
  );

  await anna.call(deleteAccount, {});
  await server.runJobs();
  const { reactionCounts, quote } = await stored(replyId);
  expect([reactionCounts, quote.authorName, await reactionsTo(replyId)]).toEqual([{}, null, []]);
});

test('a message only counts its reactions, exactly, and they go when it is taken back', async () => {
  const react = (person, emoji) => person.call(reactToMessage, { messageId, emoji });
  await Promise.all([react(anna, '👍'), react(beat, '👍'), react(beat, '👍')]);
  expect((await stored(messageId)).reactionCounts).toEqual({ '👍': 2 });
  expect(JSON.stringify({ ...(await stored(messageId)), threadId: '' })).not.toContain(beat.id);

  await Promise.all([react(anna, null), react(beat, '❤️')]);
  expect((await stored(messageId)).reactionCounts).toEqual({ '❤️': 1 });
  expect(await read(ownAnswers().doc(anna.id))).toEqual({ reactions: [] });
  expect(await read(ownAnswers().doc(beat.id))).toEqual({
    reactions: [{ messageId, emoji: '❤️' }],
  });

  await anna.call(retractMessage, { messageId });
  await server.runJobs();
  expect(await stored(messageId)).not.toHaveProperty('reactionCounts');
  expect(await reactionsTo(messageId)).toEqual([]);
});

test('someone who is blocked can take a message back, but not write anew by editing it', async () => {
  await blocks.of(beat.id).doc(anna.id).set({ id: anna.id, createdAt: 0 });
  expect(await refusalOf(anna.call(editMessage, { messageId, text: 'Read this' }))).toBe(
    'cannotWriteHere',
  );
  await anna.call(retractMessage, { messageId });
  expect(await stored(messageId)).toMatchObject({ deleted: true });
});

test('someone who is suspended can take a reaction back, but give none', async () => {
  await users().doc(beat.id).update({ suspended: true });
  const react = (emoji) => refusalOf(beat.call(reactToMessage, { messageId, emoji }));
  expect([await react('👍'), await react(null)]).toEqual(['suspended', 'not refused']);
});

test('Contact changes the subject only with the first message about it', async () => {
  const { id: postId } = await publish(beat, { type: 'helpOffer' });
  await chatBetween(anna, beat, postId);
  expect((await thread()).postId).toBeNull();
  await send(anna, { text: 'Could you?', postId });
  expect((await thread()).postId).toBe(postId);
});

test('a new member has only what was written since unread', async () => {
  const { id: groupId } = await foundGroup(anna);
  threadId = threadIdOf.group(groupId);
  await send(anna, { text: 'Before' });
  await admit(anna, groupId, cleo);
  await send(anna, { text: 'After' });
  expect(unreadIn(await thread(), await read(chatStates().doc(cleo.id)))).toBe(1);
});
