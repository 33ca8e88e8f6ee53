import { useTranslation } from 'react-i18next';
import type { Watch } from '@/domain/accounts/user';
import { watchKey } from '@/domain/market/watch';
import { useAccount } from '@/hooks/account/useAccount';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { watchMarket } from '@/lib/api/market';
import { showToast } from '@/lib/stores/toast';

/** Whether the person is told of such offers, changing at the tap. */
export function useIsWatching(watch: Watch): [boolean, (watching: boolean) => Promise<void>] {
  const { t } = useTranslation();
  const { watches = [] } = useAccount().user;
  const key = watchKey(watch);
  const isStored = watches.some((one) => watchKey(one) === key);
  const [isWatching, update] = useOptimisticValue(`watch/${key}`, isStored, Object.is);

  async function setWatching(watching: boolean): Promise<void> {
    const worked = await update(watching, () => watchMarket(watch, watching));
    if (worked && watching) showToast(t('watches.added'));
  }
  return [isWatching, setWatching];
}
