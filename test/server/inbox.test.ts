import { say } from '@/dev/demo/messages';
import { enquiriesWaitingFor, totalUnread } from '@/domain/chat/chatState';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { enquiriesTo, openDamageReport, setEnquiryState } from '@/functions/src/chat/enquiries';
import { setMessageHidden } from '@/functions/src/chat/hiddenMessages';
import { openChat } from '@/functions/src/chat/openChat';
import {
  blocks,
  chatStates,
  messages,
  notifications,
  profiles,
  threads,
  users,
} from '@/functions/src/core/collections';
import { transact } from '@/functions/src/core/transaction';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, owner, editor, member, anna, shop, groupId, threadId, firstId;

const open = async (request = { groupId }) => (await anna.call(openChat, request)).threadId;
const write = (person, text) => say(server.services, person, { threadId, text });
const mark = (person, state) => person.call(setEnquiryState, { threadId, state });
const enquiry = () => read(threads().doc(threadId));

async function badgeOf({ id }) {
  const state = (await read(chatStates().doc(id))) ?? {};
  return totalUnread(enquiriesWaitingFor(await read(users().doc(id)), state), state);
}
const badges = () => Promise.all([anna, owner, editor, member].map(badgeOf));

beforeEach(async () => {
  village = await server.foundVillage();
  [owner, editor, member, anna] = await Promise.all(
    ['Vreni', 'Eva', 'Kurt', 'Anna'].map((name) => village.resident(name)),
  );
  shop = await foundGroup(owner, { name: 'Farm shop', kind: 'business', joinMode: 'open' });
  groupId = shop.id;
  await admit(owner, groupId, editor, 'editor');
  await admit(owner, groupId, member);
  await server.runJobs();
  server.pushes = [];
  threadId = await open();
  firstId = await write(anna, 'Any eggs left?');
});

test('an enquiry reaches all editors, and its sender sees who answers and hears when it is done', async () => {
  expect(await enquiry()).toMatchObject({ state: 'open', subject: 'Any eggs left?' });
  expect(await server.pushesTo(editor)).toEqual(['Anna Muster (Farm shop)']);
  expect(await badges()).toEqual([0, 1, 1, 0]);

  await write(editor, 'A dozen.');
  expect(await enquiry()).toMatchObject({ state: 'inHand', handler: { authorName: editor.name } });
  expect(await badges()).toEqual([1, 0, 0, 0]);
  await server.runJobs();

  await Promise.all([mark(owner, 'done'), mark(owner, 'done')]);
  expect(await server.pushesTo(anna)).toEqual(['Eva Muster (Farm shop)', 'Farm shop: it is done']);
  expect(await server.pushesTo(owner)).toEqual(['Anna Muster (Farm shop)']);
  expect(await server.pushesTo(member)).toEqual([]);
});

test('the sender’s next word reopens it, and "done" leaves their list', async () => {
  await mark(editor, 'done');
  await server.runJobs();
  expect(await readAll(notifications.of(anna.id))).toMatchObject([{ detail: 'Any eggs left?' }]);
  await write(anna, 'One was broken.');
  await server.runJobs();
  expect(await enquiry()).toMatchObject({ state: 'open', handler: null });
  expect(await badges()).toEqual([0, 1, 1, 0]);
  expect(await readAll(notifications.of(anna.id))).toEqual([]);
});

test('Message leads to the unfinished enquiry, and after that to one new one', async () => {
  expect(await open()).toBe(threadId);
  await mark(editor, 'done');
  const [next, doubleTap] = await Promise.all([open(), open()]);
  expect(next).not.toBe(threadId);
  expect(doubleTap).toBe(next);
});

test('Contact on an item has its title as the subject, though every editor is unlisted', async () => {
  for (const { id } of [owner, editor]) await profiles().doc(id).update({ directoryOptOut: true });
  const market = { isFree: true, category: 'food' };
  const item = { type: 'marketOffer', title: 'Honey', authorGroupId: groupId, market };
  const { id: postId } = await publish(editor, item);
  threadId = await open({ postId });
  await write(anna, 'Two jars, please.');
  expect(await enquiry()).toMatchObject({ topic: 'item', subject: 'Honey', postId });
  expect(await badgeOf(owner)).toBe(2);
});

test('a damage report goes to an official group only, and once for each id and person', async () => {
  const report = (person) => person.call(openDamageReport, { id: 'lamp', groupId });
  expect(await refusalOf(report(anna))).toBe('forbidden');
  await setOfficial(groupId, village.balsthal.id);
  expect(await report(anna)).toEqual(await report(anna));
  expect(await report(member)).not.toEqual(await report(anna));
});

test('only editors change the state, and only the region and members write', async () => {
  expect(await refusalOf(mark(anna, 'done'))).toBe('notFound');
  expect(await refusalOf(mark(member, 'done'))).toBe('notFound');
  const stranger = await (await server.foundVillage()).resident('Sepp');
  expect(await refusalOf(stranger.call(openChat, { groupId }))).toBe('notFound');
  const guest = await village.guest('Reto', owner, groupId);
  expect(await refusalOf(guest.call(openChat, { groupId }))).toBe('not refused');
});

test('an editor who moves keeps the inbox, and one who loses the role hears no more of it', async () => {
  await owner.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  const demotion = { groupId, action: 'setRole', userId: editor.id, role: 'member' };
  await owner.call(changeMembership, demotion);
  expect(await server.pushesTo(editor)).toEqual([]);
  expect(await server.pushesTo(owner)).toHaveLength(1);
  expect(await badges()).toEqual([0, 1, 0, 0]);
});

test('blocking an editor does not silence the group’s answer', async () => {
  await blocks.of(anna.id).doc(editor.id).set({ id: editor.id, createdAt: 0 });
  await write(editor, 'A dozen.');
  expect(await server.pushesTo(anna)).toEqual(['Eva Muster (Farm shop)']);
});

test('a hidden first message does not live on in the subject', async () => {
  await write(editor, 'Pardon?');
  await transact((tx) => setMessageHidden(tx, firstId, true));
  expect(JSON.stringify(await enquiry())).not.toContain('eggs');
  await transact((tx) => setMessageHidden(tx, firstId, false));
  expect((await enquiry()).subject).toBe('Any eggs left?');
});

test('a deleted sender or editor is no longer named in it', async () => {
  await mark(editor, 'inHand');
  for (const person of [anna, editor]) await person.call(deleteAccount, {});
  await server.runJobs();
  expect(JSON.stringify(await enquiry())).not.toMatch(new RegExp(`Muster|${anna.id}|${editor.id}`));
});

test('it follows the group’s name, and goes with the group', async () => {
  await write(editor, 'We are closing.');
  await owner.call(saveGroup, { ...shop, name: 'Village shop' });
  await server.runJobs();
  expect((await enquiry()).name).toBe('Village shop');

  await owner.call(closeGroup, { groupId });
  await server.runJobs();
  expect(await readAll(enquiriesTo(groupId))).toEqual([]);
  expect(await readAll(messages().where('threadId', '==', threadId))).toEqual([]);
  expect(await badges()).toEqual([0, 0, 0, 0]);
});
