import type { Texts } from '../../language';

export const pictures = {
  label: { en: 'Photos', de: 'Fotos', fr: 'Photos', it: 'Foto' },
  add: { en: 'Add photos', de: 'Fotos hinzufügen', fr: 'Ajouter des photos', it: 'Aggiungi foto' },
  numbered: {
    en: 'Photo {{number, number}}',
    de: 'Foto {{number, number}}',
    fr: 'Photo {{number, number}}',
    it: 'Foto {{number, number}}',
  },
  remove: {
    en: 'Remove photo {{number, number}}',
    de: 'Foto {{number, number}} entfernen',
    fr: 'Retirer la photo {{number, number}}',
    it: 'Rimuovi la foto {{number, number}}',
  },
  hint: {
    en: 'Up to {{limit, number}}. Where they were taken is not sent along.',
    de: 'Bis zu {{limit, number}}. Der Aufnahmeort wird nicht mitgesendet.',
    fr: 'Jusqu’à {{limit, number}}. Le lieu de prise de vue n’est pas transmis.',
    it: 'Fino a {{limit, number}}. Il luogo dello scatto non viene trasmesso.',
  },
  refused: {
    en: 'Tilia may not open your photos',
    de: 'Tilia darf Ihre Fotos nicht öffnen',
    fr: 'Tilia n’a pas accès à vos photos',
    it: 'Tilia non può aprire le sue foto',
  },
  refusedHint: {
    en: 'You can allow it in your phone’s settings.',
    de: 'Sie können es in den Einstellungen Ihres Telefons erlauben.',
    fr: 'Vous pouvez l’autoriser dans les réglages du téléphone.',
    it: 'Può consentirlo nelle impostazioni del telefono.',
  },
  openSettings: {
    en: 'Open settings',
    de: 'Einstellungen öffnen',
    fr: 'Ouvrir les réglages',
    it: 'Apri le impostazioni',
  },
} as const satisfies Texts;
