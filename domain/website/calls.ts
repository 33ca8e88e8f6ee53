import * as z from 'zod';

import { contract } from '../contract';
import { id } from '../fields';

/** How many posts and events a website shows. The calendar has the limits of every calendar. */
export const WEBSITE_LIMITS = { news: 20, events: 20 };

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
