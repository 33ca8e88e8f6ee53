import { useTranslation } from 'react-i18next';
import type { TabProps } from '@/constants/groupTabs';
import type { Action } from '@/constants/ui';
import { isFrozen } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { openComposer } from '@/lib/navigation';

/** What a member can add to the open tab, if anything. */
export function useWriteAction({ group, tab }: TabProps): Action | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  const speaksForGroup = mayInGroup(user, group.id, 'postAsGroup') && !isFrozen(group);

  if (tab === 'forum' && mayInGroup(user, group.id, 'takePart')) {
    const onPress = (): void => openComposer({ forumOf: group.id, type: 'discussion' });
    return { label: t('groups.page.writeInForum'), onPress };
  }
  if (tab === 'agenda' && speaksForGroup) {
    const onPress = (): void => openComposer({ authorGroupId: group.id, type: 'event' });
    return { label: t('groups.page.addEvent'), onPress };
  }
  if (tab === 'posts' && speaksForGroup) {
    const type = group.kind === 'business' ? 'marketOffer' : 'news';
    const onPress = (): void => openComposer({ authorGroupId: group.id, type });
    return { label: t('groups.page.post'), onPress };
  }
  return null;
}
