import { calendarFile } from '@/dev/demo/calendarFiles';
import { between } from '@/dev/demo/weekdays';
import { DAY, HOUR } from '@/domain/durations';
import { groupInputOf } from '@/domain/groups/form';
import { atPresentHome, blankPostForm, postInputOf } from '@/domain/posts/form';
import { periodOfShift } from '@/domain/shifts/shift';
import { readOwnEvents } from '@/functions/src/calendarImport/agenda';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { groups, users } from '@/functions/src/core/collections';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { deletePost } from '@/functions/src/posts/deletePost';
import { savePost } from '@/functions/src/posts/savePost';
import { readRegion } from '@/functions/src/regions/lookUp';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { edit, overwrite, startEdit, storedPost } from '../support/edits';
import { publishEvent } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { overtaken } from '../support/races';
import { datesOf, evening, on, publishSeries } from '../support/series';
import { read, refusalOf, server } from '../support/server';
import { CAKE, GRILL, publishFestival } from '../support/shifts';
import { publish } from '../support/village';

let village, anna, beat, asClub, groupId;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  groupId = (await foundGroup(anna)).id;
  await admit(anna, groupId, beat, 'admin');
  asClub = { authorGroupId: groupId };
});

describe('an old draft', () => {
  test('changes only its note, and leaves the move that was made meanwhile', async () => {
    const post = await publishEvent(anna, evening(7), asClub);
    const save = await startEdit(anna, post);
    await edit(beat, post, { event: evening(9, 19) });
    await save({ body: 'Bring cards.' });
    expect(await storedPost(post)).toMatchObject({ body: 'Bring cards.', event: evening(9, 19) });
  });

  test('is refused whole where both changed a field, unless they agree', async () => {
    const post = await publishEvent(anna, evening(7), asClub);
    const save = await startEdit(anna, post);
    await edit(beat, post, { event: { place: 'Church' } });
    await expect(save({ title: 'Jass', event: { place: 'School' } })).rejects.toMatchObject({
      code: 'editConflict',
      details: { fields: 'place' },
    });
    expect((await storedPost(post)).title).toBe('Card evening');
    await save({ title: 'Jass', event: { place: 'Church' } });
    expect((await storedPost(post)).title).toBe('Jass');
  });

  test('of a post that was deleted meanwhile is refused, not called saved', async () => {
    const post = await publish(anna, asClub);
    const save = await startEdit(anna, post);
    await beat.call(deletePost, { postId: post.id });
    expect(await refusalOf(save({ body: 'Too late' }))).toBe('notFound');
  });

  const later = Date.now() + 2 * DAY;
  const translation = { language: 'fr', title: 'Eau', body: '' };
  test.each([
    ['news', 'alert', { endsAt: later }, { translation }, { endsAt: later + HOUR }],
    ['poll', 'poll', { options: ['A', 'B'], closesAt: later }, {}, { closesAt: later + HOUR }],
    [
      'marketOffer',
      'market',
      { isFree: true, category: 'other' },
      { category: 'food' },
      { isFree: false, priceRappen: 500 },
    ],
  ])('of %s joins its own changes with the others', async (type, part, first, annas, beats) => {
    await setOfficial(groupId, village.balsthal.id);
    await server.runJobs();
    const post = await publish(anna, { ...asClub, type, [part]: first });
    const save = await startEdit(anna, post);
    await edit(beat, post, { body: 'By Beat', [part]: { ...first, ...beats } });
    await save({ title: 'By Anna', [part]: { ...first, ...annas } });
    expect(await storedPost(post)).toMatchObject({
      title: 'By Anna',
      body: 'By Beat',
      [part]: { ...annas, ...beats },
    });
  });

  test('for members only does not go into a post that was made public meanwhile', async () => {
    const post = await publish(anna, { ...asClub, visibility: 'groups' });
    const save = await startEdit(anna, post);
    await edit(beat, post, { visibility: 'region' });
    expect(await refusalOf(save({ body: 'Door code 4711' }))).toBe('editConflict');
  });

  test('takes a public post back to the members', async () => {
    const post = await publish(anna, { ...asClub, visibility: 'region' });
    await edit(anna, post, { visibility: 'groups' });
    expect((await storedPost(post)).audiences).toEqual([`group:${groupId}`]);
  });

  test('of the members’ later dates reaches a public one only if that is overruled', async () => {
    const [first, concert, third] = await datesOf(
      await publishSeries(anna, {}, { ...asClub, visibility: 'groups' }),
    );
    await edit(anna, concert, { visibility: 'region' });
    const bodies = () =>
      Promise.all([concert, third].map(async (date) => (await storedPost(date)).body));
    await edit(anna, first, { body: 'Door code 4711', andFollowing: true });
    expect(await bodies()).toEqual([concert.body, 'Door code 4711']);
    await edit(anna, first, {
      body: 'Welcome',
      andFollowing: true,
      following: { overruledIds: [concert.id] },
    });
    expect(await bodies()).toEqual(['Welcome', 'Welcome']);
  });

  test('of a portrait does not open the club to all again', async () => {
    const base = { ...groupInputOf(await read(groups().doc(groupId))), joinMode: 'open' };
    await anna.call(saveGroup, base);
    await beat.call(saveGroup, { ...base, name: 'Choir', joinMode: 'request', base });
    await anna.call(saveGroup, { ...base, description: 'We sing.', base });
    expect(await read(groups().doc(groupId))).toMatchObject({
      name: 'Choir',
      joinMode: 'request',
      description: 'We sing.',
    });
    expect(await refusalOf(anna.call(saveGroup, { ...base, name: 'Band', base }))).toBe(
      'editConflict',
    );
  });

  test.each([
    ['municipality', () => village.matzendorf.id],
    ['region', () => 'in-another-region'],
  ])('for the %s, from before a move, goes to the new home', async (visibility, formerHome) => {
    const [user, region] = [await read(users().doc(anna.id)), await readRegion(village.regionId)];
    const draft = {
      ...blankPostForm(user, 'news', server.time),
      title: 'Hello',
      visibility,
      municipalityId: formerHome(),
    };
    const input = postInputOf(`hello-${anna.id}`, atPresentHome(draft, { user, region }));
    await anna.call(savePost, input);
    expect(await storedPost(input)).toMatchObject({ visibility, municipalityName: 'Balsthal' });
  });
});

