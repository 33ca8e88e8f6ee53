import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { newMessage } from '@/domain/chat/message';
import { DAY, MINUTE } from '@/domain/durations';
import { requestCode } from '@/functions/src/accounts/signIn';
import { calendarLink } from '@/functions/src/calendars/subscription';
import { reactToMessage } from '@/functions/src/chat/changeMessage';
import { openChat } from '@/functions/src/chat/openChat';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { saveComment } from '@/functions/src/comments/saveComment';
import {
  blocks,
  bookmarks,
  comments,
  groups,
  messages,
  notificationPrefs,
  notifications,
  posts,
  profiles,
  users,
} from '@/functions/src/core/collections';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { takeShift } from '@/functions/src/events/takeShift';
import { loanParties } from '@/functions/src/market/loans';
import { decideCase } from '@/functions/src/moderation/decideCase';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { sendReport } from '@/functions/src/moderation/sendReport';
import { registerPushToken } from '@/functions/src/notifications/pushTokens';
import { castVote } from '@/functions/src/polls/castVote';
import { thankPost } from '@/functions/src/posts/thankPost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { IMPERSONAL_COLLECTIONS, PERSONAL_DATA } from '@/functions/src/privacy/personalData';
import { collectionNames } from '../support/collectionNames';
import { answer, publishEvent, signUpsOf } from '../support/events';
import { admit, formTeam, foundGroup } from '../support/groups';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, zora, beat, her;

async function write(sender, threadId, text, imageUrl = null) {
  const { id } = messages().doc();
  await messages()
    .doc(id)
    .set(newMessage({ id, threadId, text, imageUrl }, sender, Timestamp.now()));
  await recordMessage(id, server.services);
  return id;
}

/** Gives Zora every kind of data that there is, and returns the ids of some. */
async function liveAFullLife() {
  const picture = () => server.uploadPicture(zora);
  await profiles().doc(zora.id).update({ photoUrl: picture(), bio: 'Beekeeper' });
  await notificationPrefs().doc(zora.id).set({ chat: false });
  await zora.call(registerPushToken, { token: `token-${zora.id}`, platform: 'ios' });
  await zora.call(calendarLink, {});
  await loanParties()
    .doc('drill:borrower')
    .set({ postId: 'drill', role: 'borrower', userId: zora.id });
  await bookmarks.of(zora.id).doc('saved').set({ postId: 'saved', createdAt: 1 });

  const post = await publish(zora, { imageUrls: [picture()] });
  await beat.call(saveComment, { id: `b${post.id}`, postId: post.id, body: 'Nice' });
  await beat.call(thankPost, { postId: post.id, thanks: true });
  const poll = await publish(beat, {
    type: 'poll',
    poll: { options: ['A', 'B'], closesAt: server.time + 60 * DAY, named: true },
  });
  const commentId = `z${poll.id}`;
  await zora.call(castVote, { postId: poll.id, optionId: '0', named: true });
  await zora.call(thankPost, { postId: poll.id, thanks: true });
  await zora.call(saveComment, { id: commentId, postId: poll.id, body: 'Good question' });

  const when = { startsAt: server.time + 50 * DAY, endsAt: server.time + 51 * DAY };
  const shifts = [{ id: 'cake', label: 'Cake', needed: 1 }];
  const event = await publish(beat, {
    type: 'event',
    event: { ...when, place: 'Hall', maxParticipants: 1, shifts },
  });
  for (const person of [zora, beat])
    await person.call(answerEvent, { postId: event.id, going: true });
  await zora.call(takeShift, { postId: event.id, shiftId: 'cake', taking: true });

  const club = await foundGroup(zora, { portraitImageUrl: picture() });
  await admit(zora, club.id, beat, 'admin');
  await formTeam(zora, club.id, [zora, beat]);
  const beatsPicture = server.uploadPicture(beat);
  const clubPost = await publish(beat, { authorGroupId: club.id, imageUrls: [beatsPicture] });
  await publish(zora, { ...clubPost, imageUrls: [beatsPicture, picture()] });

  const enquiry = await beat.call(openChat, { groupId: club.id });
  await write(beat, enquiry.threadId, 'Something private');
  await write(zora, enquiry.threadId, 'We will see to it');

  const { threadId } = await zora.call(openChat, { userId: beat.id });
  const theirs = await write(beat, threadId, 'Something private');
  await zora.call(reactToMessage, { messageId: theirs, emoji: '👍' });
  const messageId = await write(zora, threadId, 'Hello', picture());
  await blocks.of(zora.id).doc('someone').set({ id: 'someone' });
  await blocks.of('someone').doc(zora.id).set({ id: zora.id });

  const pest = await village.resident('Paul');
  await blocks.of(zora.id).doc(pest.id).set({ id: pest.id });
  await pest.call(deleteAccount, {});

  const moderator = await village.resident('Marco');
  await appointModerator(moderator.id, village.balsthal.id);
  await zora.call(sendReport, { targetType: 'post', targetId: poll.id, reason: 'Dull' });
  for (const [targetType, targetId] of [
    ['comment', commentId],
    ['user', zora.id],
  ]) {
    await beat.call(sendReport, { targetType, targetId, reason: 'Something private' });
  }
  await server.runJobs();
  const rude = { targetType: 'message', targetId: await write(zora, threadId, 'Rude') };
  await beat.call(sendReport, {
    targetType: 'user',
    targetId: zora.id,
    threadId,
    messageId: rude.targetId,
    reason: 'Rude',
  });
  await moderator.call(decideCase, { ...rude, verdict: 'hidden', reason: 'Rude' });
  const herself = { targetType: 'user', targetId: zora.id };
  await moderator.call(decideCase, { ...herself, verdict: 'hidden', reason: 'Rude' });
  await zora.call(objectToDecision, { ...herself, objection: 'I was not' });

  const again = {
    phone: zora.phone,
    firstName: 'Zora',
    lastName: 'Quastenflosser',
    postalCode: village.balsthal.postalCodes[0],
  };
  await requestCode.run(server.services, { address: '' }, again);
  return { post, poll, commentId, event, club, clubPost, beatsPicture, messageId };
}

