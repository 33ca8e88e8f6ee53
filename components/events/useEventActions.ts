import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui/MenuRow';
import { takesAnswers } from '@/domain/events/event';
import type { Post } from '@/domain/posts/post';
import { useNow } from '@/hooks/useNow';
import { cancelEvent } from '@/lib/api/events';
import { attempt } from '@/lib/failures';
import { confirm } from '@/lib/stores/dialog';

/** What someone who manages the post can do because it is an event. */
export function useEventActions({ id, event }: Post): MenuAction[] {
  const { t } = useTranslation();
  const now = useNow();
  if (!event || !takesAnswers(event, now)) return [];

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('events.cancelQuestion'),
      message: t('events.cancelWarning'),
      confirmLabel: t('events.cancel'),
      destructive: true,
    });
    if (isSure) await attempt(() => cancelEvent(id));
  }
  return [
    { icon: 'close-circle-outline', tone: 'warm', label: t('events.cancel'), onPress: cancel },
  ];
}
