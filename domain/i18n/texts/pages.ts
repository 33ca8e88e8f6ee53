import type { Texts } from '../../language';

export const pages = {
  events: {
    en: 'Coming events',
    de: 'Nächste Anlässe',
    fr: 'Prochains événements',
    it: 'Prossimi eventi',
  },
  news: { en: 'News', de: 'Neuigkeiten', fr: 'Actualités', it: 'Notizie' },
  nothing: {
    en: 'Nothing new at the moment.',
    de: 'Zurzeit gibt es nichts Neues.',
    fr: 'Rien de nouveau pour le moment.',
    it: 'Al momento nessuna novità.',
  },
} as const satisfies Texts;
