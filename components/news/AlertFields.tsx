import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { Banner } from '@/components/ui/Banner';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { isAlert } from '@/domain/news/alert';
import { withAlertSwitched } from '@/domain/news/form';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { PresettingPart } from '@/hooks/posts/useComposer';
import { TranslationFields } from './TranslationFields';

export function AlertFields({ control, setValues }: PresettingPart): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [authorGroupId, original] = useWatch({ control, name: ['authorGroupId', 'original'] });
  const isOn = useField(control, 'alert.isOn');
  const endsAt = useField(control, 'alert.endsAt');
  const onWebsite = useWatch({ control, name: 'onWebsite' });
  if (!user.groups[authorGroupId ?? '']?.officialFor && !isOn.value) return null;

  if (isAlert(original) && original.alert.allClear) {
    return (
      <>
        <Banner tone="info" icon="checkmark-circle-outline" title={t('official.needsNewAlert')} />
        <TranslationFields control={control} />
      </>
    );
  }

  const wasSent = isAlert(original);
  const effect = wasSent ? 'official.updateHint' : 'official.asAlertHint';
  return (
    <>
      <MenuCard>
        <SwitchRow
          label={t('official.asAlert')}
          hint={t(original?.status === 'hidden' ? 'decisions.nobodyIsTold' : effect)}
          {...isOn}
          onChange={(isWanted) => setValues((form) => withAlertSwitched(form, isWanted, user))}
          disabled={wasSent}
        />
      </MenuCard>
      {isOn.value && (
        <>
          {onWebsite && (
            <Text variant="small" tone="quiet">
              {t('pages.week.alertIsPublic')}
            </Text>
          )}
          <MomentField label={t('official.endsAt')} {...endsAt} />
          <TranslationFields control={control} />
        </>
      )}
    </>
  );
}
