import type { Texts } from '../../language';

export const guests = {
  guest: { en: 'Guest', de: 'Gast', fr: 'Invité·e', it: 'Ospite' },
  otherRegion: {
    en: 'Another region',
    de: 'Andere Region',
    fr: 'Autre région',
    it: 'Altra regione',
  },
} as const satisfies Texts;
