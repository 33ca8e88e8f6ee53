import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/useAccount';
import { block, unblock } from '@/lib/api/blocks';
import { attempt, attemptIfSure } from '@/lib/failures';
import { useBlockedIds } from './useBlockedIds';

interface BlockSwitch {
  isBlocked: boolean;
  /** What `toggle` would do. */
  label: string;
  toggle: () => Promise<void>;
}

/** Blocks one person, after saying what that means, or lifts the block. */
export function useBlock(personId: string, name: string): BlockSwitch {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isBlocked = useBlockedIds().includes(personId);
  const label = t(isBlocked ? 'people.unblock' : 'people.block');
  const question = {
    title: t('people.blockQuestion', { name }),
    message: t('people.blockMeaning'),
    confirmLabel: label,
    destructive: true,
  };

  async function toggle(): Promise<void> {
    if (isBlocked) await attempt(() => unblock(user.id, personId));
    else await attemptIfSure(question, () => block(user.id, personId));
  }
  return { isBlocked, label, toggle };
}
