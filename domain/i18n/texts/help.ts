import type { Texts } from '../../language';

export const help = {
  seek: {
    name: { en: 'Seeking help', de: 'Suche Hilfe', fr: 'Cherche de l’aide', it: 'Cerco aiuto' },
    exampleTitle: {
      en: 'A lift to the doctor',
      de: 'Fahrt zum Arzt',
      fr: 'Trajet chez le médecin',
      it: 'Un passaggio dal medico',
    },
  },
  offer: {
    name: {
      en: 'Offering help',
      de: 'Biete Hilfe',
      fr: 'Propose de l’aide',
      it: 'Offro aiuto',
    },
    exampleTitle: {
      en: 'I can do your shopping',
      de: 'Ich gehe für Sie einkaufen',
      fr: 'Je fais vos courses',
      it: 'Faccio la spesa per lei',
    },
  },
  empty: {
    en: 'Nobody is seeking or offering help right now',
    de: 'Im Moment sucht oder bietet niemand Hilfe',
    fr: 'Personne ne cherche ni ne propose d’aide pour l’instant',
    it: 'Al momento nessuno cerca o offre aiuto',
  },
  emptyHint: {
    en: 'A lift, a ladder, an hour with the children: ask for it, or offer it.',
    de: 'Eine Fahrt, eine Leiter, eine Stunde Kinderhüten: Fragen Sie danach, oder bieten Sie es an.',
    fr: 'Un trajet, une échelle, une heure de garde : demandez ou proposez.',
    it: 'Un passaggio, una scala, un’ora con i bambini: lo chieda o lo offra.',
  },
  settled: { en: 'Settled', de: 'Erledigt', fr: 'Réglé', it: 'Risolto' },
  settle: {
    en: 'Mark as settled',
    de: 'Als erledigt markieren',
    fr: 'Marquer comme réglé',
    it: 'Segna come risolto',
  },
  reopen: { en: 'Open again', de: 'Wieder öffnen', fr: 'Rouvrir', it: 'Riapri' },
} as const satisfies Texts;
