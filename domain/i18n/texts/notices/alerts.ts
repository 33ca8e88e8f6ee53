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
  expiring: {
    en: 'Alert ends soon: {{title}}',
    de: 'Warnung läuft bald ab: {{title}}',
    fr: 'L’alerte expire bientôt : {{title}}',
    it: 'L’allerta sta per scadere: {{title}}',
  },
  expiringHint: {
    en: 'It is pinned until {{moment}}. Extend it if it still applies, or give the all-clear.',
    de: 'Sie steht bis {{moment}} zuoberst. Verlängern Sie sie, wenn sie noch gilt, oder geben Sie Entwarnung.',
    fr: 'Elle est épinglée jusqu’au {{moment}}. Prolongez-la si elle reste valable, ou annoncez la fin d’alerte.',
    it: 'Resta in evidenza fino a {{moment}}. La prolunghi se è ancora valida, oppure annunci la fine dell’allerta.',
  },
} as const satisfies Texts;
