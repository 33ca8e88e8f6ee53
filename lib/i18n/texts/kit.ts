import type { Texts } from '../catalogue';

export const kit = {
  back: { en: 'Back', de: 'Zurück', fr: 'Retour', it: 'Indietro' },
  cancel: { en: 'Cancel', de: 'Abbrechen', fr: 'Annuler', it: 'Annulla' },
  retry: { en: 'Retry', de: 'Nochmals versuchen', fr: 'Réessayer', it: 'Riprova' },
} as const satisfies Texts;
