import type { Texts } from '../../../language';

export const moderation = {
  reported: {
    en: 'A new report is waiting',
    de: 'Eine neue Meldung wartet',
    fr: 'Un nouveau signalement vous attend',
    it: 'Una nuova segnalazione è in attesa',
  },
  addedTo: {
    en: 'Something was added to a report',
    de: 'Eine Meldung wurde ergänzt',
    fr: 'Un signalement a été complété',
    it: 'Una segnalazione è stata integrata',
  },
  alertReported: {
    en: 'An alert was reported',
    de: 'Eine Warnung wurde gemeldet',
    fr: 'Une alerte a été signalée',
    it: 'Un’allerta è stata segnalata',
  },
  hiddenByReports: {
    en: 'A reported post is hidden until you review it',
    de: 'Ein gemeldeter Beitrag ist bis zu Ihrer Prüfung ausgeblendet',
    fr: 'Une publication signalée est masquée jusqu’à votre examen',
    it: 'Un post segnalato è nascosto fino alla sua verifica',
  },
  textHeld: {
    en: 'A text is held back until you review it',
    de: 'Ein Text wartet auf Ihre Freigabe',
    fr: 'Un texte attend votre validation',
    it: 'Un testo attende la sua approvazione',
  },
  objected: {
    en: 'Someone objects to a decision',
    de: 'Jemand erhebt Einspruch gegen einen Entscheid',
    fr: 'Une personne conteste une décision',
    it: 'Qualcuno contesta una decisione',
  },
  reviewed: {
    en: 'A moderator has reviewed your report. Thank you.',
    de: 'Die Moderation hat Ihre Meldung geprüft. Danke.',
    fr: 'La modération a examiné votre signalement. Merci.',
    it: 'La moderazione ha esaminato la sua segnalazione. Grazie.',
  },
  underReview: {
    en: 'Your post is hidden until it is reviewed',
    de: 'Ihr Beitrag ist bis zur Prüfung ausgeblendet',
    fr: 'Votre publication est masquée jusqu’à son examen',
    it: 'Il suo post è nascosto fino alla verifica',
  },
  upheld: {
    en: 'Your objection was reviewed: the decision stands',
    de: 'Ihr Einspruch wurde geprüft: Der Entscheid bleibt',
    fr: 'Votre contestation a été examinée : la décision est maintenue',
    it: 'La sua contestazione è stata esaminata: la decisione resta',
  },
  hidden: {
    post: {
      en: 'A moderator has hidden your post',
      de: 'Die Moderation hat Ihren Beitrag ausgeblendet',
      fr: 'La modération a masqué votre publication',
      it: 'La moderazione ha nascosto il suo post',
    },
    comment: {
      en: 'A moderator has hidden your comment',
      de: 'Die Moderation hat Ihren Kommentar ausgeblendet',
      fr: 'La modération a masqué votre commentaire',
      it: 'La moderazione ha nascosto il suo commento',
    },
    message: {
      en: 'A moderator has hidden your message',
      de: 'Die Moderation hat Ihre Nachricht ausgeblendet',
      fr: 'La modération a masqué votre message',
      it: 'La moderazione ha nascosto il suo messaggio',
    },
    user: {
      en: 'A moderator has suspended your account',
      de: 'Die Moderation hat Ihr Konto gesperrt',
      fr: 'La modération a suspendu votre compte',
      it: 'La moderazione ha sospeso il suo account',
    },
  },
} as const satisfies Texts;
