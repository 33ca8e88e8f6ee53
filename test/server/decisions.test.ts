import { DAY, SECOND } from '@/domain/durations';
import { caseIdOf } from '@/domain/moderation/case';
import { readAgenda } from '@/functions/src/calendars/agenda';
import { deleteComment } from '@/functions/src/comments/deleteComment';
import { saveComment } from '@/functions/src/comments/saveComment';
import { posts, users } from '@/functions/src/core/collections';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { caseLog, cases, decisions } from '@/functions/src/cases/collections';
import { appointModerator, dismissModerator } from '@/functions/src/moderation/moderators';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';
import { castVote } from '@/functions/src/polls/castVote';
import { markPost } from '@/functions/src/posts/markPost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';

import { runAdmin } from '../support/admin';
import { dismiss, hide, moderatorOf, report, targetOf } from '../support/moderation';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, rita, marco, mia;

beforeAll(async () => {
  village = await server.foundVillage();
  [marco, mia] = await Promise.all(['Marco', 'Mia'].map((name) => moderatorOf(village, name)));
  rita = await village.resident('Rita');
});

beforeEach(async () => {
  anna = await village.resident('Anna');
});

async function reportedPost(fields = {}, author = anna) {
  const post = await publish(author, fields);
  const target = targetOf('post', post);
  await report(rita, target);
  return { postId: post.id, target, stored: () => read(posts().doc(post.id)) };
}

test('two moderators hide the same one of three comments, and the card says 2', async () => {
  const { postId, stored } = await reportedPost();
  for (const id of ['a', 'b', 'c']) await anna.call(saveComment, { id, postId, body: 'Hm' });
  const target = targetOf('comment', { id: 'b' });
  const count = async () => (await stored()).commentCount;
  await report(rita, target);
  await Promise.all([hide(marco, target), hide(mia, target)]);
  expect(await count()).toBe(2);
  expect(await server.pushesTo(anna)).toEqual(['A moderator has hidden your comment']);

  await Promise.all([dismiss(marco, target), dismiss(mia, target)]);
  expect(await count()).toBe(3);
  await hide(marco, target);
  await anna.call(deleteComment, { commentId: 'b' });
  await dismiss(marco, target);
  expect(await count()).toBe(2);
});

test('a settled help post comes back as it was', async () => {
  const { postId, target, stored } = await reportedPost({ type: 'helpSeek' });
  await anna.call(markPost, { postId, mark: 'settled' });
  const before = await stored();
  await hide(marco, target);
  await dismiss(marco, target);
  expect(await stored()).toEqual({ ...before, status: 'closed' });
});

test('a poll that ran out while hidden comes back closed, with its votes', async () => {
  const poll = { options: ['Yes', 'No'], closesAt: server.time + DAY };
  const { postId, target, stored } = await reportedPost({ type: 'poll', poll });
  await rita.call(castVote, { postId, optionId: '0' });
  await hide(marco, target);
  expect(await refusalOf(rita.call(castVote, { postId, optionId: '1' }))).toBe('notFound');
  server.time += DAY;
  await server.runJobs();
  await dismiss(marco, target);
  const options = [{ voteCount: 1 }, { voteCount: 0 }];
  expect(await stored()).toMatchObject({ status: 'closed', poll: { options } });
});

test('a hidden event leaves the agenda, and returns with its places', async () => {
  const event = { startsAt: server.time + DAY, endsAt: server.time + 2 * DAY, place: 'Hall' };
  const { postId, target } = await reportedPost({ type: 'event', event });
  await rita.call(answerEvent, { postId, going: true });
  const agenda = async () => readAgenda(await read(users().doc(rita.id)), server.time);
  await hide(marco, target);
  expect(await agenda()).toEqual([]);
  await dismiss(marco, target);
  expect(await agenda()).toMatchObject([{ id: postId }]);
});

