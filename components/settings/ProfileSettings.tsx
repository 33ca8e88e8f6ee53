import type { ReactElement } from 'react';
import { NoRows } from '@/components/lists/NoRows';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { MenuCard } from '@/components/ui/MenuCard';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';
import { BioRow } from './BioRow';
import { NameRow } from './NameRow';
import { OwnProfileCard } from './OwnProfileCard';
import { RemoveBioRow } from './RemoveBioRow';

export function ProfileSettings(): ReactElement {
  const { id, suspended } = useAccount().user;
  const { data: profile, ...loading } = useOwnProfile();
  if (!profile) return <NoRows of={loading} skeleton="row" />;
  return (
    <>
      {suspended && <HiddenNotice targetType="user" targetId={id} />}
      <OwnProfileCard profile={profile} />
      <MenuCard>
        {!suspended && <BioRow profile={profile} />}
        {suspended && profile.bio !== '' && <RemoveBioRow userId={id} />}
        <NameRow />
      </MenuCard>
    </>
  );
}
