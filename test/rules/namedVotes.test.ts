import { DAY } from '@/domain/durations';
import { posts } from '@/functions/src/core/collections';
import { namedVotesSource } from '@/lib/api/polls';
import { rowsOf, takePhoneOf } from '../support/lists';
import { answerDates, publishDatePoll } from '../support/polls';
import { castOfPeople, whoMay } from '../support/rules';
import { server } from '../support/server';

test('a poll’s names are read by its readers while it is shown, and written by nobody', async () => {
  const people = await castOfPeople(await server.foundVillage());
  const dates = [server.time + DAY, server.time + 2 * DAY];
  const post = await publishDatePoll(people.owner, dates, { visibility: 'municipality' });
  await answerDates(people.neighbour, post, 'yes');
  const path = `namedVotes/${post.id}:${people.neighbour.id}`;
  const whoMayList = () =>
    whoMay(people, (db) => db.collection('namedVotes').where('postId', '==', post.id).get());

  takePhoneOf(people.owner);
  expect(await rowsOf(namedVotesSource(post.id))).toMatchObject([
    { answers: { [dates[0]]: 'yes' } },
  ]);
  expect(await whoMayList()).toEqual(['owner', 'neighbour']);
  expect(await whoMay(people, (db) => db.collection('namedVotes').get())).toEqual([]);
  expect(await whoMay(people, (db) => db.doc(path).update({ answers: {} }))).toEqual([]);
  expect(await whoMay(people, (db) => db.doc(path).delete())).toEqual([]);

  await posts().doc(post.id).update({ status: 'hidden', audiences: [] });
  expect(await whoMayList()).toEqual([]);
});
