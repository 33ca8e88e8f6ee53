import type { Texts } from '../catalogue';

export const official = {
  seal: { en: 'Official', de: 'Amtlich', fr: 'Officiel', it: 'Ufficiale' },
  read: { en: 'Read', de: 'Lesen', fr: 'Lire', it: 'Leggi' },
  inForce: {
    en: 'Alert until {{moment}}',
    de: 'Warnung bis {{moment}}',
    fr: 'Alerte jusqu’au {{moment}}',
    it: 'Allerta fino a {{moment}}',
  },
  allClear: {
    en: 'All clear since {{moment}}',
    de: 'Entwarnung seit {{moment}}',
    fr: 'Fin d’alerte depuis le {{moment}}',
    it: 'Fine allerta da {{moment}}',
  },
  ended: {
    en: 'Alert ended {{moment}}',
    de: 'Warnung endete {{moment}}',
    fr: 'Alerte terminée le {{moment}}',
    it: 'Allerta terminata {{moment}}',
  },
  giveAllClear: {
    en: 'Give the all-clear',
    de: 'Entwarnung geben',
    fr: 'Lever l’alerte',
    it: 'Revoca l’allerta',
  },
  allClearWarning: {
    en: 'Everyone in {{municipality}} is told that it is over.',
    de: 'Alle in {{municipality}} erfahren, dass es vorbei ist.',
    fr: 'Tout le monde {{municipality, atPlace}} apprendra que c’est terminé.',
    it: 'Tutti a {{municipality}} sapranno che è finita.',
  },
  asAlert: {
    en: 'Send as an alert',
    de: 'Als Warnung senden',
    fr: 'Envoyer comme alerte',
    it: 'Invia come allerta',
  },
  asAlertHint: {
    en: 'Pinned above the feed, and sent to every resident of the municipality.',
    de: 'Steht zuoberst und geht an alle, die in der Gemeinde wohnen.',
    fr: 'Épinglée en haut du fil et envoyée à toute la population de la commune.',
    it: 'Fissata in cima e inviata a tutti gli abitanti del comune.',
  },
  endsAt: {
    en: 'In force until',
    de: 'Gilt bis',
    fr: 'En vigueur jusqu’au',
    it: 'In vigore fino a',
  },
  secondLanguage: {
    en: 'Second language',
    de: 'Zweite Sprache',
    fr: 'Deuxième langue',
    it: 'Seconda lingua',
  },
  noSecondLanguage: { en: 'None', de: 'Keine', fr: 'Aucune', it: 'Nessuna' },
  alert: { en: 'Alert', de: 'Warnung', fr: 'Alerte', it: 'Allerta' },
} as const satisfies Texts;
