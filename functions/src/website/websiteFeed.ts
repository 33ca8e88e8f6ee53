import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { mayInGroup } from '@/domain/groups/roles';
import { LANGUAGES } from '@/domain/language';
import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { websiteLinksCall } from '@/domain/website/calls';
import { feedKeyOf } from '../calendars/feedKeys';
import { secretFeed, type FeedFile } from '../calendars/secretFeed';
import { CALENDAR_TYPE, writeCalendar } from '../calendars/writeCalendar';
import { residentCall } from '../core/callable';
import { readEvents, readGroup } from './content';
import { iframeFor, pageIn } from './page';
import { rssIn } from './rss';

const calendar: FeedFile = {
  headers: { 'Content-Type': CALENDAR_TYPE },
  async write(groupId, { now }) {
    const [{ name }, events] = await Promise.all([
      readGroup(groupId),
      readEvents(groupId, dayOf(now, -CALENDAR_LIMITS.pastDays), CALENDAR_LIMITS.events),
    ]);
    return writeCalendar(name, events);
  },
};

export const websiteFeed = secretFeed<string>('websiteFeed', 'group', {
  'events.ics': calendar,
  ...Object.fromEntries(LANGUAGES.map((language) => [`${language}.html`, pageIn(language)])),
  ...Object.fromEntries(LANGUAGES.map((language) => [`${language}.rss`, rssIn(language)])),
});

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
