import type { Texts } from '../../language';

export const comments = {
  count_zero: { en: 'Comment', de: 'Kommentieren', fr: 'Commenter', it: 'Commenta' },
  count_one: {
    en: '{{count}} comment',
    de: '{{count}} Kommentar',
    fr: '{{count}} commentaire',
    it: '{{count}} commento',
  },
  count_other: {
    en: '{{count}} comments',
    de: '{{count}} Kommentare',
    fr: '{{count}} commentaires',
    it: '{{count}} commenti',
  },
  empty: {
    en: 'No comments yet',
    de: 'Noch keine Kommentare',
    fr: 'Pas encore de commentaire',
    it: 'Ancora nessun commento',
  },
  emptyHint: {
    en: 'Write the first one below.',
    de: 'Schreiben Sie unten den ersten.',
    fr: 'Écrivez le premier ci-dessous.',
    it: 'Scriva il primo qui sotto.',
  },
  write: {
    en: 'Write a comment',
    de: 'Kommentar schreiben',
    fr: 'Écrire un commentaire',
    it: 'Scrivi un commento',
  },
  writeAs: {
    en: 'Comment as',
    de: 'Kommentieren als',
    fr: 'Commenter en tant que',
    it: 'Commenta come',
  },
  folded: {
    en: 'Comment from someone you blocked',
    de: 'Kommentar einer blockierten Person',
    fr: 'Commentaire d’une personne bloquée',
    it: 'Commento di una persona bloccata',
  },
  editing: {
    en: 'You are editing your comment',
    de: 'Sie bearbeiten Ihren Kommentar',
    fr: 'Vous modifiez votre commentaire',
    it: 'Sta modificando il suo commento',
  },
  options: {
    en: 'Comment options',
    de: 'Optionen zum Kommentar',
    fr: 'Options du commentaire',
    it: 'Opzioni del commento',
  },
  deleteQuestion: {
    en: 'Delete this comment?',
    de: 'Diesen Kommentar löschen?',
    fr: 'Supprimer ce commentaire ?',
    it: 'Eliminare questo commento?',
  },
  deleteWarning: {
    en: 'This cannot be undone.',
    de: 'Das lässt sich nicht rückgängig machen.',
    fr: 'Il sera impossible de revenir en arrière.',
    it: 'L’operazione è definitiva.',
  },
} as const satisfies Texts;
