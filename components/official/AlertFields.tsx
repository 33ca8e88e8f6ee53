import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MomentField } from '@/components/forms/MomentField';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import type { ComposerPart } from '@/hooks/useComposer';
import { problemText } from '@/lib/failures';

import { TranslationFields } from './TranslationFields';

export function AlertFields({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [authorGroupId, original] = useWatch({ control, name: ['authorGroupId', 'original'] });
  const { field: isOn } = useController({ control, name: 'alert.isOn' });
  const { field: endsAt, fieldState } = useController({ control, name: 'alert.endsAt' });
  if (!user.groups[authorGroupId ?? '']?.officialFor && !isOn.value) return null;

  return (
    <>
      <MenuCard>
        <SwitchRow
          label={t('official.asAlert')}
          hint={t('official.asAlertHint')}
          value={isOn.value}
          onChange={isOn.onChange}
          disabled={original?.alert !== undefined}
        />
      </MenuCard>
      {isOn.value && (
        <>
          <MomentField
            label={t('official.endsAt')}
            value={endsAt.value}
            onChange={endsAt.onChange}
            error={problemText(fieldState.error)}
          />
          <TranslationFields control={control} />
        </>
      )}
    </>
  );
}
