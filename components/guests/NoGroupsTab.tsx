import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { ownRequestsSource } from '@/lib/api/groups';

/** In place of a tab, for a guest who has nothing to read and nobody to write to. */
export function NoGroupsTab({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const isWaiting = useLiveList(ownRequestsSource(useAccount().user.id)).rows.length > 0;
  return (
    <TabScreen title={title}>
      <ScrollBody>
        <EmptyState
          icon={isWaiting ? 'hourglass-outline' : 'people-outline'}
          title={t(isWaiting ? 'guests.waiting' : 'guests.noGroups')}
          hint={t('guests.noGroupsHint')}
        />
        {!isWaiting && <EnterCodeButton />}
      </ScrollBody>
    </TabScreen>
  );
}
