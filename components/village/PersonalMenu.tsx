import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';

/** The foot of the last tab, for residents and guests alike. */
export function PersonalMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuCard>
      <MenuRow
        icon="settings-outline"
        label={t('settings.title')}
        hint={t('settings.hint')}
        onPress={() => router.navigate('/settings')}
      />
    </MenuCard>
  );
}
