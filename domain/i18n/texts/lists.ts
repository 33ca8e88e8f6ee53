import type { Texts } from '../../language';

export const lists = {
  needsUpdate: {
    en: 'Update Tilia to see all of this.',
    de: 'Aktualisieren Sie Tilia, um alles zu sehen.',
    fr: 'Mettez Tilia à jour pour tout voir.',
    it: 'Aggiorni Tilia per vedere tutto.',
  },
  brokenRow: {
    en: 'This entry cannot be shown.',
    de: 'Dieser Eintrag lässt sich nicht anzeigen.',
    fr: 'Cet élément ne peut pas être affiché.',
    it: 'Questa voce non può essere mostrata.',
  },
  offline: {
    en: 'You are offline',
    de: 'Sie sind offline',
    fr: 'Vous êtes hors ligne',
    it: 'Nessuna connessione',
  },
  updating: {
    en: 'Updating…',
    de: 'Wird aktualisiert …',
    fr: 'Mise à jour…',
    it: 'Aggiornamento…',
  },
  reconnecting: {
    en: 'Reconnecting',
    de: 'Verbindung wird aufgebaut',
    fr: 'Reconnexion',
    it: 'Riconnessione',
  },
  failed: {
    en: 'This could not be loaded',
    de: 'Das liess sich nicht laden',
    fr: 'Chargement impossible',
    it: 'Caricamento non riuscito',
  },
  overdue: {
    en: 'This is taking longer than usual',
    de: 'Das dauert länger als sonst',
    fr: 'Cela prend plus de temps que d’habitude',
    it: 'Ci vuole più tempo del solito',
  },
  failedHint: {
    en: 'Please check your connection.',
    de: 'Bitte prüfen Sie Ihre Verbindung.',
    fr: 'Vérifiez votre connexion.',
    it: 'Controlli la connessione.',
  },
  gone: {
    en: 'This is no longer available',
    de: 'Das ist nicht mehr verfügbar',
    fr: 'Ce contenu n’est plus disponible',
    it: 'Questo contenuto non è più disponibile',
  },
  goneHint: {
    en: 'It was removed, or is not meant for you.',
    de: 'Es wurde entfernt oder ist nicht für Sie bestimmt.',
    fr: 'Il a été retiré ou ne vous est pas destiné.',
    it: 'È stato rimosso o non è destinato a lei.',
  },
  newRows_one: {
    en: '{{count}} new post',
    de: '{{count}} neuer Beitrag',
    fr: '{{count}} nouvelle publication',
    it: '{{count}} nuovo post',
  },
  newRows_other: {
    en: '{{count}} new posts',
    de: '{{count}} neue Beiträge',
    fr: '{{count}} nouvelles publications',
    it: '{{count}} nuovi post',
  },
  noneMatch: {
    en: 'Nothing for this filter',
    de: 'Nichts zu dieser Auswahl',
    fr: 'Rien pour ce filtre',
    it: 'Niente per questo filtro',
  },
  showAll: { en: 'Show everything', de: 'Alles anzeigen', fr: 'Tout afficher', it: 'Mostra tutto' },
  more: { en: 'Show more', de: 'Mehr anzeigen', fr: 'Afficher plus', it: 'Mostra di più' },
} as const satisfies Texts;
