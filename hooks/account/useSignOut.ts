import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { showFailure } from '@/lib/failures';
import { OUTBOXES } from '@/lib/outboxes';
import { stopPush } from '@/lib/push';
import { signOut } from '@/lib/session/session';
import { confirm } from '@/lib/stores/dialog';
import { useAccount } from './useAccount';

/** Signs out after asking, and after saying what would be lost or left behind. */
export function useSignOut(): { ask: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { busy, unlessBusy } = useOneAtATime();

  const agreesTo = (title: string, message: string): Promise<boolean> =>
    confirm({ title, message, confirmLabel: t('settings.signOut.label'), destructive: true });

  async function ask(): Promise<void> {
    const count = OUTBOXES.reduce((sum, { store }) => sum + store.getState().drafts.length, 0);
    const warning = count > 0 ? `${t('settings.signOut.drafts', { count })} ` : '';
    const message = warning + t('settings.signOut.hint');
    if (await agreesTo(t('settings.signOut.question'), message)) await unlessBusy(leave);
  }

  async function leave(): Promise<void> {
    const mayLeave = await stopPush(user.id).then(
      () => true,
      () => agreesTo(t('settings.signOut.anyway'), t('settings.signOut.pushStays')),
    );
    if (mayLeave) await signOut().catch(showFailure);
  }
  return { ask, busy };
}
