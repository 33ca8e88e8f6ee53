import { Merge } from '@/domain/merge';
import { contentOf, mergedDate } from '@/functions/src/calendarImport/edits';
import { RELEASE_1_1 } from '../../../support/fixtures';

/** The fields that a date keeps when its file changes all of them. */
function keptBy(post) {
  const date = { ...contentOf(post), title: 'New', description: 'New', place: 'New', startsAt: 1 };
  const merge = new Merge();
  mergedDate({ date, origin: { ...post.origin, version: 'next' } }, post, merge);
  return merge.conflicts;
}

test.each([
  ['was never edited', ({ title }) => title === 'Seniorenriege', []],
  [
    'was given a text and a place',
    ({ event }) => event.place === 'Sportplatz Matzendorf',
    ['description', 'place'],
  ],
  ['was renamed and moved', ({ title }) => title === 'Training mit Gästen', ['time', 'title']],
])('an imported date that %s keeps just that', (_, isIt, kept) => {
  const post = Object.values(RELEASE_1_1.migrated).find((one) => one.origin && isIt(one));
  expect(post).not.toHaveProperty('fileTexts');
  expect(keptBy(post)).toEqual(kept);
});
