import Mustache from 'mustache';
import { isEvent } from '@/domain/events/eventPost';
import { momentText } from '@/domain/i18n/dates';
import type { Language } from '@/domain/language';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import type { FeedFile } from '../calendars/secretFeed';
import { translatorFor } from '../core/translator';
import { readEvents, readGroup, readNews } from './content';
import { eventText, newsText } from './words';

const PAGE = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{name}}</title>
<style>
  body { margin: 0; padding: 16px; font: 16px/1.5 system-ui, sans-serif; color: #1a1730; background: #fff }
  h1 { margin: 0; font-size: 24px }
  h2 { margin: 24px 0 8px; font-size: 13px; letter-spacing: 0.06em; text-transform: uppercase; color: #7c3aed }
  h3 { margin: 0; font-size: 18px }
  article { margin-bottom: 12px; padding: 16px; border: 1px solid #e6defb; border-radius: 16px; overflow-wrap: anywhere }
  small { font-size: 14px; color: #5b6170 }
  p { margin: 8px 0 0; white-space: pre-line }
</style>
<main>
<h1>{{name}}</h1>
{{#sections}}
<h2>{{heading}}</h2>
{{#entries}}
<article><h3>{{title}}</h3><small>{{facts}}</small>{{#body}}<p>{{body}}</p>{{/body}}</article>
{{/entries}}
{{/sections}}
{{^sections}}<p>{{nothing}}</p>{{/sections}}
</main>
</html>
`;

/** The page that a group's website shows in an iframe. */
export function pageIn(language: Language): FeedFile {
  return {
    headers: {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
    },
    async write(groupId, { now }) {
      const [{ name }, events, news] = await Promise.all([
        readGroup(groupId),
        readEvents(groupId, now, WEBSITE_LIMITS.events),
        readNews(groupId),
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
          entries: news
            .filter((post) => !isEvent(post))
            .map((post) => ({
              ...newsText(post, translator),
              facts: momentText(translator, post.createdAt, 'longDate'),
            })),
        },
      ].filter(({ entries }) => entries.length > 0);
      return Mustache.render(PAGE, { language, name, sections, nothing: t('pages.nothing') });
    },
  };
}

export function iframeFor(pageUrl: string, groupName: string): string {
  return `<iframe src="${pageUrl}" title="${Mustache.escape(groupName)}" width="100%" height="600" style="border: 0" sandbox></iframe>`;
}
