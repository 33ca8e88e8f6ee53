import type { Texts } from '../../language';

export const documents = {
  label: { en: 'PDFs', de: 'PDF-Dateien', fr: 'Fichiers PDF', it: 'File PDF' },
  hint: {
    en: 'Up to {{limit}}, of at most {{megabytes}} MB each',
    de: 'Bis zu {{limit}}, je höchstens {{megabytes}} MB',
    fr: 'Jusqu’à {{limit}}, de {{megabytes}} Mo au plus chacun',
    it: 'Fino a {{limit}}, al massimo {{megabytes}} MB ciascuno',
  },
  add: { en: 'Attach a PDF', de: 'PDF anhängen', fr: 'Joindre un PDF', it: 'Allega un PDF' },
  remove: {
    en: 'Remove {{name}}',
    de: '{{name}} entfernen',
    fr: 'Retirer {{name}}',
    it: 'Rimuovi {{name}}',
  },
  tooMany: {
    en: 'A post takes up to {{limit}} PDFs.',
    de: 'Ein Beitrag kann bis zu {{limit}} PDF-Dateien haben.',
    fr: 'Une publication peut avoir jusqu’à {{limit}} PDF.',
    it: 'Un post può avere fino a {{limit}} PDF.',
  },
  open: {
    en: 'Open PDF {{number}}',
    de: 'PDF {{number}} öffnen',
    fr: 'Ouvrir le PDF {{number}}',
    it: 'Apri il PDF {{number}}',
  },
  kilobytes: { en: '{{size}} KB', de: '{{size}} KB', fr: '{{size}} Ko', it: '{{size}} KB' },
  megabytes: { en: '{{size}} MB', de: '{{size}} MB', fr: '{{size}} Mo', it: '{{size}} MB' },
} as const satisfies Texts;
