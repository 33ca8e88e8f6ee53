import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Group } from '@/domain/groups/group';
import { roleIn } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useLeaving } from '@/hooks/groups/useLeaving';
import { confirm } from '@/lib/stores/dialog';

export function LeaveButton({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { leave, isOutsider } = useLeaving(group);
  const label = t('groups.joining.leave');
  const names = (user.dependants ?? [])
    .filter(({ groupIds }) => groupIds.includes(group.id))
    .map(({ firstName }) => firstName)
    .join(', ');
  const warnings = [
    t('groups.joining.leaveWarning'),
    names && t('groups.joining.familyLeaves', { names }),
    isOutsider && t('guests.returnByInvitation'),
  ];
  const { run, busy } = useAction(leave, {
    title: t('groups.joining.leaveQuestion', { name: group.name }),
    message: warnings.filter(Boolean).join(' '),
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
