import { TIME_ZONE } from '@/domain/deployment';
import { dotted } from '@/domain/dotted';
import type { EventDetails } from '@/domain/events/event';
import type { Language, Translated } from '@/domain/language';
import { isAlert } from '@/domain/news/alert';
import type { Wording } from '@/domain/postBase/basePost';
import { wordingIn } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { lastMomentOf } from '@/domain/time/days';
import { alertHeadline } from '../news/headline';

export const WORDS = {
  events: {
    en: 'Coming events',
    de: 'Nächste Anlässe',
    fr: 'Prochains événements',
    it: 'Prossimi eventi',
  },
  news: { en: 'News', de: 'Neuigkeiten', fr: 'Actualités', it: 'Notizie' },
  cancelled: { en: 'Cancelled', de: 'Findet nicht statt', fr: 'Annulé', it: 'Annullato' },
  nothing: {
    en: 'Nothing new at the moment.',
    de: 'Zurzeit gibt es nichts Neues.',
    fr: 'Rien de nouveau pour le moment.',
    it: 'Al momento nessuna novità.',
  },
} satisfies Record<string, Translated>;

function formatOf(language: Language, withTime: boolean): Intl.DateTimeFormat {
  const timeStyle = withTime ? 'short' : undefined;
  return new Intl.DateTimeFormat(`${language}-CH`, {
    timeZone: TIME_ZONE,
    dateStyle: 'long',
    timeStyle,
  });
}

export function dateText(moment: number, language: Language): string {
  return formatOf(language, false).format(moment);
}

export function eventText(event: EventDetails, language: Language): string {
  const end = event.allDay ? lastMomentOf(event) : event.endsAt;
  const when = formatOf(language, !event.allDay).formatRange(event.startsAt, end);
  return dotted(event.cancelled && WORDS.cancelled[language], when, event.place);
}

/** A website has no pin to take off, so an alert's title says when it has been called off. */
export function newsText(post: Post, language: Language): Wording {
  const { title, body } = wordingIn(language, post);
  return {
    title: isAlert(post) && post.alert.allClear ? alertHeadline(post)[language] : title,
    body,
  };
}
