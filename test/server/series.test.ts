import { postFormOf, postInputOf } from '@/domain/posts/form';
import { posts, users } from '@/functions/src/core/collections';
import { jobs } from '@/functions/src/core/jobs';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { deletePost } from '@/functions/src/posts/deletePost';
import { savePost } from '@/functions/src/posts/savePost';
import { search } from '@/functions/src/search/search';
import { endSeries } from '@/functions/src/series/endSeries';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { answer } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { hide, moderatorOf, release, report, targetOf } from '../support/moderation';
import { datesOf, dayIn, evening, publishSeries } from '../support/series';
import { read, readAll, refusalOf, server } from '../support/server';
import { CAKE, take } from '../support/shifts';

let village, host, anna, series, dates;

async function start(event, fields) {
  series = await publishSeries(host, event, fields);
  dates = await datesOf(series);
}

beforeEach(async () => {
  village = await server.foundVillage();
  [host, anna] = await Promise.all([village.resident('Hans'), village.resident('Anna')]);
  await start({ maxParticipants: 1 });
});

async function each(partOf) {
  await server.runJobs();
  return (await datesOf(series)).map(partOf);
}

const cards = async () =>
  (await each((date) => date)).filter((date) => date.inFeed).map((date) => date.series.position);
const startsOn = (...days) => days.map((day) => evening(...[day].flat()).startsAt);

async function edit({ id }, event, fields) {
  const [post, user] = await Promise.all([read(posts().doc(id)), read(users().doc(host.id))]);
  const input = postInputOf(id, postFormOf(post, user, server.time));
  await host.call(savePost, { ...input, ...fields, event: { ...input.event, ...event } });
}

describe('a new series', () => {
  test('has its dates once, even when it is sent twice at once', async () => {
    const twice = { id: `${series.id}-2`, sendId: 'first' };
    await Promise.all([start({}, twice), start({}, twice)]);
    expect(await each(({ event }) => event.startsAt)).toEqual(startsOn(7, 14, 21, 28));
    expect(await cards()).toEqual([0]);
  });

  test('is one notification, for a year of dates too', async () => {
    const band = await foundGroup(host, { name: 'Band' });
    await admit(host, band.id, anna);
    const earlier = await server.pushesTo(anna);
    await start({}, { authorGroupId: band.id, repeat: { rhythm: 'weekly', until: dayIn(371) } });
    expect(dates).toHaveLength(53);
    expect(await server.pushesTo(anna)).toEqual([...earlier, 'New post by Band']);
  });

  test('keeps the places of each date apart', async () => {
    const states = [
      await answer(anna, dates[0]),
      await answer(host, dates[0]),
      await answer(host, dates[1]),
    ];
    expect(states).toEqual(['accepted', 'waitlisted', 'accepted']);
  });
});

describe('an edit', () => {
  test('for later dates changes only what it changed, and leaves earlier ones', async () => {
    await edit(dates[2], { place: 'Church', ...evening(22) });
    await edit(dates[1], evening(14, 19), { title: 'Long rehearsal', andFollowing: true });
    expect(await each(({ title, event }) => `${title}, ${event.place}`)).toEqual([
      'Rehearsal, Parish hall',
      'Long rehearsal, Parish hall',
      'Long rehearsal, Church',
      'Long rehearsal, Parish hall',
    ]);
    expect(await each(({ event }) => event.startsAt)).toEqual(startsOn(7, [14, 19], 22, [28, 19]));
  });

  test('to another weekday keeps the answers, and tells each person once', async () => {
    for (const date of dates) await answer(anna, date);
    await edit(dates[1], evening(16), { andFollowing: true });
    expect(await each(({ event }) => event.startsAt)).toEqual(startsOn(7, 16, 23, 30));
    expect(await each(({ event }) => [event.acceptedCount, event.sequence])).toEqual([
      [1, 0],
      [1, 1],
      [1, 1],
      [1, 1],
    ]);
    expect(await server.pushesTo(anna)).toEqual(['An event has a new time']);
  });
});

describe('ending a series', () => {
  test.each([
    ['cancel', [false, true, true, true]],
    ['delete', [false]],
  ])('to %s from the second date on tells each person once', async (ending, cancelled) => {
    for (const date of dates) await answer(anna, date);
    await host.call(endSeries, { postId: dates[1].id, ending });
    expect(await each(({ event }) => event.cancelled)).toEqual(cancelled);
    expect(await server.pushesTo(anna)).toEqual(['An event was cancelled']);
  });

  test.each(['cancel', 'delete'])(
    'to %s tells each member once, and of how many dates',
    async (ending) => {
      const [{ id: authorGroupId }, beat] = [
        await foundGroup(host),
        await village.resident('Beat'),
      ];
      for (const member of [anna, beat]) await admit(host, authorGroupId, member);
      await start({}, { authorGroupId, visibility: 'groups' });
      await answer(anna, dates[3]);
      await server.runJobs();
      server.pushes = [];

      await host.call(endSeries, { postId: dates[1].id, ending });
      for (const member of [anna, beat]) {
        expect(await server.pushesTo(member)).toEqual(['An event was cancelled']);
      }
      expect(server.pushes[0].payload.body).toMatch(/ · 3 dates in all$/);
    },
  );

  test('is for its organiser alone', async () => {
    expect(await refusalOf(anna.call(endSeries, { postId: series.id, ending: 'delete' }))).toBe(
      'forbidden',
    );
  });

  test('removes its picture with the last date that shows it', async () => {
    const url = server.uploadPicture(host);
    await start({}, { imageUrls: [url] });
    await host.call(deletePost, { postId: dates[0].id });
    await server.runJobs();
    expect(server.pictures).toContain(url);
    await host.call(endSeries, { postId: dates[1].id, ending: 'delete' });
    await server.runJobs();
    expect(server.pictures).not.toContain(url);
  });
});

