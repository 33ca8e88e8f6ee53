// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogueOf } from '@/domain/i18n/catalogue';
import * as texts from '@/domain/i18n/texts';
import { initI18n, type Translator } from '@/domain/i18n/translator';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/domain/language';

export const i18n = createInstance().use(initReactI18next);

function deviceLanguage(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

export function currentTranslator(): Translator {
  return { language: currentLanguage(), t: i18n.t };
}

export function showLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', catalogueOf(texts, language));
  void i18n.changeLanguage(language);
}

export function startTranslations(): void {
  initI18n(i18n);
  showLanguage(deviceLanguage());
}
