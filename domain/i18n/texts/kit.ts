import type { Texts } from '../../language';

export const kit = {
  back: { en: 'Back', de: 'Zurück', fr: 'Retour', it: 'Indietro' },
  cancel: { en: 'Cancel', de: 'Abbrechen', fr: 'Annuler', it: 'Annulla' },
  retry: { en: 'Retry', de: 'Nochmals versuchen', fr: 'Réessayer', it: 'Riprova' },
  close: { en: 'Close', de: 'Schliessen', fr: 'Fermer', it: 'Chiudi' },
  loading: { en: 'Loading', de: 'Wird geladen', fr: 'Chargement', it: 'Caricamento' },
  search: { en: 'Search', de: 'Suchen', fr: 'Chercher', it: 'Cerca' },
  write: { en: 'Write', de: 'Schreiben', fr: 'Écrire', it: 'Scrivi' },
  clearSearch: { en: 'Clear', de: 'Leeren', fr: 'Effacer', it: 'Cancella' },
  hasNews: { en: 'Something new', de: 'Es gibt Neues', fr: 'Du nouveau', it: 'Ci sono novità' },
  withBadge: {
    en: '{{label}}, {{badge, number}} new',
    de: '{{label}}, {{badge, number}} neu',
    fr: '{{label}}, nouveautés\u00a0: {{badge, number}}',
    it: '{{label}}, novità: {{badge, number}}',
  },
  picture: {
    en: '{{label}}, picture {{position, number}} of {{total, number}}',
    de: '{{label}}, Bild {{position, number}} von {{total, number}}',
    fr: '{{label}}, image {{position, number}} sur {{total, number}}',
    it: '{{label}}, immagine {{position, number}} di {{total, number}}',
  },
  position: {
    en: '{{position, number}} of {{total, number}}',
    de: '{{position, number}} von {{total, number}}',
    fr: '{{position, number}} sur {{total, number}}',
    it: '{{position, number}} di {{total, number}}',
  },
  previousPicture: {
    en: 'Previous picture',
    de: 'Vorheriges Bild',
    fr: 'Image précédente',
    it: 'Immagine precedente',
  },
  nextPicture: {
    en: 'Next picture',
    de: 'Nächstes Bild',
    fr: 'Image suivante',
    it: 'Immagine successiva',
  },
  linkFailed: {
    en: 'This link could not be opened.',
    de: 'Dieser Link liess sich nicht öffnen.',
    fr: 'Impossible d’ouvrir ce lien.',
    it: 'Impossibile aprire questo link.',
  },
  copied: { en: 'Copied', de: 'Kopiert', fr: 'Copié', it: 'Copiato' },
} as const satisfies Texts;
