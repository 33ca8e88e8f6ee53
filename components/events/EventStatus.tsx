import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import { isOver } from '@/domain/events/event';
import { placesLeft } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import type { Attending } from '@/hooks/events/useAttendance';
import { partyText, waitingText } from '@/lib/i18n/answers';

/** An event's status pill: cancelled, the reader's answer, or the places left. */
export function EventStatus({ of }: { of: Attending }): ReactElement {
  const { t } = useTranslation();
  const { event, state, waitingPosition, now } = of;
  const { user } = useAccount();
  const going = of.party.withSelf
    ? t('events.youAreGoing')
    : t('answers.acceptedFor', { names: partyText(user, of.party) });
  const count = placesLeft(event);

  if (event.cancelled) return <StatusPill tone="danger" label={t('events.cancelled')} />;
  if (isOver(event, now)) return <StatusPill tone="neutral" label={t('events.over')} />;
  if (state === 'accepted') return <StatusPill tone="success" label={going} />;
  if (state === 'waitlisted')
    return <StatusPill tone="warm" label={waitingText(waitingPosition)} />;
  if (of.hasDeclined) return <StatusPill tone="neutral" label={t('events.youAreNotGoing')} />;
  if (of.isTooLate) return <StatusPill tone="neutral" label={t('answers.tooLate')} />;
  if (count === 0) return <StatusPill tone="warm" label={t('events.full')} />;
  if (event.startsAt <= now) return <StatusPill tone="teal" label={t('events.running')} />;
  const label = count === Infinity ? t('events.noLimit') : t('events.placesLeft', { count });
  return <StatusPill tone="info" label={label} />;
}
