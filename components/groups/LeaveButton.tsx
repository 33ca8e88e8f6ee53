import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Group } from '@/domain/groups/group';
import { roleIn } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { changeMembership } from '@/lib/api/groups';
import { confirm } from '@/lib/stores/dialog';

export function LeaveButton({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const label = t('groups.joining.leave');
  const names = (user.dependants ?? [])
    .filter(({ groupIds }) => groupIds.includes(group.id))
    .map(({ firstName }) => firstName)
    .join(', ');
  const warning = t('groups.joining.leaveWarning');
  const { run, busy } = useAction(() => changeMembership({ groupId: group.id, action: 'leave' }), {
    title: t('groups.joining.leaveQuestion', { name: group.name }),
    message: names ? `${warning} ${t('groups.joining.familyLeaves', { names })}` : warning,
    confirmLabel: label,
    destructive: true,
  });

  async function offerWayOut(): Promise<void> {
    const isAlone = group.memberCount === 1;
    const goesOn = await confirm({
      title: t('groups.onlyOwner.title'),
      message: t(isAlone ? 'groups.onlyOwner.alone' : 'refusals.lastOwner'),
      confirmLabel: t(isAlone ? 'groupAdmin.title' : 'groups.chooseSomeone'),
    });
    if (goesOn) router.navigate(`/group/${group.id}/${isAlone ? 'admin' : 'members'}`);
  }

  const isOnlyOwner = roleIn(user, group.id) === 'owner' && group.ownerCount === 1;
  const onPress = isOnlyOwner ? offerWayOut : run;
  return <Button variant="quiet" icon="exit-outline" label={label} busy={busy} onPress={onPress} />;
}
