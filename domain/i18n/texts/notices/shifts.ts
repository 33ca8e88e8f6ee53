import type { Texts } from '../../../language';

export const shifts = {
  promoted: {
    en: 'A place is free: you are helping',
    de: 'Ein Platz ist frei: Sie helfen mit',
    fr: 'Une place s’est libérée : on compte sur vous',
    it: 'Si è liberato un posto: contiamo su di lei',
  },
  moved: {
    en: 'Your shift has a new time',
    de: 'Ihre Schicht wurde verschoben',
    fr: 'Votre créneau change d’horaire',
    it: 'Il suo turno ha un nuovo orario',
  },
  removed: {
    en: 'This help is no longer needed',
    de: 'Diese Hilfe wird nicht mehr gebraucht',
    fr: 'Cette aide n’est plus nécessaire',
    it: 'Questo aiuto non serve più',
  },
  withdrawn: {
    en: 'Someone has withdrawn: a helper is missing',
    de: 'Jemand hat sich ausgetragen: Es fehlt eine Person',
    fr: 'Quelqu’un s’est retiré : il manque une personne',
    it: 'Qualcuno si è ritirato: manca una persona',
  },
} as const satisfies Texts;
