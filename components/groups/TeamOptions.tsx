import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction } from '@/constants/ui';
import type { Team } from '@/domain/groups/team';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { deleteTeam } from '@/lib/api/groups';
import { attemptIfSure } from '@/lib/failures';
import { TeamNameSheet } from './TeamNameSheet';

export function TeamOptions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [isRenaming, setRenaming] = useState(false);
  const rename = t('teams.rename');

  const question = {
    title: t('teams.deleteQuestion', { name: team.name }),
    message: t('teams.deleteWarning'),
    confirmLabel: t('teams.delete'),
    destructive: true,
  };

  const remove = () => attemptIfSure(question, () => deleteTeam(team.id).then(closeScreen));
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
