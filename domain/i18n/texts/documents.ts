import type { Texts } from '../../language';

export const documents = {
  label: { en: 'PDF files', de: 'PDF-Dateien', fr: 'Fichiers PDF', it: 'File PDF' },
  hint: {
    en: 'Up to {{limit, number}}, of at most {{megabytes, number}} MB each',
    de: 'Bis zu {{limit, number}}, je höchstens {{megabytes, number}} MB',
    fr: 'Jusqu’à {{limit, number}}, de {{megabytes, number}} Mo au plus chacun',
    it: 'Fino a {{limit, number}}, al massimo {{megabytes, number}} MB ciascuno',
  },
  add: { en: 'Attach a PDF', de: 'PDF anhängen', fr: 'Joindre un PDF', it: 'Allega un PDF' },
  remove: {
    en: 'Remove {{name}}',
    de: '{{name}} entfernen',
    fr: 'Retirer {{name}}',
    it: 'Rimuovi {{name}}',
  },
  tooMany: {
    en: 'A post takes up to {{limit, number}} PDFs.',
    de: 'Ein Beitrag kann bis zu {{limit, number}} PDF-Dateien haben.',
    fr: 'Une publication peut avoir jusqu’à {{limit, number}} PDF.',
    it: 'Un post può avere fino a {{limit, number}} PDF.',
  },
  open: {
    en: 'Open PDF {{number, number}}',
    de: 'PDF {{number, number}} öffnen',
    fr: 'Ouvrir le PDF {{number, number}}',
    it: 'Apri il PDF {{number, number}}',
  },
  kilobytes: { en: '{{size}} KB', de: '{{size}} KB', fr: '{{size}} Ko', it: '{{size}} KB' },
  megabytes: { en: '{{size}} MB', de: '{{size}} MB', fr: '{{size}} Mo', it: '{{size}} MB' },
} as const satisfies Texts;
