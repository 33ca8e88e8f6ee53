import { DAY, SECOND } from '@/domain/durations';
import { posts } from '@/functions/src/core/collections';
import { castVote, namedVotes } from '@/functions/src/polls/castVote';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, post;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna');
  const poll = { options: ['Bench', 'Fountain', 'Tree'], closesAt: server.time + DAY };
  post = await publish(anna, { type: 'poll', poll });
});

const stored = () => read(posts().doc(post.id));
const counts = async () => (await stored()).poll.options.map((option) => option.voteCount);
const vote = (voter, optionId) => voter.call(castVote, { postId: post.id, optionId });
const names = async () =>
  (await namedVotes().where('postId', '==', post.id).get()).docs.map((one) => [
    one.get('authorName'),
    one.get('answers'),
  ]);
const editPoll = (changes) => publish(anna, { ...post, poll: { ...post.poll, ...changes } });

test('a person has one vote, and can move it', async () => {
  await vote(anna, '0');
  await vote(anna, '0');
  expect(await counts()).toEqual([1, 0, 0]);
  await vote(anna, '2');
  expect(await counts()).toEqual([0, 0, 1]);
  expect(await refusalOf(vote(anna, '3'))).toBe('invalidInput');
});

test('votes that arrive at once, each twice, are counted exactly', async () => {
  const voters = await Promise.all(['Al', 'Bo', 'Cy', 'Di'].map((name) => village.resident(name)));
  await Promise.all([...voters, ...voters].map((voter) => vote(voter, '1')));
  expect(await counts()).toEqual([0, 4, 0]);
});

test('the server’s clock closes a poll for good', async () => {
  server.time += DAY;
  expect(await refusalOf(vote(anna, '0'))).toBe('pollClosed');
  expect((await stored()).status).toBe('closed');
  expect(await refusalOf(editPoll({ closesAt: server.time + DAY }))).toBe('pollClosed');
});

test('a vote or an edit that began in time does not change a final result', async () => {
  const poll = { ...post.poll, closesAt: server.time + 2 * DAY };
  server.time += DAY;
  await server.runJobs();
  expect(await refusalOf(vote(anna.ago(SECOND), '0'))).toBe('pollClosed');
  expect(await refusalOf(publish(anna.ago(SECOND), { ...post, poll }))).toBe('pollClosed');
});

test('votes in flight while it closes are in the final result, or refused', async () => {
  const voters = await Promise.all(['Al', 'Bo', 'Cy', 'Di'].map((name) => village.resident(name)));
  server.time += DAY;
  const inFlight = voters.map((voter) => refusalOf(vote(voter.ago(SECOND), '1')));
  await refusalOf(vote(anna, '0'));
  const final = await counts();
  const taken = (await Promise.all(inFlight)).filter((outcome) => outcome !== 'pollClosed');
  expect([await counts(), final]).toEqual([final, [0, taken.length, 0]]);
});

test('a poll closes by itself, at its latest closing time', async () => {
  await editPoll({ closesAt: server.time + 2 * DAY });
  for (const status of ['published', 'closed']) {
    server.time += DAY;
    await server.runJobs();
    expect((await stored()).status).toBe(status);
  }
});

test('options are fixed by the first vote, and other edits keep the counts', async () => {
  await vote(anna, '1');
  expect(await refusalOf(editPoll({ options: ['Bench', 'Pool', 'Tree'] }))).toBe('pollHasVotes');
  await editPoll({ closesAt: server.time + 2 * DAY });
  expect(await counts()).toEqual([0, 1, 0]);
});

test('several answers count for each option and once for their voter, and can be taken back', async () => {
  const untick = (optionId) => anna.call(castVote, { postId: post.id, optionId, answer: 'no' });
  const tally = async () => [await counts(), (await stored()).poll.voterCount];
  expect(await refusalOf(untick('0'))).toBe('invalidInput');
  await editPoll({ multiple: true });
  await Promise.all(['0', '2', '0', '2'].map((optionId) => vote(anna, optionId)));
  await editPoll({ closesAt: server.time + 2 * DAY });
  expect(await tally()).toEqual([[1, 0, 1], 1]);
  expect(await names()).toEqual([]);
  for (const optionId of ['0', '2']) await untick(optionId);
  expect(await tally()).toEqual([[0, 0, 0], 0]);
});

test('a vote that was meant to be secret never gets a name', async () => {
  await editPoll({ named: true });
  expect(await refusalOf(vote(anna, '0'))).toBe('pollShowsNames');
  await editPoll({ named: false });
  await vote(anna, '0');
  for (const term of [{ named: true }, { multiple: true }])
    expect(await refusalOf(editPoll(term))).toBe('pollTermsFixed');
  expect(await names()).toEqual([]);
});

test('a poll with names shows each voter’s latest answer', async () => {
  await editPoll({ named: true });
  for (const optionId of ['0', '1'])
    await anna.call(castVote, { postId: post.id, optionId, named: true });
  expect(await names()).toEqual([['Anna Muster', { 1: 'yes' }]]);
  expect(await refusalOf(editPoll({ named: false }))).toBe('pollTermsFixed');
});

test.each([
  [{ options: ['Only one', ' '] }, 'tooFewOptions'],
  [{ options: ['Yes', 'yes '] }, 'repeatedOption'],
  [{ options: ['Yes', 'n'.repeat(81)] }, 'tooLong'],
  [{ closesAt: 1000 }, 'timeNotInFuture'],
])('%j is refused as %s', async (changes, code) => {
  expect(await refusalOf(editPoll(changes))).toBe(code);
});

test('a deleted account’s vote leaves an open poll, and stays in a final result', async () => {
  const [beat, cleo] = [await village.resident('Beat'), await village.resident('Cleo')];
  for (const voter of [beat, cleo]) await vote(voter, '0');
  await beat.call(deleteAccount, {});
  await server.runJobs();
  expect(await counts()).toEqual([1, 0, 0]);
  server.time += DAY;
  await cleo.call(deleteAccount, {});
  await server.runJobs();
  expect(await counts()).toEqual([1, 0, 0]);
});
