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
  unreadable_one: {
    en: '{{count}} photo could not be read and was left out.',
    de: '{{count}} Foto war nicht lesbar und wurde weggelassen.',
    fr: '{{count}} photo était illisible et n’a pas été ajoutée.',
    it: '{{count}} foto era illeggibile e non è stata aggiunta.',
  },
  unreadable_other: {
    en: '{{count}} photos could not be read and were left out.',
    de: '{{count}} Fotos waren nicht lesbar und wurden weggelassen.',
    fr: '{{count}} photos étaient illisibles et n’ont pas été ajoutées.',
    it: '{{count}} foto erano illeggibili e non sono state aggiunte.',
  },
  openSettings: {
    en: 'Open settings',
    de: 'Einstellungen öffnen',
    fr: 'Ouvrir les réglages',
    it: 'Apri le impostazioni',
  },
} as const satisfies Texts;
