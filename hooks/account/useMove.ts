import { useTranslation } from 'react-i18next';
import { homeInput, type HomeInput } from '@/domain/accounts/signIn';
import { isGuest } from '@/domain/accounts/user';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { findHome } from '@/lib/api/accounts';
import { moveHome } from '@/lib/api/privacy';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';
import { useAccount } from './useAccount';

/** The form with which a resident moves to another postal code. */
export function useMove(): ServerForm<HomeInput> {
  const { t } = useTranslation();
  const { user } = useAccount();
  const closeScreen = useCloseScreen();

  async function move(home: HomeInput): Promise<void> {
    const { name } = await findHome(home);
    const isSure = await confirm({
      title: t('account.move.question', { name }),
      message: t(isGuest(user) ? 'guests.moveHint' : 'account.move.hint'),
      confirmLabel: t('account.move.confirm'),
    });
    if (!isSure) return;
    await moveHome(home);
    showToast(t('account.move.done', { name }), 'success');
    closeScreen();
  }

  return useServerForm(homeInput, { postalCode: '', municipalityId: null }, move);
}
