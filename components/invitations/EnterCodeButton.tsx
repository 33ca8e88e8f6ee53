import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function EnterCodeButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="quiet"
      icon="mail-open-outline"
      label={t('invitations.have')}
      onPress={() => router.navigate('/invitation')}
    />
  );
}
