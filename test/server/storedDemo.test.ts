/** What only release 2.0 stores. `storedData.test.ts` has the lists and calls that are older. */
import { acting } from '@/dev/demo/resident';
import { DAY, MINUTE } from '@/domain/durations';
import { decodeNotification, noticeText } from '@/domain/notifications/noticeText';
import { recordMessage } from '@/functions/src/chat/recordMessage';
import { jobs } from '@/functions/src/core/jobs';
import { translatorFor } from '@/functions/src/core/translator';
import { bookmarksSource } from '@/lib/api/bookmarks';
import { messagesSource, threadsSource } from '@/lib/api/chat';
import { attendeesSource } from '@/lib/api/events';
import { inboxSource } from '@/lib/api/inbox';
import { pinnedPostsSource } from '@/lib/api/pins';
import { namedVotesSource } from '@/lib/api/polls';
import { unlistedPostsSource } from '@/lib/api/schedule';
import { readDatabase, RELEASE_2_0 } from '../support/fixtures';
import { rowsOf, takePhoneOf } from '../support/lists';
import { readAll, server } from '../support/server';
import { endpointNamed } from '../support/validCalls';

const { migrated, stored, restore } = RELEASE_2_0;
const damage = Object.values(stored).find(
  ({ topic, state }) => topic === 'damage' && state === 'open',
);
const call = (id, name, input) => acting({ id }, server.services).call(endpointNamed(name), input);

beforeEach(restore);

test.each([
  ['chats of a guest', 'reto', () => threadsSource(migrated['users/reto']), ['group_musikverein']],
  ['messages', 'urs', () => messagesSource('direct_urs_vreni'), ['haecksler-frage']],
  ['enquiries', 'karin', () => inboxSource('gemeinde', 'open'), [damage.id]],
  [
    'scheduled and ended posts',
    'karin',
    () => unlistedPostsSource('gemeinde', ['scheduled', 'ended']),
    ['baugesuch', 'schalter'],
  ],
  ['pinned posts', 'reto', () => pinnedPostsSource('musikverein'), ['fondueabend', 'mitbringen']],
  ['votes by name', 'reto', () => namedVotesSource('hoeck'), [expect.stringContaining('nina')]],
  [
    'declines',
    'ruedi',
    () => attendeesSource('familientag', 'declined'),
    ['familientag_luc', 'familientag_urs'],
  ],
  ['saved posts', 'anna', () => bookmarksSource('anna'), ['handyhilfe', 'honey', 'table']],
])('the app lists the stored %s', async (_, id, sourceOf, ids) => {
  takePhoneOf({ id });
  expect((await rowsOf(sourceOf())).map((row) => row.id).sort()).toEqual(ids);
});

test('each stored notification is put into words', () => {
  const entries = Object.entries(migrated).filter(([path]) => path.includes('/notifications/'));
  const shown = entries.map(([, entry]) => decodeNotification(entry));
  expect(new Set(shown.map(({ kind }) => kind)).size).toBe(60);
  for (const entry of shown) {
    const { headline, body } = noticeText(entry, translatorFor('en'), server.time);
    expect(`${entry.kind} ${headline} ${body}`).not.toMatch(/^unknown|undefined|\{\{|notices\./);
  }
});

test('calls go on with what was stored', async () => {
  const postId = 'familientag';
  const { entries } = await call('ruedi', 'rollCall', { postId });
  expect(entries).toContainEqual(expect.objectContaining({ name: 'Tim', state: 'accepted' }));
  expect(
    await call('mirjam', 'answerEvent', { postId, going: true, dependantIds: ['noah'] }),
  ).toMatchObject({ state: 'accepted' });
  expect(
    await call('ruedi', 'approveRequests', { groupId: 'musikverein', userIds: ['jonas'] }),
  ).toEqual({ admittedCount: 1 });
  expect(await call('ruedi', 'invitation', { groupId: 'musikverein' })).toMatchObject({
    code: 'MARSCH2345',
  });
  expect(await call('anna', 'search', { query: 'Zopf backen' })).toMatchObject({
    posts: [{ id: 'zopfkurs' }],
  });

  const optionId = stored['posts/fondueabend'].poll.options[1].id;
  for (const [id, name, input] of [
    ['vreni', 'acceptInvitation', { code: 'MARSCH2345' }],
    ['reto', 'castVote', { postId: 'fondueabend', optionId, answer: 'maybe', named: true }],
    ['ruedi', 'chooseDate', { postId: 'fondueabend', optionId }],
    ['ruedi', 'deleteTeam', { teamId: 'vorstand' }],
    ['nina', 'removeDependant', { id: 'lea' }],
    ['nina', 'exportData', {}],
    ['karin', 'setEnquiryState', { threadId: damage.id, state: 'done' }],
    ['karin', 'deletePost', { postId: 'einladung' }],
    ['anna', 'retractMessage', { messageId: 'tippfehler' }],
    ['sandra', 'endOtherSessions', {}],
    ['reto', 'deleteAccount', {}],
  ]) {
    await call(id, name, input);
  }
  await server.runJobs();
  expect(await readAll(jobs().where('failures', '>', 0))).toEqual([]);
});

test('the waiting jobs run to their end, and heed blocks, mutes and preferences', async () => {
  await recordMessage('unrecorded', server.services);
  server.time += MINUTE;
  await server.runJobs();
  const pushesOf = (body) => server.pushes.filter(({ payload }) => payload.body === body);
  const whoGot = (body) =>
    pushesOf(body)
      .map(({ to }) => to)
      .sort();
  // Heidi has muted the chat, Urs has blocked its sender, and Luc wants no posts of groups.
  expect(whoGot('Ich komme später.')).toEqual(['anna', 'luc', 'mirjam', 'nina', 'reto', 'ruedi']);
  expect(whoGot('Lottomatch')).toEqual(['anna', 'heidi', 'mirjam', 'nina', 'peter', 'reto', 'urs']);
  expect(whoGot('Leiter')).toEqual(['anna', 'urs']);
  expect(pushesOf('Die Eier sind bereit.')).toMatchObject([{ to: 'anna', devices: [{}, {}] }]);

  server.time += 1000 * DAY;
  await server.runJobs();
  expect(await readAll(jobs())).toEqual([]);
  const documents = await readDatabase();
  expect(Object.keys(documents['users/sandra'].sessions)).toEqual(['first']);
  expect(documents['posts/baugesuch'].phase).toBe('ended');
  const erased = /\b(erika|fritz|gina|hans)["/]|"authorName":"\w+ Weg"/;
  expect(Object.entries(documents).filter((one) => erased.test(JSON.stringify(one)))).toEqual([]);
});
