import { newMessage } from '@/domain/chat/message';
import { DAY } from '@/domain/durations';
import { MODERATION_LIMITS } from '@/domain/moderation/calls';
import { caseIdOf } from '@/domain/moderation/case';
import { openChat } from '@/functions/src/chat/openChat';
import { saveComment } from '@/functions/src/comments/saveComment';
import {
  comments,
  messages,
  notifications,
  posts,
  threads,
  users,
} from '@/functions/src/core/collections';
import { JobRunner } from '@/functions/src/core/jobRunner';
import { jobs } from '@/functions/src/core/jobs';
import { cases, decisions } from '@/functions/src/cases/collections';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { reportsIn } from '@/functions/src/moderation/collections';
import { appointModerator } from '@/functions/src/moderation/moderators';
import { sendReport } from '@/functions/src/moderation/sendReport';
import { restampBylines } from '@/functions/src/people/restampBylines';
import { deletePost } from '@/functions/src/posts/deletePost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, foundGroup } from '../support/groups';
import {
  dismiss,
  hide,
  moderatorOf,
  report,
  reportAll,
  targetOf,
  threeNeighbours,
} from '../support/moderation';
import { whoMay } from '../support/rules';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, marco, reporters, post, target;

beforeAll(async () => {
  village = await server.foundVillage();
  marco = await moderatorOf(village, 'Marco');
  reporters = await threeNeighbours(village);
});

beforeEach(async () => {
  anna = await village.resident('Anna');
  post = await publish(anna, { visibility: 'municipality' });
  target = targetOf('post', post);
});

const status = async () => (await read(posts().doc(post.id))).status;
const filed = () => readAll(reportsIn(caseIdOf(target)));
const itsCase = () => read(cases().doc(caseIdOf(target)));

/** Anna writes to that person. Returns what they would report. */
async function messageTo(person, text) {
  const { threadId } = await person.call(openChat, { userId: anna.id });
  const ref = messages().doc();
  await ref.set(newMessage({ id: ref.id, threadId, text, imageUrl: null }, anna, new Date()));
  return { ...targetOf('user', anna), threadId, messageId: ref.id };
}

async function passFourWeeks() {
  await server.runJobs();
  server.time += 28 * DAY;
  await server.runJobs();
}

async function commentBy(person) {
  const comment = { id: `on-${post.id}`, postId: post.id, body: 'Nonsense' };
  await person.call(saveComment, comment);
  return comment;
}

test('a person counts once, however often they report', async () => {
  const [rita, rolf] = reporters;
  const answers = await reportAll([rita, rita, rita, rolf], target);
  expect(answers.filter(({ isRepeat }) => isRepeat)).toHaveLength(2);
  await publish(anna, { ...post, body: 'Other words' });
  await report(rita, target);
  expect(await itsCase()).toMatchObject({ reportCount: 2, openReportCount: 2 });
  expect(await status()).toBe('published');
});

test('a worse message and the profile join the open report, and the moderator hears', async () => {
  const [rita] = reporters;
  const [first, worse] = [await messageTo(rita, 'Watch out'), await messageTo(rita, 'Tonight')];
  target = targetOf('user', anna);
  for (const isRepeat of [false, true]) {
    for (const subject of [first, worse, target]) {
      expect(await report(rita, subject)).toEqual({ isRepeat });
    }
  }
  const additions = (await filed()).filter(({ isAddition }) => isAddition);
  expect(additions.map(({ evidence }) => evidence.body).sort()).toEqual(['', 'Tonight']);
  expect(await itsCase()).toMatchObject({ reportCount: 1, openReportCount: 1 });
  expect(await server.pushesTo(marco)).toContain('Something was added to a report');
});

test('a moderator is not notified of a report about themselves', async () => {
  const mona = await moderatorOf(village, 'Mona');
  await report(reporters[0], targetOf('user', mona));
  expect(await server.pushesTo(mona)).toEqual([]);
  expect(await server.pushesTo(marco)).toHaveLength(1);
});

test('a report takes only so many additions, and after its review a new one begins', async () => {
  const remo = await village.resident('Remo');
  for (let count = 0; count <= MODERATION_LIMITS.additions; count += 1) {
    await report(remo, await messageTo(remo, `Threat ${count}`));
  }
  target = await messageTo(remo, 'One more');
  expect(await refusalOf(report(remo, target))).toBe('reportFull');
  await dismiss(marco, targetOf('user', anna));
  await report(remo, target);
  expect(await itsCase()).toMatchObject({ reportCount: 2, openReportCount: 1 });
});

