import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet, type TextSheetProps } from '@/components/forms/TextSheet';
import { teamForm } from '@/domain/groups/form';
import { GROUP_LIMITS } from '@/domain/groups/group';
import type { Team } from '@/domain/groups/team';
import { saveTeam } from '@/lib/api/groups';

interface Props extends Pick<TextSheetProps, 'title' | 'onSaved' | 'onClose'> {
  team: Pick<Team, 'id' | 'groupId' | 'name'>;
}

export function TeamNameSheet({ team, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSheet
      {...sheet}
      schema={teamForm}
      value={team.name}
      label={t('teams.name')}
      limit={GROUP_LIMITS.teamName}
      onSave={(name) => saveTeam({ id: team.id, groupId: team.groupId, name })}
    />
  );
}
