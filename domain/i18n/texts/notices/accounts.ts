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
} as const satisfies Texts;
