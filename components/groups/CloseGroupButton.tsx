import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { closeGroup } from '@/lib/api/groups';

export function CloseGroupButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const label = t('groupAdmin.close');
  const close = () => closeGroup(group.id).then(() => router.dismissTo('/groups'));
  const { run, busy } = useAction(close, {
    title: t('groupAdmin.closeQuestion', { name: group.name }),
    message: t('groupAdmin.closeWarning'),
    confirmLabel: label,
    destructive: true,
  });
  if (!mayInGroup(user, group.id, 'close')) return null;

  return <Button variant="danger" icon="trash-outline" label={label} busy={busy} onPress={run} />;
}
