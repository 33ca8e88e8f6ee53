import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { invite } from '@/lib/share';

export function InviteButton({ municipality }: { municipality: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="person-add-outline"
      label={t('people.invite')}
      onPress={() => invite(t('people.invitation', { municipality }))}
    />
  );
}
