import type { Texts } from '../../../language';

export const chat = {
  photo: {
    en: '{{sender}} sent a photo',
    de: '{{sender}} hat ein Foto geschickt',
    fr: '{{sender}} a envoyé une photo',
    it: '{{sender}} ha inviato una foto',
  },
  done: {
    en: '{{group}}: it is done',
    de: '{{group}} meldet: erledigt',
    fr: '{{group}} : c’est réglé',
    it: '{{group}}: è risolto',
  },
} as const satisfies Texts;
