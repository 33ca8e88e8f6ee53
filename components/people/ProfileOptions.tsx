import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import { fullName, type Profile } from '@/domain/accounts/user';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { useBlock } from '@/hooks/people/useBlock';

/** The menu on someone else's profile. */
export function ProfileOptions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { isBlocked, label, toggle } = useBlock(profile.id, fullName(profile));
  const reporting = useReportActions({ targetType: 'user', targetId: profile.id });
  return (
    <OptionsButton
      label={t('people.options')}
      actions={[
        ...reporting,
        { icon: 'ban-outline', tone: isBlocked ? 'primary' : 'danger', label, onPress: toggle },
      ]}
    />
  );
}
