import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupsTab } from '@/components/guests/GroupsTab';
import { DamageDrafts } from '@/components/inbox/DamageDrafts';
import { QueueEntry } from '@/components/moderation/QueueEntry';
import { ClerkMenu } from '@/components/municipality/ClerkMenu';
import { EmergencyNumbers } from '@/components/municipality/EmergencyNumbers';
import { MunicipalityCard } from '@/components/municipality/MunicipalityCard';
import { TabScreen } from '@/components/navigation/TabScreen';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { OwnGroups } from '@/components/village/OwnGroups';
import { PersonalMenu } from '@/components/village/PersonalMenu';
import { NextCollections } from '@/components/waste/NextCollections';
import { WeekRow } from '@/components/website/WeekRow';
import { isGuest, municipalityOf } from '@/domain/accounts/user';
import { moderates } from '@/domain/moderation/case';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';

export default function VillageScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  if (isGuest(user)) return <GroupsTab />;

  const municipality = municipalityName(region, municipalityOf(user));
  return (
    <TabScreen title={t('tabs.village')}>
      <ScrollBody>
        <MunicipalityCard />
        <DamageDrafts />
        <ClerkMenu />
        <EmergencyNumbers />
        <MenuCard>
          {moderates(user) && <QueueEntry />}
          <WeekRow municipalityId={municipalityOf(user)} />
          <MenuRow
            icon="flag-outline"
            label={t('groups.title')}
            hint={t('groups.hint')}
            onPress={() => router.navigate('/groups')}
          />
          <MenuRow
            icon="people-outline"
            tone="warm"
            label={t('people.neighbours')}
            hint={t('people.neighboursHint', { municipality })}
            onPress={() => router.navigate('/neighbours')}
          />
          <MenuRow
            icon="map-outline"
            tone="teal"
            label={t('village.myRegion')}
            hint={t('village.selected', {
              selected: user.selectedMunicipalityIds.length,
              all: region.municipalityIds.length,
            })}
            onPress={() => router.navigate('/region')}
          />
        </MenuCard>
        <OwnGroups />
        <NextCollections />
        <PersonalMenu />
      </ScrollBody>
    </TabScreen>
  );
}
