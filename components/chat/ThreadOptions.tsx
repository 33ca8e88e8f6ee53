import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { MenuAction } from '@/constants/ui';
import { inboxLink, isEnquiry } from '@/domain/chat/enquiry';
import { partnerIn, type Thread } from '@/domain/chat/thread';
import { groupLink } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { useBlock } from '@/hooks/people/useBlock';
import { setMuted } from '@/lib/api/chat';
import { attempt } from '@/lib/failures';
import { titleOf } from '@/lib/i18n/chat';
import { openProfile } from '@/lib/navigation';

export function ThreadOptions({ thread, muted }: { thread: Thread; muted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { groupId } = thread;
  const partnerId = partnerIn(thread, user.id)?.authorUserId;
  const block = useBlock(partnerId ?? '', titleOf(thread, user));
  const reporting = useReportActions({
    targetType: 'user',
    targetId: partnerId ?? '',
    threadId: thread.id,
  });

  const actions: MenuAction[] = [
    {
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      label: t(muted ? 'chat.unmute' : 'chat.mute'),
      hint: muted ? undefined : t('chat.muteHint'),
      onPress: () => attempt(() => setMuted(user.id, thread.id, !muted)),
    },
  ];
  if (isEnquiry(thread) && mayInGroup(user, thread.groupId, 'postAsGroup')) {
    const onPress = () => router.navigate(inboxLink(thread.groupId));
    actions.push({ icon: 'file-tray-outline', label: t('inbox.show'), onPress });
  }
  if (groupId) {
    const onPress = () => router.navigate(groupLink(groupId));
    actions.push({ icon: 'people-outline', label: t('chat.showGroup'), onPress });
  }
  if (partnerId) {
    actions.push(
      {
        icon: 'person-outline',
        label: t('chat.showProfile'),
        onPress: () => openProfile(partnerId),
      },
      ...reporting,
      { icon: 'ban-outline', tone: 'danger', label: block.label, onPress: block.toggle },
    );
  }
  return <OptionsButton label={t('chat.options')} actions={actions} />;
}
