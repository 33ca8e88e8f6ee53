import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRows } from '@/components/lists/NoRows';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';
import { services } from '@/lib/services';
import { BioRow, RemoveBioRow } from './BioRow';
import { OwnProfileCard } from './OwnProfileCard';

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

function NameRow(): ReactElement {
  const { t } = useTranslation();
  const whomToAsk = t('settings.name.ask', { ...services().operator });
  return (
    <ListRow
      leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
      title={t('settings.name.label')}
      subtitle={`${t('settings.name.locked')} ${whomToAsk}`}
    />
  );
}
