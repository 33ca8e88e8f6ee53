import type { Texts } from '../../language';

export const pins = {
  pin: {
    en: 'Pin to the top of the forum',
    de: 'Oben im Forum anheften',
    fr: 'Épingler en haut du forum',
    it: 'Fissa in cima al forum',
  },
  unpin: { en: 'Unpin', de: 'Nicht mehr anheften', fr: 'Désépingler', it: 'Non fissare più' },
  pinned: { en: 'Pinned', de: 'Angeheftet', fr: 'Épinglé', it: 'Fissato' },
  unpinned: {
    en: 'No longer pinned',
    de: 'Nicht mehr angeheftet',
    fr: 'N’est plus épinglé',
    it: 'Non più fissato',
  },
} as const satisfies Texts;