test('reports that arrive at once hide a post once, and its author learns of no reporter', async () => {
  const everyone = [...reporters, await village.resident('Remo')];
  await reportAll(everyone, target);
  expect(await read(posts().doc(post.id))).toMatchObject({ status: 'hidden', audiences: [] });
  expect(await read(cases().doc(caseIdOf(target)))).toMatchObject({ openReportCount: 4 });
  expect(await server.pushesTo(anna)).toEqual(['Your post is hidden until it is reviewed']);
  expect(await server.pushesTo(marco)).toContain('A reported post is hidden until you review it');

  const readable = JSON.stringify([
    await readAll(notifications.of(anna.id)),
    await read(decisions().doc(caseIdOf(target))),
    await read(posts().doc(post.id)),
  ]);
  expect(readable).not.toMatch(
    new RegExp(['Insulting', ...everyone.map(({ id }) => id)].join('|')),
  );
});

test('editing neither escapes the reports nor unhides, and each report keeps what it saw', async () => {
  for (const [index, reporter] of reporters.entries()) {
    await report(reporter, target);
    await publish(anna, { ...post, body: `Version ${index}` });
  }
  expect(await read(posts().doc(post.id))).toMatchObject({ status: 'hidden', audiences: [] });
  const seen = (await filed()).map(({ evidence }) => evidence.body).sort();
  expect(seen).toEqual([post.body, 'Version 0', 'Version 1']);
});

test('after a dismissal the same people can hide only a new text', async () => {
  await reportAll(reporters, target);
  await dismiss(marco, target);
  await reportAll(reporters, target);
  expect(await status()).toBe('published');
  await publish(anna, { ...post, body: 'Worse words' });
  await reportAll(reporters, target);
  expect(await status()).toBe('hidden');
});

test('reports alone hide no comment and suspend nobody', async () => {
  const comment = await commentBy(anna);
  await reportAll(reporters, targetOf('comment', comment));
  await reportAll(reporters, targetOf('user', anna));
  expect((await read(comments().doc(comment.id))).hidden).toBe(false);
  expect((await read(users().doc(anna.id))).suspended).toBe(false);
});

test('notifications that quote a hidden post go with it', async () => {
  const quoting = async () => {
    await server.runJobs();
    return readAll(notifications.all().where('postId', '==', post.id));
  };
  await commentBy(marco);
  expect(await quoting()).toHaveLength(1);
  await reportAll(reporters, target);
  expect(await quoting()).toEqual([]);
});

test('a reported picture outlasts its post until the review', async () => {
  const url = server.uploadPicture(anna);
  await publish(anna, { ...post, imageUrls: [url] });
  await report(reporters[0], target);
  await anna.call(deletePost, { postId: post.id });
  await server.runJobs();
  expect(server.pictures).toContain(url);
  await dismiss(marco, target);
  await server.runJobs();
  expect(server.pictures).not.toContain(url);
  expect(await read(posts().doc(post.id))).toBeUndefined();
});

test('a report needs a reason, and something of another person that the reporter may read', async () => {
  const nextDoor = await village.resident('Max', village.matzendorf);
  const stranger = await (await server.foundVillage()).resident('Sepp');
  const comment = targetOf('comment', await commentBy(anna));
  expect(await refusalOf(report(marco, target, ' '))).toBe('required');
  expect(await refusalOf(report(anna, target))).toBe('forbidden');
  expect(await refusalOf(report(nextDoor, target))).toBe('notFound');
  expect(await refusalOf(report(nextDoor, comment))).toBe('notFound');
  expect(await refusalOf(report(stranger, targetOf('user', anna)))).toBe('notFound');
});

test('a message is attached only if its sender is reported by someone who may read it', async () => {
  const [rita, rolf] = reporters;
  const rolfsChat = await rolf.call(openChat, { userId: anna.id });
  target = await messageTo(rita, 'Watch out');

  expect(await refusalOf(report(rolf, target))).toBe('notFound');
  expect(await refusalOf(report(rolf, { ...target, ...rolfsChat }))).toBe('notFound');
  expect(await refusalOf(report(rita, { ...target, targetId: rolf.id }))).toBe('notFound');
  await report(rita, target);
  expect(await filed()).toMatchObject([{ evidence: { kind: 'message', body: 'Watch out' } }]);

  await hide(marco, targetOf('user', anna));
  expect((await read(decisions().doc(caseIdOf(target)))).excerpt).toBe('');
});

test('the queue quotes a message, unless its sender can read the queue', async () => {
  target = await messageTo(reporters[0], 'Watch out');
  await report(reporters[0], target);
  expect((await itsCase()).excerpt).toBe('Watch out');
  await appointModerator(anna.id, village.balsthal.id);
  expect((await itsCase()).excerpt).toBe('');
  await report(reporters[1], await messageTo(reporters[1], 'You too'));
  expect((await itsCase()).excerpt).toBe('');
});

