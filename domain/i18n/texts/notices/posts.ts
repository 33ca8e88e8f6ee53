import type { Texts } from '../../../language';

export const posts = {
  inGroup: {
    en: 'New post by {{author}}',
    de: 'Neuer Beitrag von {{author}}',
    fr: '{{author}} vient de publier',
    it: 'Nuovo post di {{author}}',
  },
  official: {
    en: 'Official: {{author}}',
    de: 'Amtlich: {{author}}',
    fr: 'Avis officiel : {{author}}',
    it: 'Avviso ufficiale: {{author}}',
  },
  local: {
    en: 'New in {{municipality}}',
    de: 'Neu in {{municipality}}',
    fr: 'Nouveau {{municipality, atPlace}}',
    it: 'Novità a {{municipality}}',
  },
  helpRequest: {
    en: '{{author}} is asking for help',
    de: '{{author}} bittet um Hilfe',
    fr: '{{author}} demande de l’aide',
    it: '{{author}} chiede aiuto',
  },
  notPublished: {
    en: 'This scheduled post has not appeared. Please check it and publish it',
    de: 'Dieser geplante Beitrag ist nicht erschienen. Bitte prüfen und veröffentlichen Sie ihn',
    fr: 'Cette publication programmée n’a pas paru. Veuillez la vérifier et la publier',
    it: 'Questo post programmato non è apparso. Lo controlli e lo pubblichi',
  },
  stillOffered: {
    en: 'Is this still available?',
    de: 'Ist das noch zu haben?',
    fr: 'Est-ce toujours disponible\u00a0?',
    it: 'È ancora disponibile?',
  },
  stillWanted: {
    en: 'Are you still looking for this?',
    de: 'Suchen Sie das noch?',
    fr: 'Le cherchez-vous toujours\u00a0?',
    it: 'Lo cerca ancora?',
  },
  loanDueBack: {
    en: 'What you lent is due back today',
    de: 'Ihre Ausleihe endet heute',
    fr: 'Votre prêt se termine aujourd’hui',
    it: 'Il suo prestito scade oggi',
  },
  loanToReturn: {
    en: 'Please give this back today',
    de: 'Bitte heute zurückgeben',
    fr: 'À rendre aujourd’hui',
    it: 'Da restituire oggi',
  },
} as const satisfies Texts;