describe('prolonging a series', () => {
  const prolong = ({ id }, daysAhead, person = host) =>
    person.call(prolongSeries, { postId: id, until: dayIn(daysAhead) });
  const added = async () => (await each(({ event }) => event.startsAt)).slice(dates.length);

  test('adds each date once, also when it is asked for again or twice at once', async () => {
    await Promise.all([prolong(dates[1], 42), prolong(dates[2], 42)]);
    expect(await prolong(dates[0], 42)).toEqual({ addedCount: 0 });
    expect(await added()).toEqual(startsOn(35, 42));
    expect(await cards()).toEqual([0]);
  });

  test('copies what was typed, and neither answers nor a cancellation', async () => {
    await start({ maxParticipants: 5, shifts: [CAKE] });
    await answer(anna, dates[3]);
    await take(anna, dates[3], CAKE);
    await host.call(cancelEvent, { postId: dates[3].id });
    await prolong(dates[3], 35);
    expect((await datesOf(series))[4]).toMatchObject({
      title: 'Rehearsal',
      event: { ...dates[0].event, ...evening(35) },
    });
  });

  test.each([
    ['the last date to another day and hour', 3, evening(30, 18), false, [35, 42]],
    ['the last date by a whole week', 3, evening(35), false, [42]],
    ['the first date', 0, evening(8), false, [35, 42]],
    [
      'all later dates',
      2,
      evening(20, 19),
      true,
      [
        [34, 19],
        [41, 19],
      ],
    ],
  ])('keeps the rhythm after moving %s', async (_, position, times, andFollowing, days) => {
    await edit(dates[position], times, { andFollowing });
    await prolong(dates[position], 42);
    expect(await added()).toEqual(startsOn(...days));
  });

  test('that is over leaves out the past, and hands the card on', async () => {
    server.time = evening(45).startsAt;
    await prolong(dates[3], 56);
    expect(await added()).toEqual(startsOn(49, 56));
    expect(await cards()).toEqual([6]);
  });

  test('is for its organiser, within a year, and not from a hidden date', async () => {
    expect(await refusalOf(prolong(series, 42, anna))).toBe('forbidden');
    expect(await refusalOf(prolong(series, 370))).toBe('seriesTooLong');
    await posts().doc(series.id).update({ status: 'hidden', audiences: [] });
    expect(await refusalOf(prolong(series, 42))).toBe('forbidden');
  });
});

describe('the card', () => {
  test('moves on as dates pass, and stays with the last', async () => {
    const seen = [await cards()];
    for (const { event } of dates) {
      server.time = event.endsAt;
      seen.push(await cards());
    }
    expect(seen).toEqual([[0], [1], [2], [3], [3]]);
    expect(await readAll(jobs().where('state.seriesId', '==', series.id))).toEqual([]);
  });

  test('passes over dates that are deleted or cancelled at the same moment', async () => {
    await Promise.all([
      host.call(deletePost, { postId: dates[0].id }),
      host.call(cancelEvent, { postId: dates[1].id }),
    ]);
    expect(await cards()).toEqual([2]);
  });

  test('is what a search finds, whichever date was edited last', async () => {
    await host.call(deletePost, { postId: dates[0].id });
    await server.runJobs();
    await edit(dates[3], {}, { title: 'Concert' });
    await server.runJobs();
    expect((await anna.call(search, { query: 'rehears' })).posts).toMatchObject([
      { id: dates[1].id },
    ]);
  });

  test('does not hide from a search what only another date says, and is found once', async () => {
    await edit(dates[2], { place: 'Church' });
    await edit(dates[3], {}, { title: 'Concert' });
    await server.runJobs();
    const found = async (query) => (await anna.call(search, { query })).posts.map(({ id }) => id);
    expect(await Promise.all(['rehears', 'church', 'concert'].map(found))).toEqual(
      [0, 2, 3].map((at) => [dates[at].id]),
    );
  });

  test('goes to a date that is moved ahead of the others', async () => {
    await edit(dates[3], evening(2));
    expect(await cards()).toEqual([3]);
  });
});

test('hiding a date hides those that say the same, and a different one takes the card', async () => {
  const moderator = await moderatorOf(village, 'Mia');
  const target = targetOf('post', dates[0]);
  const shown = () => each(({ audiences }) => audiences.length > 0);
  await edit(dates[2], {}, { title: 'Concert' });
  await report(anna, target);

  await hide(moderator, target);
  expect([await shown(), await cards()]).toEqual([[false, false, true, false], [2]]);
  await edit(dates[0], { place: 'Church' }, { andFollowing: true });
  expect(await shown()).toEqual([false, false, true, false]);

  await release(moderator, target);
  expect([await shown(), await cards()]).toEqual([[true, true, true, true], [0]]);
});
