import { memo, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { initialOf } from '@/domain/accounts/profile';
import { fullName, type Profile } from '@/domain/accounts/user';
import { excerpt } from '@/domain/text';
import { PersonRow } from './PersonRow';

/** About one line, so that the list stays quick to scan. */
const BIO_EXCERPT = 30;

interface Props {
  profile: Profile;
  previous: Profile | undefined;
}

export const NeighbourRow = memo(function NeighbourRow({ profile, previous }: Props): ReactElement {
  const initial = initialOf(profile);
  return (
    <Column gap="sm">
      {(!previous || initialOf(previous) !== initial) && <SectionTitle>{initial}</SectionTitle>}
      <MenuCard>
        <PersonRow
          userId={profile.id}
          name={fullName(profile)}
          photoUrl={profile.photoUrl}
          subtitle={excerpt(profile.bio, BIO_EXCERPT)}
        />
      </MenuCard>
    </Column>
  );
});
