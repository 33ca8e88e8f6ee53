import type { Texts } from '../../../language';

export const chat = {
  photo: {
    en: '{{sender}} sent a photo',
    de: '{{sender}} hat ein Foto geschickt',
    fr: '{{sender}} a envoyé une photo',
    it: '{{sender}} ha inviato una foto',
  },
} as const satisfies Texts;
