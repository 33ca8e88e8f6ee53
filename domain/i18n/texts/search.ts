import type { Texts } from '../../language';

export const search = {
  title: { en: 'Search', de: 'Suche', fr: 'Recherche', it: 'Ricerca' },
  label: {
    en: 'Search Tilia',
    de: 'Tilia durchsuchen',
    fr: 'Chercher dans Tilia',
    it: 'Cerca in Tilia',
  },
  prompt: {
    en: 'What are you looking for?',
    de: 'Wonach suchen Sie?',
    fr: 'Que cherchez-vous ?',
    it: 'Che cosa cerca?',
  },
  promptHint: {
    en: 'Find posts, events, market items, groups, neighbours and waste days. Part of a word is enough.',
    de: 'Finden Sie Beiträge, Anlässe, Inserate, Gruppen, Nachbarn und Abfuhrtage. Ein Wortteil genügt.',
    fr: 'Trouvez publications, événements, annonces, groupes, voisins et collectes. Une partie d’un mot suffit.',
    it: 'Trovi post, eventi, annunci, gruppi, vicini e raccolte. Basta una parte di una parola.',
  },
  collection: { en: 'Waste collection', de: 'Abfuhr', fr: 'Collecte', it: 'Raccolta' },
  found: {
    en: 'Results: {{found, number}}',
    de: 'Treffer: {{found, number}}',
    fr: 'Résultats\u00a0: {{found, number}}',
    it: 'Risultati: {{found, number}}',
  },
  nothing: {
    en: 'Nothing found',
    de: 'Nichts gefunden',
    fr: 'Aucun résultat',
    it: 'Nessun risultato',
  },
  nothingHint: {
    en: 'Try fewer words, or just part of one.',
    de: 'Versuchen Sie weniger Wörter oder nur einen Wortteil.',
    fr: 'Essayez moins de mots, ou seulement une partie d’un mot.',
    it: 'Provi con meno parole o solo con una parte.',
  },
} as const satisfies Texts;
