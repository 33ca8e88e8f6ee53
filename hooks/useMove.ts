import { useTranslation } from 'react-i18next';

import { homeInput, type HomeInput } from '@/domain/accounts/signIn';
import type { Municipality } from '@/domain/regions';
import { moveHome } from '@/lib/api/rights';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';

import { useCloseScreen } from './useCloseScreen';
import { useHomeCheck } from './useHomeCheck';
import { useServerForm, type ServerForm } from './useServerForm';

/** The form with which a resident moves to another postal code. */
export function useMove(): { form: ServerForm<HomeInput>; candidates: Municipality[] } {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { candidates, check } = useHomeCheck();

  async function move(home: HomeInput): Promise<void> {
    const { name } = await check(home);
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

  const form = useServerForm(homeInput, { postalCode: '', municipalityId: null }, move);
  return { form, candidates };
}
