import type { Texts } from '../../language';

export const website = {
  title: { en: 'Our website', de: 'Unsere Website', fr: 'Notre site web', it: 'Il nostro sito' },
  hint: {
    en: 'Show your news and events there',
    de: 'Neuigkeiten und Anlässe dort anzeigen',
    fr: 'Y afficher vos actualités et événements',
    it: 'Mostri lì notizie ed eventi',
  },
  explanation: {
    en: 'Write once, and your website stays up to date. It shows only the group’s public posts that an editor marked “Also on our website”: no forum, no comments and no names.',
    de: 'Einmal schreiben, und Ihre Website bleibt aktuell. Sie zeigt nur öffentliche Beiträge der Gruppe, die mit «Auch auf unserer Website» markiert sind: kein Forum, keine Kommentare, keine Namen.',
    fr: 'Écrivez une seule fois, et votre site reste à jour. Il ne montre que les publications publiques du groupe marquées « Aussi sur notre site web » : ni forum, ni commentaires, ni noms.',
    it: 'Scriva una volta sola e il sito resta aggiornato. Mostra solo i post pubblici del gruppo segnati con «Anche sul nostro sito»: niente forum, commenti o nomi.',
  },
  show: {
    en: 'Show the addresses',
    de: 'Adressen anzeigen',
    fr: 'Afficher les adresses',
    it: 'Mostra gli indirizzi',
  },
  condition: {
    en: 'The page shows only the posts that you mark',
    de: 'Die Seite zeigt nur Beiträge, die Sie markieren',
    fr: 'La page ne montre que les publications que vous marquez',
    it: 'La pagina mostra solo i post che lei segna',
  },
  conditionHint: {
    en: 'Write or edit a public post as the group, and switch on “Also on our website”.',
    de: 'Schreiben oder bearbeiten Sie einen öffentlichen Beitrag der Gruppe und schalten Sie «Auch auf unserer Website» ein.',
    fr: 'Écrivez ou modifiez une publication publique du groupe et activez «\u00a0Aussi sur notre site web\u00a0».',
    it: 'Scriva o modifichi un post pubblico del gruppo e attivi «Anche sul nostro sito».',
  },
  open: { en: 'Open the page', de: 'Seite öffnen', fr: 'Ouvrir la page', it: 'Apri la pagina' },
  iframe: {
    label: {
      en: 'To paste into your website',
      de: 'Zum Einfügen in Ihre Website',
      fr: 'À coller dans votre site',
      it: 'Da incollare nel sito',
    },
    copy: {
      en: 'Copy the snippet',
      de: 'Code kopieren',
      fr: 'Copier le code',
      it: 'Copia il codice',
    },
  },
  calendarUrl: {
    label: {
      en: 'Calendar address',
      de: 'Kalender-Adresse',
      fr: 'Adresse du calendrier',
      it: 'Indirizzo del calendario',
    },
    copy: {
      en: 'Copy the calendar address',
      de: 'Kalender-Adresse kopieren',
      fr: 'Copier l’adresse du calendrier',
      it: 'Copia l’indirizzo del calendario',
    },
  },
  rssUrl: {
    label: { en: 'RSS address', de: 'RSS-Adresse', fr: 'Adresse RSS', it: 'Indirizzo RSS' },
    copy: {
      en: 'Copy the RSS address',
      de: 'RSS-Adresse kopieren',
      fr: 'Copier l’adresse RSS',
      it: 'Copia l’indirizzo RSS',
    },
  },
  replace: {
    en: 'Replace the addresses',
    de: 'Adressen ersetzen',
    fr: 'Remplacer les adresses',
    it: 'Sostituisci gli indirizzi',
  },
  replaceQuestion: {
    en: 'Replace the addresses?',
    de: 'Adressen ersetzen?',
    fr: 'Remplacer les adresses ?',
    it: 'Sostituire gli indirizzi?',
  },
  replaceWarning: {
    en: 'All three addresses stop working at once. You then put the new ones on your website.',
    de: 'Alle drei Adressen funktionieren sofort nicht mehr. Danach tragen Sie die neuen auf Ihrer Website ein.',
    fr: 'Les trois adresses cessent aussitôt de fonctionner. Vous mettrez ensuite les nouvelles sur votre site.',
    it: 'I tre indirizzi smettono subito di funzionare. Dovrà poi mettere quelli nuovi sul sito.',
  },
  intro: {
    en: 'Your news on your own website',
    de: 'Ihre Neuigkeiten auf Ihrer Website',
    fr: 'Vos actualités sur votre site',
    it: 'Le sue notizie sul suo sito',
  },
} as const satisfies Texts;
