import type { FieldDescription } from '@/components/forms/FieldValue';
import { dotted } from '@/domain/dotted';
import { eventIn } from '@/domain/events/definition';
import { answerOptionsOf, shiftIdOf } from '@/domain/events/edit';
import type { EventPost } from '@/domain/events/eventPost';
import type { PostInput } from '@/domain/posts/calls';
import { movedHours, shiftOffset } from '@/domain/shifts/move';
import { periodOn } from '@/domain/time/wallClock';
import { i18n } from '@/lib/i18n';
import { answerByText, guestsText } from '@/lib/i18n/answers';
import { formatTimes } from '@/lib/i18n/eventTimes';

export function describeEventField(
  name: string,
  input: PostInput,
  post: EventPost,
): FieldDescription {
  const { startsAt, endsAt, allDay, place, maxParticipants } = eventIn(input);
  const options = answerOptionsOf(eventIn(input));
  switch (name) {
    case 'time':
      return {
        label: i18n.t('edits.time'),
        text: formatTimes({ startsAt, endsAt, allDay: !!allDay }, Date.now()),
      };
    case 'place':
      return { label: i18n.t('events.place'), text: place };
    case 'maximum':
      return { label: i18n.t('events.maximum'), text: maxParticipants?.toString() };
    case 'extraGuests':
      return { label: i18n.t('answers.allowGuests'), text: guestsText(options.maxExtraGuests) };
    case 'answerBy':
      return { label: i18n.t('answers.answerBy'), text: answerByText({ ...options, startsAt }) };
    case 'everyoneComes':
      return {
        label: i18n.t('events.people.accepted'),
        text: options.everyoneComes ? i18n.t('answers.everyoneComes') : undefined,
      };
    default:
      return { label: i18n.t('shifts.title'), text: shiftText(shiftIdOf(name), input, post) };
  }
}

function shiftText(shiftId: string | undefined, input: PostInput, post: EventPost): string {
  const event = eventIn(input);
  const shift = event.shifts?.find(({ id }) => id === shiftId);
  if (!shift)
    return dotted(
      post.event.shifts.find(({ id }) => id === shiftId)?.label,
      i18n.t('edits.removed'),
    );
  const offset = shiftOffset(post.event, event, event.shiftMove ?? 'byDays');
  const period = shift.hours && periodOn(event.startsAt, movedHours(shift.hours, offset));
  return dotted(
    shift.label,
    period && formatTimes(period, Date.now()),
    i18n.t('edits.needed', { needed: shift.needed }),
  );
}
