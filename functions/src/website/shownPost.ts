import { dotted } from '@/domain/dotted';
import type { Language } from '@/domain/language';
import type { Wording } from '@/domain/postBase/basePost';
import type { CalendarDate } from '@/domain/postBase/publicDetails';
import { dateOf, definitionOf } from '@/domain/posts/definitions';
import { wordingIn, type Post } from '@/domain/posts/post';
import { PAGES_FUNCTION, postPagePath } from '@/domain/website/addresses';
import type { Context, ServerServices } from '../core/services';
import { translatorFor } from '../core/translator';

/** The words of a post that are public. No template is handed the post itself. */
export interface ShownPost extends Wording {
  url: string;
  label: string;
  facts: string[];
  choices: string[];
  date?: CalendarDate;
  validUntil: number;
}

/** A template for a `ShownPost` with its body as `html`. */
export const TEXT_AND_CHOICES =
  '{{{html}}}{{#choices.length}}<ul class="choices">{{#choices}}<li>{{.}}</li>{{/choices}}</ul>{{/choices.length}}';

export function pageUrl(services: ServerServices, path: string): string {
  return services.functionUrl(PAGES_FUNCTION) + path;
}

export function shownPost(post: Post, language: Language, { services, now }: Context): ShownPost {
  const { title, body } = wordingIn(language, post);
  const translated = { ...post, title, body };
  const details = definitionOf(post.type).publicDetails(translated, translatorFor(language), now);
  const { labels = [], facts = [], choices = [], changesAt = now } = details;
  return {
    url: pageUrl(services, postPagePath(post.id, language)),
    title: details.title ?? title,
    body,
    label: dotted(...labels),
    facts: facts.flatMap((fact) => fact || []),
    choices,
    date: dateOf(post),
    validUntil: Math.min(
      changesAt > now ? changesAt : Infinity,
      post.schedule?.showUntil ?? Infinity,
    ),
  };
}
