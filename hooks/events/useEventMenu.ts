import { useTranslation } from 'react-i18next';
import type { MenuAction, PostMenu } from '@/constants/ui';
import { takesAnswers } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { Ending } from '@/domain/series/calls';
import { useNow } from '@/hooks/ui/useNow';
import { cancelEvent } from '@/lib/api/events';
import { endSeries } from '@/lib/api/series';
import { attemptIfSure } from '@/lib/failures';

export function useEventMenu(
  post: EventPost,
  { edit, copy, remove, onDeleted }: PostMenu,
): MenuAction[] {
  const { t } = useTranslation();
  const { id, event, series } = post;
  const now = useNow();
  const cancelFollowing = useEndSeries(post, 'cancel');
  const deleteFollowing = useEndSeries(post, 'delete', onDeleted);
  const label = t(series ? 'series.cancel.one' : 'events.cancel');

  const question = {
    title: t('events.cancelQuestion'),
    message: t('events.cancelWarning'),
    confirmLabel: label,
    cancelLabel: t('events.keep'),
    destructive: true,
  };
  const cancel = () => attemptIfSure(question, () => cancelEvent(id));
  const cancelling: MenuAction[] = [
    { ...LOOKS.cancel, label, onPress: cancel },
    ...cancelFollowing,
  ];
  return [
    edit,
    ...copy,
    ...(takesAnswers(event, now) ? cancelling : []),
    remove(series && t('series.delete.one')),
    ...deleteFollowing,
  ];
}

const LOOKS = {
  cancel: { icon: 'close-circle-outline', tone: 'warm' },
  delete: { icon: 'trash-outline', tone: 'danger' },
} as const;

/** The menu's row for "this date and all that follow". A single event has none. */
function useEndSeries(post: EventPost, ending: Ending, onEnded?: () => void): MenuAction[] {
  const { t } = useTranslation();

  const question = {
    title: t(`series.${ending}.question`),
    message: `${t(`series.${ending}.result`)} ${t('series.endWarning')}`,
    confirmLabel: t(`series.${ending}.confirm`),
    cancelLabel: t('series.keep'),
    destructive: true,
  };

  const end = () => attemptIfSure(question, () => endSeries(post.id, ending).then(onEnded));
  return post.series
    ? [{ ...LOOKS[ending], label: t(`series.${ending}.following`), onPress: end }]
    : [];
}
