import type { Texts } from '../../language';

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
  deleteAfterwards: {
    en: 'After that you can delete the alert.',
    de: 'Danach können Sie die Warnung löschen.',
    fr: 'Vous pourrez ensuite supprimer l’alerte.',
    it: 'Dopo potrà eliminare l’allerta.',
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
  updateHint: {
    en: 'If you change its words or its end while it is in force, every resident is told again.',
    de: 'Ändern Sie Text oder Ende einer geltenden Warnung, werden alle nochmals benachrichtigt.',
    fr: 'Si vous changez le texte ou la fin d’une alerte en vigueur, tout le monde est de nouveau averti.',
    it: 'Se cambia il testo o la fine di un’allerta in vigore, tutti vengono avvisati di nuovo.',
  },
  needsNewAlert: {
    en: 'The all-clear has been given. To warn people again, send a new alert.',
    de: 'Die Entwarnung ist gegeben. Um wieder zu warnen, senden Sie eine neue Warnung.',
    fr: 'L’alerte est levée. Pour avertir de nouveau, envoyez une nouvelle alerte.',
    it: 'L’allerta è revocata. Per avvisare di nuovo, invii una nuova allerta.',
  },
  halfCorrected: {
    en: 'You have changed only one language. Check that both still say the same.',
    de: 'Sie haben nur eine Sprache geändert. Prüfen Sie, ob beide noch dasselbe sagen.',
    fr: 'Vous n’avez modifié qu’une langue. Vérifiez que les deux disent encore la même chose.',
    it: 'Ha modificato una sola lingua. Verifichi che entrambe dicano ancora la stessa cosa.',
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
  showOriginal: {
    en: 'Read the original',
    de: 'Original lesen',
    fr: 'Lire l’original',
    it: 'Leggi l’originale',
  },
  showTranslation: {
    en: 'Read the translation ({{name}})',
    de: 'Übersetzung lesen ({{name}})',
    fr: 'Lire la traduction ({{name}})',
    it: 'Leggi la traduzione ({{name}})',
  },
  noSecondLanguage: { en: 'None', de: 'Keine', fr: 'Aucune', it: 'Nessuna' },
  alert: { en: 'Alert', de: 'Warnung', fr: 'Alerte', it: 'Allerta' },
} as const satisfies Texts;
