import type { Texts } from '../../language';

export const posts = {
  post: { en: 'Post', de: 'Beitrag', fr: 'Publication', it: 'Post' },
  filter: { en: 'Show', de: 'Anzeigen', fr: 'Afficher', it: 'Mostra' },
  all: { en: 'All', de: 'Alle', fr: 'Tout', it: 'Tutto' },
  empty: {
    en: 'Nothing here yet — be the first to post',
    de: 'Noch nichts hier – schreiben Sie den ersten Beitrag',
    fr: 'Rien pour l’instant – à vous de commencer',
    it: 'Ancora niente qui – scriva il primo post',
  },
  emptyHint: {
    en: 'Share news, start a discussion or ask your neighbours.',
    de: 'Teilen Sie Neuigkeiten, starten Sie eine Diskussion oder fragen Sie die Nachbarschaft.',
    fr: 'Partagez une actualité, lancez une discussion ou interrogez vos voisins.',
    it: 'Condivida una notizia, apra una discussione o chieda ai vicini.',
  },
  write: {
    en: 'Write a post',
    de: 'Beitrag schreiben',
    fr: 'Écrire une publication',
    it: 'Scrivi un post',
  },
  formerMember: {
    en: 'Former member',
    de: 'Ehemaliges Mitglied',
    fr: 'Ancien membre',
    it: 'Ex membro',
  },
  edited: { en: 'edited', de: 'bearbeitet', fr: 'modifié', it: 'modificato' },
  onlyIn: {
    en: 'Only {{municipality}}',
    de: 'Nur {{municipality}}',
    fr: 'Seulement {{municipality}}',
    it: 'Solo {{municipality}}',
  },
  options: {
    en: 'Post options',
    de: 'Optionen zum Beitrag',
    fr: 'Options de la publication',
    it: 'Opzioni del post',
  },
  edit: { en: 'Edit', de: 'Bearbeiten', fr: 'Modifier', it: 'Modifica' },
  copy: {
    en: 'Copy into a new post',
    de: 'Als Vorlage verwenden',
    fr: 'Utiliser comme modèle',
    it: 'Usa come modello',
  },
  delete: { en: 'Delete', de: 'Löschen', fr: 'Supprimer', it: 'Elimina' },
  deleteQuestion: {
    en: 'Delete this post?',
    de: 'Diesen Beitrag löschen?',
    fr: 'Supprimer cette publication ?',
    it: 'Eliminare questo post?',
  },
  deleteWarning: {
    en: 'It is removed for everyone, with its comments. This cannot be undone.',
    de: 'Er wird samt Kommentaren für alle entfernt. Das lässt sich nicht rückgängig machen.',
    fr: 'Elle sera retirée pour tout le monde, avec ses commentaires. C’est définitif.',
    it: 'Sarà rimosso per tutti, con i suoi commenti. L’operazione è definitiva.',
  },
  business: { en: 'Business', de: 'Gewerbe', fr: 'Commerce', it: 'Azienda' },
  thanks_zero: { en: 'Thanks', de: 'Danke', fr: 'Merci', it: 'Grazie' },
  thanks_one: {
    en: 'Thanks · {{count}}',
    de: 'Danke · {{count}}',
    fr: 'Merci · {{count}}',
    it: 'Grazie · {{count}}',
  },
  thanks_other: {
    en: 'Thanks · {{count}}',
    de: 'Danke · {{count}}',
    fr: 'Merci · {{count}}',
    it: 'Grazie · {{count}}',
  },
} as const satisfies Texts;
