import type { Translated } from '../language';
import type { TargetType } from './report';

/** Heads both the notification and the page that it opens. */
export const RESTORED = {
  post: {
    en: 'Your post is visible again',
    de: 'Ihr Beitrag ist wieder sichtbar',
    fr: 'Votre publication est de nouveau visible',
    it: 'Il suo post è di nuovo visibile',
  },
  comment: {
    en: 'Your comment is visible again',
    de: 'Ihr Kommentar ist wieder sichtbar',
    fr: 'Votre commentaire est de nouveau visible',
    it: 'Il suo commento è di nuovo visibile',
  },
  user: {
    en: 'Your suspension has been lifted',
    de: 'Ihre Sperre ist aufgehoben',
    fr: 'Votre suspension est levée',
    it: 'La sua sospensione è stata revocata',
  },
} as const satisfies Record<TargetType, Translated>;
