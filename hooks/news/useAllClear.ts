import { useTranslation } from 'react-i18next';
import type { MenuAction, PostMenu } from '@/constants/ui';
import { isInForce, type NewsPost } from '@/domain/news/alert';
import { useAction, type ServerAction } from '@/hooks/actions/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { giveAllClear } from '@/lib/api/alerts';

export function useAllClear(post: NewsPost): ServerAction<[]> {
  const { t } = useTranslation();
  return useAction(() => giveAllClear(post.id), {
    title: t('official.giveAllClear'),
    message:
      post.status === 'hidden'
        ? t('decisions.nobodyIsTold')
        : t('official.allClearWarning', { municipality: post.municipalityName }),
    confirmLabel: t('drafts.send'),
  });
}

/** "Give the all-clear" takes the place of Delete while an alert is in force, since deleting leaves people warned. */
export function useAlertMenu(post: NewsPost, { edit, remove }: PostMenu): MenuAction[] {
  const { t } = useTranslation();
  const { run } = useAllClear(post);
  const now = useNow();
  if (!post.alert || !isInForce(post.alert, now)) return [edit, remove()];
  const allClear: MenuAction = {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    label: t('official.giveAllClear'),
    hint: t('official.deleteAfterwards'),
    onPress: run,
  };
  return [edit, allClear];
}
