import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { GROUP_LIMITS } from '@/domain/groups/calls';
import { teamForm } from '@/domain/groups/form';
import type { Team } from '@/domain/groups/team';
import { useServerForm } from '@/hooks/useServerForm';
import { saveTeam } from '@/lib/api/groups';

interface Props {
  title: string;
  team: Pick<Team, 'id' | 'groupId' | 'name'>;
  onSaved?: () => void;
  onClose: () => void;
}

export function TeamNameSheet({ title, team, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useServerForm(teamForm, { name: team.name }, async ({ name }) => {
    await saveTeam({ id: team.id, groupId: team.groupId, name });
    onClose();
    onSaved?.();
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <FormText
        autoFocus
        control={form.control}
        name="name"
        label={t('teams.name')}
        limit={GROUP_LIMITS.teamName}
        onSubmitEditing={form.submit}
      />
      <Button label={t('groups.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
