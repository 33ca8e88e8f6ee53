import type { Texts } from '../../language';

export const reports = {
  report: { en: 'Report', de: 'Melden', fr: 'Signaler', it: 'Segnala' },
  intro: {
    en: 'The moderators get a copy and your reason. The person concerned is never told who reported.',
    de: 'Die Moderation erhält eine Kopie und Ihren Grund. Der betroffenen Person wird nie gesagt, wer gemeldet hat.',
    fr: 'La modération reçoit une copie et votre motif. Votre nom n’est jamais communiqué à la personne concernée.',
    it: 'La moderazione riceve una copia e il suo motivo. Il suo nome non viene mai comunicato alla persona interessata.',
  },
  topic: {
    en: 'What is wrong?',
    de: 'Was ist nicht in Ordnung?',
    fr: 'Quel est le problème ?',
    it: 'Qual è il problema?',
  },
  topics: {
    abuse: {
      en: 'Insult or threat',
      de: 'Beleidigung oder Drohung',
      fr: 'Insulte ou menace',
      it: 'Insulto o minaccia',
    },
    untrue: {
      en: 'False claim or name',
      de: 'Falsche Angabe oder Name',
      fr: 'Fausse information ou faux nom',
      it: 'Informazione o nome falsi',
    },
    privacy: {
      en: 'Private details',
      de: 'Private Angaben',
      fr: 'Données privées',
      it: 'Dati privati',
    },
    spam: {
      en: 'Spam or fraud',
      de: 'Spam oder Betrug',
      fr: 'Spam ou arnaque',
      it: 'Spam o truffa',
    },
    other: { en: 'Something else', de: 'Etwas anderes', fr: 'Autre chose', it: 'Altro' },
  },
  sentAlong: {
    en: 'What is sent along',
    de: 'Was mitgeschickt wird',
    fr: 'Ce qui est transmis',
    it: 'Che cosa viene trasmesso',
  },
  messages: {
    en: 'Tick the messages to send along (up to {{limit}})',
    de: 'Nachrichten zum Mitschicken ankreuzen (bis {{limit}})',
    fr: 'Cochez les messages à transmettre ({{limit}} au plus)',
    it: 'Spunti i messaggi da trasmettere (al massimo {{limit}})',
  },
  messagesHint: {
    en: 'If a message is hidden, its sender sees that and may guess who reported it.',
    de: 'Wird eine Nachricht ausgeblendet, sieht das die betroffene Person und kann erraten, wer gemeldet hat.',
    fr: 'Si un message est masqué, la personne concernée le voit et peut deviner qui l’a signalé.',
    it: 'Se un messaggio viene nascosto, chi lo ha scritto lo vede e può intuire chi lo ha segnalato.',
  },
  olderMessages: {
    en: 'Older messages',
    de: 'Ältere Nachrichten',
    fr: 'Messages plus anciens',
    it: 'Messaggi precedenti',
  },
  details: { en: 'More details', de: 'Weitere Angaben', fr: 'Précisions', it: 'Altri dettagli' },
  detailsHint: {
    en: 'A sentence or two helps the moderators.',
    de: 'Ein, zwei Sätze helfen der Moderation.',
    fr: 'Une phrase ou deux aident la modération.',
    it: 'Una frase o due aiutano la moderazione.',
  },
  emergency: {
    en: 'If someone is in danger, call the police on 117.',
    de: 'Wenn jemand in Gefahr ist, rufen Sie die Polizei: 117.',
    fr: 'Si quelqu’un est en danger, appelez la police au 117.',
    it: 'Se qualcuno è in pericolo, chiami la polizia al 117.',
  },
  send: {
    en: 'Send report',
    de: 'Meldung senden',
    fr: 'Envoyer le signalement',
    it: 'Invia la segnalazione',
  },
  sent: {
    en: 'Thank you. The moderators have your report.',
    de: 'Danke. Die Moderation hat Ihre Meldung erhalten.',
    fr: 'Merci. La modération a reçu votre signalement.',
    it: 'Grazie. La moderazione ha ricevuto la sua segnalazione.',
  },
  repeated: {
    en: 'You have reported this already.',
    de: 'Sie haben das bereits gemeldet.',
    fr: 'Vous l’avez déjà signalé.',
    it: 'Lo ha già segnalato.',
  },
  yours: {
    en: 'Your report',
    de: 'Ihre Meldung',
    fr: 'Votre signalement',
    it: 'La sua segnalazione',
  },
  outcomes: {
    open: {
      en: 'Your report is with the moderators.',
      de: 'Ihre Meldung liegt bei der Moderation.',
      fr: 'La modération a reçu votre signalement.',
      it: 'La moderazione ha ricevuto la sua segnalazione.',
    },
    hidden: {
      en: 'A moderator found a breach of the rules and has acted.',
      de: 'Die Moderation hat einen Verstoss festgestellt und gehandelt.',
      fr: 'La modération a constaté une infraction et a agi.',
      it: 'La moderazione ha constatato una violazione ed è intervenuta.',
    },
    dismissed: {
      en: 'A moderator has looked into it and takes no further action.',
      de: 'Die Moderation hat den Fall geprüft und unternimmt nichts weiter.',
      fr: 'La modération a examiné le cas et ne prend pas d’autre mesure.',
      it: 'La moderazione ha esaminato il caso e non prende altre misure.',
    },
  },
} as const satisfies Texts;
