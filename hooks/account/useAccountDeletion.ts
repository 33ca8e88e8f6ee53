import { useTranslation } from 'react-i18next';
import { useAction, type ServerAction } from '@/hooks/actions/useAction';
import { deleteAccount } from '@/lib/api/privacy';
import { signOut } from '@/lib/session/session';
import { showToast } from '@/lib/stores/toast';

export function useAccountDeletion(): ServerAction<[withPostsAndComments: boolean]> {
  const { t } = useTranslation();

  async function deleteAndSignOut(withPostsAndComments: boolean): Promise<void> {
    await deleteAccount(withPostsAndComments);
    await signOut();
    showToast(t('account.deletion.done'));
  }

  return useAction(deleteAndSignOut, {
    title: t('account.deletion.question'),
    message: t('comments.deleteWarning'),
    confirmLabel: t('posts.delete'),
    destructive: true,
  });
}
