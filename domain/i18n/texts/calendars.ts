import type { Texts } from '../../language';

export const calendars = {
  export: {
    en: 'Export accepted',
    de: 'Zusagen exportieren',
    fr: 'Exporter mes inscriptions',
    it: 'Esporta le iscrizioni',
  },
  nothingToExport: {
    en: 'Accept an event first: the file holds those that you are going to.',
    de: 'Sagen Sie zuerst bei einem Anlass zu: Die Datei enthält Ihre Zusagen.',
    fr: 'Inscrivez-vous d’abord à un événement : le fichier contient ceux auxquels vous participez.',
    it: 'Si iscriva prima a un evento: il file contiene quelli a cui partecipa.',
  },
  addOne: {
    en: 'Add to calendar',
    de: 'In den Kalender',
    fr: 'Ajouter au calendrier',
    it: 'Aggiungi al calendario',
  },
  subscribe: { en: 'Subscribe', de: 'Abonnieren', fr: 'S’abonner', it: 'Abbonati' },
  subscription: {
    en: 'Calendar subscription',
    de: 'Kalender-Abo',
    fr: 'Abonnement au calendrier',
    it: 'Abbonamento al calendario',
  },
  explanation: {
    en: 'With this link, your own calendar shows the events that you accept and those of your groups, and keeps them up to date.',
    de: 'Mit diesem Link zeigt Ihr eigener Kalender Ihre zugesagten Anlässe und die Ihrer Gruppen und hält sie aktuell.',
    fr: 'Avec ce lien, votre calendrier affiche les événements auxquels vous participez et ceux de vos groupes, et les tient à jour.',
    it: 'Con questo link il suo calendario mostra gli eventi a cui partecipa e quelli dei suoi gruppi, e li tiene aggiornati.',
  },
  show: {
    en: 'Show my link',
    de: 'Meinen Link anzeigen',
    fr: 'Afficher mon lien',
    it: 'Mostra il mio link',
  },
  yourLink: { en: 'Your link', de: 'Ihr Link', fr: 'Votre lien', it: 'Il suo link' },
  openApp: {
    en: 'Open in calendar',
    de: 'Im Kalender öffnen',
    fr: 'Ouvrir le calendrier',
    it: 'Apri nel calendario',
  },
  noApp: {
    en: 'No app takes this link. Copy it, and add it on your calendar’s website.',
    de: 'Keine App öffnet diesen Link. Kopieren Sie ihn und fügen Sie ihn auf der Website Ihres Kalenders ein.',
    fr: 'Aucune app n’ouvre ce lien. Copiez-le et ajoutez-le sur le site de votre calendrier.',
    it: 'Nessuna app apre questo link. Lo copi e lo aggiunga sul sito del suo calendario.',
  },
  copy: { en: 'Copy the link', de: 'Link kopieren', fr: 'Copier le lien', it: 'Copia il link' },
  secret: {
    en: 'Keep it to yourself',
    de: 'Behalten Sie ihn für sich',
    fr: 'Gardez-le pour vous',
    it: 'Lo tenga per sé',
  },
  secretHint: {
    en: 'Whoever has the link can read your agenda.',
    de: 'Wer den Link hat, kann Ihre Agenda lesen.',
    fr: 'Quiconque a le lien peut lire votre agenda.',
    it: 'Chi ha il link può leggere la sua agenda.',
  },
  replace: {
    en: 'Replace the link',
    de: 'Link ersetzen',
    fr: 'Remplacer le lien',
    it: 'Sostituisci il link',
  },
  replaceQuestion: {
    en: 'Replace your link?',
    de: 'Ihren Link ersetzen?',
    fr: 'Remplacer votre lien ?',
    it: 'Sostituire il suo link?',
  },
  replaceWarning: {
    en: 'The old link stops working at once. Your calendar will need the new one.',
    de: 'Der alte Link gilt sofort nicht mehr. Ihr Kalender braucht dann den neuen.',
    fr: 'L’ancien lien cesse aussitôt de fonctionner. Votre calendrier aura besoin du nouveau.',
    it: 'Il vecchio link smette subito di funzionare. Al suo calendario servirà quello nuovo.',
  },
  intro: {
    en: 'Tilia in your own calendar',
    de: 'Tilia in Ihrem Kalender',
    fr: 'Tilia dans votre calendrier',
    it: 'Tilia nel suo calendario',
  },
} as const satisfies Texts;
