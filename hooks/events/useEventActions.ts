import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import { takesAnswers } from '@/domain/events/event';
import type { Post } from '@/domain/posts/post';
import { useNow } from '@/hooks/ui/useNow';
import { cancelEvent } from '@/lib/api/events';
import { attemptIfSure } from '@/lib/failures';
import { useEndSeries } from './useEndSeries';

/** What someone who manages the post can do because it is an event. */
export function useEventActions(post: Post): MenuAction[] {
  const { t } = useTranslation();
  const { id, event, series } = post;
  const now = useNow();
  const cancelFollowing = useEndSeries(post, 'cancel');
  const label = t(series ? 'series.cancel.one' : 'events.cancel');
  if (!event || !takesAnswers(event, now)) return [];

  const question = {
    title: t('events.cancelQuestion'),
    message: t('events.cancelWarning'),
    confirmLabel: label,
    cancelLabel: t('events.keep'),
    destructive: true,
  };
  const cancel = () => attemptIfSure(question, () => cancelEvent(id));
  return [
    { icon: 'close-circle-outline', tone: 'warm', label, onPress: cancel },
    ...cancelFollowing,
  ];
}
