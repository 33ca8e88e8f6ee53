import { createInstance } from 'i18next';
import { catalogueOf } from '@/domain/i18n/catalogue';
import * as texts from '@/domain/i18n/texts';
import { initI18n, type Translator } from '@/domain/i18n/translator';
import type { Language } from '@/domain/language';

const translators: Partial<Record<Language, Translator>> = {};

/** A language is set up when it is first needed, since most calls write no words at all. */
export function translatorFor(language: Language): Translator {
  return (translators[language] ??= createTranslator(language));
}

function createTranslator(language: Language): Translator {
  const instance = createInstance();
  const resources = { [language]: { translation: catalogueOf(texts, language) } };
  initI18n(instance, { lng: language, resources });
  return { language, t: instance.t };
}
