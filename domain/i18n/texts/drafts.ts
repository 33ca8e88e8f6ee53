import type { Texts } from '../../language';

export const drafts = {
  send: { en: 'Send', de: 'Senden', fr: 'Envoyer', it: 'Invia' },
  unfinished: { en: 'Draft', de: 'Entwurf', fr: 'Brouillon', it: 'Bozza' },
  sending: { en: 'Sending…', de: 'Wird gesendet …', fr: 'Envoi…', it: 'Invio…' },
  waiting: {
    en: 'Waiting to send',
    de: 'Wartet auf Versand',
    fr: 'En attente d’envoi',
    it: 'In attesa di invio',
  },
  refused: { en: 'Not sent', de: 'Nicht gesendet', fr: 'Non envoyé', it: 'Non inviato' },
  untitled: { en: 'Without a title', de: 'Ohne Titel', fr: 'Sans titre', it: 'Senza titolo' },
  open: { en: 'Open', de: 'Öffnen', fr: 'Ouvrir', it: 'Apri' },
  copy: { en: 'Copy', de: 'Kopieren', fr: 'Copier', it: 'Copia' },
  title: { en: 'Drafts', de: 'Entwürfe', fr: 'Brouillons', it: 'Bozze' },
  comment: {
    en: 'Your comment',
    de: 'Ihr Kommentar',
    fr: 'Votre commentaire',
    it: 'Il suo commento',
  },
  message: {
    en: 'Your message',
    de: 'Ihre Nachricht',
    fr: 'Votre message',
    it: 'Il suo messaggio',
  },
  empty: { en: 'No drafts', de: 'Keine Entwürfe', fr: 'Aucun brouillon', it: 'Nessuna bozza' },
  emptyHint: {
    en: 'What you have written and not yet sent is kept here.',
    de: 'Hier bleibt, was Sie geschrieben und noch nicht gesendet haben.',
    fr: 'Ce que vous avez écrit sans l’envoyer est conservé ici.',
    it: 'Qui resta ciò che ha scritto e non ha ancora inviato.',
  },
  changedNotSent: {
    en: 'Changed and kept as a draft. It goes out only when you send it again.',
    de: 'Geändert und als Entwurf behalten. Er geht erst hinaus, wenn Sie ihn erneut senden.',
    fr: 'Brouillon modifié et conservé. Il ne partira que si vous l’envoyez à nouveau.',
    it: 'Bozza modificata e conservata. Partirà solo quando la invierà di nuovo.',
  },
  discard: { en: 'Discard', de: 'Verwerfen', fr: 'Abandonner', it: 'Scarta' },
  discardQuestion: {
    en: 'Discard this draft?',
    de: 'Diesen Entwurf verwerfen?',
    fr: 'Abandonner ce brouillon ?',
    it: 'Scartare questa bozza?',
  },
  discardWarning: {
    en: 'What you wrote will be lost.',
    de: 'Was Sie geschrieben haben, geht verloren.',
    fr: 'Ce que vous avez écrit sera perdu.',
    it: 'Ciò che ha scritto andrà perso.',
  },
} as const satisfies Texts;
