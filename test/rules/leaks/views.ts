/** Every way in which texts reach a person, as [name, what it gives, what it should give]. */
import { ENQUIRY_STATES } from '@/domain/chat/enquiry';
import { threadIdOf } from '@/domain/chat/thread';
import { DAY } from '@/domain/durations';
import { CARDS_AT_START } from '@/domain/postBase/basePost';
import { exportCalendar } from '@/functions/src/calendars/exportCalendar';
import { calendarFeed } from '@/functions/src/calendars/subscription';
import { groups as storedGroups, regions, users } from '@/functions/src/core/collections';
import { firstPosts } from '@/functions/src/posts/firstPosts';
import { search } from '@/functions/src/search/search';
import { publicPages } from '@/functions/src/website/publicPages';
import { websiteFeed } from '@/functions/src/website/websiteFeed';
import { messagesSource, threadSource, threadsSource } from '@/lib/api/chat';
import { commentsSource } from '@/lib/api/comments';
import * as events from '@/lib/api/events';
import { forumSource, publicPostsSource } from '@/lib/api/groups';
import { inboxSource } from '@/lib/api/inbox';
import { marketSource } from '@/lib/api/market';
import { pinnedPostsSource } from '@/lib/api/pins';
import { namedVotesSource } from '@/lib/api/polls';
import { postSource, sectionSource } from '@/lib/api/posts';
import { helpedEventsSource } from '@/lib/api/shifts';
import { rowsOf, rowsUnlessDenied } from '../../support/lists';
import { read, server } from '../../support/server';
import * as rule from './whoMaySee';

const fetchFeed = (feed, url) => feed.answer(server.services, new URL(url).pathname);
const wordsOf = (posts, ...tests) =>
  posts.filter((post) => tests.every((test) => test(post))).map(({ word }) => word);
const inItsRow = ({ messages }) => [messages[0], messages.at(-1)];
const ofType =
  (...types) =>
  (post) =>
    types.includes(post.type);

/** What anyone can ask for who knows an id or a link, even after their account is gone. */
export function directViews(person, { people, posts, groups, enquiries }) {
  const sees = (post) => rule.maySee(person, post);
  const opens = (post) => rule.mayOpen(person, post);
  const own = groups.filter((group) => rule.isMember(person, group));
  const ofOwnGroup = (post) => own.some((group) => rule.isForMembersOf(group, post));
  const isInternal = (post) => !rule.isPublic(post);
  const concerns = (post) =>
    post.coming.has(person) ||
    post.helping.has(person) ||
    ((ofOwnGroup(post) || rule.isOwn(person, post)) && !post.declining.has(person));
  const ofEach = (things, sourceOf) =>
    Promise.all(things.map(({ id }) => rowsUnlessDenied(sourceOf(id))));
  const inEveryTeam = { teams: groups.map(({ team }) => team) };
  const commented = posts.filter(({ comments }) => comments.length > 0);
  function answersView(state, people, isShown) {
    const answered = posts.filter((post) => post[people].size > 0);
    const shown = ofEach(answered, (id) => events.attendeesSource(id, state)).then((lists) =>
      wordsOf(answered.filter((_, index) => lists[index].length > 0)),
    );
    return [`who has ${state}`, shown, wordsOf(answered, isShown)];
  }
  const polls = posts.filter(ofType('poll'));
  const namedVotes = ofEach(polls, namedVotesSource);
  const organises = (post) => rule.seesDeclines(person, post);
  return [
    ['posts', ofEach(posts, postSource), wordsOf(posts, opens)],
    answersView('accepted', 'coming', (post) => sees(post) || organises(post)),
    answersView('declined', 'declining', organises),
    ...people.map((voter) => [
      `where ${voter.name} has voted`,
      namedVotes.then((lists) =>
        wordsOf(polls.filter((_, at) => lists[at].some(({ userId }) => userId === voter.id))),
      ),
      wordsOf(polls, sees, (post) => post.voting.has(voter)),
    ]),
    ['pins', ofEach(groups, pinnedPostsSource), wordsOf(posts, sees, (post) => post.pinnedIn)],
    [
      'forums',
      Promise.all([{}, inEveryTeam].map((user) => ofEach(groups, (id) => forumSource(id, user)))),
      wordsOf(posts, sees, isInternal),
    ],
    [
      'comments',
      ofEach(commented, commentsSource),
      posts.filter(sees).flatMap(({ comments }) => comments.map(({ body }) => body)),
    ],
    [
      'messages',
      ofEach(groups, (id) => messagesSource(threadIdOf.group(id))),
      own.flatMap(({ messages }) => messages),
    ],
    [
      'enquiries',
      Promise.all([ofEach(enquiries, threadSource), ofEach(enquiries, (id) => messagesSource(id))]),
      enquiries.filter((one) => rule.readsEnquiry(person, one)).flatMap(({ messages }) => messages),
    ],
    [
      'inboxes',
      Promise.all(ENQUIRY_STATES.map((state) => ofEach(groups, (id) => inboxSource(id, state)))),
      enquiries
        .filter(({ group }) => !person.isGone && group.editors.has(person))
        .flatMap(inItsRow),
    ],
    [
      'calendar subscription',
      fetchFeed(calendarFeed, person.calendarUrl),
      wordsOf(posts, sees, ofType('event'), concerns),
    ],
  ];
}

