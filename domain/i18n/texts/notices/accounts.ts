import type { Texts } from '../../../language';

export const accounts = {
  signIn: {
    en: 'New sign-in to your account',
    de: 'Neue Anmeldung bei Ihrem Konto',
    fr: 'Nouvelle connexion à votre compte',
    it: 'Nuovo accesso al suo account',
  },
  signInOn: {
    en: 'New sign-in to your account: {{device}}',
    de: 'Neue Anmeldung bei Ihrem Konto: {{device}}',
    fr: 'Nouvelle connexion à votre compte : {{device}}',
    it: 'Nuovo accesso al suo account: {{device}}',
  },
  notYou: {
    en: 'If that was not you, sign the other devices out.',
    de: 'Wenn Sie das nicht waren, melden Sie die anderen Geräte ab.',
    fr: 'Si ce n’était pas vous, déconnectez les autres appareils.',
    it: 'Se non è stato lei, disconnetta gli altri dispositivi.',
  },
  calendarEnded: {
    en: 'Your calendar subscription has ended',
    de: 'Ihr Kalender-Abo ist beendet',
    fr: 'Votre abonnement au calendrier a pris fin',
    it: 'Il suo abbonamento al calendario è terminato',
  },
  calendarEndedHint: {
    en: 'This keeps your dates from devices that were signed out. Subscribe again where you need it.',
    de: 'So erhalten abgemeldete Geräte Ihre Termine nicht mehr. Abonnieren Sie den Kalender bei Bedarf neu.',
    fr: 'Les appareils déconnectés ne reçoivent ainsi plus vos dates. Réabonnez-vous si nécessaire.',
    it: 'Così i dispositivi disconnessi non ricevono più le sue date. Si abboni di nuovo dove le serve.',
  },
} as const satisfies Texts;
