import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MomentField } from '@/components/forms/MomentField';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import type { ComposerPart } from '@/hooks/useComposer';
import { useField } from '@/hooks/useField';

import { TranslationFields } from './TranslationFields';

export function AlertFields({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [authorGroupId, original] = useWatch({ control, name: ['authorGroupId', 'original'] });
  const isOn = useField(control, 'alert.isOn');
  const endsAt = useField(control, 'alert.endsAt');
  if (!user.groups[authorGroupId ?? '']?.officialFor && !isOn.value) return null;

  return (
    <>
      <MenuCard>
        <SwitchRow
          label={t('official.asAlert')}
          hint={t('official.asAlertHint')}
          {...isOn}
          disabled={original?.alert !== undefined}
        />
      </MenuCard>
      {isOn.value && (
        <>
          <MomentField label={t('official.endsAt')} {...endsAt} />
          <TranslationFields control={control} />
        </>
      )}
    </>
  );
}
