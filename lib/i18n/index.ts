// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogueOf, type InLanguage } from '@/domain/i18n/catalogue';
import { atPlace } from '@/domain/i18n/french';
import * as texts from '@/domain/i18n/texts';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/domain/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InLanguage<typeof texts, 'en'> };
  }
}

export const i18n = createInstance().use(initReactI18next);

function deviceLanguage(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode);
  return preferred.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export function currentLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

export function showLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', catalogueOf(texts, language));
  void i18n.changeLanguage(language);
}

export function startTranslations(): void {
  // React draws strings as text, so HTML escaping would only garble names such as D'Exemple.
  void i18n.init({
    resources: {},
    fallbackLng: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('atPlace', atPlace);
  showLanguage(deviceLanguage());
}
