import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { currentLanguage } from '@/lib/i18n';

export function LanguageChoice({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      grow
      label={t('onboarding.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={currentLanguage()}
      onChange={onChange}
    />
  );
}
