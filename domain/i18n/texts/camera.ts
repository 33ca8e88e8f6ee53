import type { Texts } from '../../language';
import { pictures } from './pictures';

export const camera = {
  take: {
    en: 'Take a photo',
    de: 'Foto aufnehmen',
    fr: 'Prendre une photo',
    it: 'Scatta una foto',
  },
  refused: {
    en: 'Tilia may not use the camera',
    de: 'Tilia darf die Kamera nicht verwenden',
    fr: 'Tilia n’a pas accès à l’appareil photo',
    it: 'Tilia non può usare la fotocamera',
  },
  refusedHint: pictures.refusedHint,
} as const satisfies Texts;
