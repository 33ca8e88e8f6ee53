import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import { say } from '@/dev/demo/messages';
import { newMessage } from '@/domain/chat/message';
import { openChat } from '@/functions/src/chat/openChat';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { admit, foundGroup } from '../support/groups';
import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';

test('an enquiry is its sender’s and the present editors’, and no client changes its state', async () => {
  const village = await server.foundVillage();
  const people = await castOfPeople(village);
  const { owner, neighbour: member, nextDoor: sender } = people;
  const { id: groupId } = await foundGroup(owner);
  await admit(owner, groupId, member);
  people.guest = await village.guest('Karin', owner, groupId);
  const makeGuest = (role) =>
    owner.call(changeMembership, { groupId, action: 'setRole', userId: people.guest.id, role });
  const { threadId } = await sender.call(openChat, { groupId });

  async function expectOpenTo(...names) {
    const write = (db, person) => {
      const content = { id: randomUUID(), threadId, text: 'Hello', imageUrl: null };
      const message = newMessage(content, person ?? owner, serverTimestamp());
      return db.doc(`messages/${content.id}`).set(message);
    };
    const list = (db) => db.collection('messages').where('threadId', '==', threadId).get();
    for (const action of [(db) => db.doc(`threads/${threadId}`).get(), list, write]) {
      expect(await whoMay(people, action)).toEqual(names);
    }
  }

  await expectOpenTo('nextDoor');
  await say(server.services, sender, { threadId, text: 'Hello' });
  await makeGuest('editor');
  await expectOpenTo('owner', 'nextDoor', 'guest');
  const finish = (db) => db.doc(`threads/${threadId}`).update({ state: 'done' });
  expect(await whoMay(people, finish)).toEqual([]);
  await makeGuest('member');
  await expectOpenTo('owner', 'nextDoor');
});
