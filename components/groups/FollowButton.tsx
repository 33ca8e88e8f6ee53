import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { isFollowing } from '@/domain/accounts/audiences';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { followGroup } from '@/lib/api/groups';
import { askForNotifications } from '@/lib/push';
import { showToast } from '@/lib/stores/toast';

export function FollowButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const follows = isFollowing(useAccount().user, groupId);
  const toggle = useAction(async () => {
    await followGroup(groupId, !follows);
    if (follows) return;
    showToast(t('groups.following.started'), 'success');
    askForNotifications();
  });
  return (
    <Button
      variant="secondary"
      icon={follows ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(follows ? 'groups.following.stop' : 'groups.following.start')}
      busy={toggle.busy}
      onPress={toggle.run}
    />
  );
}
