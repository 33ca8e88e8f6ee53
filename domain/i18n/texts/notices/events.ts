import type { Texts } from '../../../language';

export const events = {
  promoted: {
    en: 'A place is free: you are going',
    de: 'Ein Platz ist frei: Sie sind dabei',
    fr: 'Une place s’est libérée : vous participez',
    it: 'Si è liberato un posto: ora partecipa',
  },
  added_one: {
    en: 'A date was added',
    de: 'Ein Termin ist dazugekommen',
    fr: 'Une date a été ajoutée',
    it: 'È stata aggiunta una data',
  },
  added_other: {
    en: 'Dates were added',
    de: 'Termine sind dazugekommen',
    fr: 'Des dates ont été ajoutées',
    it: 'Sono state aggiunte delle date',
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
  moved: {
    en: 'An event has a new time and place',
    de: 'Ein Anlass hat eine neue Zeit und einen neuen Ort',
    fr: 'Un événement change d’horaire et de lieu',
    it: 'Un evento ha un nuovo orario e un nuovo luogo',
  },
  changed: {
    en: 'Several events have changed',
    de: 'Mehrere Anlässe wurden geändert',
    fr: 'Plusieurs événements ont changé',
    it: 'Diversi eventi sono cambiati',
  },
  cancelled_one: {
    en: 'An event was cancelled',
    de: 'Ein Anlass wurde abgesagt',
    fr: 'Un événement a été annulé',
    it: 'Un evento è stato annullato',
  },
  cancelled_other: {
    en: 'Several events were cancelled',
    de: 'Mehrere Anlässe wurden abgesagt',
    fr: 'Plusieurs événements ont été annulés',
    it: 'Diversi eventi sono stati annullati',
  },
  reinstated_one: {
    en: 'An event takes place after all',
    de: 'Ein Anlass findet doch statt',
    fr: 'Un événement a finalement lieu',
    it: 'Un evento si terrà comunque',
  },
  reinstated_other: {
    en: 'Several events take place after all',
    de: 'Mehrere Anlässe finden doch statt',
    fr: 'Plusieurs événements ont finalement lieu',
    it: 'Diversi eventi si terranno comunque',
  },
  hidden: {
    en: 'An event in your agenda was hidden and may not take place',
    de: 'Ein Anlass in Ihrer Agenda wurde ausgeblendet und findet vielleicht nicht statt',
    fr: 'Un événement de votre agenda a été masqué et n’aura peut-être pas lieu',
    it: 'Un evento della sua agenda è stato nascosto e forse non si terrà',
  },
  restored: {
    en: 'An event in your agenda is visible again',
    de: 'Ein Anlass in Ihrer Agenda ist wieder sichtbar',
    fr: 'Un événement de votre agenda est de nouveau visible',
    it: 'Un evento della sua agenda è di nuovo visibile',
  },
  restoredChanged: {
    en: 'An event in your agenda is visible again, and has changed',
    de: 'Ein Anlass in Ihrer Agenda ist wieder sichtbar und wurde geändert',
    fr: 'Un événement de votre agenda est de nouveau visible et a changé',
    it: 'Un evento della sua agenda è di nuovo visibile ed è cambiato',
  },
  insteadOf: {
    en: '{{is}} (before: {{was}})',
    de: '{{is}} (bisher: {{was}})',
    fr: '{{is}} (auparavant : {{was}})',
    it: '{{is}} (prima: {{was}})',
  },
  noPlace: {
    en: 'No place given',
    de: 'Ohne Ortsangabe',
    fr: 'Lieu non précisé',
    it: 'Luogo non indicato',
  },
  inAll: {
    en: '{{dates, number}} dates in all',
    de: 'insgesamt {{dates, number}} Termine',
    fr: '{{dates, number}} dates en tout',
    it: '{{dates, number}} date in tutto',
  },
  more_one: {
    en: 'and {{count}} more date',
    de: 'und {{count}} weiterer Termin',
    fr: 'et {{count}} autre date',
    it: 'e {{count}} altra data',
  },
  more_other: {
    en: 'and {{count}} more dates',
    de: 'und {{count}} weitere Termine',
    fr: 'et {{count}} autres dates',
    it: 'e altre {{count}} date',
  },
} as const satisfies Texts;
