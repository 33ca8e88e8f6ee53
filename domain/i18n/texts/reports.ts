import type { Texts } from '../../language';

export const reports = {
  report: { en: 'Report', de: 'Melden', fr: 'Signaler', it: 'Segnala' },
  intro: {
    en: 'The moderators get a copy and your reason. The person concerned never learns who reported.',
    de: 'Die Moderation erhält eine Kopie und Ihren Grund. Die betroffene Person erfährt nie, wer gemeldet hat.',
    fr: 'La modération reçoit une copie et votre motif. La personne concernée ne saura jamais qui a signalé.',
    it: 'La moderazione riceve una copia e il suo motivo. La persona interessata non saprà mai chi ha segnalato.',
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
} as const satisfies Texts;
