import type { Texts } from '../../language';

export const news = {
  type: {
    name: { en: 'News', de: 'Neuigkeit', fr: 'Actualité', it: 'Notizia' },
    exampleTitle: {
      en: 'Keys found',
      de: 'Schlüssel gefunden',
      fr: 'Clés trouvées',
      it: 'Chiavi trovate',
    },
  },
} as const satisfies Texts;