test('the author reads the reason and objects once, and every step is logged', async () => {
  const { target, stored } = await reportedPost();
  const id = caseIdOf(target);
  const object = (person) => person.call(objectToDecision, { ...target, objection: 'It is true' });
  await hide(marco, target, 'Names a child');
  expect(await read(decisions().doc(id))).toMatchObject({
    outcome: 'hidden',
    reason: 'Names a child',
  });
  expect(await refusalOf(object(rita))).toBe('notFound');

  server.time += SECOND;
  await object(anna);
  expect((await read(cases().doc(id))).state).toBe('open');
  expect((await stored()).status).toBe('hidden');
  expect(await server.pushesTo(mia)).toContain('Someone objects to a decision');

  server.time += SECOND;
  await hide(mia, target, 'Still does');
  expect((await read(decisions().doc(id))).outcome).toBe('upheld');
  expect(await refusalOf(object(anna))).toBe('cannotObject');

  server.time += SECOND;
  await dismiss(marco, target);
  expect(await server.pushesTo(anna)).toContain('Your post is visible again');
  const log = await readAll(caseLog().where('caseId', '==', id).orderBy('createdAt', 'desc'));
  expect(log.reverse().map(({ step, authorName, text }) => [step, authorName, text])).toEqual([
    ['hidden', marco.name, 'Names a child'],
    ['objected', anna.name, 'It is true'],
    ['hidden', mia.name, 'Still does'],
    ['restored', marco.name, ''],
  ]);
});

test('an author hears nothing of a dismissed report, and a dismissal can be reversed', async () => {
  const { target, stored } = await reportedPost();
  await dismiss(marco, target);
  expect(await server.pushesTo(anna)).toEqual([]);
  expect(await refusalOf(hide(marco, target, ''))).toBe('required');
  await hide(marco, target);
  expect((await stored()).status).toBe('hidden');
});

test('only a moderator in office for that municipality decides, and never on themselves', async () => {
  const { target } = await reportedPost({}, marco);
  const max = await moderatorOf(village, 'Max', village.matzendorf);
  const role = async () => (await read(users().doc(max.id))).role;
  expect(await refusalOf(hide(rita, target))).toBe('forbidden');
  expect(await refusalOf(dismiss(marco, target))).toBe('ownCase');

  await appointModerator(max.id, village.balsthal.id);
  await hide(max, target);
  await dismissModerator(max.id, village.balsthal.id);
  expect(await refusalOf(dismiss(max, target))).toBe('forbidden');
  expect(await role()).toBe('moderator');
  await dismissModerator(max.id, village.matzendorf.id);
  expect(await role()).toBe('resident');
  expect(await refusalOf(appointModerator(max.id, 'nowhere'))).toBe('notFound');
});

describe('a municipality without a moderator', () => {
  let region, last, nextDoor, target;
  const audiences = async () => {
    await server.runJobs();
    return (await read(cases().doc(caseIdOf(target)))).audiences;
  };

  beforeEach(async () => {
    region = await server.foundVillage();
    last = await moderatorOf(region, 'Lars');
    nextDoor = await moderatorOf(region, 'Max', region.matzendorf);
    target = targetOf('post', await publish(await region.resident('Anna')));
    await report(nextDoor, target);
  });

  test('hands its cases to the region until it has one again, and the command says so', async () => {
    const dismissal = ({ phone }, { id }) =>
      runAdmin('moderator', 'dismiss', phone, '--municipality', id);
    expect(await dismissal(last, region.balsthal)).toContain("go to the region's other moderators");
    await server.runJobs();
    await hide(nextDoor, target);
    expect(await dismissal(nextDoor, region.matzendorf)).toContain('wait until you appoint one');
    await appointModerator(last.id, region.balsthal.id);
    expect(await audiences()).toEqual([`moderators:${region.balsthal.id}`]);
  });

  test('does so too when the last one deletes their account', async () => {
    expect(await audiences()).toHaveLength(1);
    await last.call(deleteAccount, {});
    expect(await audiences()).toHaveLength(2);
  });

  test('a case about the only one goes to the region at once', async () => {
    target = targetOf('post', await publish(last));
    await report(await region.resident('Rita'), target);
    expect(await server.pushesTo(nextDoor)).toEqual(['A new report is waiting']);
    expect(await refusalOf(hide(nextDoor, target))).toBe('not refused');
  });
});
