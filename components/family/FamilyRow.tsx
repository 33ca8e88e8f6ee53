import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';

/** Leads to My family. From a group, whoever is added there starts out enrolled in it. */
export function FamilyRow({ groupId }: { groupId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuCard>
      <MenuRow
        icon="happy-outline"
        tone="success"
        label={t(groupId ? 'family.enrol' : 'family.title')}
        hint={groupId ? undefined : t('family.hint')}
        onPress={() => router.navigate({ pathname: '/settings/family', params: { groupId } })}
      />
    </MenuCard>
  );
}
