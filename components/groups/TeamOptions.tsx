import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionsButton } from '@/components/forms/OptionsButton';
import type { MenuAction } from '@/components/ui/MenuRow';
import type { Team } from '@/domain/groups/team';
import { deleteTeam } from '@/lib/api/groups';
import { attempt } from '@/lib/failures';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/lib/stores/dialog';

import { TeamNameSheet } from './TeamNameSheet';

export function TeamOptions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setRenaming] = useState(false);
  const rename = t('teams.rename');

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('teams.deleteQuestion', { name: team.name }),
      message: t('teams.deleteWarning'),
      confirmLabel: t('teams.delete'),
      destructive: true,
    });
    if (isSure && (await attempt(() => deleteTeam(team.id)))) goBack();
  }

  const actions: MenuAction[] = [
    { icon: 'create-outline', label: rename, onPress: () => setRenaming(true) },
    { icon: 'trash-outline', tone: 'danger', label: t('teams.delete'), onPress: remove },
  ];
  return (
    <>
      <OptionsButton label={t('teams.options')} actions={actions} />
      {isRenaming && (
        <TeamNameSheet title={rename} team={team} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
