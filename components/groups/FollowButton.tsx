import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { isFollowing } from '@/domain/accounts/audiences';
import { hearsOfficialPostsOf, livesIn } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { followGroup } from '@/lib/api/groups';
import { askForNotifications } from '@/lib/push';
import { showToast } from '@/lib/stores/toast';

/** Not offered to a resident who hears of the group's posts anyway, because they are official. */
export function FollowButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const follows = isFollowing(user, group.id);
  const toggle = useAction(async () => {
    await followGroup(group.id, !follows);
    if (follows) return;
    showToast(t('groups.following.started'), 'success');
    askForNotifications();
  });
  const hearsAnyway = group.officialFor && hearsOfficialPostsOf(user, group.officialFor);
  if (hearsAnyway || !livesIn(user, group.regionId)) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon={follows ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(follows ? 'groups.following.stop' : 'groups.following.start')}
      busy={toggle.busy}
      onPress={toggle.run}
    />
  );
}
