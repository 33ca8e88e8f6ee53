import { Timestamp } from 'firebase-admin/firestore';
import { chatBetween, say, storeMessage } from '@/dev/demo/messages';
import { devServices } from '@/dev/functions/services';
import { threadIdOf, threadLink } from '@/domain/chat/thread';
import { HOUR } from '@/domain/durations';
import { blocks, chatStates, messages, threads } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { copyDocument } from '../support/copies';
import { admit, foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { cutConnection, restoreConnection } from './support/connection';
import { storedText } from './support/files';
import { pushesTo } from './support/outbox';
import { pickPhoto } from './support/photos';
import { answer } from './support/settings';
import { card as bubble, control, expect, fill, shown, tap, test } from './support/test';

let anna, beat, page, threadId;

test.beforeEach(async ({ village, phoneOf }) => {
  [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  threadId = threadIdOf.direct(anna.id, beat.id);
  page = await phoneOf(anna);
});

const beatSays = (text) => say(devServices, beat, { threadId, text });
const annasMarker = async () => (await chatStates().doc(anna.id).get()).data()?.seen?.[threadId];

async function send(phone, text) {
  await fill(phone, 'Your message', text);
  await tap(phone, 'Send');
}

/** Firestore silently redials a cut stream for most of a minute, but gives up a forgotten one. */
async function dropListeners() {
  await page.route('**/channel?*', (route) =>
    route.fulfill({ status: 400, body: 'Error: Unknown SID' }),
  );
  await cutConnection(page, { noticed: false });
}

const setVisibility = (value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('two neighbours chat, with a photo, a dropped connection and a block', async ({ phoneOf }) => {
  const beatsPage = await phoneOf(beat);
  await page.goto(`/user/${beat.id}`);
  await tap(page, 'Message');
  await pickPhoto(page, 'Add a photo');
  await control(page, 'Remove photo 1').waitFor();
  await send(page, 'Is this your cat?');
  await expect(bubble(page, 'Is this your cat?')).toContainText('Sent');
  await expect.poll(() => pushesTo(beat.id)).toMatchObject([{ body: 'Is this your cat?' }]);
  await tap(beatsPage, 'Chats, 1 new');
  await tap(beatsPage, 'Anna Muster, 1 new', 'link');
  await expect(bubble(beatsPage, 'Is this your cat?').locator('img')).toBeVisible();

  await dropListeners();
  await send(page, 'She is in my garden');
  await send(beatsPage, 'Yes, that is Minka');
  await expect(bubble(page, 'She is in my garden')).toContainText('Sending…');
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await restoreConnection(page);
  await page.unrouteAll({ behavior: 'wait' });
  await expect(bubble(page, 'Yes, that is Minka')).toHaveCount(1);
  await expect(bubble(beatsPage, 'She is in my garden')).toHaveCount(1);

  await tap(beatsPage, 'Chat options');
  await tap(beatsPage, 'Block');
  await answer(beatsPage, 'Block');
  await control(beatsPage, 'Unblock').waitFor();
  await expect.poll(async () => (await blocks.of(beat.id).get()).size).toBe(1);
  await send(page, 'Shall I bring her over?');
  await expect(bubble(page, 'Shall I bring her over?')).toContainText('Not sent');
  await expect(bubble(beatsPage, 'Shall I bring her over?')).toHaveCount(0);

  await tap(beatsPage, 'Unblock');
  await expect.poll(async () => (await blocks.of(beat.id).get()).size).toBe(0);
  await tap(page, 'Retry');
  await expect(bubble(beatsPage, 'Shall I bring her over?')).toHaveCount(1);
  await expect(page.getByRole('article')).toHaveCount(4);
});

test('the badge goes from 2 to 0 and stays there, and one’s own message never counts', async () => {
  await chatBetween(beat, anna);
  for (const text of ['First', 'Second']) await beatSays(text);
  await tap(page, 'Chats, 2 new');
  await tap(page, 'Beat Muster, 2 new', 'link');
  await beatSays('Third');
  await expect.poll(annasMarker).toBe(3);
  await send(page, 'Fourth');
  await tap(page, 'Back');
  await expect(control(page, 'Beat Muster', 'link')).toContainText('You: Fourth');
  await tap(page, 'Back');
  await expect(control(page, 'Chats')).toBeVisible();
});

test('after a start, the badge counts chats that lie behind 20 newer ones', async () => {
  const club = await foundGroup(beat);
  await admit(beat, club.id, anna);
  await chatBetween(beat, anna);
  await beatSays('To you');
  await say(devServices, beat, { threadId: threadIdOf.group(club.id), text: 'To all' });
  const newer = { messageCount: 0, activeAt: Date.now() + HOUR };
  const thread = { ...(await threads().doc(threadId).get()).data(), ...newer };
  for (let index = 0; index < 20; index += 1) await threads().add(thread);
  await page.reload();
  await expect(control(page, 'Chats, 2 new')).toBeVisible();
});

test('a message that arrives in the background shows once on return, and is read only then', async () => {
  await page.goto(threadLink(await chatBetween(anna, beat)));
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await setVisibility('hidden');
  await beatSays('While you were away');
  await bubble(page, 'While you were away').waitFor();
  await cutConnection(page);
  await beatSays('While your phone slept');
  expect(await annasMarker()).toBeUndefined();

  await restoreConnection(page);
  await setVisibility('visible');
  await expect(page.getByRole('article')).toContainText([
    'While your phone slept',
    'While you were away',
  ]);
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect.poll(annasMarker).toBe(2);
});

test('offline after a restart, a chat is readable and nothing typed is lost', async () => {
  await chatBetween(beat, anna);
  await beatSays('See you at eight');
  await tap(page, 'Chats, 1 new');
  await tap(page, 'Beat Muster, 1 new', 'link');
  await bubble(page, 'See you at eight').waitFor();
  // The messages can arrive before the chat's own document.
  await expect.poll(() => storedText(page)).toContain(`threads/${threadId}`);
  await cutConnection(page);
  await send(page, 'I will be there');
  await control(page, 'Your message', 'textbox').pressSequentially('Half a thought');
  await page.reload();
  await expect(bubble(page, 'See you at eight')).toBeVisible();
  await expect(bubble(page, 'I will be there')).toContainText('Waiting to send');
  await expect(control(page, 'Your message', 'textbox')).toHaveValue('Half a thought');

  await restoreConnection(page);
  await expect(bubble(page, 'I will be there')).toContainText('Sent');
  expect((await messages().where('threadId', '==', threadId).get()).size).toBe(2);
});

test('a reply that is lost, and a restart, leave one message and no failed draft', async () => {
  await page.goto(threadLink(await chatBetween(anna, beat)));
  const idIn = (request) => request.postData()?.match(/messages%2F([\w-]+)/)?.[1];
  await page.route('**/Write/channel?*', (route) => idIn(route.request()) ?? route.fallback());
  const [unanswered] = await Promise.all([page.waitForRequest(idIn), send(page, 'Only once')]);
  const id = await storeMessage(anna, { id: idIn(unanswered), threadId, text: 'Only once' });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await send(page, 'The next one');
  await expect(bubble(page, 'The next one')).toContainText('Sent');
  await expect(bubble(page, 'Only once')).toHaveCount(1);
  // A draft that had stayed behind would come out from under the message.
  await messages().doc(id).delete();
  await expect(bubble(page, 'Only once')).toHaveCount(0);
});

test('someone who opted out takes no message out of the blue, but one about their request', async ({
  village,
}) => {
  const olga = await village.resident('Olga', village.balsthal, { directoryOptOut: true });
  const request = await publish(olga, { type: 'helpSeek', title: 'A lift to the doctor' });
  await page.goto(`/post/${request.id}`);
  await tap(page, 'Olga Muster', 'link');
  await tap(page, 'Message');
  await expect(shown(page, 'This person is not taking messages at the moment.')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Contact');
  await expect(control(page, 'A lift to the doctor')).toContainText('About this post');
  await send(page, 'I can drive you');
  await expect(bubble(page, 'I can drive you')).toContainText('Sent');
});

test('older messages come on scroll', async () => {
  await chatBetween(beat, anna);
  const start = Date.now() - 100 * HOUR;
  const id = await say(devServices, beat, { threadId, text: 'Number 0.', at: start });
  await copyDocument(messages().doc(id), 69, (_, index) => ({
    text: `Number ${index + 1}.`,
    createdAt: Timestamp.fromMillis(start + (index + 1) * HOUR),
  }));
  await page.goto(threadLink(threadId));
  await bubble(page, 'Number 69.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await bubble(page, 'Number 0.').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a group chat folds a blocked member away, can be muted, and ends with the membership', async () => {
  const { id: groupId } = await foundGroup(beat, { name: 'Choir' });
  await admit(beat, groupId, anna);
  await blocks.of(anna.id).doc(beat.id).set({ id: beat.id, createdAt: 0 });
  threadId = threadIdOf.group(groupId);
  await beatSays('The altos were flat');
  await tap(page, 'Chats, 1 new');
  await expect(control(page, 'Choir, 1 new', 'link')).toContainText(
    'Message from someone you blocked',
  );
  await tap(page, 'Choir, 1 new', 'link');
  await tap(page, 'Message from someone you blocked · Show');
  await expect(bubble(page, 'The altos were flat')).toContainText('Beat Muster');

  await bubble(page, 'The altos were flat').click();
  await tap(page, 'Report');
  await expect(page).toHaveURL(/report\?.*messageId=/);
  await tap(page, 'Back');
  await tap(page, 'Chat options');
  await tap(page, 'Mute');
  await expect(shown(page, 'Group chat · Muted')).toBeVisible();

  await beat.call(changeMembership, { groupId, action: 'remove', userId: anna.id });
  await expect(shown(page, 'This is no longer available')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'No chats yet')).toBeVisible();
});
