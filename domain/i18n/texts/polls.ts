import type { Texts } from '../../language';

export const polls = {
  type: {
    name: { en: 'Poll', de: 'Umfrage', fr: 'Sondage', it: 'Sondaggio' },
    exampleTitle: {
      en: 'Where shall we go?',
      de: 'Wohin soll der Ausflug gehen?',
      fr: 'Où irons-nous\u00a0?',
      it: 'Dove andiamo in gita?',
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
  multiple: {
    name: {
      en: 'Several answers',
      de: 'Mehrere Antworten',
      fr: 'Plusieurs réponses',
      it: 'Più risposte',
    },
    hint: {
      en: 'Each person may tick more than one. After the first vote, this cannot be changed.',
      de: 'Jede Person darf mehrere wählen. Nach der ersten Stimme bleibt das so.',
      fr: 'Chacun peut en cocher plusieurs. Ne change plus après le premier vote.',
      it: 'Ognuno può sceglierne più di una. Dopo il primo voto non cambia più.',
    },
    fact: {
      en: 'You may choose several answers.',
      de: 'Sie dürfen mehrere Antworten wählen.',
      fr: 'Vous pouvez choisir plusieurs réponses.',
      it: 'Può scegliere più risposte.',
    },
  },
  named: {
    name: { en: 'Show names', de: 'Namen zeigen', fr: 'Afficher les noms', it: 'Mostra i nomi' },
    hint: {
      en: 'Readers see who voted for what. After the first vote, this cannot be changed.',
      de: 'Wer den Beitrag sieht, sieht auch, wer wie gestimmt hat. Nach der ersten Stimme bleibt das so.',
      fr: 'Les destinataires voient qui a voté quoi. Ne change plus après le premier vote.',
      it: 'I destinatari vedono chi ha votato cosa. Dopo il primo voto non cambia più.',
    },
    fact: {
      en: 'Others see your name with your vote.',
      de: 'Andere sehen Ihre Stimme mit Ihrem Namen.',
      fr: 'Les autres voient votre vote avec votre nom.',
      it: 'Gli altri vedono il suo voto con il suo nome.',
    },
  },
  voters: { en: 'Who voted', de: 'Wer wie stimmt', fr: 'Qui a voté', it: 'Chi ha votato' },
  noVoters: {
    en: 'No names to show',
    de: 'Keine Namen',
    fr: 'Aucun nom à afficher',
    it: 'Nessun nome da mostrare',
  },
  noVotersHint: {
    en: 'Whoever answers a poll with names appears here.',
    de: 'Wer bei einer Umfrage mit Namen antwortet, erscheint hier.',
    fr: 'Les personnes qui répondent à un sondage nominatif apparaissent ici.',
    it: 'Chi risponde a un sondaggio con i nomi appare qui.',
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
