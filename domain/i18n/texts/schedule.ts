import type { Texts } from '../../language';

export const schedule = {
  publishLater: {
    en: 'Publish later',
    de: 'Später veröffentlichen',
    fr: 'Publier plus tard',
    it: 'Pubblica più tardi',
  },
  publishAt: { en: 'Publish on', de: 'Veröffentlichen am', fr: 'Publier le', it: 'Pubblica il' },
  publishAtHint: {
    en: 'Until then only the group’s editors see it.',
    de: 'Bis dahin sieht ihn nur die Redaktion der Gruppe.',
    fr: 'D’ici là, seule la rédaction du groupe la voit.',
    it: 'Fino ad allora lo vede solo la redazione del gruppo.',
  },
  showBriefly: {
    en: 'Show for a limited time',
    de: 'Befristet anzeigen',
    fr: 'Afficher pour un temps limité',
    it: 'Mostra per un tempo limitato',
  },
  showUntil: { en: 'Show until', de: 'Anzeigen bis', fr: 'Afficher jusqu’au', it: 'Mostra fino a' },
  showUntilHint: {
    en: 'Then it leaves every list, the search and the website.',
    de: 'Danach verschwindet der Beitrag aus allen Listen, aus der Suche und von der Website.',
    fr: 'Ensuite, elle disparaît des listes, de la recherche et du site web.',
    it: 'Poi scompare da tutti gli elenchi, dalla ricerca e dal sito web.',
  },
  noComments: {
    en: 'No comments',
    de: 'Keine Kommentare',
    fr: 'Sans commentaires',
    it: 'Senza commenti',
  },
  commentsOn: {
    en: 'Comments allowed',
    de: 'Kommentare erlaubt',
    fr: 'Commentaires permis',
    it: 'Commenti consentiti',
  },
  comments: { en: 'Comments', de: 'Kommentare', fr: 'Commentaires', it: 'Commenti' },
  submit: { en: 'Schedule', de: 'Einplanen', fr: 'Programmer', it: 'Programma' },
  saved: {
    en: 'Scheduled. You find it on the group’s page.',
    de: 'Eingeplant. Sie finden den Beitrag auf der Seite der Gruppe.',
    fr: 'C’est programmé. Vous la trouvez sur la page du groupe.',
    it: 'Programmato. Lo trova sulla pagina del gruppo.',
  },
  appears: {
    en: 'Appears {{moment}}',
    de: 'Erscheint am {{moment}}',
    fr: 'Paraît le {{moment}}',
    it: 'Appare {{moment}}',
  },
  ends: {
    en: 'Shown until {{moment}}',
    de: 'Sichtbar bis {{moment}}',
    fr: 'Visible jusqu’au {{moment}}',
    it: 'Visibile fino a {{moment}}',
  },
  hasEnded: {
    en: 'Ended {{moment}}',
    de: 'Abgelaufen am {{moment}}',
    fr: 'Expirée le {{moment}}',
    it: 'Scaduto {{moment}}',
  },
  onlyEditors: {
    en: 'Only the group’s editors see this post.',
    de: 'Nur die Redaktion der Gruppe sieht diesen Beitrag.',
    fr: 'Seule la rédaction du groupe voit cette publication.',
    it: 'Solo la redazione del gruppo vede questo post.',
  },
  title: {
    en: 'Scheduled and ended',
    de: 'Geplant und abgelaufen',
    fr: 'Programmées et expirées',
    it: 'Programmati e scaduti',
  },
  scheduled: { en: 'Scheduled', de: 'Geplant', fr: 'Programmées', it: 'Programmati' },
  ended: { en: 'Ended', de: 'Abgelaufen', fr: 'Expirées', it: 'Scaduti' },
  empty: {
    en: 'No such posts',
    de: 'Keine solchen Beiträge',
    fr: 'Aucune publication',
    it: 'Nessun post',
  },
  emptyHint: {
    en: 'You set a post’s times under “More options” when you write it.',
    de: 'Die Zeiten eines Beitrags legen Sie beim Schreiben unter «Weitere Optionen» fest.',
    fr: 'Vous fixez les dates d’une publication sous « Plus d’options » en l’écrivant.',
    it: 'Può fissare le date di un post in «Altre opzioni» mentre lo scrive.',
  },
} as const satisfies Texts;
