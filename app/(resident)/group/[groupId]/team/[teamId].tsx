import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton } from '@/components/groups/ChatButton';
import { TeamAssignment, TeamMembers } from '@/components/groups/TeamMembers';
import { TeamOptions } from '@/components/groups/TeamOptions';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { teamSource } from '@/lib/api/groups';
import { goBack } from '@/lib/navigation';

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const { data: team, ...loading } = useLiveDocument(teamSource(teamId));
  const [isAssigning, setAssigning] = useState(false);
  if (!team) return <PendingScreen title={t('teams.team')} of={loading} />;

  const isAdmin = mayInGroup(user, team.groupId, 'administer');
  const label = t(isAssigning ? 'teams.done' : 'teams.assign');
  return (
    <Screen
      title={team.name}
      subtitle={user.groups[team.groupId]?.name}
      onBack={goBack}
      actions={
        <>
          {team.memberIds.includes(user.id) && <ChatButton of="team" id={team.id} />}
          {isAdmin && <TeamOptions team={team} />}
        </>
      }
      footer={isAdmin && <Button label={label} onPress={() => setAssigning(!isAssigning)} />}
    >
      {isAdmin && isAssigning ? <TeamAssignment team={team} /> : <TeamMembers team={team} />}
    </Screen>
  );
}
