import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { placesLeft } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import type { Attending } from '@/hooks/events/useAttendance';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { ownAnswerSource } from '@/lib/api/events';

const ICONS = {
  accepted: 'checkmark-circle',
  waitlisted: 'hourglass',
  declined: 'close-circle',
} as const;

export function AnswerToggle({ postId, of }: { postId: string; of: Attending }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { event, state, isSending, accept, decline } = of;
  // The event itself cannot tell someone who declined from someone who has not answered.
  const stored = useLiveList(ownAnswerSource(postId, user.id));
  const hasAnswered =
    state !== 'declined' || isSending || stored.rows.some((answer) => answer.state);
  const mustWait = state !== 'accepted' && placesLeft(event) === 0;
  const value = hasAnswered ? state !== 'declined' : undefined;
  const offers = [
    { value: true, label: t('events.accept'), icon: 'checkmark' },
    { value: false, label: t('events.decline'), icon: 'close' },
  ] as const;
  // The chosen side says what came of it, or it would read as still to be pressed.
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