describe('the shifts of a festival from day 7 to day 8', () => {
  const festival = () => publishEvent(anna, { ...on(7, 10, 42), shifts: [GRILL] }, asClub);
  async function shiftsOf(post) {
    const { event } = await storedPost(post);
    return event.shifts.map((shift) => periodOfShift(event, shift));
  }

  test.each([
    ['stay when it starts a day earlier', on(6, 18, 66), on(7, 18, 20)],
    ['stay then too when left out', { ...on(6, 18, 66), shifts: null }, on(7, 18, 20)],
    ['stay then whatever was answered', { ...on(6, 18, 66), shiftMove: 'along' }, on(7, 18, 20)],
    [
      'take new hours from the new first day',
      { ...on(6, 18, 66), shifts: [{ ...GRILL, hours: between(19, 21) }] },
      on(6, 19, 21),
    ],
    ['follow a whole move by its days', on(14, 12, 44), on(14, 18, 20)],
    ['move along on request', { ...on(14, 12, 44), shiftMove: 'along' }, on(14, 20, 22)],
    ['stay on request', { ...on(8, 10, 42), shiftMove: 'stay' }, on(7, 18, 20)],
  ])('%s', async (_, event, grill) => {
    const post = await festival();
    await overwrite(anna, post, { event });
    expect(await shiftsOf(post)).toEqual([grill]);
  });

  test('lie where an old draft put them, though the festival starts earlier by now', async () => {
    const post = await festival();
    const save = await startEdit(anna, post);
    await edit(beat, post, { event: on(6, 18, 66) });
    await save({
      event: {
        shifts: [
          { ...GRILL, needed: 3 },
          { ...CAKE, hours: between(14, 16) },
        ],
      },
    });
    expect(await shiftsOf(post)).toEqual([on(7, 18, 20), on(7, 14, 16)]);
  });

  test('are a conflict where one editor removes what another changes', async () => {
    const post = await publishFestival(anna, [GRILL], asClub);
    const save = await startEdit(anna, post);
    await edit(beat, post, { event: { shifts: [{ ...GRILL, needed: 3 }] } });
    expect(await refusalOf(save({ event: { shifts: [] } }))).toBe('editConflict');
  });
});

const importConcert = (entry, options) =>
  anna.call(importCalendar, {
    groupId,
    ics: calendarFile({
      uid: 'c',
      title: 'Concert',
      day: evening(7).startsAt,
      hours: ['2000', '2200'],
      ...entry,
    }),
    ...options,
  });
const agenda = () => readOwnEvents(groupId, server.time);

describe('an imported date', () => {
  let date;
  beforeEach(async () => {
    await importConcert();
    [date] = await agenda();
  });

  test('can be edited without a place, which an event that is typed in needs', async () => {
    await edit(anna, date, { body: 'Wear black.' });
    expect(await storedPost(date)).toMatchObject({ body: 'Wear black.', event: { place: '' } });
    expect(await refusalOf(publishEvent(anna, { place: ' ' }))).toBe('required');
  });

  test('that was moved by hand stays there, and takes the file’s new description', async () => {
    await edit(anna, date, { event: evening(9) });
    await importConcert({ lines: ['DESCRIPTION:Wear black.'] });
    expect(await storedPost(date)).toMatchObject({ body: 'Wear black.', event: evening(9) });
  });

  test.each([
    [false, 'Church'],
    [true, 'School'],
  ])(
    'that both gave a place is named in the preview; overruled: %s',
    async (isOverruled, place) => {
      await edit(anna, date, { event: { place: 'Church' } });
      const entry = { lines: ['LOCATION:School'] };
      expect(await importConcert(entry, { dryRun: true })).toMatchObject({
        changed: [],
        conflicts: [
          {
            postId: date.id,
            fields: ['place'],
            own: { place: 'Church' },
            file: { place: 'School' },
          },
        ],
      });
      await importConcert(entry, { overruledIds: isOverruled ? [date.id] : [] });
      expect((await storedPost(date)).event.place).toBe(place);
    },
  );
});

test.each([
  ['an import', () => importConcert],
  ['a new series', () => () => publishSeries(anna, {}, asClub)],
  [
    'a prolonging',
    async () => {
      const { id: postId } = await publishSeries(anna, {}, asClub);
      return () => anna.call(prolongSeries, { postId, until: evening(42).startsAt });
    },
  ],
])('%s leaves no date in a group that is closed meanwhile', async (_, prepare) => {
  const close = () => anna.call(closeGroup, { groupId }).then(server.runJobs);
  expect(await refusalOf(overtaken(await prepare(), close))).toMatch(/^(notFound|forbidden)$/);
  expect(await agenda()).toEqual([]);
});
