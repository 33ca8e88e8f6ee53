import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Group } from '@/domain/groups/group';
import { useAction } from '@/hooks/useAction';
import { changeMembership } from '@/lib/api/groups';

export function LeaveButton({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const label = t('groups.joining.leave');
  const { run, busy } = useAction(() => changeMembership({ groupId: group.id, action: 'leave' }), {
    title: t('groups.joining.leaveQuestion', { name: group.name }),
    message: t('groups.joining.leaveWarning'),
    confirmLabel: label,
    destructive: true,
  });

  return <Button variant="quiet" icon="exit-outline" label={label} busy={busy} onPress={run} />;
}
