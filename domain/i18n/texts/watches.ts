import type { Texts } from '../../language';

export const watches = {
  title: {
    en: 'Saved searches',
    de: 'Suchabos',
    fr: 'Recherches suivies',
    it: 'Ricerche seguite',
  },
  tellMe: {
    en: 'Tell me of new offers',
    de: 'Über neue Angebote informieren',
    fr: 'M’avertir des nouvelles offres',
    it: 'Avvisami delle nuove offerte',
  },
  added: {
    en: 'We will tell you. To stop it, see Saved searches under Village.',
    de: 'Wir melden uns. Ihre Suchabos finden Sie unter «Dorf».',
    fr: 'Nous vous avertirons. Vos recherches suivies sont sous Village.',
    it: 'La avviseremo. Le ricerche seguite sono sotto Paese.',
  },
  purpose: {
    en: 'You are told of new offers in the market that match these. Nobody else sees them, and they serve nothing else.',
    de: 'Sie erfahren von neuen Angeboten im Markt, die dazu passen. Niemand sonst sieht diese Liste, und sie dient nichts anderem.',
    fr: 'Vous recevez un avis pour chaque nouvelle offre correspondante. Personne d’autre ne voit cette liste, et elle ne sert à rien d’autre.',
    it: 'Riceve un avviso per ogni nuova offerta corrispondente. Nessun altro vede questo elenco, che non serve ad altro.',
  },
  remove: {
    en: 'Remove {{name}}',
    de: '{{name}} entfernen',
    fr: 'Retirer {{name}}',
    it: 'Rimuovi {{name}}',
  },
  empty: {
    en: 'No saved searches',
    de: 'Keine Suchabos',
    fr: 'Aucune recherche suivie',
    it: 'Nessuna ricerca seguita',
  },
  emptyHint: {
    en: 'Search for something or choose a category in the market, then ask to be told of new offers.',
    de: 'Suchen Sie etwas oder wählen Sie im Markt eine Kategorie, und lassen Sie sich neue Angebote melden.',
    fr: 'Cherchez un objet ou choisissez une catégorie du marché, puis demandez un avis pour les nouvelles offres.',
    it: 'Cerchi qualcosa o scelga una categoria del mercato, poi chieda un avviso per le nuove offerte.',
  },
  notice: {
    en: 'New offer for your search',
    de: 'Neues Angebot zu Ihrer Suche',
    fr: 'Nouvelle offre pour votre recherche',
    it: 'Nuova offerta per la sua ricerca',
  },
} as const satisfies Texts;