async function wholeDatabase() {
  const all = await Promise.all(
    collectionNames().map((name) => getFirestore().collectionGroup(name).get()),
  );
  return all.flatMap(({ docs }) =>
    docs.map((doc) => `${doc.ref.path} ${JSON.stringify(doc.data())}`),
  );
}

test('export and erasure know every collection', () => {
  const known = [
    ...Object.values(PERSONAL_DATA).map(({ collection }) => collection),
    ...IMPERSONAL_COLLECTIONS,
  ];
  expect([...new Set(known)].sort()).toEqual(collectionNames());
});

describe('someone with every kind of data', () => {
  beforeEach(async () => {
    const db = getFirestore();
    await Promise.all((await db.listCollections()).map((one) => db.recursiveDelete(one)));
    village = await server.foundVillage();
    [zora, beat] = [await village.resident('Zora Quastenflosser'), await village.resident('Beat')];
    her = await liveAFullLife();
  });

  test('exports all of it, and nothing private of others', async () => {
    const exported = await zora.call(exportData, {});
    expect(Object.keys(exported).filter((kind) => exported[kind].length === 0)).toEqual([]);
    expect(exported.phoneNumbers).toMatchObject([{ phone: zora.phone }]);
    expect(JSON.stringify(exported)).not.toMatch(/Something private/);
    expect(JSON.stringify([exported.posts, exported.moderationDecisions])).not.toContain(beat.id);
  });

  test('is a former member at once, and leaves no trace, though the media store fails', async () => {
    const { remove } = server.services.media;
    server.services.media.remove = () => Promise.reject(new Error('down'));
    await zora.call(deleteAccount, {});
    expect(await refusalOf(zora.call(exportData, {}))).toBe('notVerified');
    await server.runJobs();

    for (const ref of [
      posts().doc(her.post.id),
      comments().doc(her.commentId),
      messages().doc(her.messageId),
    ]) {
      expect(await read(ref)).toMatchObject({
        authorUserId: null,
        authorName: null,
        authorPhotoUrl: null,
      });
    }
    expect((await signUpsOf(her.event)).acceptedIds).toEqual([beat.id]);
    expect(await read(groups().doc(her.club.id))).toMatchObject({
      memberCount: 1,
      ownerCount: 1,
      contactUserId: null,
    });

    server.services.media.remove = remove;
    server.time += DAY + MINUTE;
    await server.runJobs();
    // The open case of her comment waits for a moderator.
    server.time += 28 * DAY;
    await server.runJobs();
    // A direct chat's id is made of both people's random ids, which then stand for nobody.
    const trace = new RegExp(
      `Quastenflosser|Beekeeper|${zora.phone.slice(3)}|(?<!direct_\\w*)${zora.id}`,
      'i',
    );
    expect((await wholeDatabase()).filter((line) => trace.test(line))).toEqual([]);
    expect([...server.pictures].filter((url) => url.includes(zora.id))).toEqual([]);
    expect(server.pictures).toContain(her.beatsPicture);
    expect((await read(posts().doc(her.clubPost.id))).imageUrls).toEqual([her.beatsPicture]);
  });

  test('can take their posts and comments along, but not shed a suspension', async () => {
    await zora.call(deleteAccount, { withPostsAndComments: true });
    await server.runJobs();
    expect(await read(posts().doc(her.post.id))).toBeUndefined();
    expect((await read(posts().doc(her.poll.id))).commentCount).toBe(0);
    server.time += 28 * DAY;
    await server.runJobs();
    expect((await wholeDatabase()).filter((line) => line.includes('Good question'))).toEqual([]);

    const afresh = await village.resident('Zora Neu', village.balsthal, { phone: zora.phone });
    expect(afresh.id).not.toBe(zora.id);
    expect(await refusalOf(publish(afresh))).toBe('suspended');
  });
});

