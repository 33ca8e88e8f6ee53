import type { Texts } from '../../../language';

export const events = {
  promoted: {
    en: 'A place is free: you are going',
    de: 'Ein Platz ist frei: Sie sind dabei',
    fr: 'Une place s’est libérée : vous participez',
    it: 'Si è liberato un posto: ora partecipa',
  },
  rescheduled: {
    en: 'An event has a new time',
    de: 'Ein Anlass wurde verschoben',
    fr: 'Un événement change d’horaire',
    it: 'Un evento ha un nuovo orario',
  },
  relocated: {
    en: 'An event has a new place',
    de: 'Ein Anlass hat einen neuen Ort',
    fr: 'Un événement change de lieu',
    it: 'Un evento ha un nuovo luogo',
  },
  cancelled: {
    en: 'An event was cancelled',
    de: 'Ein Anlass wurde abgesagt',
    fr: 'Un événement a été annulé',
    it: 'Un evento è stato annullato',
  },
  reinstated: {
    en: 'An event takes place after all',
    de: 'Ein Anlass findet doch statt',
    fr: 'Un événement a finalement lieu',
    it: 'Un evento si terrà comunque',
  },
  inAll: {
    en: '{{dates, number}} dates in all',
    de: 'insgesamt {{dates, number}} Termine',
    fr: '{{dates, number}} dates en tout',
    it: '{{dates, number}} date in tutto',
  },
} as const satisfies Texts;
