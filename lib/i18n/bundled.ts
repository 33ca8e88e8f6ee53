// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { catalogueOf, type Catalogue } from '@/domain/i18n/catalogue';
import * as texts from '@/domain/i18n/texts';
import type { Language } from '@/domain/language';

export function bundledTexts(language: Language): Catalogue {
  return catalogueOf(texts, language);
}
