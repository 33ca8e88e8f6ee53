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
    message: {
      en: 'Your message is hidden',
      de: 'Ihre Nachricht ist ausgeblendet',
      fr: 'Votre message est masqué',
      it: 'Il suo messaggio è nascosto',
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
    message: {
      en: 'Your message is visible again',
      de: 'Ihre Nachricht ist wieder sichtbar',
      fr: 'Votre message est de nouveau visible',
      it: 'Il suo messaggio è di nuovo visibile',
    },
    user: {
      en: 'Your suspension has been lifted',
      de: 'Ihre Sperre ist aufgehoben',
      fr: 'Votre suspension est levée',
      it: 'La sua sospensione è stata revocata',
    },
  },
  held: {
    en: 'What you wrote is waiting for a moderator',
    de: 'Ihr Text wartet auf die Moderation',
    fr: 'Votre texte attend la modération',
    it: 'Il suo testo attende la moderazione',
  },
  released: {
    en: 'What you wrote is now published',
    de: 'Ihr Text ist jetzt veröffentlicht',
    fr: 'Votre texte est maintenant publié',
    it: 'Il suo testo è ora pubblicato',
  },
  cleared: {
    en: 'What you deleted broke no rule',
    de: 'Ihr gelöschter Text war kein Verstoss',
    fr: 'Votre texte supprimé n’enfreignait aucune règle',
    it: 'Il testo che ha eliminato non violava alcuna regola',
  },
  savedHidden: {
    en: 'Saved. Others see it only once a moderator has approved it.',
    de: 'Gespeichert. Andere sehen es erst, wenn die Moderation es freigibt.',
    fr: 'Enregistré. Les autres ne le verront qu’après validation par la modération.',
    it: 'Salvato. Gli altri lo vedranno solo dopo l’approvazione della moderazione.',
  },
  nobodyIsTold: {
    en: 'This post is hidden, so nobody is told.',
    de: 'Dieser Beitrag ist ausgeblendet, deshalb wird niemand benachrichtigt.',
    fr: 'Cette publication est masquée : personne ne sera averti.',
    it: 'Questo post è nascosto, quindi nessuno viene avvisato.',
  },
  effect: {
    content: {
      en: 'Nobody else can see it.',
      de: 'Niemand sonst kann das sehen.',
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
    held: {
      en: 'It contains a word that a moderator has to look at first. You will be notified.',
      de: 'Er enthält ein Wort, das die Moderation zuerst ansehen muss. Sie werden benachrichtigt.',
      fr: 'Il contient un mot que la modération doit d’abord examiner. Elle vous avertira.',
      it: 'Contiene una parola che la moderazione deve prima esaminare. La avviserà.',
    },
    editedWhileHidden: {
      en: 'This date says something else than the one that was reviewed. A moderator will look at it, and you will be notified.',
      de: 'Dieser Termin hat einen anderen Text als der geprüfte. Die Moderation prüft ihn und benachrichtigt Sie.',
      fr: 'Le texte de cette date diffère de celui qui a été examiné. La modération l’examinera et vous avertira.',
      it: 'Il testo di questa data è diverso da quello esaminato. La moderazione lo esaminerà e la avviserà.',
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
