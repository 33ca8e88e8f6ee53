import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { mayInGroup } from '@/domain/groups/roles';
import { LANGUAGES } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { websiteLinksCall } from '@/domain/website/calls';
import { feedKeyOf } from '../calendars/feedKeys';
import { secretFeed, type FeedFile } from '../calendars/secretFeed';
import { CALENDAR_TYPE, writeCalendar } from '../calendars/writeCalendar';
import { cachedPage } from '../core/cachedPage';
import { residentCall } from '../core/callable';
import { groupScope } from '../core/pageCache';
import { readEvents, readGroup, type WebsiteFile } from './content';
import { iframeFor, pageIn } from './page';
import { rssIn } from './rss';

const calendar: WebsiteFile = {
  headers: { 'Content-Type': CALENDAR_TYPE },
  async render(groupId, { now }) {
    const [{ name }, events] = await Promise.all([
      readGroup(groupId),
      readEvents(groupId, {
        since: dayOf(now, -CALENDAR_LIMITS.pastDays),
        limit: CALENDAR_LIMITS.events,
        now,
      }),
    ]);
    const entries = events.map((post) => ({ ...post, event: post.date }));
    return { body: writeCalendar(name, entries) };
  },
};

function cached(name: string, { headers, render }: WebsiteFile): [string, FeedFile] {
  const write: FeedFile['write'] = (groupId, context) =>
    cachedPage({ scope: groupScope(groupId), name, now: context.now }, () =>
      render(groupId, context),
    );
  return [name, { headers, write }];
}

export const websiteFeed = secretFeed(
  'websiteFeed',
  'group',
  Object.fromEntries([
    cached('events.ics', calendar),
    ...LANGUAGES.map((language) => cached(`${language}.html`, pageIn(language))),
    ...LANGUAGES.map((language) => cached(`${language}.rss`, rssIn(language))),
  ]),
);

export const websiteLinks = residentCall(
  websiteLinksCall,
  async ({ groupId, rotate }, { user, services }) => {
    refuseUnless(mayInGroup(user, groupId, 'administer'), 'forbidden');
    const { name } = await readGroup(groupId);
    const key = await feedKeyOf({ kind: 'group', ownerId: groupId }, rotate ?? false);
    const urlOf = (file: string): string => websiteFeed.urlOf(services, key, file);
    const pageUrl = urlOf(`${user.language}.html`);
    return {
      calendarUrl: urlOf('events.ics'),
      rssUrl: urlOf(`${user.language}.rss`),
      pageUrl,
      iframe: iframeFor(pageUrl, name),
    };
  },
);
