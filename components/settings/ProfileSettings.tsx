import type { ReactElement } from 'react';

import { NoRows } from '@/components/lists/NoRows';
import { MenuCard } from '@/components/ui/MenuCard';
import { useOwnProfile } from '@/hooks/useOwnProfile';

import { BioRow } from './BioRow';
import { NameRow } from './NameRow';
import { OwnProfileCard } from './OwnProfileCard';

export function ProfileSettings(): ReactElement {
  const { data: profile, ...loading } = useOwnProfile();
  if (!profile) return <NoRows of={loading} skeleton="row" />;
  return (
    <>
      <OwnProfileCard profile={profile} />
      <MenuCard>
        <BioRow profile={profile} />
        <NameRow />
      </MenuCard>
    </>
  );
}
