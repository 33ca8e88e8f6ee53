import type { Texts } from '../../language';

export const holidays = {
  newYear: { en: 'New Year’s Day', de: 'Neujahr', fr: 'Nouvel An', it: 'Capodanno' },
  berchtold: {
    en: 'Berchtold’s Day',
    de: 'Berchtoldstag',
    fr: 'Saint-Berchtold',
    it: 'San Bertoldo',
  },
  goodFriday: { en: 'Good Friday', de: 'Karfreitag', fr: 'Vendredi saint', it: 'Venerdì santo' },
  easterMonday: {
    en: 'Easter Monday',
    de: 'Ostermontag',
    fr: 'Lundi de Pâques',
    it: 'Lunedì di Pasqua',
  },
  labourDay: {
    en: 'Labour Day',
    de: 'Tag der Arbeit',
    fr: 'Fête du travail',
    it: 'Festa del lavoro',
  },
  ascension: { en: 'Ascension Day', de: 'Auffahrt', fr: 'Ascension', it: 'Ascensione' },
  whitMonday: {
    en: 'Whit Monday',
    de: 'Pfingstmontag',
    fr: 'Lundi de Pentecôte',
    it: 'Lunedì di Pentecoste',
  },
  corpusChristi: { en: 'Corpus Christi', de: 'Fronleichnam', fr: 'Fête-Dieu', it: 'Corpus Domini' },
  nationalDay: {
    en: 'National Day',
    de: 'Bundesfeier',
    fr: 'Fête nationale',
    it: 'Festa nazionale',
  },
  assumption: { en: 'Assumption Day', de: 'Mariä Himmelfahrt', fr: 'Assomption', it: 'Assunzione' },
  allSaints: { en: 'All Saints’ Day', de: 'Allerheiligen', fr: 'Toussaint', it: 'Ognissanti' },
  immaculateConception: {
    en: 'Immaculate Conception',
    de: 'Mariä Empfängnis',
    fr: 'Immaculée Conception',
    it: 'Immacolata Concezione',
  },
  christmas: { en: 'Christmas Day', de: 'Weihnachten', fr: 'Noël', it: 'Natale' },
  stStephen: {
    en: 'St Stephen’s Day',
    de: 'Stephanstag',
    fr: 'Saint-Étienne',
    it: 'Santo Stefano',
  },
} as const satisfies Texts;
