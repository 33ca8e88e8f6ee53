import { DAY, HOUR } from '@/domain/durations';
import { inEveryLanguage } from '@/domain/language';
import { noticeText } from '@/domain/notifications/noticeText';
import { posts } from '@/functions/src/core/collections';
import { translatorFor } from '@/functions/src/core/translator';
import { readWhen } from '@/functions/src/migrations/steps/noticesAsData/when';
import { RELEASE_1_0, RELEASE_1_1 } from '../../../support/fixtures';
import { server } from '../../../support/server';

const textOf = (notice, language = 'en') =>
  noticeText(notice, translatorFor(language), server.time);

/** Release 1.1 reworded two French headlines. */
const reworded = (french) =>
  french
    .replace(/^Alerte :/, 'Alerte\u00a0:')
    .replace(/^Nouvelle publication de (.*)/, '$1 vient de publier');

test.each([RELEASE_1_0, RELEASE_1_1])(
  'each notification of $release says what it said, in every language',
  ({ stored, migrated }) => {
    const paths = Object.keys(stored).filter((path) => path.includes('/notifications/'));
    expect(paths.length).toBeGreaterThan(0);
    for (const path of paths) {
      const { headline, detail, read, createdAt } = stored[path];
      const notification = migrated[path];
      expect(notification).toMatchObject({ detail, read, createdAt });
      expect(notification.expiresAt.toMillis()).toBe(createdAt + 90 * DAY);
      expect(notification).not.toHaveProperty('headline');
      expect(inEveryLanguage((language) => textOf(notification, language).headline)).toEqual({
        ...headline,
        fr: reworded(headline.fr),
      });
      expect(textOf(notification).body).toContain(detail);
    }
  },
);

test('a date that was stored in words is stored as a date', () => {
  const notification = RELEASE_1_1.migrated['users/anna/notifications/laterDatesMoved-2'];
  expect(textOf(notification, 'de').body).toBe(
    'Gesamtprobe · Dienstag, 2. März, 19:30–22:00 · insgesamt 5 Termine',
  );
});

test.each([
  ['Saturday, 23 January', '2027-01-22T23:00Z', '2027-01-23T23:00Z'],
  ['Saturday, 23\u2009–\u2009Sunday, 24 January', '2027-01-22T23:00Z', '2027-01-24T23:00Z'],
  ['Saturday, 23 January at 20:00', '2027-01-23T19:00Z', '2027-01-23T19:00Z'],
  ['Tuesday 6 July, 20:00–22:00', '2027-07-06T18:00Z', '2027-07-06T20:00Z'],
  ['Thursday, 6 July, 20:00–22:00', '2028-07-06T18:00Z', '2028-07-06T20:00Z'],
  [
    'Friday, 31 December 2027 at 20:00 – Saturday, 1 January 2028 at 02:00',
    '2027-12-31T19:00Z',
    '2028-01-01T01:00Z',
  ],
])('"%s" is read', (when, start, end) => {
  expect(readWhen(when, RELEASE_1_1.takenAt).times).toEqual({
    startsAt: Date.parse(start),
    endsAt: Date.parse(end),
    allDay: !when.includes(':'),
  });
});

test('a notification of a comment or a request learns its subject', () => {
  const subjectOf = (path) => RELEASE_1_1.migrated[`users/heidi/notifications/${path}`].subject;
  expect(RELEASE_1_1.migrated[subjectOf('demo-23').path]).toMatchObject({
    postId: 'notenmappe',
    authorUserId: 'urs',
  });
  expect(subjectOf('owner-1').path).toBe('memberships/jassclub:vreni');
});

test('waiting notices go out, to all but who caused them', async () => {
  server.time += HOUR;
  await server.runJobs();
  const whoHeardOf = (postId) =>
    server.pushes
      .filter(({ payload }) => payload.link === `/post/${postId}`)
      .map(({ to }) => to)
      .sort();
  expect(whoHeardOf('probetag')).toEqual(['anna', 'heidi', 'luc', 'nina', 'urs']);
  expect(whoHeardOf('jassabend')).toEqual(['anna', 'marco', 'ruedi', 'urs', 'vreni']);
  expect(whoHeardOf('schalter')).toEqual(['sandra']);
  expect(whoHeardOf('glatteis')).toContain('anna');
});

test('a waiting alert stays back once the all-clear is given', async () => {
  await posts().doc('glatteis').update({ 'alert.allClear': true });
  expect(await server.pushesTo({ id: 'anna' })).not.toContain('Warnung: Glatteis');
});