/** The app's lists, by its own queries. The rules must grant each of them. */
export async function listViews(person, { posts, groups, enquiries }) {
  const user = await read(users().doc(person.id));
  const account = { user, region: await read(regions().doc(user.regionId)) };
  const now = server.time;
  const upcoming = events.span.upcoming(now);
  const anyItem = { type: 'all', category: 'all', onlyFree: false };
  const seen = (...tests) => wordsOf(posts, (post) => rule.maySee(person, post), ...tests);
  const followed = (...types) => seen((post) => rule.follows(person, post), ofType(...types));
  const comes = (post) => post.coming.has(person);
  const helps = (post) => post.helping.has(person);
  const own = groups.filter((group) => rule.isMember(person, group));
  const inAgenda = (post) =>
    comes(post) ||
    rule.isOwn(person, post) ||
    own.some((group) => rule.isForMembersOf(group, post));

  function pagesOf(group) {
    const isItsPublic = (post) => post.asGroup === group && rule.isPublic(post);
    const isItsEvent = own.includes(group)
      ? (post) => rule.isForMembersOf(group, post)
      : isItsPublic;
    return [
      [
        `posts of ${group.name}`,
        read(storedGroups().doc(group.id)).then((stored) =>
          rowsOf(publicPostsSource(stored, user)),
        ),
        seen(isItsPublic),
      ],
      [
        `agenda of ${group.name}`,
        rowsOf(events.groupAgendaSource(user, group.id, now)),
        seen(ofType('event'), isItsEvent),
      ],
    ];
  }

  const feed = rowsOf(sectionSource(account, 'feed', 'all'));
  return [
    ['feed', feed, followed('news', 'event', 'poll')],
    ['first posts', person.call(firstPosts, {}), (await feed).slice(0, CARDS_AT_START)],
    [
      'help',
      rowsOf(sectionSource(account, 'help', 'all')),
      followed('helpSeek', 'event').filter((word) => !seen(rule.isCalledOff).includes(word)),
    ],
    ['market', rowsOf(marketSource(account, anyItem)), followed('marketOffer')],
    ['events', rowsOf(events.eventsSource(account, upcoming)), followed('event')],
    ['accepted', rowsOf(events.acceptedSource(account, upcoming)), seen(comes)],
    ['shifts', rowsOf(helpedEventsSource(user, now)), seen(helps)],
    ['agenda', rowsOf(events.agendaSource(user, now)), seen(ofType('event'), inAgenda)],
    [
      'chats',
      rowsOf(threadsSource(user)),
      [
        own.map(({ messages }) => messages.slice(-1)),
        enquiries.filter((one) => rule.readsEnquiry(person, one)).map(inItsRow),
      ],
    ],
    ['search', person.call(search, { query: 'linden' }), seen()],
    ['calendar export', person.call(exportCalendar, {}), [...seen(comes), ...seen(helps)]],
    ...groups.flatMap(pagesOf),
  ];
}

export function websiteViews(group, { posts }) {
  const { calendarUrl, rssUrl } = group.links;
  const isShown = (post) => rule.isOnWebsiteOf(group, post);
  return [
    ['calendar', fetchFeed(websiteFeed, calendarUrl), wordsOf(posts, isShown, ofType('event'))],
    ['news', fetchFeed(websiteFeed, rssUrl), wordsOf(posts, isShown)],
    ['page', fetchFeed(websiteFeed, rssUrl.replace(/rss$/, 'html')), wordsOf(posts, isShown)],
  ];
}

/** What a stranger gets who tries the id of every post and municipality. */
export function publicViews({ posts, places }) {
  // Events lie a week ahead, which the week's page reaches only later.
  const later = { ...server.services, now: () => server.time + 2 * DAY };
  const fetchPage = (path) => publicPages.answer(later, path);
  const ofEachPost = (pathOf) => Promise.all(posts.map(({ id }) => fetchPage(pathOf(id))));
  const shown = (...tests) => wordsOf(posts, rule.isForAnyone, ...tests);
  return [
    ['pages of posts', ofEachPost((id) => `/post/${id}/en`), shown()],
    ['calendar files', ofEachPost((id) => `/post/${id}/event.ics`), shown(ofType('event'))],
    ['links into the app', ofEachPost((id) => `/open/post/${id}/en`), []],
    ...places.map((place) => [
      `week in ${place.id}`,
      fetchPage(`/week/${place.id}/en`),
      shown((post) => post.place === place),
    ]),
  ];
}
