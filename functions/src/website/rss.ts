import Mustache from 'mustache';
import { isEvent } from '@/domain/events/eventPost';
import type { Translator } from '@/domain/i18n/translator';
import type { Language } from '@/domain/language';
import type { Post } from '@/domain/posts/post';
import { translatorFor } from '../core/translator';
import { readGroup, readNews, type WebsiteFile } from './content';
import { eventText, newsText } from './words';

const RSS = `<?xml version="1.0" encoding="utf-8"?>
<rss version="2.0">
<channel>
<title>{{name}}</title>
<link>{{link}}</link>
<description>{{name}}</description>
{{#items}}
<item>
<guid isPermaLink="false">{{id}}</guid>
<title>{{title}}</title>
<description>{{html}}</description>
<pubDate>{{date}}</pubDate>
</item>
{{/items}}
</channel>
</rss>
`;

/** Readers take a description for HTML, so it is escaped here as that, and by the template as XML. */
function htmlOf(post: Post, translator: Translator, now: number): string {
  const { body } = newsText(post, translator);
  const text = isEvent(post) ? `${eventText(post.event, translator, now)}\n${body}` : body;
  return Mustache.escape(text.trim()).replaceAll('\n', '<br>');
}

export function rssIn(language: Language): WebsiteFile {
  return {
    headers: { 'Content-Type': 'application/rss+xml; charset=utf-8' },
    async render(groupId, { services, now }) {
      const [{ name, websiteUrl }, news] = await Promise.all([
        readGroup(groupId),
        readNews(groupId, { withEvents: true }),
      ]);
      const translator = translatorFor(language);
      const items = news.map((post) => ({
        id: post.id,
        title: newsText(post, translator).title,
        html: htmlOf(post, translator, now),
        date: new Date(post.createdAt).toUTCString(),
      }));
      // The format demands a link, also of a group that has named no website.
      const link = websiteUrl ?? services.functionUrl('');
      return { body: Mustache.render(RSS, { name, items, link }) };
    },
  };
}
