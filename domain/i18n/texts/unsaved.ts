import type { Texts } from '../../language';

export const unsaved = {
  question: {
    en: 'Leave without saving?',
    de: 'Ohne Speichern verlassen?',
    fr: 'Quitter sans enregistrer ?',
    it: 'Uscire senza salvare?',
  },
  warning: {
    en: 'What you have changed here will be lost.',
    de: 'Was Sie hier geändert haben, geht verloren.',
    fr: 'Vos modifications seront perdues.',
    it: 'Le sue modifiche andranno perse.',
  },
  discard: {
    en: 'Discard changes',
    de: 'Änderungen verwerfen',
    fr: 'Abandonner les modifications',
    it: 'Scarta le modifiche',
  },
} as const satisfies Texts;
