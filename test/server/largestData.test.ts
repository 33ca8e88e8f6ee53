import { calendarFile } from '@/dev/demo/calendarFiles';
import { POST_LIMITS } from '@/domain/postBase/input';
import { posts } from '@/functions/src/core/collections';
import { searchEntries } from '@/functions/src/core/searchEntries';
import { digest } from '@/functions/src/core/secrets';
import { transact } from '@/functions/src/core/transaction';
import { indexPost, MAX_TERMS } from '@/functions/src/search/entries';
import { search } from '@/functions/src/search/search';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { foundGroup } from '../support/groups';
import { readAll, refusalOf, server } from '../support/server';
import { anna, restoreSnapshot } from '../support/snapshot';
import { publish } from '../support/village';

beforeEach(restoreSnapshot);

const longWords = (seed) => Array.from({ length: 380 }, (_, at) => digest(seed + at).slice(0, 12));
const foundIds = async (query) => (await anna.call(search, { query })).posts.map(({ id }) => id);

test('the longest post to the most groups has one bounded entry, and is found by its last word', async () => {
  const groupIds = [];
  while (groupIds.length < POST_LIMITS.groups) groupIds.push((await foundGroup(anna)).id);
  const [first, second] = [longWords('old'), longWords('new')];
  const post = await publish(anna, { body: first.join(' '), visibility: 'groups', groupIds });
  const [entry, ...others] = await readAll(searchEntries().where('postId', '==', post.id));
  expect(others).toEqual([]);
  expect(entry.termCount).toBeLessThanOrEqual(MAX_TERMS / 2);
  expect(await foundIds(first.at(-1))).toEqual([post.id]);

  await publish(anna, { ...post, body: second.join(' '), groupIds: groupIds.slice(1) });
  expect(await foundIds(first.at(-1))).toEqual([]);
  expect(await foundIds(second.at(-1))).toEqual([post.id]);
});

test('what one commit cannot index is left to a job', async () => {
  const long = [];
  for (const seed of 'abcd') {
    const { id } = await publish(anna, { body: longWords(seed).join(' ') });
    long.push({ ...(await posts().doc(id).get()).data(), title: 'Budget' });
  }
  await transact(async (tx) => {
    for (const post of long) {
      tx.set(posts().doc(post.id), post);
      indexPost(post, { tx });
    }
  });
  expect(await foundIds('budget')).toHaveLength(2);
  await server.runJobs();
  expect(await foundIds('budget')).toHaveLength(4);
});

test('several files cannot fill a waste zone past the size of a document', async () => {
  const daily = ['RRULE:FREQ=DAILY;COUNT=350'];
  const importYear = (year) => {
    const day = Date.UTC(year, 0, 9);
    const ics = calendarFile(
      ...['Paper', 'Glass', 'Metal'].map((title) => ({ title, day, lines: daily })),
    );
    return anna.call(importWasteDays, { groupId: 'council', zoneId: 'old-town', ics });
  };
  await importYear(2027);
  expect(await refusalOf(importYear(2028))).toBe('calendarTooManyDates');
});
