import Mustache from 'mustache';
import { momentText } from '@/domain/i18n/dates';
import type { Language } from '@/domain/language';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import { translatorFor } from '../core/translator';
import { readEvents, readGroup, readNews, type WebsiteFile } from './content';
import { PAGE_HEADERS, renderPage } from './layout';
import { eventText, newsText } from './words';

const CONTENT = `<main>
<h1>{{title}}</h1>
{{#sections}}
<h2>{{heading}}</h2>
{{#entries}}
<article><h3>{{title}}</h3><small>{{facts}}</small>{{#body}}<p>{{body}}</p>{{/body}}</article>
{{/entries}}
{{/sections}}
{{^sections}}<p>{{nothing}}</p>{{/sections}}
</main>
`;

/** The page that a group's website shows in an iframe. */
export function pageIn(language: Language): WebsiteFile {
  return {
    headers: PAGE_HEADERS,
    async render(groupId, { now }) {
      const [{ name }, events, news] = await Promise.all([
        readGroup(groupId),
        readEvents(groupId, now, WEBSITE_LIMITS.events),
        readNews(groupId, { withEvents: false }),
      ]);
      const translator = translatorFor(language);
      const { t } = translator;
      const sections = [
        {
          heading: t('pages.events'),
          entries: events.map(({ title, body, event }) => ({
            title,
            body,
            facts: eventText(event, translator, now),
          })),
        },
        {
          heading: t('pages.news'),
          entries: news.map((post) => ({
            ...newsText(post, translator),
            facts: momentText(translator, post.createdAt, 'longDate'),
          })),
        },
      ].filter(({ entries }) => entries.length > 0);
      return {
        body: renderPage(CONTENT, { language, title: name, sections, nothing: t('pages.nothing') }),
        validUntil: Math.min(...events.map(({ event }) => event.endsAt)),
      };
    },
  };
}

export function iframeFor(pageUrl: string, groupName: string): string {
  return `<iframe src="${pageUrl}" title="${Mustache.escape(groupName)}" width="100%" height="600" style="border: 0" sandbox></iframe>`;
}
