/// <reference types="expo/types" />
import type { Catalogue } from '@/domain/i18n/catalogue';
import type { Language } from '@/domain/language';
import { importWithRetry } from '@/lib/loading';

const catalogues = require.context('.', false, /\.json$/, 'lazy');

export async function fetchTexts(language: Language): Promise<Catalogue> {
  const file = `./${language}.json`;
  return (await importWithRetry<{ default: Catalogue }>(() => catalogues(file))).default;
}
