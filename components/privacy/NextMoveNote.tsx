import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { nextMoveAt } from '@/domain/accounts/changes';
import { useAccount } from '@/hooks/account/useAccount';
import { useNow } from '@/hooks/ui/useNow';
import { formatMoment } from '@/lib/i18n/dates';

/** Tells someone who has just moved how long they must wait, before they fill anything in. */
export function NextMoveNote(): ReactElement | null {
  const { t } = useTranslation();
  const allowedAt = nextMoveAt(useAccount().user);
  if (useNow() >= allowedAt) return null;
  return (
    <Banner
      tone="warm"
      icon="time-outline"
      title={t('refusals.movedRecently')}
      hint={t('account.move.next', { moment: formatMoment(allowedAt, 'dayAndTime') })}
    />
  );
}
