import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { showFailure } from '@/lib/failures';
import { countDrafts } from '@/lib/outboxes';
import { signOut } from '@/lib/session/session';
import { confirm } from '@/lib/stores/dialog';
import { useAccount } from './useAccount';

/** Signs out after asking, and after saying what would be lost. */
export function useSignOut(): { ask: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { busy, unlessBusy } = useOneAtATime();

  async function ask(): Promise<void> {
    const count = countDrafts();
    const warning = count > 0 ? `${t('settings.signOut.drafts', { count })} ` : '';
    const isSure = await confirm({
      title: t('settings.signOut.question'),
      message: warning + t(`settings.signOut.${user.phone === null ? 'noWayBack' : 'hint'}`),
      confirmLabel: t('settings.signOut.label'),
      destructive: true,
    });
    if (isSure) await unlessBusy(() => signOut().catch(showFailure));
  }
  return { ask, busy };
}
