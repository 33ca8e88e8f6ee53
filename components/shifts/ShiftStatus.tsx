import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import { placesLeft } from '@/domain/participants';
import type { Shift } from '@/domain/shifts/shift';
import type { Rsvp } from '@/hooks/events/useRsvp';
import { waitingText } from '@/lib/i18n/answers';

export function ShiftStatus({ of }: { of: Rsvp<Shift> }): ReactElement {
  const { t } = useTranslation();
  const { places, state, waitingPosition } = of;
  const missing = placesLeft(places);

  if (missing > 0) return <StatusPill tone="pink" label={t('shifts.missing', { missing })} />;
  if (state === 'waitlisted')
    return <StatusPill tone="warm" label={waitingText(waitingPosition)} />;
  return <StatusPill tone="success" label={t('shifts.complete')} />;
}
