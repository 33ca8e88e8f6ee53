import type { Texts } from '../../language';

export const dates = {
  justNow: { en: 'just now', de: 'gerade eben', fr: 'à l’instant', it: 'proprio ora' },
  choose: {
    en: 'Choose a date',
    de: 'Datum wählen',
    fr: 'Choisir une date',
    it: 'Scegli una data',
  },
  dateOf: {
    en: '{{label}}: date',
    de: '{{label}}: Datum',
    fr: '{{label}} : date',
    it: '{{label}}: data',
  },
  timeOf: {
    en: '{{label}}: time',
    de: '{{label}}: Uhrzeit',
    fr: '{{label}} : heure',
    it: '{{label}}: ora',
  },
  patterns: {
    time: { en: 'HH:mm', de: 'HH:mm', fr: 'HH:mm', it: 'HH:mm' },
    date: { en: 'd MMM yyyy', de: 'd. MMM yyyy', fr: 'd MMM yyyy', it: 'd MMM yyyy' },
    longDate: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy', fr: 'd MMMM yyyy', it: 'd MMMM yyyy' },
    day: { en: 'EEE d MMM', de: 'EEEEEE, d. MMM', fr: 'EEE d MMM', it: 'EEE d MMM' },
    longDay: { en: 'EEEE d MMMM', de: 'EEEE, d. MMMM', fr: 'EEEE d MMMM', it: 'EEEE d MMMM' },
    weekday: { en: 'EEEEEE', de: 'EEEEEE', fr: 'EEEEEE', it: 'EEEEEE' },
    longWeekday: { en: 'EEEE', de: 'EEEE', fr: 'EEEE', it: 'EEEE' },
    dayAndMonth: { en: 'd MMM', de: 'd. MMM', fr: 'd MMM', it: 'd MMM' },
    dayOfMonth: { en: 'd', de: 'd', fr: 'd', it: 'd' },
    month: { en: 'LLLL yyyy', de: 'LLLL yyyy', fr: 'LLLL yyyy', it: 'LLLL yyyy' },
    shortMonth: { en: 'MMM', de: 'MMM', fr: 'MMM', it: 'MMM' },
    year: { en: 'yyyy', de: 'yyyy', fr: 'yyyy', it: 'yyyy' },
    dayAndTime: {
      en: 'EEE d MMM, HH:mm',
      de: 'EEEEEE, d. MMM, HH:mm',
      fr: 'EEE d MMM, HH:mm',
      it: 'EEE d MMM, HH:mm',
    },
  },
} as const satisfies Texts;
