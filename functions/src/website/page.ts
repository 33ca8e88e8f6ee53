import { dotted } from '@/domain/dotted';
import { momentText } from '@/domain/i18n/dates';
import type { Language } from '@/domain/language';
import type { Post } from '@/domain/posts/post';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import { translatorFor } from '../core/translator';
import { readEvents, readGroup, readNews, type WebsiteFile } from './content';
import { escapeHtml, richTextHtml } from './html';
import { PAGE_HEADERS, renderPage } from './layout';
import { shownPost, TEXT_AND_CHOICES } from './shownPost';

// A title opens its page in the frame, since a snippet with a bare `sandbox` allows no new tab.
const CONTENT = `<main>
<h1>{{title}}</h1>
{{#sections}}
<h2>{{heading}}</h2>
{{#entries}}
<article><h3><a href="{{url}}">{{title}}</a></h3><small>{{#label}}<b class="label">{{.}}</b> · {{/label}}{{details}}</small>${TEXT_AND_CHOICES}</article>
{{/entries}}
{{/sections}}
{{^sections}}<p>{{nothing}}</p>{{/sections}}
</main>
`;

/** The page that a group's website shows in an iframe. */
export function pageIn(language: Language): WebsiteFile {
  return {
    headers: PAGE_HEADERS,
    async render(groupId, context) {
      const { now } = context;
      const [{ name }, events, news] = await Promise.all([
        readGroup(groupId),
        readEvents(groupId, { since: now, limit: WEBSITE_LIMITS.events, now }),
        readNews(groupId, { withEvents: false, now }),
      ]);
      const translator = translatorFor(language);
      const { t } = translator;
      function entryOf(post: Post) {
        const shown = shownPost(post, language, context);
        const written = !shown.date && momentText(translator, post.createdAt, 'longDate');
        const details = dotted(...shown.facts, written);
        return { ...shown, details, html: richTextHtml(shown.body) };
      }
      const sections = [
        { heading: t('pages.events'), entries: events.map(entryOf) },
        { heading: t('pages.news'), entries: news.map(entryOf) },
      ].filter(({ entries }) => entries.length > 0);
      const changes = sections
        .flatMap(({ entries }) => entries)
        .map(({ date, validUntil }) => date?.endsAt ?? validUntil);
      return {
        body: renderPage(CONTENT, { language, title: name, sections, nothing: t('pages.nothing') }),
        validUntil: Math.min(...changes),
      };
    },
  };
}

/** Lets a visitor open links, PDFs and calendar files, and no script run. */
const SANDBOX =
  'allow-downloads allow-popups allow-popups-to-escape-sandbox allow-top-navigation-by-user-activation';

export function iframeFor(pageUrl: string, groupName: string): string {
  return `<iframe src="${pageUrl}" title="${escapeHtml(groupName)}" width="100%" height="600" style="border: 0" sandbox="${SANDBOX}"></iframe>`;
}
