import type { Texts } from '../../language';

export const edits = {
  title: {
    en: 'Which version?',
    de: 'Welche Fassung?',
    fr: 'Quelle version\u00a0?',
    it: 'Quale versione?',
  },
  compare: {
    en: 'Compare versions',
    de: 'Fassungen vergleichen',
    fr: 'Comparer les versions',
    it: 'Confronta le versioni',
  },
  hint: {
    en: 'These details were changed while you were editing. Choose which version stays. All other changes are kept.',
    de: 'Diese Angaben wurden geändert, während Sie am Bearbeiten waren. Wählen Sie, welche Fassung gilt. Alle anderen Änderungen bleiben erhalten.',
    fr: 'Ces informations ont changé pendant votre modification. Choisissez la version à garder. Toutes les autres modifications sont conservées.',
    it: 'Questi dati sono cambiati mentre li modificava. Scelga quale versione tenere. Tutte le altre modifiche restano.',
  },
  noConflict: {
    en: 'There is nothing left to choose. You can save your changes.',
    de: 'Es gibt nichts mehr zu wählen. Sie können Ihre Änderungen speichern.',
    fr: 'Il n’y a plus rien à choisir. Vous pouvez enregistrer vos modifications.',
    it: 'Non c’è più nulla da scegliere. Può salvare le sue modifiche.',
  },
  edited: { en: 'Your version', de: 'Ihre Fassung', fr: 'Votre version', it: 'La sua versione' },
  stored: {
    en: 'Saved meanwhile',
    de: 'Inzwischen gespeichert',
    fr: 'Enregistrée entre-temps',
    it: 'Salvata nel frattempo',
  },
  empty: { en: 'None', de: 'Keine Angabe', fr: 'Rien', it: 'Nulla' },
  removed: { en: 'Removed', de: 'Entfernt', fr: 'Retiré', it: 'Rimosso' },
  pictures_one: {
    en: '{{count}} picture',
    de: '{{count}} Bild',
    fr: '{{count}} image',
    it: '{{count}} immagine',
  },
  pictures_other: {
    en: '{{count}} pictures',
    de: '{{count}} Bilder',
    fr: '{{count}} images',
    it: '{{count}} immagini',
  },
  time: { en: 'Date and time', de: 'Datum und Zeit', fr: 'Date et heure', it: 'Data e ora' },
  needed: {
    en: '{{needed, number}} needed',
    de: '{{needed, number}} gesucht',
    fr: 'il en faut {{needed, number}}',
    it: 'quantità: {{needed, number}}',
  },
  own: {
    title_one: {
      en: '{{count}} date has its own details',
      de: '{{count}} Termin mit eigenen Angaben',
      fr: '{{count}} date a ses propres détails',
      it: '{{count}} data con dettagli propri',
    },
    title_other: {
      en: '{{count}} dates have their own details',
      de: '{{count}} Termine mit eigenen Angaben',
      fr: '{{count}} dates ont leurs propres détails',
      it: '{{count}} date con dettagli propri',
    },
    hint: {
      en: 'Switch a date on to change it all the same.',
      de: 'Schalten Sie einen Termin ein, um ihn trotzdem zu ändern.',
      fr: 'Activez une date pour la modifier quand même.',
      it: 'Attivi una data per modificarla comunque.',
    },
    all: {
      en: 'Change them all',
      de: 'Alle ändern',
      fr: 'Les modifier toutes',
      it: 'Modificale tutte',
    },
    keeps: {
      en: 'Keeps: {{own}}\nInstead of: {{offered}}',
      de: 'Bleibt: {{own}}\nStatt: {{offered}}',
      fr: 'Garde\u00a0: {{own}}\nAu lieu de\u00a0: {{offered}}',
      it: 'Resta: {{own}}\nInvece di: {{offered}}',
    },
    becomes: {
      en: 'Becomes: {{offered}}\nInstead of: {{own}}',
      de: 'Neu: {{offered}}\nStatt: {{own}}',
      fr: 'Devient\u00a0: {{offered}}\nAu lieu de\u00a0: {{own}}',
      it: 'Diventa: {{offered}}\nInvece di: {{own}}',
    },
  },
  shifts: {
    question: {
      en: 'Do the shifts move too?',
      de: 'Schichten mitverschieben?',
      fr: 'Déplacer aussi les créneaux\u00a0?',
      it: 'Spostare anche i turni?',
    },
    hint: {
      en: 'Their times are under “More options”. Helpers are told if theirs changes.',
      de: 'Die Zeiten stehen unter «Weitere Optionen». Wer mithilft, erfährt von jeder Änderung.',
      fr: 'Leurs horaires figurent sous «\u00a0Plus d’options\u00a0». Les personnes inscrites sont prévenues si le leur change.',
      it: 'Gli orari sono sotto «Altre opzioni». Chi aiuta viene avvisato se il suo cambia.',
    },
    along: { en: 'Move them too', de: 'Mitverschieben', fr: 'Les déplacer', it: 'Spostali' },
    stay: { en: 'Leave them', de: 'Stehen lassen', fr: 'Les laisser', it: 'Lasciali' },
  },
} as const satisfies Texts;
