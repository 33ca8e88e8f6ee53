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
    en: 'Find posts, events, help, market items and groups. The start of a word is enough.',
    de: 'Finden Sie Beiträge, Anlässe, Hilfe, Inserate und Gruppen. Der Wortanfang genügt.',
    fr: 'Trouvez publications, événements, entraide, annonces et groupes. Le début d’un mot suffit.',
    it: 'Trovi post, eventi, aiuto, annunci e gruppi. Basta l’inizio di una parola.',
  },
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
    en: 'Try fewer words, or just the start of one.',
    de: 'Versuchen Sie weniger Wörter oder nur den Wortanfang.',
    fr: 'Essayez moins de mots, ou seulement le début d’un mot.',
    it: 'Provi con meno parole o solo con l’inizio di una.',
  },
} as const satisfies Texts;
