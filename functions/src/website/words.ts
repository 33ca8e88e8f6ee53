import { dotted } from '@/domain/dotted';
import type { EventDetails } from '@/domain/events/event';
import { timesText } from '@/domain/i18n/dates';
import type { Translator } from '@/domain/i18n/translator';
import { isAlert } from '@/domain/news/alert';
import type { Wording } from '@/domain/postBase/basePost';
import { wordingIn } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';

export function eventText(event: EventDetails, translator: Translator, now: number): string {
  const when = timesText(translator, event, now, 'longDay');
  return dotted(event.cancelled && translator.t('events.cancelled'), when, event.place);
}

/** On a website, the title of an alert says if the all-clear has been given. */
export function newsText(post: Post, { t, language }: Translator): Wording {
  const { title, body } = wordingIn(language, post);
  const isCleared = isAlert(post) && post.alert.allClear;
  return { title: isCleared ? t('notices.alerts.allClear', { title }) : title, body };
}
