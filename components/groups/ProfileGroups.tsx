import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Profile } from '@/domain/accounts/user';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { groupsOfPersonSource } from '@/lib/api/groups';
import { holdListAnew } from '@/lib/sync/lists';
import { GroupRow } from './GroupRow';

export function ProfileGroups({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  const { rows } = useLiveList(groupsOfPersonSource(profile.id), holdListAnew);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('groups.title')}</SectionTitle>
      <MenuCard>
        {rows.map((group) => (
          <GroupRow key={group.id} group={group} />
        ))}
      </MenuCard>
    </>
  );
}
