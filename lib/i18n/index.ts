import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Catalogue } from '@/domain/i18n/catalogue';
import { initI18n, type Translator } from '@/domain/i18n/translator';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/domain/language';

export const i18n = createInstance().use(initReactI18next);

/** A phone has every language at hand, and a browser fetches one when it is needed. */
export type TextSource = (language: Language) => Catalogue | Promise<Catalogue>;

export const firstLanguageShown = new Promise((resolve) => i18n.on('languageChanged', resolve));

let textsIn: TextSource | undefined;
let wanted: Language | undefined;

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
  wanted = language;
  if (!textsIn || i18n.language === language) return;

  function show(catalogue: Catalogue): void {
    if (wanted !== language) return;
    i18n.addResourceBundle(language, 'translation', catalogue);
    void i18n.changeLanguage(language);
  }

  const texts = textsIn(language);
  if (texts instanceof Promise) void texts.then(show);
  else show(texts);
}

export function startTranslations(source: TextSource): void {
  textsIn = source;
  initI18n(i18n);
  showLanguage(wanted ?? deviceLanguage());
}
