import type { Texts } from '../../language';

export const municipality = {
  write: {
    en: 'Write to us',
    de: 'Schreiben Sie uns',
    fr: 'Écrivez-nous',
    it: 'Ci scriva',
  },
  emergency: {
    title: {
      en: 'Emergency numbers',
      de: 'Notrufnummern',
      fr: 'Numéros d’urgence',
      it: 'Numeri di emergenza',
    },
    general: { en: 'Emergency', de: 'Notruf', fr: 'Urgences', it: 'Emergenza' },
    police: { en: 'Police', de: 'Polizei', fr: 'Police', it: 'Polizia' },
    fire: { en: 'Fire', de: 'Feuerwehr', fr: 'Pompiers', it: 'Pompieri' },
    ambulance: { en: 'Ambulance', de: 'Sanität', fr: 'Ambulance', it: 'Ambulanza' },
    poison: { en: 'Poisoning', de: 'Vergiftung', fr: 'Intoxication', it: 'Intossicazione' },
  },
  figures: {
    title: {
      en: 'Figures for the council',
      de: 'Zahlen für den Gemeinderat',
      fr: 'Chiffres pour le conseil communal',
      it: 'Cifre per il municipio',
    },
    intro: {
      en: 'Counted from what is stored anyway. No figure is about a person, or about what anyone reads.',
      de: 'Gezählt wird, was ohnehin gespeichert ist. Keine Zahl sagt etwas über eine Person oder darüber, was jemand liest.',
      fr: 'Seul ce qui est de toute façon enregistré est compté. Aucun chiffre ne porte sur une personne ni sur ce qu’elle lit.',
      it: 'Si conta solo ciò che è comunque salvato. Nessuna cifra riguarda una persona o ciò che legge.',
    },
    number: { en: 'Number', de: 'Anzahl', fr: 'Nombre', it: 'Numero' },
    value: {
      en: '{{value, number}}',
      de: '{{value, number}}',
      fr: '{{value, number}}',
      it: '{{value, number}}',
    },
    totals: {
      residents: {
        en: 'Residents registered',
        de: 'Angemeldete Personen',
        fr: 'Personnes inscrites',
        it: 'Abitanti registrati',
      },
      phones: {
        en: 'Phones that an alert would reach',
        de: 'Handys, die eine Warnung erreichen würde',
        fr: 'Téléphones qu’une alerte atteindrait',
        it: 'Telefoni che un’allerta raggiungerebbe',
      },
      wasteSubscribers: {
        en: 'Subscribers to the waste days',
        de: 'Personen mit Abfuhrkalender',
        fr: 'Personnes abonnées aux jours de ramassage',
        it: 'Persone iscritte ai giorni di raccolta',
      },
      reports: {
        en: 'Damage reports received',
        de: 'Eingegangene Schadenmeldungen',
        fr: 'Dégâts signalés',
        it: 'Danni segnalati',
      },
      reportsDone: {
        en: 'Damage reports done',
        de: 'Erledigte Schadenmeldungen',
        fr: 'Dégâts réglés',
        it: 'Danni risolti',
      },
    },
    month: { en: 'Month', de: 'Monat', fr: 'Mois', it: 'Mese' },
    posts: { en: 'Posts', de: 'Beiträge', fr: 'Annonces', it: 'Post' },
    events: { en: 'Events', de: 'Anlässe', fr: 'Agenda', it: 'Eventi' },
    method: {
      en: 'Only the municipality’s public posts and events count, and none that was deleted or hidden. An event counts in the month in which it takes place.',
      de: 'Es zählen nur öffentliche Beiträge und Anlässe in der Gemeinde, ohne gelöschte und ausgeblendete. Ein Anlass zählt in dem Monat, in dem er stattfindet.',
      fr: 'Seuls comptent les publications et événements publics de la commune, sauf ceux qui ont été supprimés ou masqués. Un événement compte dans le mois où il a lieu.',
      it: 'Contano solo i post e gli eventi pubblici del comune, senza quelli eliminati o nascosti. Un evento conta nel mese in cui si svolge.',
    },
    copy: {
      en: 'Copy as a table',
      de: 'Als Tabelle kopieren',
      fr: 'Copier le tableau',
      it: 'Copia come tabella',
    },
  },
} as const satisfies Texts;
