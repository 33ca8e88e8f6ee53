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
