import type { Texts } from '../../language';

export const polls = {
  type: {
    name: { en: 'Poll', de: 'Umfrage', fr: 'Sondage', it: 'Sondaggio' },
    exampleTitle: {
      en: 'Which day suits you?',
      de: 'Welcher Tag passt?',
      fr: 'Quel jour vous convient\u00a0?',
      it: 'Che giorno va bene?',
    },
  },
  answer: {
    en: 'Answer {{number, number}}',
    de: 'Antwort {{number, number}}',
    fr: 'Réponse {{number, number}}',
    it: 'Risposta {{number, number}}',
  },
  answers: { en: 'Answers', de: 'Antworten', fr: 'Réponses', it: 'Risposte' },
  addAnswer: {
    en: 'Add an answer',
    de: 'Antwort hinzufügen',
    fr: 'Ajouter une réponse',
    it: 'Aggiungi una risposta',
  },
  closes: { en: 'Closes', de: 'Endet', fr: 'Clôture', it: 'Chiusura' },
  openUntil: {
    en: 'Open until {{moment}}',
    de: 'Offen bis {{moment}}',
    fr: 'Ouvert jusqu’au {{moment}}',
    it: 'Aperto fino a {{moment}}',
  },
  counting: {
    en: 'Counting the votes',
    de: 'Wird ausgezählt',
    fr: 'Dépouillement en cours',
    it: 'Spoglio in corso',
  },
  final: { en: 'Final result', de: 'Endergebnis', fr: 'Résultat final', it: 'Risultato finale' },
  secret: {
    en: 'Others do not see how you voted.',
    de: 'Andere sehen nicht, wie Sie gestimmt haben.',
    fr: 'Les autres ne voient pas votre vote.',
    it: 'Gli altri non vedono come ha votato.',
  },
  percent: {
    en: '{{percent, number}}%',
    de: '{{percent, number}} %',
    fr: '{{percent, number}} %',
    it: '{{percent, number}}%',
  },
  votes_one: {
    en: '{{count}} vote',
    de: '{{count}} Stimme',
    fr: '{{count}} voix',
    it: '{{count}} voto',
  },
  votes_other: {
    en: '{{count}} votes',
    de: '{{count}} Stimmen',
    fr: '{{count}} voix',
    it: '{{count}} voti',
  },
} as const satisfies Texts;
