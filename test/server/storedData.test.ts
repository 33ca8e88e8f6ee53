import { DAY } from '@/domain/durations';
import { nextDaytime } from '@/domain/notifications/timing';
import { calendarFeed } from '@/functions/src/calendars/subscription';
import { jobs } from '@/functions/src/core/jobs';
import { search } from '@/functions/src/search/search';
import { messagesSource, threadsSource } from '@/lib/api/chat';
import { commentsSource } from '@/lib/api/comments';
import { agendaSource, attendeesSource } from '@/lib/api/events';
import { directorySource, forumSource, membersSource, teamsSource } from '@/lib/api/groups';
import { marketSource } from '@/lib/api/market';
import { queueSource } from '@/lib/api/moderation';
import { neighboursSource } from '@/lib/api/people';
import { sectionSource } from '@/lib/api/posts';
import { wasteZonesSource } from '@/lib/api/waste';
import { entriesIn } from '../support/events';
import { RELEASE_1_0 } from '../support/fixtures';
import { rowsOf, takePhoneOf } from '../support/lists';
import { readAll, server } from '../support/server';
import { anna, beat, DOCUMENTS, mona, restoreSnapshot, TAKEN_AT } from '../support/snapshot';
import { endpointNamed, VALID_CALLS } from '../support/validCalls';

const { migrated } = RELEASE_1_0;
let account;
const anyItem = { type: 'all', category: 'all', onlyFree: false };

beforeEach(async () => {
  await restoreSnapshot();
  account = { user: migrated['users/beat'], region: migrated['regions/thal'] };
});

test.each([
  ['feed', beat, () => sectionSource(account, 'feed', 'all'), ['alert', 'fair', 'poll']],
  ['help', beat, () => sectionSource(account, 'help', 'all'), ['fair', 'ladder']],
  ['market', beat, () => marketSource(account, anyItem), ['sledge']],
  ['comments', beat, () => commentsSource('sledge'), ['question']],
  ['waitlist', beat, () => attendeesSource('fair', 'waitlisted'), ['fair_mona']],
  ['groups', beat, () => directorySource('thal', 'all', 'coun'), ['council']],
  ['forum', beat, () => forumSource('council', account.user), ['ladder']],
  ['members', beat, () => membersSource({ groupId: 'council' }), ['council:anna', 'council:beat']],
  ['teams', beat, () => teamsSource('council'), ['committee']],
  ['neighbours', beat, () => neighboursSource('2422', 'must'), ['anna', 'beat', 'mona']],
  ['chats', beat, () => threadsSource(account.user), ['direct_anna_beat', 'group_council']],
  ['messages', beat, () => messagesSource('direct_anna_beat'), ['offer']],
  ['waste zones', beat, () => wasteZonesSource('thal', '2422'), ['old-town']],
  ['agenda', mona, () => agendaSource(migrated['users/mona'], TAKEN_AT), ['fair']],
  ['cases', mona, () => queueSource(migrated['users/mona'], 'hidden'), ['comment_insult']],
])('the app lists the stored %s', async (_, reader, sourceOf, ids) => {
  takePhoneOf(reader);
  expect((await rowsOf(sourceOf())).map(({ id }) => id).sort()).toEqual(ids);
});

test('a stored number still signs in, a stored link answers, and stored words are found', async () => {
  const phone = '079 000 00 02';
  await beat.call(endpointNamed('requestCode'), { phone });
  const code = server.sms.at(-1).message.slice(0, 6);
  expect(await beat.call(endpointNamed('verifyCode'), { phone, code })).toMatchObject({ account });

  const path = `/${DOCUMENTS['feedKeys/user_beat'].key}/agenda.ics`;
  const { body } = await calendarFeed.answer(server.services, path);
  const titles = entriesIn(body).map(({ summary }) => summary);
  expect(titles).toEqual(expect.arrayContaining(['Fair', 'Assembly', 'Paper']));

  expect(await beat.call(search, { query: 'sled' })).toMatchObject({ posts: [{ id: 'sledge' }] });
});

test('the jobs that were waiting run to their end', async () => {
  expect(await server.pushesTo(anna)).toEqual(['Beat Muster']);
  server.time = nextDaytime(server.time + 90 * DAY);
  await server.runJobs();
  expect(await readAll(jobs())).toEqual([]);
});

test.each(VALID_CALLS)('$name works on stored documents', async ({ name, caller, prepare }) => {
  await caller.call(endpointNamed(name), await prepare());
  await server.runJobs();
  expect(await readAll(jobs().where('failures', '>', 0))).toEqual([]);
});
