import type { Texts } from '../../language';

export const decisions = {
  title: { en: 'Moderation', de: 'Moderation', fr: 'Modération', it: 'Moderazione' },
  hidden: {
    post: {
      en: 'Your post is hidden',
      de: 'Ihr Beitrag ist ausgeblendet',
      fr: 'Votre publication est masquée',
      it: 'Il suo post è nascosto',
    },
    comment: {
      en: 'Your comment is hidden',
      de: 'Ihr Kommentar ist ausgeblendet',
      fr: 'Votre commentaire est masqué',
      it: 'Il suo commento è nascosto',
    },
    user: {
      en: 'Your account is suspended',
      de: 'Ihr Konto ist gesperrt',
      fr: 'Votre compte est suspendu',
      it: 'Il suo account è sospeso',
    },
  },
  restored: {
    post: {
      en: 'Your post is visible again',
      de: 'Ihr Beitrag ist wieder sichtbar',
      fr: 'Votre publication est de nouveau visible',
      it: 'Il suo post è di nuovo visibile',
    },
    comment: {
      en: 'Your comment is visible again',
      de: 'Ihr Kommentar ist wieder sichtbar',
      fr: 'Votre commentaire est de nouveau visible',
      it: 'Il suo commento è di nuovo visibile',
    },
    user: {
      en: 'Your suspension has been lifted',
      de: 'Ihre Sperre ist aufgehoben',
      fr: 'Votre suspension est levée',
      it: 'La sua sospensione è stata revocata',
    },
  },
  effect: {
    content: {
      en: 'Nobody else can see it.',
      de: 'Niemand sonst kann ihn sehen.',
      fr: 'Personne d’autre ne voit ce contenu.',
      it: 'Nessun altro può vederlo.',
    },
    person: {
      en: 'You can read, but not post, vote or chat.',
      de: 'Sie können lesen, aber nicht schreiben, abstimmen oder chatten.',
      fr: 'Vous pouvez lire, mais pas publier, voter ni discuter.',
      it: 'Può leggere, ma non pubblicare, votare o chattare.',
    },
  },
  outcomes: {
    underReview: {
      en: 'Several people have reported it. A moderator will look at it, and you will be notified.',
      de: 'Mehrere Personen haben ihn gemeldet. Die Moderation prüft ihn und benachrichtigt Sie.',
      fr: 'Plusieurs personnes l’ont signalée. La modération l’examinera et vous avertira.',
      it: 'Più persone lo hanno segnalato. La moderazione lo esaminerà e la avviserà.',
    },
    hidden: {
      en: 'If you think this is a mistake, you can object once.',
      de: 'Wenn Sie das für einen Fehler halten, können Sie einmal Einspruch erheben.',
      fr: 'Si vous pensez qu’il s’agit d’une erreur, vous pouvez contester une fois.',
      it: 'Se pensa che sia un errore, può contestare una volta.',
    },
    objected: {
      en: 'Your objection is with the moderators. You will be notified.',
      de: 'Ihr Einspruch liegt bei der Moderation. Sie werden benachrichtigt.',
      fr: 'La modération a reçu votre contestation et vous avertira.',
      it: 'La moderazione ha ricevuto la sua contestazione e la avviserà.',
    },
    upheld: {
      en: 'A moderator has read your objection. The decision stands.',
      de: 'Die Moderation hat Ihren Einspruch gelesen. Der Entscheid bleibt.',
      fr: 'La modération a lu votre contestation. La décision est maintenue.',
      it: 'La moderazione ha letto la sua contestazione. La decisione resta.',
    },
    restored: {
      en: 'A moderator has looked into it. There is nothing you need to do.',
      de: 'Die Moderation hat den Fall geprüft. Sie müssen nichts weiter tun.',
      fr: 'La modération a examiné le cas. Vous n’avez rien à faire.',
      it: 'La moderazione ha esaminato il caso. Non deve fare nulla.',
    },
  },
  yours: { en: 'What you wrote', de: 'Ihr Text', fr: 'Votre texte', it: 'Il suo testo' },
  why: { en: 'Why?', de: 'Warum?', fr: 'Pourquoi ?', it: 'Perché?' },
  openPost: {
    en: 'Open the post',
    de: 'Beitrag öffnen',
    fr: 'Ouvrir la publication',
    it: 'Apri il post',
  },
  object: { en: 'Object', de: 'Einspruch erheben', fr: 'Contester', it: 'Contesta' },
  objection: {
    en: 'Your objection',
    de: 'Ihr Einspruch',
    fr: 'Votre contestation',
    it: 'La sua contestazione',
  },
  objectionHint: {
    en: 'You can object only once, so say all that matters.',
    de: 'Sie können nur einmal Einspruch erheben. Nennen Sie alles Wichtige.',
    fr: 'Vous ne pouvez contester qu’une fois : dites tout ce qui compte.',
    it: 'Può contestare una sola volta: indichi tutto ciò che conta.',
  },
  send: {
    en: 'Send objection',
    de: 'Einspruch senden',
    fr: 'Envoyer la contestation',
    it: 'Invia la contestazione',
  },
} as const satisfies Texts;
