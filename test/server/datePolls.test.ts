import { DAY, HOUR } from '@/domain/durations';
import { bestDate } from '@/domain/polls/datePoll';
import { notifications, posts } from '@/functions/src/core/collections';
import { chooseDate } from '@/functions/src/datePolls/chooseDate';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { namedVotes } from '@/functions/src/polls/castVote';
import { deletePost } from '@/functions/src/posts/deletePost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { admit, formTeam, foundGroup } from '../support/groups';
import { answerDates, publishDatePoll } from '../support/polls';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let ruedi, anna, beat, band, dates, post;

beforeEach(async () => {
  const village = await server.foundVillage();
  [ruedi, anna, beat] = await Promise.all(
    ['Ruedi', 'Anna', 'Beat'].map((name) => village.resident(name)),
  );
  band = await foundGroup(ruedi);
  for (const member of [anna, beat]) await admit(ruedi, band.id, member);
  dates = [1, 2, 3].map((days) => server.time + days * DAY);
  post = await publishDatePoll(ruedi, dates, { authorGroupId: band.id, visibility: 'groups' });
});

const stored = (id = post.id) => read(posts().doc(id));
const counts = async () =>
  (await stored()).poll.options.map((date) => [date.voteCount, date.maybeCount]);
const names = async () =>
  (await namedVotes().where('postId', '==', post.id).get()).docs.map(
    (vote) => vote.data().authorName,
  );
const edit = (changes) => publish(ruedi, { ...post, datePoll: { ...post.datePoll, ...changes } });
const choose = (person, index) =>
  person.call(chooseDate, { postId: post.id, optionId: `${dates[index]}` });

test('answers that arrive at once, each twice, are counted exactly, and can be changed', async () => {
  await Promise.all(
    [anna, beat, anna, beat].map((one) => answerDates(one, post, 'maybe', 'yes', 'no')),
  );
  expect(await counts()).toEqual([
    [0, 2],
    [2, 0],
    [0, 0],
  ]);
  expect(bestDate((await stored()).poll, server.time).startsAt).toBe(dates[1]);

  await answerDates(anna, post, 'yes', 'no');
  const { poll } = await stored();
  expect(await counts()).toEqual([
    [1, 1],
    [1, 0],
    [0, 0],
  ]);
  expect([poll.voterCount, bestDate(poll, server.time).startsAt]).toEqual([2, dates[0]]);
  expect(bestDate(poll, dates[0]).startsAt).toBe(dates[1]);
  expect(JSON.stringify(await stored())).not.toContain(anna.id);
});

test('choosing a date makes one event, and each member hears of it once', async () => {
  await edit({ duration: 2 * HOUR });
  await answerDates(anna, post, 'no', 'yes');
  expect(await refusalOf(choose(anna, 1))).toBe('forbidden');
  const [{ eventId }, again] = await Promise.all([choose(ruedi, 1), choose(ruedi, 1)]);
  await server.runJobs();

  expect(again).toEqual({ eventId });
  expect(await stored(eventId)).toMatchObject({
    title: 'Fondue',
    authorGroupId: band.id,
    audiences: [`group:${band.id}`],
    event: { startsAt: dates[1], endsAt: dates[1] + 2 * HOUR, place: 'Hall' },
  });
  const kindsFor = async ({ id }) =>
    (await notifications.of(id).where('postId', '==', eventId).get()).docs.map(
      (one) => one.data().kind,
    );
  expect(await Promise.all([anna, beat, ruedi].map(kindsFor))).toEqual([
    ['dateChosen'],
    ['groupPost'],
    [],
  ]);

  expect(await refusalOf(choose(ruedi, 2))).toBe('pollClosed');
  expect(await refusalOf(answerDates(beat, post, 'yes'))).toBe('pollClosed');
  expect(await refusalOf(edit({ dates: [...dates, dates[2] + DAY] }))).toBe('pollClosed');
});

test('a team’s poll makes a team’s event', async () => {
  const team = await formTeam(ruedi, band.id, [ruedi, anna]);
  post = await publishDatePoll(anna, dates, { visibility: 'team', teamId: team.id });
  const { eventId } = await choose(anna, 0);
  expect((await stored(eventId)).audiences).toEqual([`team:${team.id}`]);
});

test('neither a past date nor a hidden poll becomes an event, and the last date closes it', async () => {
  server.time = dates[0];
  expect(await refusalOf(choose(ruedi, 0))).toBe('timeNotInFuture');
  server.time = dates[2];
  await server.runJobs();
  expect((await stored()).status).toBe('closed');
  await posts().doc(post.id).update({ status: 'hidden', audiences: [] });
  expect(await refusalOf(choose(ruedi.ago(DAY), 2))).toBe('forbidden');
});

test('after the first answer, dates can be added but not changed, nor readers gained', async () => {
  await answerDates(anna, post, 'yes');
  expect(await refusalOf(edit({ dates: dates.slice(1) }))).toBe('datesHaveVotes');
  expect(await refusalOf(publish(ruedi, { ...post, visibility: 'region' }))).toBe('audienceLocked');
  await edit({ dates: [...dates, server.time + HOUR] });
  expect(await counts()).toEqual([
    [0, 0],
    [1, 0],
    [0, 0],
    [0, 0],
  ]);
});

test('whoever leaves the group no longer counts for a date, unless one has been chosen', async () => {
  const leave = (member) =>
    member.call(changeMembership, { groupId: band.id, action: 'leave' }).then(server.runJobs);
  for (const member of [anna, beat]) await answerDates(member, post, 'yes');
  await leave(anna);
  await choose(ruedi, 0);
  await leave(beat);
  expect([(await counts())[0], await names()]).toEqual([[1, 0], ['Beat Muster']]);
});

test('bad dates are refused by name', async () => {
  const refusals = [];
  const tooMany = Array.from({ length: 21 }, (_, index) => dates[0] + index * DAY);
  for (const bad of [[dates[0]], [dates[0], dates[0]], [dates[0], server.time], tooMany])
    refusals.push(await refusalOf(edit({ dates: bad })));
  expect(refusals).toEqual(['tooFewDates', 'repeatedDate', 'timeNotInFuture', 'tooMany']);
});

test('a name goes with its account, and all names with the poll', async () => {
  for (const voter of [anna, beat]) await answerDates(voter, post, 'yes', 'maybe');
  await anna.call(deleteAccount, {});
  await server.runJobs();
  expect(await names()).toEqual(['Beat Muster']);
  expect(await counts()).toEqual([
    [1, 0],
    [0, 1],
    [0, 0],
  ]);

  await ruedi.call(deletePost, { postId: post.id });
  await server.runJobs();
  expect(await names()).toEqual([]);
});
