import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { zoneKeeperOf } from '@/domain/waste/zone';
import { useAccount } from '@/hooks/account/useAccount';

export function ManageZonesRow(): ReactElement | null {
  const { t } = useTranslation();
  const groupId = zoneKeeperOf(useAccount().user);
  if (!groupId) return null;
  return (
    <MenuCard>
      <MenuRow
        icon="map-outline"
        tone="teal"
        label={t('waste.manage')}
        onPress={() => router.navigate(`/group/${groupId}/waste`)}
      />
    </MenuCard>
  );
}
