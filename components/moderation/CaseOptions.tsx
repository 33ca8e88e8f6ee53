import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import { hidingLink, type Case } from '@/domain/moderation/case';

/** Leads from the case of a text to the suspension of its author. */
export function CaseOptions({
  of: { targetType, authorUserId },
}: {
  of: Case;
}): ReactElement | null {
  const { t } = useTranslation();
  if (targetType === 'user' || !authorUserId) return null;
  const onPress = (): void =>
    router.navigate(hidingLink({ targetType: 'user', targetId: authorUserId }));
  return (
    <OptionsButton
      label={t('moderation.options')}
      actions={[
        { icon: 'ban-outline', tone: 'danger', label: t('moderation.suspendAuthor'), onPress },
      ]}
    />
  );
}
