import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Group } from '@/domain/groups/group';
import { useAction } from '@/hooks/useAction';
import { changeMembership } from '@/lib/api/groups';
import { confirm } from '@/lib/stores/dialog';

export function LeaveButton({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction(changeMembership);
  const label = t('groups.joining.leave');

  async function leave(): Promise<void> {
    const isSure = await confirm({
      title: t('groups.joining.leaveQuestion', { name: group.name }),
      message: t('groups.joining.leaveWarning'),
      confirmLabel: label,
      destructive: true,
    });
    if (isSure) await run({ groupId: group.id, action: 'leave' });
  }
  return <Button variant="quiet" icon="exit-outline" label={label} busy={busy} onPress={leave} />;
}
