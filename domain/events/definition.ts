import * as z from 'zod';
import type { Participants } from '../participants';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { repeatInput } from '../series/calls';
import { SINGLE_DATE, type SeriesForm } from '../series/form';
import { newSeries } from '../series/series';
import { eventInput } from './calls';
import { revisedEvent } from './event';
import { isUnderHelp, type EventPost } from './eventPost';
import { blankEventForm, eventFormOf, eventInputOf, type EventForm } from './form';

const fields = {
  event: eventInput.nullish(),
  /** Makes a new event the first date of a series. */
  repeat: repeatInput.nullish(),
  /** Makes the same edit to the later dates of its series. */
  andFollowing: z.boolean().nullish(),
};

type Form = SeriesForm & { event: EventForm };

export const eventDefinition: PostDefinition<EventPost, typeof fields, Form> = {
  section: 'feed',
  // An event is under Help while it lacks helpers.
  alsoListedAs: 'helpSeek',
  fields,
  blankForm: (now) => ({ event: blankEventForm(now), ...SINGLE_DATE }),
  formOf: ({ event }) => ({ event: eventFormOf(event) }),
  inputOf: ({ event, repeat, andFollowing }) => ({
    event: eventInputOf(event),
    repeat,
    andFollowing,
  }),
  revise({ id, event: input, repeat }, before, now) {
    refuseUnless(input, 'invalidInput', 'event');
    const event = revisedEvent(input, before?.event, now);
    return {
      event,
      inHelp: isUnderHelp(event, before, now),
      ...(repeat && !before && { series: newSeries(id, input.startsAt, repeat) }),
    };
  },
  texts: ({ event }) => [...event.shifts.map(({ label }) => label), event.place],
  exported({ event, series }) {
    const { startsAt, endsAt, allDay, place, cancelled } = event;
    const shifts = event.shifts.map((shift) => ({
      label: shift.label,
      hours: shift.hours,
      ...countsOf(shift),
    }));
    return {
      event: { startsAt, endsAt, allDay, place, cancelled, shifts, ...countsOf(event) },
      ...(series && { series: { id: series.id, rhythm: series.rhythm } }),
    };
  },
  hasResponses: ({ event }) => event.acceptedCount + event.helperIds.length > 0,
};

function countsOf({ maxParticipants, acceptedCount }: Participants): Partial<Participants> {
  return { maxParticipants, acceptedCount };
}
