import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/constants/ui';
import { isInForce } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { useAction, type ServerAction } from '@/hooks/actions/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { giveAllClear } from '@/lib/api/alerts';

export function useAllClear(post: Post): ServerAction<[]> {
  const { t } = useTranslation();
  return useAction(() => giveAllClear(post.id), {
    title: t('official.giveAllClear'),
    message: t('official.allClearWarning', { municipality: post.municipalityName }),
    confirmLabel: t('drafts.send'),
  });
}

/** Takes the place of Delete while an alert is in force, since deleting leaves people warned. */
export function useAllClearFirst(post: Post): MenuAction | null {
  const { t } = useTranslation();
  const { run } = useAllClear(post);
  const now = useNow();
  if (!post.alert || !isInForce(post.alert, now)) return null;
  return {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    label: t('official.giveAllClear'),
    hint: t('official.deleteAfterwards'),
    onPress: run,
  };
}