test('a place and a membership that arrive just after a deletion go with the last sweep', async () => {
  village = await server.foundVillage();
  [zora, beat] = [await village.resident('Zora'), await village.resident('Beat')];
  const [event, club] = [await publishEvent(beat), await foundGroup(beat)];
  const account = users().doc(zora.id);
  const asTheCallsSawIt = await read(account);
  await zora.call(deleteAccount, {});
  await server.runJobs();

  const husk = await read(account);
  await account.set(asTheCallsSawIt);
  await zora.call(answerEvent, { postId: event.id, going: true });
  await admit(beat, club.id, zora);
  await account.set(husk);

  server.time += DAY;
  await server.runJobs();
  expect((await signUpsOf(event)).acceptedIds).toEqual([]);
  expect((await read(groups().doc(club.id))).memberCount).toBe(1);
});

describe('what someone leaves behind', () => {
  const stored = ({ id }) => read(posts().doc(id));
  const nextWeek = () => ({ startsAt: server.time + 7 * DAY, maxParticipants: 1 });

  beforeEach(async () => {
    village = await server.foundVillage();
    [zora, beat] = [await village.resident('Zora'), await village.resident('Beat')];
  });

  test('their event, item and help post are closed, and their group’s event is not', async () => {
    const party = await publishEvent(zora, nextWeek());
    const market = { isFree: true, category: 'sport' };
    const bike = await publish(zora, { type: 'marketOffer', market });
    const lift = await publish(zora, { type: 'helpOffer' });
    const club = await foundGroup(zora);
    const concert = await publishEvent(zora, nextWeek(), { authorGroupId: club.id });
    await zora.call(deleteAccount, {});
    await server.runJobs();

    expect(await stored(party)).toMatchObject({ authorName: null, event: { cancelled: true } });
    expect((await stored(bike)).market.state).toBe('sold');
    expect((await stored(lift)).status).toBe('closed');
    expect((await stored(concert)).event.cancelled).toBe(false);
  });

  test.each([
    ['leaves the post', { withPostsAndComments: false }],
    ['takes the post along', { withPostsAndComments: true }],
    ['has cancelled it first', { cancelsFirst: true }],
  ])('a waiting guest hears only that it is off, if the host %s', async (_, choice) => {
    const { cancelsFirst, ...deletion } = choice;
    const party = await publishEvent(zora, nextWeek());
    for (const person of [zora, beat]) await answer(person, party);
    if (cancelsFirst) await zora.call(cancelEvent, { postId: party.id });
    await zora.call(deleteAccount, deletion);
    await server.runJobs();
    server.time += DAY + MINUTE;

    expect(await server.pushesTo(beat)).toEqual(['An event was cancelled']);
    expect(await readAll(notifications.of(beat.id))).toMatchObject([
      { kind: expect.stringMatching(/^event(Cancelled|Deleted)$/), actorId: null },
    ]);
  });

  test('the notice of a host’s comment goes, since it names them', async () => {
    const party = await publishEvent(zora, nextWeek());
    await answer(beat, party);
    await zora.call(saveComment, { id: party.id, postId: party.id, body: 'Bring a chair' });
    expect(await server.pushesTo(beat)).toEqual([expect.stringContaining('Zora')]);
    await zora.call(deleteAccount, {});
    await server.runJobs();
    expect(JSON.stringify(await readAll(notifications.of(beat.id)))).not.toContain('Zora');
  });
});
