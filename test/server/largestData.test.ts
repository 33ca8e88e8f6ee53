import { calendarFile } from '@/dev/demo/calendarFiles';
import { POST_LIMITS } from '@/domain/postBase/input';
import { digest } from '@/functions/src/core/secrets';
import { MAX_PREFIXES, searchEntries } from '@/functions/src/search/entries';
import { search } from '@/functions/src/search/search';
import { importWasteDays } from '@/functions/src/waste/importWasteDays';
import { foundGroup } from '../support/groups';
import { readAll, refusalOf } from '../support/server';
import { anna, restoreSnapshot } from '../support/snapshot';
import { publish } from '../support/village';

beforeEach(restoreSnapshot);

test('the longest post to the most groups has a bounded index, and is found', async () => {
  const groupIds = [];
  while (groupIds.length < POST_LIMITS.groups) groupIds.push((await foundGroup(anna)).id);
  const body = Array.from({ length: 380 }, (_, at) => digest(String(at)).slice(0, 12)).join(' ');
  const { id } = await publish(anna, { title: 'Minutes', body, visibility: 'groups', groupIds });

  const entries = await readAll(searchEntries().where('postId', '==', id));
  expect(entries.flatMap(({ prefixes }) => prefixes).length).toBeLessThanOrEqual(MAX_PREFIXES);
  expect(await anna.call(search, { query: 'minutes' })).toMatchObject({ posts: [{ id }] });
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
