import type { Texts } from '../../../language';

export const posts = {
  inGroup: {
    en: 'New post by {{author}}',
    de: 'Neuer Beitrag von {{author}}',
    fr: '{{author}} vient de publier',
    it: 'Nuovo post di {{author}}',
  },
  official: {
    en: 'Official: {{author}}',
    de: 'Amtlich: {{author}}',
    fr: 'Avis officiel : {{author}}',
    it: 'Avviso ufficiale: {{author}}',
  },
  local: {
    en: 'New in {{municipality}}',
    de: 'Neu in {{municipality}}',
    fr: 'Nouveau {{municipality, atPlace}}',
    it: 'Novità a {{municipality}}',
  },
} as const satisfies Texts;
