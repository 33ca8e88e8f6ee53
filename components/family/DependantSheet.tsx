import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { dependantForm } from '@/domain/accounts/calls';
import { DEPENDANT_LIMITS } from '@/domain/accounts/dependants';
import type { Dependant } from '@/domain/accounts/user';
import { isForFamilies } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useField } from '@/hooks/forms/useField';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { removeDependant, saveDependant } from '@/lib/api/dependants';

interface Props {
  /** A new one has no name yet. */
  dependant: Dependant;
  onClose: () => void;
}

export function DependantSheet({ dependant: { id, ...saved }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const teamsIn = (groupIds: string[]) =>
    Object.values(user.teams ?? {}).filter(({ groupId }) => groupIds.includes(groupId));
  const form = useServerForm(dependantForm, saved, (typed) => {
    const offeredIds = teamsIn(typed.groupIds).map((team) => team.id);
    const teamIds = typed.teamIds.filter((teamId) => offeredIds.includes(teamId));
    return saveDependant({ ...typed, teamIds, id }).then(onClose);
  });
  const groupIds = useField(form.control, 'groupIds');
  const teamIds = useField(form.control, 'teamIds');
  const removing = useAction(() => removeDependant(id).then(onClose), {
    title: t('family.removeQuestion', { name: saved.firstName }),
    message: t('family.removeWarning'),
    confirmLabel: t('family.remove'),
    destructive: true,
  });
  const groups = Object.entries(user.groups)
    .filter(([groupId, group]) => isForFamilies(group) || saved.groupIds.includes(groupId))
    .map(([value, { name }]) => ({ value, label: name }));

  return (
    <Sheet visible title={saved.firstName || t('family.add')} onClose={onClose}>
      <FormText
        control={form.control}
        name="firstName"
        label={t('family.firstName')}
        limit={DEPENDANT_LIMITS.firstName}
        autoCapitalize="words"
        autoFocus={!saved.firstName}
      />
      {groups.length > 0 && (
        <MultiChoiceChips label={t('family.groups')} options={groups} {...groupIds} />
      )}
      {groupIds.value.length > 0 && (
        <MultiChoiceChips
          label={t('family.teams')}
          hint={t('family.teamsHint')}
          options={teamsIn(groupIds.value).map((team) => ({ value: team.id, label: team.name }))}
          {...teamIds}
        />
      )}
      <Button label={t('groups.save')} busy={form.busy} onPress={form.submit} />
      {saved.firstName !== '' && (
        <Button
          variant="danger"
          label={t('family.remove')}
          busy={removing.busy}
          onPress={removing.run}
        />
      )}
    </Sheet>
  );
}
