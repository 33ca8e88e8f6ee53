import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@/lib/api/rights';
import { signOut } from '@/lib/session/session';
import { showToast } from '@/lib/stores/toast';

import { useAction, type ServerAction } from './useAction';

export function useAccountDeletion(): ServerAction<[withPostsAndComments: boolean]> {
  const { t } = useTranslation();

  async function deleteAndSignOut(withPostsAndComments: boolean): Promise<void> {
    await deleteAccount(withPostsAndComments);
    await signOut();
    showToast(t('rights.deletion.done'));
  }

  return useAction(deleteAndSignOut, {
    title: t('rights.deletion.question'),
    message: t('comments.deleteWarning'),
    confirmLabel: t('posts.delete'),
    destructive: true,
  });
}
