import { castOfPeople, whoMay } from '../support/rules';
import { datesOf, publishSeries } from '../support/series';
import { server } from '../support/server';

let village, people, series;

beforeAll(async () => {
  village = await server.foundVillage();
  people = await castOfPeople(village);
  series = await publishSeries(people.owner, {}, { visibility: 'municipality' });
});

test('the dates of a series are listed by those it is for, and only through an audience', async () => {
  const dates = (db) => db.collection('posts').where('series.id', '==', series.id);
  const home = [`home:${village.balsthal.id}`];
  expect(
    await whoMay(people, (db) => dates(db).where('audiences', 'array-contains-any', home).get()),
  ).toEqual(['owner', 'neighbour']);
  expect(await whoMay(people, (db) => dates(db).get())).toEqual([]);
});

test('nobody puts a second date into the feed', async () => {
  const [, second] = await datesOf(series);
  expect(
    await whoMay(people, (db) => db.doc(`posts/${second.id}`).update({ inFeed: true })),
  ).toEqual([]);
});
