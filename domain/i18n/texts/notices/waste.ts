import type { Texts } from '../../../language';

export const waste = {
  tomorrow: {
    en: 'Collection tomorrow',
    de: 'Morgen ist Abfuhr',
    fr: 'Collecte demain',
    it: 'Domani c’è la raccolta',
  },
} as const satisfies Texts;
