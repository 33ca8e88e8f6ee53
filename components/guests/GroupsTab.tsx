import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueueEntry } from '@/components/moderation/QueueEntry';
import { ClerkMenu } from '@/components/municipality/ClerkMenu';
import { TabScreen } from '@/components/navigation/TabScreen';
import { MenuCard } from '@/components/ui/MenuCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { PersonalMenu } from '@/components/village/PersonalMenu';
import { ManageZonesRow } from '@/components/waste/ManageZonesRow';
import { moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';
import { GuestGroups } from './GuestGroups';

/** A guest's last tab, where residents have Village. */
export function GroupsTab(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <TabScreen title={t('groups.title')}>
      <ScrollBody>
        <ClerkMenu />
        {moderates(user) && (
          <MenuCard>
            <QueueEntry />
          </MenuCard>
        )}
        <ManageZonesRow />
        <GuestGroups />
        <PersonalMenu />
      </ScrollBody>
    </TabScreen>
  );
}
