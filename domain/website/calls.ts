import * as z from 'zod';

import { contract } from '../contract';
import { id } from '../fields';

/** How many posts and events a website shows. The calendar has the limits of every calendar. */
export const WEBSITE_LIMITS = { news: 20, events: 20 };

/** What "This week in the village" shows at most, and for how many days an official notice. */
export const WEEK_LIMITS = { alerts: 10, events: 200, notices: 10, officialDays: 30 };

export interface WebsiteLinks {
  calendarUrl: string;
  rssUrl: string;
  /** What the iframe shows. */
  pageUrl: string;
  iframe: string;
}

/** Creates the group's feed key on first use. `rotate` replaces it. */
export const websiteLinksCall = contract(
  'websiteLinks',
  z.strictObject({ groupId: id, rotate: z.boolean().nullish() }),
).returning<WebsiteLinks>();

/** The address of a post's own page. Refused unless the post is marked public. */
export const publicLinkCall = contract('publicLink', z.strictObject({ postId: id })).returning<{
  url: string;
}>();
