import { between } from '@/dev/demo/weekdays';
import { periodOfShift } from '@/domain/shifts/shift';
import { periodOn } from '@/domain/time/wallClock';
import { posts } from '@/functions/src/core/collections';
import { endSeries } from '@/functions/src/series/endSeries';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { edit, overwrite } from '../support/edits';
import { overtaken } from '../support/races';
import { datesOf, dayIn, evening, on, publishSeries } from '../support/series';
import { refusalOf, server } from '../support/server';
import { GRILL } from '../support/shifts';

const HALL = 'Parish hall';
const SATURDAY = on(25, 14, 16);

let host, dates;

beforeAll(async () => {
  host = await (await server.foundVillage()).resident('Hans');
});

async function start(event, fields) {
  dates = await datesOf(await publishSeries(host, event, fields));
}

const each = async (partOf) => (await datesOf(dates[0])).map(({ event }) => partOf(event));
const times = () => each(({ startsAt, endsAt }) => ({ startsAt, endsAt }));
const places = () => each(({ place }) => place);
const prolong = (until = dayIn(35)) => host.call(prolongSeries, { postId: dates[0].id, until });

describe.each([
  ['the app', edit],
  ['a script', overwrite],
])('"this and all later dates" from %s', (_, save) => {
  const alone = (position, event) => save(host, dates[position], { event });
  const onwards = (position, event, fields) =>
    save(host, dates[position], { event, andFollowing: true, ...fields });
  beforeEach(() => start());

  test.each([
    ['end earlier', [on(14, 20, 21.5), SATURDAY, on(28, 20, 21.5)]],
    ['move by a day', [evening(15), SATURDAY, evening(29)]],
  ])('leaves a moved date its times when the others %s', async (_, expected) => {
    await alone(2, SATURDAY);
    await onwards(1, expected[0]);
    expect(await times()).toEqual([evening(7), ...expected]);
  });

  test('takes a moved date along if the editor says so', async () => {
    await alone(3, SATURDAY);
    await onwards(1, evening(15), { following: { overruledIds: [dates[3].id] } });
    expect(await times()).toEqual([7, 15, 22, 29].map((day) => evening(day)));
  });

  test.each([{}, { place: 'School' }])(
    'after a change to that date alone, with %j, passes its place on',
    async (event) => {
      await alone(1, { place: 'Church' });
      await onwards(1, event);
      expect(await places()).toEqual([HALL, ...Array(3).fill(event.place ?? 'Church')]);
    },
  );

  test('from a moved date does not move the others', async () => {
    await alone(2, SATURDAY);
    await onwards(2, { place: 'Church' });
    expect(await times()).toEqual([evening(7), evening(14), SATURDAY, evening(28)]);
    expect(await places()).toEqual([HALL, HALL, 'Church', 'Church']);
  });

  test('on the last date, after a change to it alone, holds for the dates that are added', async () => {
    await alone(3, { place: 'Church' });
    await onwards(3, {});
    await prolong();
    expect((await places()).slice(2)).toEqual([HALL, 'Church', 'Church']);
  });

  test('is how the series goes on, and what the last date has alone is not', async () => {
    await onwards(2, { place: 'Church' });
    await alone(3, { ...SATURDAY, place: 'Forest hut' });
    await prolong();
    expect((await each((event) => event))[4]).toMatchObject({ ...evening(35), place: 'Church' });
  });
});

test.each([
  ['start a day earlier', { ...on(13, 20, 46), shiftMove: 'byDays' }, on(28, 18, 20)],
  ['move without them', { ...on(15, 19, 21), shiftMove: 'stay' }, on(28, 18, 20)],
  ['move with them', { ...on(15, 19, 21), shiftMove: 'along' }, on(29, 17, 19)],
])(
  'shifts do the same on all dates that %s, and stay on one that does not',
  async (_, event, last) => {
    for (const saves of [[{ event, andFollowing: true }], [{ event }, { andFollowing: true }]]) {
      await start({ shifts: [GRILL] });
      await edit(host, dates[2], { event: SATURDAY });
      for (const changes of saves) await edit(host, dates[1], changes);
      const grills = await each((one) => periodOfShift(one, one.shifts[0]));
      expect(grills.slice(2)).toEqual([on(25, 18, 20), last]);
    }
  },
);

test('a hidden date passes its text on neither to later dates nor to new ones', async () => {
  await start();
  await edit(host, dates[2], { title: 'Get rich' });
  await posts().doc(dates[2].id).update({ status: 'hidden', audiences: [] });
  await edit(host, dates[2], { andFollowing: true, following: { fields: ['title'] } });
  await prolong();
  expect((await datesOf(dates[0])).slice(3)).toMatchObject(Array(2).fill({ title: 'Rehearsal' }));
});

test('a series on the 31st stays there through an edit in February, and a prolonging from April', async () => {
  const at = (day, until = 22) => periodOn(Date.parse(`2037-${day}T12:00Z`), between(20, until));
  server.time = at('01-01').startsAt;
  await start(at('01-31'), { repeat: { rhythm: 'monthly', until: at('04-30').startsAt } });
  await edit(host, dates[1], { event: at('02-28', 21), andFollowing: true });
  await prolong(at('05-31').startsAt);
  expect((await times()).slice(2)).toEqual(['03-31', '04-30', '05-31'].map((day) => at(day, 21)));
});

describe('at the same time as a prolonging', () => {
  const standing = async () => (await each(({ cancelled }) => !cancelled)).filter(Boolean).length;
  const end = (ending) => () => host.call(endSeries, { postId: dates[2].id, ending });
  const relocate = () => edit(host, dates[2], { event: { place: 'Church' }, andFollowing: true });
  beforeEach(() => start());

  test.each(['cancel', 'delete'])('an end by %s that comes first stands', async (ending) => {
    expect(await refusalOf(overtaken(prolong, end(ending)))).toBe('seriesEnded');
    expect(await standing()).toBe(2);
  });

  test.each(['cancel', 'delete'])(
    'an end by %s that comes second takes the new dates too',
    async (ending) => {
      await overtaken(end(ending), prolong);
      expect(await standing()).toBe(2);
    },
  );

  test.each([
    ['first', prolong, relocate],
    ['second', relocate, prolong],
  ])('a new place that comes %s holds for the new dates', async (_, slow, quick) => {
    await overtaken(slow, quick);
    expect(await places()).toEqual([HALL, HALL, 'Church', 'Church', 'Church']);
  });
});
