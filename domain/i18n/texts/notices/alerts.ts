import type { Texts } from '../../../language';

export const alerts = {
  raised: {
    en: 'Alert: {{title}}',
    de: 'Warnung: {{title}}',
    fr: 'Alerte : {{title}}',
    it: 'Allerta: {{title}}',
  },
  updated: {
    en: 'Alert updated: {{title}}',
    de: 'Warnung aktualisiert: {{title}}',
    fr: 'Alerte mise à jour : {{title}}',
    it: 'Allerta aggiornata: {{title}}',
  },
  allClear: {
    en: 'All clear: {{title}}',
    de: 'Entwarnung: {{title}}',
    fr: 'Fin d’alerte : {{title}}',
    it: 'Fine allerta: {{title}}',
  },
} as const satisfies Texts;
