/** Asks every combination of filters once, so that each is held against the deployed indexes. */
import { alertsSource } from '@/lib/api/alerts';
import { groupChatsSource, threadsSource } from '@/lib/api/chat';
import * as events from '@/lib/api/events';
import * as groups from '@/lib/api/groups';
import { inboxSource } from '@/lib/api/inbox';
import { marketSource } from '@/lib/api/market';
import * as moderation from '@/lib/api/moderation';
import { unreadNotificationsSource } from '@/lib/api/notifications';
import { neighboursSource } from '@/lib/api/people';
import { ownAnswersSource, sectionSource } from '@/lib/api/posts';
import { datesSource } from '@/lib/api/series';
import { helpedEventsSource, helpersSource } from '@/lib/api/shifts';
import { rowsOf, takePhoneOf } from '../support/lists';
import { anna, beat, DOCUMENTS, mona, restoreSnapshot, TAKEN_AT } from '../support/snapshot';

const user = DOCUMENTS['users/beat'];
const account = { user, region: DOCUMENTS['regions/thal'] };
const month = events.span.month(TAKEN_AT);

const marketFilters = ['all', 'marketOffer'].flatMap((type) =>
  ['all', 'sport'].flatMap((category) =>
    [false, true].map((onlyFree) => ({ type, category, onlyFree })),
  ),
);

const SOURCES = {
  feed: () => ['all', 'poll'].map((type) => sectionSource(account, 'feed', type)),
  help: () => ['all', 'helpSeek'].map((type) => sectionSource(account, 'help', type)),
  market: () => marketFilters.map((filter) => marketSource(account, filter)),
  alerts: () => [alertsSource(user, TAKEN_AT)],
  events: () => [events.eventsSource(account, month), events.acceptedSource(account, month)],
  agendas: () => [
    events.agendaSource(user, TAKEN_AT),
    events.groupAgendaSource(user, 'other', TAKEN_AT),
  ],
  'an event': () => [datesSource(user, 'fair', TAKEN_AT), ownAnswersSource(user.id)],
  shifts: () => [helpedEventsSource(user, TAKEN_AT), helpersSource('fair')],
  directories: () =>
    ['', 'c'].flatMap((search) => [
      groups.directorySource('thal', 'all', search),
      groups.directorySource('thal', 'institution', search),
      groups.membersSource({ groupId: 'council', search }),
      neighboursSource('2422', search),
    ]),
  groups: () => [
    groups.groupsSource(['council']),
    groups.publicPostsSource(DOCUMENTS['groups/council'], user),
    groups.officialGroupsSource(user.regionId, user.homeMunicipalityId),
    groups.teamMembersSource(DOCUMENTS['teams/committee']),
  ],
  inbox: () => [threadsSource(user), groupChatsSource(user), unreadNotificationsSource(user.id)],
};

beforeAll(restoreSnapshot);

async function expectRows(reader, sources) {
  takePhoneOf(reader);
  const lists = await Promise.all(sources.map((source) => rowsOf(source)));
  expect(lists.flat()).not.toEqual([]);
}

test.each(Object.keys(SOURCES))('a resident is granted every list of %s', (name) =>
  expectRows(beat, SOURCES[name]()),
);

test('an editor is granted the inbox', () =>
  expectRows(anna, [threadsSource(DOCUMENTS['users/anna']), inboxSource('council', 'open')]));

test('a moderator is granted every list of a case', () =>
  expectRows(mona, [
    moderation.reportsSource('comment_insult'),
    moderation.caseLogSource('comment_insult'),
    moderation.casesOfAuthorSource(DOCUMENTS['users/mona'], { authorUserId: 'beat' }),
    moderation.caseOfMessageSource(DOCUMENTS['users/mona'], 'none'),
  ]));
