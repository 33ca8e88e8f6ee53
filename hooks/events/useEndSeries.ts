import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import type { Post } from '@/domain/posts/post';
import type { Ending } from '@/domain/series/calls';
import { endSeries } from '@/lib/api/series';
import { attemptIfSure } from '@/lib/failures';

const LOOKS = {
  cancel: { icon: 'close-circle-outline', tone: 'warm' },
  delete: { icon: 'trash-outline', tone: 'danger' },
} as const;

/** The menu's row for "this date and all that follow". A single event has none. */
export function useEndSeries(post: Post, ending: Ending, onEnded?: () => void): MenuAction[] {
  const { t } = useTranslation();

  const question = {
    title: t(`series.${ending}.question`),
    message: t('series.endWarning'),
    confirmLabel: t(`series.${ending}.confirm`),
    cancelLabel: t('series.keep'),
    destructive: true,
  };

  const end = () => attemptIfSure(question, () => endSeries(post.id, ending).then(onEnded));
  return post.series
    ? [{ ...LOOKS[ending], label: t(`series.${ending}.following`), onPress: end }]
    : [];
}
