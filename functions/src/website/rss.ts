import { dotted } from '@/domain/dotted';
import type { Language } from '@/domain/language';
import { readGroup, readNews, type WebsiteFile } from './content';
import { fill, richTextHtml } from './html';
import { shownPost, TEXT_AND_CHOICES, type ShownPost } from './shownPost';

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
<link>{{url}}</link>
<description>{{html}}</description>
<pubDate>{{date}}</pubDate>
</item>
{{/items}}
</channel>
</rss>
`;

/** Readers take a description for HTML, so it is escaped here as that, and by the template as XML. */
function htmlOf({ label, facts, body, choices }: ShownPost): string {
  const view = { details: dotted(label, ...facts), html: richTextHtml(body), choices };
  return fill(`{{#details}}<p>{{.}}</p>{{/details}}${TEXT_AND_CHOICES}`, view);
}

export function rssIn(language: Language): WebsiteFile {
  return {
    headers: { 'Content-Type': 'application/rss+xml; charset=utf-8' },
    async render(groupId, context) {
      const [{ name, websiteUrl }, news] = await Promise.all([
        readGroup(groupId),
        readNews(groupId, { withEvents: true, now: context.now }),
      ]);
      const items = news.map((post) => {
        const shown = shownPost(post, language, context);
        const date = new Date(post.createdAt).toUTCString();
        return { ...shown, id: post.id, html: htmlOf(shown), date };
      });
      // The format demands a link, also of a group that has named no website.
      const link = websiteUrl ?? context.services.functionUrl('');
      return {
        body: fill(RSS, { name, items, link }),
        validUntil: Math.min(...items.map(({ validUntil }) => validUntil)),
      };
    },
  };
}
