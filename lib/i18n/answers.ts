import type { User } from '@/domain/accounts/user';
import type { Party } from '@/domain/events/answer';
import { lastDayToAnswer, type EventDetails } from '@/domain/events/event';
import { i18n } from '.';
import { formatMoment } from './dates';

/** Far down the waitlist, a person is told no number. */
export function waitingText(position: number): string {
  return position > 0
    ? i18n.t('events.youWait', { position })
    : i18n.t('events.answers.waitlisted');
}

export function guestCountOptions(most: number): { value: number; label: string }[] {
  return Array.from({ length: most + 1 }, (_, value) => ({
    value,
    label: value > 0 ? `+${value}` : i18n.t('answers.none'),
  }));
}

export function guestsText(count: number): string | undefined {
  return count > 0 ? i18n.t('answers.guests', { count }) : undefined;
}

/** "Me, Lea, 2 further guests". */
export function partyText({ dependants = [] }: User, party: Party): string {
  const coming = dependants.filter(({ id }) => party.dependantIds.includes(id));
  return [
    party.withSelf && i18n.t('answers.me'),
    ...coming.map(({ firstName }) => firstName),
    guestsText(party.extraGuests),
  ]
    .filter(Boolean)
    .join(', ');
}

export function answerByText(
  event: Pick<EventDetails, 'startsAt' | 'answerDaysBefore'>,
): string | undefined {
  const day = lastDayToAnswer(event);
  return day === null
    ? undefined
    : i18n.t('answers.answerByDay', { day: formatMoment(day, 'day') });
}
