import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/useAccount';

export default function VillageScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  return (
    <TabScreen title={t('tabs.village')}>
      <ScrollBody>
        <MenuCard>
          <MenuRow
            icon="map-outline"
            tone="teal"
            label={t('village.myRegion')}
            hint={t('village.selected', {
              selected: user.selectedMunicipalityIds.length,
              all: region.municipalityIds.length,
            })}
            onPress={() => router.push('/region')}
          />
        </MenuCard>
      </ScrollBody>
    </TabScreen>
  );
}
