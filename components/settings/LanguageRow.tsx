import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { SheetRow } from '@/components/ui/SheetRow';
import { LANGUAGE_NAMES } from '@/domain/language';
import { useAccount } from '@/hooks/account/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <SheetRow
      icon="language-outline"
      tone="info"
      label={t('onboarding.language')}
      hint={LANGUAGE_NAMES[user.language]}
    >
      {(close) => (
        <LanguageChoice
          onChange={(language) => {
            close();
            void attempt(() => saveSettings(user.id, { language }));
          }}
        />
      )}
    </SheetRow>
  );
}
