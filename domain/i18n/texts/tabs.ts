import type { Texts } from '../../language';

export const tabs = {
  feed: { en: 'Feed', de: 'Neues', fr: 'Fil', it: 'Novità' },
  events: { en: 'Events', de: 'Anlässe', fr: 'Événements', it: 'Eventi' },
  help: { en: 'Help', de: 'Hilfe', fr: 'Entraide', it: 'Aiuto' },
  market: { en: 'Market', de: 'Markt', fr: 'Marché', it: 'Mercato' },
  village: { en: 'Village', de: 'Dorf', fr: 'Village', it: 'Paese' },
} as const satisfies Texts;
