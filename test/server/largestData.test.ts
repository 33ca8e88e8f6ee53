import { calendarFile } from '@/dev/demo/calendarFiles';
import { POST_LIMITS } from '@/domain/postBase/input';
import { digest } from '@/functions/src/core/secrets';
import { MAX_PREFIXES, searchEntries } from '@/functions/src/search/entries';
import { search } from '@/functions/src/search/search';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { foundGroup } from '../support/groups';
import { readAll, refusalOf, server } from '../support/server';
import { anna, restoreSnapshot } from '../support/snapshot';
import { publish } from '../support/village';

beforeEach(restoreSnapshot);

test('the longest post to the most groups has a bounded index, which is rewritten in steps', async () => {
  const groupIds = [];
  while (groupIds.length < POST_LIMITS.groups) groupIds.push((await foundGroup(anna)).id);
  const bodyOf = (seed) =>
    Array.from({ length: 380 }, (_, at) => digest(seed + at).slice(0, 12)).join(' ');
  const post = await publish(anna, {
    title: 'Minutes',
    body: bodyOf('old'),
    visibility: 'groups',
    groupIds,
  });
  const { id } = post;
  const readEntries = () => readAll(searchEntries().where('postId', '==', id));

  const entries = await readEntries();
  expect(entries.flatMap(({ prefixes }) => prefixes).length).toBeLessThanOrEqual(MAX_PREFIXES);
  expect(await anna.call(search, { query: 'minutes' })).toMatchObject({ posts: [{ id }] });

  await publish(anna, {
    ...post,
    title: 'Budget',
    body: bodyOf('new'),
    groupIds: groupIds.slice(1),
  });
  expect(await readEntries()).toEqual(entries);
  await server.runJobs();
  const rewritten = (await readEntries()).map(({ prefixes }) => prefixes.includes('budget'));
  expect(rewritten).toEqual(groupIds.slice(1).map(() => true));
  expect(await anna.call(search, { query: 'budget' })).toMatchObject({ posts: [{ id }] });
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
