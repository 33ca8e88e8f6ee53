import { openChat } from '@/functions/src/chat/openChat';
import { saveComment } from '@/functions/src/comments/saveComment';
import { threads } from '@/functions/src/core/collections';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let owner, contact, editor, customer, shop, postId;

beforeEach(async () => {
  const village = await server.foundVillage();
  [owner, contact, editor, customer] = await Promise.all(
    ['Vreni', 'Kurt', 'Eva', 'Anna'].map((name) => village.resident(name)),
  );
  shop = await foundGroup(owner, { kind: 'business' });
  await admit(owner, shop.id, contact);
  await admit(owner, shop.id, editor, 'editor');
  await owner.call(saveGroup, { ...shop, contactUserId: contact.id });
  const market = { isFree: false, category: 'food' };
  postId = (await publish(editor, { type: 'marketOffer', authorGroupId: shop.id, market })).id;
});

const change = (actor, action, more = {}) =>
  actor.call(changeMembership, { groupId: shop.id, action, ...more });

async function expectToReachOnly(person) {
  await customer.call(saveComment, { id: postId, postId, body: 'Any left?' });
  for (const one of [owner, contact, editor]) {
    const heard = await server.pushesTo(one);
    expect(heard.includes('Anna Muster commented on your post')).toBe(one === person);
  }
}

describe('comments on a group’s post', () => {
  test('reach the editor who wrote it', () => expectToReachOnly(editor));

  test.each([
    ['left', () => change(editor, 'leave')],
    ['lost the role', () => change(owner, 'setRole', { userId: editor.id, role: 'member' })],
    ['deleted their account', () => editor.call(deleteAccount, {}).then(server.runJobs)],
  ])('reach the contact person once that editor has %s', async (_, goAway) => {
    await goAway();
    await expectToReachOnly(contact);
  });

  test('reach an owner where there is no contact person', async () => {
    await change(editor, 'leave');
    await owner.call(saveGroup, { ...shop, contactUserId: null });
    await expectToReachOnly(owner);
  });
});

test('an app that names the former editor reaches the inbox too', async () => {
  await change(editor, 'leave');
  const named = await customer.call(openChat, { userId: editor.id, postId });
  expect(named).toEqual(await customer.call(openChat, { postId }));
  expect(await read(threads().doc(named.threadId))).toMatchObject({ kind: 'inbox', postId });
});

test('a customer is told when nobody is left to write to', async () => {
  for (const person of [editor, contact, owner]) await person.call(deleteAccount, {});
  await server.runJobs();
  expect(await refusalOf(customer.call(openChat, { postId }))).toBe('inboxUnattended');
});
