import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { roleIn } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { groupsSource } from '@/lib/api/groups';

/** The groups that would have no owner without this person. */
export function GroupsToHandOver(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const ownedIds = Object.keys(user.groups).filter((id) => roleIn(user, id) === 'owner');
  const owned = useLiveList(groupsSource(ownedIds));
  const ownedAlone = owned.rows.filter(({ ownerCount }) => ownerCount === 1);
  if (ownedAlone.length === 0) return null;

  return (
    <>
      <Banner
        tone="warm"
        icon="key-outline"
        title={t('account.handOver.title', { count: ownedAlone.length })}
        hint={t('account.handOver.otherwise')}
      />
      <MenuCard>
        {ownedAlone.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon="people-outline"
            label={name}
            hint={t('account.handOver.how', { role: t('groups.roles.owner') })}
            onPress={() => router.navigate(`/group/${id}/members`)}
          />
        ))}
      </MenuCard>
    </>
  );
}
