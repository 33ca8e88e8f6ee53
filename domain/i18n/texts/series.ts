import type { Texts } from '../../language';

const onceAMonth = {
  en: 'Once a month',
  de: 'Einmal im Monat',
  fr: 'Une fois par mois',
  it: 'Una volta al mese',
} as const;

export const series = {
  repeats: { en: 'Repeats', de: 'Wiederholt sich', fr: 'Se répète', it: 'Si ripete' },
  howOften: { en: 'How often', de: 'Wie oft', fr: 'Fréquence', it: 'Frequenza' },
  until: {
    en: 'Repeat until',
    de: 'Wiederholen bis',
    fr: 'Répéter jusqu’au',
    it: 'Ripetere fino al',
  },
  summary: {
    en: '{{dates, number}} dates, the last on {{last}}',
    de: '{{dates, number}} Termine, der letzte am {{last}}',
    fr: '{{dates, number}} dates, la dernière le {{last}}',
    it: '{{dates, number}} date, l’ultima: {{last}}',
  },
  rhythms: {
    weekly: { en: 'Every week', de: 'Jede Woche', fr: 'Chaque semaine', it: 'Ogni settimana' },
    fortnightly: {
      en: 'Every two weeks',
      de: 'Alle zwei Wochen',
      fr: 'Toutes les deux semaines',
      it: 'Ogni due settimane',
    },
    monthly: { en: 'Every month', de: 'Jeden Monat', fr: 'Chaque mois', it: 'Ogni mese' },
    monthlyByWeekday: onceAMonth,
    monthlyByLastWeekday: onceAMonth,
  },
  onDay: {
    en: 'Day {{day}} of the month',
    de: 'Am {{day}}. des Monats',
    fr: 'Le {{day}} du mois',
    it: 'Il giorno {{day}} del mese',
  },
  onWeekday: {
    first: {
      en: 'First {{weekday}} of the month',
      de: 'Erster {{weekday}} im Monat',
      fr: 'Premier {{weekday}} du mois',
      it: 'Ogni mese: {{weekday}}, 1ª settimana',
    },
    second: {
      en: 'Second {{weekday}} of the month',
      de: 'Zweiter {{weekday}} im Monat',
      fr: 'Deuxième {{weekday}} du mois',
      it: 'Ogni mese: {{weekday}}, 2ª settimana',
    },
    third: {
      en: 'Third {{weekday}} of the month',
      de: 'Dritter {{weekday}} im Monat',
      fr: 'Troisième {{weekday}} du mois',
      it: 'Ogni mese: {{weekday}}, 3ª settimana',
    },
    fourth: {
      en: 'Fourth {{weekday}} of the month',
      de: 'Vierter {{weekday}} im Monat',
      fr: 'Quatrième {{weekday}} du mois',
      it: 'Ogni mese: {{weekday}}, 4ª settimana',
    },
    last: {
      en: 'Last {{weekday}} of the month',
      de: 'Letzter {{weekday}} im Monat',
      fr: 'Dernier {{weekday}} du mois',
      it: 'Ogni mese: {{weekday}}, ultima settimana',
    },
  },
  scope: { en: 'Change', de: 'Ändern', fr: 'Modifier', it: 'Modificare' },
  onlyThis: {
    en: 'Only this date',
    de: 'Nur diesen Termin',
    fr: 'Cette date seulement',
    it: 'Solo questa data',
  },
  following: {
    en: 'This and all later dates',
    de: 'Diesen und alle späteren',
    fr: 'Celle-ci et les suivantes',
    it: 'Questa e le successive',
  },
  followingHint: {
    en: 'Later dates take on what you change here, and keep everything else.',
    de: 'Spätere Termine übernehmen, was Sie hier ändern. Alles andere bleibt.',
    fr: 'Les dates suivantes reprennent ce que vous modifiez ici. Le reste ne change pas.',
    it: 'Le date successive riprendono ciò che modifica qui. Il resto non cambia.',
  },
  dates: { en: 'Coming dates', de: 'Nächste Termine', fr: 'Prochaines dates', it: 'Prossime date' },
  noMore: {
    en: 'No more dates are planned',
    de: 'Es sind keine weiteren Termine geplant',
    fr: 'Aucune autre date n’est prévue',
    it: 'Non sono previste altre date',
  },
  prolong: {
    title: {
      en: 'Add more dates',
      de: 'Weitere Termine anhängen',
      fr: 'Ajouter d’autres dates',
      it: 'Aggiungi altre date',
    },
    hint: {
      en: 'The new dates keep the usual day and time, up to a year ahead. They get the text and place of this date.',
      de: 'Die neuen Termine folgen am gewohnten Tag zur gewohnten Zeit, höchstens ein Jahr im Voraus. Sie übernehmen Text und Ort dieses Termins.',
      fr: 'Les nouvelles dates gardent le jour et l’heure habituels, jusqu’à un an à l’avance. Elles reprennent le texte et le lieu de cette date.',
      it: 'Le nuove date mantengono il giorno e l’ora abituali, fino a un anno in anticipo. Riprendono il testo e il luogo di questa data.',
    },
    soFar: {
      en: 'Last date so far: {{last}}',
      de: 'Bisher letzter Termin: {{last}}',
      fr: 'Dernière date prévue : {{last}}',
      it: 'Ultima data prevista: {{last}}',
    },
    confirm: {
      en: 'Add the dates',
      de: 'Termine anhängen',
      fr: 'Ajouter les dates',
      it: 'Aggiungi le date',
    },
    added_one: {
      en: '{{count}} date added',
      de: '{{count}} Termin angehängt',
      fr: '{{count}} date ajoutée',
      it: '{{count}} data aggiunta',
    },
    added_other: {
      en: '{{count}} dates added',
      de: '{{count}} Termine angehängt',
      fr: '{{count}} dates ajoutées',
      it: '{{count}} date aggiunte',
    },
    noneAdded: {
      en: 'There is no new date up to that day. Choose a later one.',
      de: 'Bis zu diesem Tag gibt es keinen neuen Termin. Wählen Sie einen späteren.',
      fr: 'Il n’y a pas de nouvelle date jusqu’à ce jour-là. Choisissez un jour plus tardif.',
      it: 'Fino a quel giorno non ci sono nuove date. Ne scelga uno successivo.',
    },
  },
  cancel: {
    one: {
      en: 'Call off this date',
      de: 'Diesen Termin absagen',
      fr: 'Annuler cette date',
      it: 'Annulla questa data',
    },
    following: {
      en: 'Call off this and all later dates',
      de: 'Diesen und alle späteren absagen',
      fr: 'Annuler cette date et les suivantes',
      it: 'Annulla questa data e le successive',
    },
    question: {
      en: 'Call off this and all later dates?',
      de: 'Diesen und alle späteren Termine absagen?',
      fr: 'Annuler cette date et les suivantes ?',
      it: 'Annullare questa data e le successive?',
    },
    confirm: {
      en: 'Call off the dates',
      de: 'Termine absagen',
      fr: 'Annuler les dates',
      it: 'Annulla le date',
    },
  },
  delete: {
    one: {
      en: 'Delete this date',
      de: 'Diesen Termin löschen',
      fr: 'Supprimer cette date',
      it: 'Elimina questa data',
    },
    following: {
      en: 'Delete this and all later dates',
      de: 'Diesen und alle späteren löschen',
      fr: 'Supprimer cette date et les suivantes',
      it: 'Elimina questa data e le successive',
    },
    question: {
      en: 'Delete this and all later dates?',
      de: 'Diesen und alle späteren Termine löschen?',
      fr: 'Supprimer cette date et les suivantes ?',
      it: 'Eliminare questa data e le successive?',
    },
    confirm: {
      en: 'Delete the dates',
      de: 'Termine löschen',
      fr: 'Supprimer les dates',
      it: 'Elimina le date',
    },
  },
  endWarning: {
    en: 'Everyone who has them in their agenda will be told once. Earlier dates stay. This cannot be undone.',
    de: 'Alle, die sie in ihrer Agenda haben, erhalten einmal Bescheid. Frühere Termine bleiben. Das lässt sich nicht rückgängig machen.',
    fr: 'Chaque personne qui les a dans son agenda sera prévenue une fois. Les dates précédentes restent. Cette action est définitive.',
    it: 'Chi le ha in agenda riceverà un solo avviso. Le date precedenti restano. L’operazione è definitiva.',
  },
  keep: {
    en: 'No, keep them',
    de: 'Nein, beibehalten',
    fr: 'Non, les maintenir',
    it: 'No, mantienile',
  },
} as const satisfies Texts;
