import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { teamsSource } from '@/lib/api/groups';
import { newId } from '@/lib/ids';
import { TeamNameSheet } from './TeamNameSheet';

interface Props {
  groupId: string;
  offersNew?: boolean;
}

export function TeamList({ groupId, offersNew }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { rows } = useLiveList(teamsSource(groupId));
  const [newTeamId, setNewTeamId] = useState<string>();
  const open = (teamId: string): void => router.navigate(`/group/${groupId}/team/${teamId}`);
  if (rows.length === 0 && !offersNew) return null;

  return (
    <Column gap="sm">
      <SectionTitle>{t('teams.title')}</SectionTitle>
      <MenuCard>
        {rows.map(({ id, name, memberIds }) => (
          <MenuRow
            key={id}
            icon="people-circle-outline"
            tone="teal"
            label={name}
            hint={dotted(
              t('groups.memberCount', { count: memberIds.length }),
              memberIds.includes(user.id) && t('teams.yours'),
            )}
            onPress={() => open(id)}
          />
        ))}
        {offersNew && (
          <MenuRow
            icon="add"
            label={t('teams.create')}
            hint={t('teams.createHint')}
            onPress={() => setNewTeamId(newId())}
          />
        )}
      </MenuCard>
      {newTeamId && (
        <TeamNameSheet
          title={t('teams.create')}
          team={{ id: newTeamId, groupId, name: '' }}
          onSaved={() => open(newTeamId)}
          onClose={() => setNewTeamId(undefined)}
        />
      )}
    </Column>
  );
}
