import { randomUUID } from 'node:crypto';
import { calendarFile } from '@/dev/demo/calendarFiles';
import { threadIdOf } from '@/domain/chat/thread';
import { DAY } from '@/domain/durations';
import { savedInputOf } from '@/domain/posts/edit';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { listCalendars } from '@/functions/src/calendarImport/removeCalendar';
import { calendarFeed, calendarLink } from '@/functions/src/calendars/subscription';
import { decisions } from '@/functions/src/cases/collections';
import { openChat } from '@/functions/src/chat/openChat';
import { saveComment } from '@/functions/src/comments/saveComment';
import { notifications, posts, users } from '@/functions/src/core/collections';
import { deleteTeam, saveTeam } from '@/functions/src/groups/teams';
import { deletePost } from '@/functions/src/posts/deletePost';
import { savePost } from '@/functions/src/posts/savePost';
import { search } from '@/functions/src/search/search';
import { endSeries } from '@/functions/src/series/endSeries';
import { answer, publishEvent } from '../support/events';
import { admit, formTeam, foundGroup } from '../support/groups';
import { hide, moderatorOf, report, targetOf } from '../support/moderation';
import { datesOf, publishSeries } from '../support/series';
import { read, readAll, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, ruedi, anna, nina, groupId, team, toTeam;

beforeEach(async () => {
  village = await server.foundVillage();
  [ruedi, anna, nina] = await Promise.all(
    ['Ruedi', 'Anna', 'Nina'].map((name) => village.resident(name)),
  );
  groupId = (await foundGroup(ruedi)).id;
  await admit(ruedi, groupId, anna);
  await admit(ruedi, groupId, nina, 'admin');
  team = await formTeam(ruedi, groupId, [ruedi, anna]);
  toTeam = { authorGroupId: groupId, visibility: 'team', teamId: team.id, title: 'Surprise' };
});

/** The ways by which the team's post reaches that person. */
async function waysTo(person) {
  await server.runJobs();
  const { url } = await person.call(calendarLink, {});
  const ways = {
    notices: await readAll(notifications.of(person.id)),
    search: await person.call(search, { query: 'surprise' }),
    subscription: await calendarFeed.answer(server.services, new URL(url).pathname),
  };
  return Object.keys(ways).filter((way) => JSON.stringify(ways[way]).includes('Surprise'));
}

const postsOfTeam = () => readAll(posts().where('teamId', '==', team.id));

test('only the team hears of its event, and leaving it ends that and frees the place', async () => {
  const event = await publishEvent(ruedi, { maxParticipants: 1 }, toTeam);
  expect(await answer(anna, event)).toBe('accepted');
  expect(await waysTo(anna)).toEqual(['notices', 'search', 'subscription']);
  expect(await waysTo(nina)).toEqual([]);

  await nina.call(saveTeam, { id: team.id, groupId, drop: [anna.id] });
  expect(await waysTo(anna)).toEqual([]);
  expect(await server.pushesTo(anna)).toContain('You were taken out of a team');
  expect(await answer(ruedi, event)).toBe('accepted');
});

test('an admin outside the team neither writes to it nor touches its posts', async () => {
  const post = await publish(ruedi, toTeam);
  expect(await refusalOf(publish(nina, toTeam))).toBe('chooseTeam');
  expect(await refusalOf(nina.call(savePost, { ...post, visibility: 'groups' }))).toBe('forbidden');
  expect(await refusalOf(nina.call(deletePost, { postId: post.id }))).toBe('notFound');
});

test('a post needs a team, and a group writes only to its own', async () => {
  const other = await foundGroup(ruedi);
  expect(await refusalOf(publish(ruedi, { ...toTeam, teamId: null }))).toBe('chooseTeam');
  expect(await refusalOf(publish(ruedi, { ...toTeam, authorGroupId: other.id }))).toBe(
    'chooseTeam',
  );
});

test('a post with comments can narrow to a team, but not leave it', async () => {
  const post = await publish(ruedi, { authorGroupId: groupId, visibility: 'groups' });
  await anna.call(saveComment, { id: randomUUID(), postId: post.id, body: 'Between us' });
  await ruedi.call(savePost, { ...post, ...toTeam });
  expect(await refusalOf(ruedi.call(savePost, post))).toBe('audienceLocked');
});

test('what was typed for a team does not reach the group by a merge', async () => {
  const base = await publish(ruedi, toTeam);
  await ruedi.call(savePost, { ...base, visibility: 'groups' });
  expect(await refusalOf(ruedi.call(savePost, { ...base, base, body: 'A secret' }))).toBe(
    'editConflict',
  );
  expect(await refusalOf(nina.call(deletePost, { postId: base.id }))).toBe('not refused');
});

test('every date of a series is the team’s, and goes with the team', async () => {
  await publishEvent(
    ruedi,
    {},
    { ...toTeam, repeat: { rhythm: 'weekly', until: server.time + 23 * DAY } },
  );
  expect((await postsOfTeam()).map(({ audiences }) => audiences)).toEqual(
    Array(3).fill([`team:${team.id}`]),
  );
  await nina.call(deleteTeam, { teamId: team.id });
  expect(await waysTo(anna)).toEqual([]);
  expect(await postsOfTeam()).toEqual([]);
});

test.each(['cancel', 'delete'])(
  'an editor outside the team cannot %s its date with the series',
  async (ending) => {
    const series = await publishSeries(ruedi, {}, { authorGroupId: groupId, visibility: 'groups' });
    const [, second] = await datesOf(series);
    await ruedi.call(savePost, { ...savedInputOf(second), ...toTeam });
    await nina.call(endSeries, { postId: series.id, ending });
    const standing = (await datesOf(series)).filter(({ event }) => !event.cancelled);
    expect(standing).toMatchObject([{ id: second.id }]);
  },
);

test('a series keeps its card for everyone when its next date goes to a team', async () => {
  const series = await publishSeries(ruedi, {}, { authorGroupId: groupId, visibility: 'groups' });
  const [first, second] = await datesOf(series);
  await ruedi.call(savePost, { ...savedInputOf(first), ...toTeam });
  await server.runJobs();
  expect((await datesOf(series)).filter(({ inFeed }) => inFeed)).toMatchObject([{ id: second.id }]);
  expect(await waysTo(anna)).toContain('search');
  expect(await waysTo(nina)).toEqual([]);
});

test('Contact on a team’s request leads to its writer, and not to the group’s inbox', async () => {
  const post = await publish(ruedi, { ...toTeam, type: 'helpSeek' });
  expect(await anna.call(openChat, { postId: post.id })).toEqual({
    threadId: threadIdOf.direct(anna.id, ruedi.id),
  });
});

test('once its writer has left the team, comments and Contact go to someone who is in it', async () => {
  const { id: postId } = await publish(ruedi, { ...toTeam, type: 'helpSeek' });
  await ruedi.call(saveTeam, { id: team.id, groupId, add: [nina.id], drop: [ruedi.id] });
  await anna.call(saveComment, { id: postId, postId, body: 'I can help.' });
  expect(await server.pushesTo(nina)).toContain('Anna Muster commented on your post');
  expect(await anna.call(openChat, { postId })).toEqual({
    threadId: threadIdOf.direct(anna.id, nina.id),
  });
});

test('only its writer hears that the group’s comment on a team’s post is hidden', async () => {
  const marco = await moderatorOf(village, 'Marco');
  const { id: postId } = await publish(ruedi, toTeam);
  const comment = { id: randomUUID(), postId, authorGroupId: groupId, body: 'Surprise' };
  await ruedi.call(saveComment, comment);
  await report(anna, targetOf('comment', comment));
  await hide(marco, targetOf('comment', comment));
  expect(await read(decisions().doc(`comment_${comment.id}`))).toMatchObject({
    userId: ruedi.id,
    groupId: null,
  });
});

test('an import by an editor outside the team leaves its dates alone, and unnamed', async () => {
  const day = server.time + 7 * DAY;
  const fileIn = (place) => calendarFile({ title: 'Outing', day, lines: [`LOCATION:${place}`] });
  const { calendarId } = await nina.call(importCalendar, { groupId, ics: fileIn('Hall') });
  const [date] = await readAll(posts().where('authorGroupId', '==', groupId));
  await ruedi.call(savePost, { ...savedInputOf(date), ...toTeam });

  const outcome = await nina.call(importCalendar, { groupId, calendarId, ics: fileIn('Barn') });
  expect(JSON.stringify([outcome, await nina.call(listCalendars, { groupId })])).not.toContain(
    'Surprise',
  );
  expect(await postsOfTeam()).toMatchObject([{ event: { place: 'Hall' } }]);
  await ruedi.call(importCalendar, { groupId, calendarId, ics: fileIn('Barn') });
  expect(await postsOfTeam()).toMatchObject([{ event: { place: 'Barn' } }]);
});

test('a team’s new name reaches its members', async () => {
  await nina.call(saveTeam, { ...team, name: 'Trumpets' });
  expect((await read(users().doc(anna.id))).teams).toEqual({
    [team.id]: { ...team, name: 'Trumpets' },
  });
});
