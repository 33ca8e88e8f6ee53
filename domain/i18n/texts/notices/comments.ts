import type { Texts } from '../../../language';

export const comments = {
  ownPost: {
    en: '{{name}} commented on your post',
    de: '{{name}} hat Ihren Beitrag kommentiert',
    fr: '{{name}} a commenté votre publication',
    it: '{{name}} ha commentato il suo post',
  },
  fromOrganiser: {
    en: '{{name}} wrote about an event you signed up for',
    de: '{{name}} hat zu einem Anlass geschrieben, für den Sie angemeldet sind',
    fr: '{{name}} a écrit au sujet d’un événement de votre agenda',
    it: '{{name}} ha scritto a proposito di un evento della sua agenda',
  },
  reply: {
    en: '{{name}} also commented',
    de: '{{name}} hat ebenfalls kommentiert',
    fr: '{{name}} a aussi écrit un commentaire',
    it: 'Anche {{name}} ha commentato',
  },
} as const satisfies Texts;
