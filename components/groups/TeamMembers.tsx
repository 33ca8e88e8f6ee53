import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import type { Team } from '@/domain/groups/team';
import { useEnrolledNames } from '@/hooks/groups/useEnrolledNames';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { saveTeam, teamMembersSource } from '@/lib/api/groups';
import { MemberCard } from './MemberCard';
import { MemberList } from './MemberList';
import { MemberSwitch } from './MemberSwitch';

export function TeamMembers({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const enrolledBy = useEnrolledNames(team.groupId, team.id);
  return (
    <LiveRows
      list={useLiveList(teamMembersSource(team))}
      skeleton="row"
      renderRow={(member) => (
        <MemberCard inTeam member={member} enrolled={enrolledBy(member.userId)} />
      )}
      empty={{
        icon: 'people-circle-outline',
        title: t('teams.empty'),
        hint: t('teams.emptyHint'),
      }}
    />
  );
}

/** All of the group's members, each with a switch that puts them in the team. */
export function TeamAssignment({ team: { id, groupId, memberIds } }: { team: Team }): ReactElement {
  return (
    <MemberList
      groupId={groupId}
      renderMember={(member) => (
        <MemberSwitch
          member={member}
          subject={`team/${id}`}
          isOn={memberIds.includes(member.userId)}
          save={(isIn) => saveTeam({ id, groupId, [isIn ? 'add' : 'drop']: [member.userId] })}
        />
      )}
    />
  );
}
