import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { User } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { isOver } from '@/domain/events/event';
import { placesLeft } from '@/domain/participants';
import { useAccount } from '@/hooks/account/useAccount';
import type { Attending } from '@/hooks/events/useAttendance';
import { partyText, waitingText } from '@/lib/i18n/answers';

/** Cancelled, the reader's answer, or the places left: as a pill, or `plain` where room is short. */
export function EventStatus({
  of,
  plain,
}: {
  of: Attending;
  plain?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = statusOf(of, useAccount().user, t);
  if (!status) return plain ? null : <StatusPill tone="info" label={t('events.noLimit')} />;
  const { tone, label } = status;
  if (!plain) return <StatusPill tone={tone} label={label} />;
  return (
    <Text variant="caption" tone={tone} bold centered>
      {label}
    </Text>
  );
}

/** Null for an unanswered event with room for everyone. */
function statusOf(of: Attending, user: User, t: TFunction): { tone: Tone; label: string } | null {
  const { event, state, waitingPosition, now } = of;

  const family = partyText(user, { ...of.party, withSelf: false, extraGuests: 0 });
  const going = of.party.withSelf
    ? dotted(t('events.youAreGoing'), family && t('family.with', { names: family }))
    : t('answers.acceptedFor', { names: partyText(user, of.party) });
  const count = placesLeft(event);

  if (event.cancelled) return { tone: 'danger', label: t('events.cancelled') };
  if (isOver(event, now)) return { tone: 'neutral', label: t('events.over') };
  if (state === 'accepted') return { tone: 'success', label: going };
  if (state === 'waitlisted') return { tone: 'warm', label: waitingText(waitingPosition) };
  if (of.hasDeclined) return { tone: 'neutral', label: t('events.youAreNotGoing') };
  if (of.isTooLate) return { tone: 'neutral', label: t('answers.tooLate') };
  if (count === 0) return { tone: 'warm', label: t('events.full') };
  if (event.startsAt <= now) return { tone: 'teal', label: t('events.running') };
  return count === Infinity ? null : { tone: 'info', label: t('events.placesLeft', { count }) };
}