test('a reporter hears once of the review, in a notice that names the report and leads to it', async () => {
  const remo = await village.resident('Remo');
  await report(remo, target);
  await publish(anna, { ...post, body: 'Worse words' });
  await report(remo, target);
  await hide(marco, target);
  await dismiss(marco, target);
  expect(await server.pushesTo(remo)).toEqual(['A moderator has reviewed your report. Thank you.']);
  expect(server.pushes.find(({ to }) => to === remo.id).payload.body).toBe('Post · Anna Muster');
  const link = `/reported/${(await filed()).find(({ isAddition }) => !isAddition).id}`;
  expect(await readAll(notifications.of(remo.id))).toMatchObject([{ link, actorId: null }]);
});

test('a reported post that outlasts its author’s account can still be decided', async () => {
  await report(reporters[0], target, 'Anna is lying');
  await anna.call(deleteAccount, {});
  await passFourWeeks();
  expect(await filed()).toMatchObject([{ state: 'open', reason: '' }]);
  await hide(marco, target);
  expect(await status()).toBe('hidden');
});

test('a hidden comment, which may come back, keeps its forum post among the members', async () => {
  const club = await foundGroup(anna);
  await admit(anna, club.id, reporters[0]);
  post = await publish(anna, { visibility: 'groupInternal', groupIds: [club.id] });
  const comment = targetOf('comment', await commentBy(reporters[0]));
  await report(anna, comment);
  await hide(marco, comment);
  expect(await refusalOf(publish(anna, { ...post, visibility: 'region' }))).toBe('audienceLocked');
});

test('reports on a deleted person go, even if a restamp gets there before the erasure', async () => {
  target = targetOf('user', anna);
  await report(reporters[0], target);
  await anna.call(deleteAccount, {});
  const restamp = { kind: restampBylines.name, state: { userId: anna.id }, dueAt: 0, failures: 0 };
  await new JobRunner([restampBylines], server.services).run((await jobs().add(restamp)).id);
  await passFourWeeks();
  expect(await filed()).toEqual([]);
});

test('a topic is stored as a code, and needs words only if it is "other"', async () => {
  const send = (topic) => reporters[1].call(sendReport, { ...target, topic, reason: '' });
  expect(await refusalOf(send('other'))).toBe('required');
  await send('spam');
  expect(await filed()).toMatchObject([{ topic: 'spam', reason: '' }]);
});

test('a late report on a hidden post gets no copy of what its author has written since', async () => {
  await hide(marco, target);
  await publish(anna, { ...post, body: 'Written while hidden' });
  await report(reporters[1], target);
  expect(await filed()).toMatchObject([{ state: 'hidden', evidence: { title: '', body: '' } }]);
});

test('picked messages make one report, and further threats of a suspended sender a new one', async () => {
  const remo = await village.resident('Remo');
  const sent = [];
  for (const text of ['Watch out', 'Tonight', 'Tonight']) sent.push(await messageTo(remo, text));
  target = targetOf('user', anna);
  const messageIds = sent.slice(0, 2).map(({ messageId }) => messageId);
  await report(remo, { ...target, threadId: sent[0].threadId, messageIds });
  expect([(await filed()).length, (await itsCase()).reportCount]).toEqual([2, 1]);

  await hide(marco, target);
  expect(await report(remo, sent[1])).toEqual({ isRepeat: true });
  expect(await report(remo, sent[2])).toEqual({ isRepeat: false });
  expect(await itsCase()).toMatchObject({ state: 'open', hiddenBy: 'moderator' });
  await hide(marco, target);
  expect(await server.pushesTo(anna)).toEqual(['A moderator has suspended your account']);
});

test('a reported message is hidden from its chat and the list of chats, and can come back', async () => {
  const remo = await village.resident('Remo');
  const sent = await messageTo(remo, 'Watch out');
  await recordMessage(sent.messageId, server.services);
  const message = targetOf('message', { id: sent.messageId });
  const readable = async () =>
    JSON.stringify([
      await read(messages().doc(sent.messageId)),
      await read(threads().doc(sent.threadId)),
    ]);
  expect(await refusalOf(hide(marco, message))).toBe('forbidden');

  await report(remo, sent);
  await hide(marco, message);
  expect(await readable()).not.toContain('Watch out');
  const readOriginal = (db) => db.doc(`hiddenMessages/${sent.messageId}`).get();
  expect(await whoMay({ anna, remo, marco }, readOriginal)).toEqual([]);
  expect(await server.pushesTo(anna)).toEqual(['A moderator has hidden your message']);
  await dismiss(marco, message);
  expect((await readable()).match(/Watch out/g)).toHaveLength(2);
});
