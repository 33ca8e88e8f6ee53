import type { Texts } from '../../language';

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
  refusedHint: {
    en: 'You can allow it in your phone’s settings.',
    de: 'Sie können es in den Einstellungen Ihres Telefons erlauben.',
    fr: 'Vous pouvez l’autoriser dans les réglages du téléphone.',
    it: 'Può consentirlo nelle impostazioni del telefono.',
  },
} as const satisfies Texts;
