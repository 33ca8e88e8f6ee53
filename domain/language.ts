export const LANGUAGES = ['de', 'fr', 'it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language, so that a missing translation fails the type check. */
export type Translated = Readonly<Record<Language, string>>;

export const DEFAULT_LANGUAGE: Language = 'de';

/** Each language under its own name, for people who cannot read the current one. */
export const LANGUAGE_NAMES: Translated = {
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  en: 'English',
};

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function inEveryLanguage(textIn: (language: Language) => string): Translated {
  return { de: textIn('de'), fr: textIn('fr'), it: textIn('it'), en: textIn('en') };
}

/** An area's texts, each with its four languages side by side. */
export interface Texts {
  readonly [key: string]: Translated | Texts;
}
