import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { placesLeft } from '@/domain/participants';
import type { Attending } from '@/hooks/events/useAttendance';

const ICONS = {
  accepted: 'checkmark-circle',
  waitlisted: 'hourglass',
  declined: 'close-circle',
} as const;

export function AnswerToggle({ of }: { of: Attending }): ReactElement {
  const { t } = useTranslation();

  const { event, state, hasDeclined, accept, decline } = of;
  const hasAnswered = state !== 'declined' || hasDeclined;
  const mustWait = state !== 'accepted' && placesLeft(event) === 0;
  const value = hasAnswered ? state !== 'declined' : undefined;
  const offers = [
    { value: true, label: t('events.accept'), icon: 'checkmark' },
    { value: false, label: t('events.decline'), icon: 'close' },
  ] as const;
  // The chosen chip shows the outcome, or it would look as if it still had to be pressed.
  const outcome = { label: t(`events.answers.${state}`), icon: ICONS[state] };
  return (
    <ChoiceChips
      grow
      label={t('events.yourAnswer')}
      hint={mustWait ? t(`events.waitlistHints.${state}`) : undefined}
      options={offers.map((offer) => (offer.value === value ? { ...offer, ...outcome } : offer))}
      value={value}
      onChange={(going) => (going ? accept() : decline())}
    />
  );
}
