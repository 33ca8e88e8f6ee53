import type { i18n, InitOptions, TFunction } from 'i18next';
import type { Language } from '../language';
import type { InLanguage } from './catalogue';
import { atPlace } from './french';
import type * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InLanguage<typeof texts, 'en'> };
  }
}

/** The catalogue in one language. Shared code is handed one, and loads no texts itself. */
export interface Translator {
  language: Language;
  t: TFunction;
}

/** Sets i18next up alike for the app and the server. */
export function initI18n(instance: i18n, options?: InitOptions): void {
  void instance.init({
    resources: {},
    fallbackLng: false,
    showSupportNotice: false,
    // React and the pages' templates escape for themselves. Here it would garble D'Exemple.
    interpolation: { escapeValue: false },
    ...options,
  });
  instance.services.formatter?.add('atPlace', atPlace);
}
