import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SheetRow } from '@/components/ui/SheetRow';
import type { User } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';

const CHOICES = ['municipality', 'region', 'groups'] as const;

export function VisibilityRow(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const options = CHOICES.map((value) => ({ value, label: t(`composer.visibilities.${value}`) }));
  return (
    <SheetRow
      icon="eye-outline"
      tone="teal"
      label={t('settings.visibility.label')}
      hint={options.find(({ value }) => value === user.defaultVisibility)?.label}
    >
      {(close) => (
        <ChoiceChips<User['defaultVisibility']>
          label={t('composer.visibility')}
          hint={t('settings.visibility.hint')}
          options={options}
          value={user.defaultVisibility}
          onChange={(defaultVisibility) => {
            close();
            void attempt(() => saveSettings(user.id, { defaultVisibility }));
          }}
        />
      )}
    </SheetRow>
  );
}
