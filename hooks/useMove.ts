import { useTranslation } from 'react-i18next';

import { homeInput, type HomeInput } from '@/domain/accounts/signIn';
import { findHome } from '@/lib/api/accounts';
import { moveHome } from '@/lib/api/rights';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';

import { useCloseScreen } from './useCloseScreen';
import { useServerForm, type ServerForm } from './useServerForm';

/** The form with which a resident moves to another postal code. */
export function useMove(): ServerForm<HomeInput> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  async function move(home: HomeInput): Promise<void> {
    const { name } = await findHome(home);
    const isSure = await confirm({
      title: t('rights.move.question', { name }),
      message: t('rights.move.hint'),
      confirmLabel: t('rights.move.confirm'),
    });
    if (!isSure) return;
    await moveHome(home);
    showToast(t('rights.move.done', { name }), 'success');
    closeScreen();
  }

  return useServerForm(homeInput, { postalCode: '', municipalityId: null }, move);
}
