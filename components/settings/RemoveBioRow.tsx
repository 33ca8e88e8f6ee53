import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { saveProfile } from '@/lib/api/people';
import { attemptIfSure } from '@/lib/failures';

export function RemoveBioRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const label = t('settings.bio.remove');
  const question = {
    title: t('settings.bio.removeQuestion'),
    message: t('comments.deleteWarning'),
    confirmLabel: label,
    destructive: true,
  };
  return (
    <MenuRow
      icon="trash-outline"
      tone="danger"
      label={label}
      chevron={false}
      onPress={() => attemptIfSure(question, () => saveProfile(userId, { bio: '' }))}
    />
  );
}
