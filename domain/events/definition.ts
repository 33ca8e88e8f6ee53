import * as z from 'zod';
import { timesText } from '../i18n/dates';
import { mapVersions } from '../merge';
import type { Places } from '../participants';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { followingInput, repeatInput } from '../series/calls';
import { SINGLE_DATE, type SeriesForm } from '../series/form';
import { newSeries } from '../series/series';
import { eventInput, type EventInput } from './calls';
import { answerOptionsOf, mergedEvent } from './edit';
import { revisedEvent, savedEventInput } from './event';
import { isImported, isUnderHelp, seriesKey, type EventPost } from './eventPost';
import { blankEventForm, eventFormOf, eventInputOf, type EventForm } from './form';

const fields = {
  event: eventInput.nullish(),
  /** Makes a new event the first date of a series. */
  repeat: repeatInput.nullish(),
  /** Makes the same edit to the later dates of its series. */
  andFollowing: z.boolean().nullish(),
  following: followingInput.nullish(),
};

type Form = SeriesForm & { event: EventForm };

export const eventDefinition: PostDefinition<EventPost, typeof fields, Form> = {
  fields,
  savedInput: ({ event }) => ({ event: savedEventInput(event) }),
  mergedInput: (versions, merge) => ({ event: mergedEvent(mapVersions(versions, eventIn), merge) }),
  checkInput(input, before) {
    const { place, everyoneComes, maxParticipants } = eventIn(input);
    // A calendar file need not name a place, so its dates may do without.
    refuseUnless(place || isImported(before), 'required', 'event.place');
    refuseUnless(!everyoneComes || !maxParticipants, 'limitForEveryone', 'event.maxParticipants');
  },
  blankForm: (now) => ({ event: blankEventForm(now), ...SINGLE_DATE }),
  formOf: (input) => ({
    event: eventFormOf(eventIn(input)),
    andFollowing: input.andFollowing ?? false,
  }),
  inputOf: ({ event, repeat, andFollowing, following }, original) => ({
    event: eventInputOf(event, original?.event),
    repeat,
    andFollowing,
    following,
  }),
  needsReview: ({ andFollowing }) => andFollowing,
  revise(input, before, now) {
    const { id, repeat } = input;
    const event = revisedEvent(eventIn(input), before?.event, now);
    return {
      event,
      inHelp: isUnderHelp(event, before, now),
      ...(repeat && !before && { series: newSeries(id, event.startsAt, repeat) }),
    };
  },
  refusesSchedule: ({ repeat }, before) =>
    before ? !!before.series || isImported(before) : !!repeat,
  runsUntil: ({ event }) => event?.endsAt,
  texts: ({ event }) => [...event.shifts.map(({ label }) => label), event.place],
  exported({ event, series }) {
    const { startsAt, endsAt, allDay, place, cancelled } = event;
    const shifts = event.shifts.map((shift) => ({
      label: shift.label,
      hours: shift.hours,
      ...countsOf(shift),
    }));
    return {
      event: {
        startsAt,
        endsAt,
        allDay,
        place,
        cancelled,
        shifts,
        ...countsOf(event),
        ...answerOptionsOf(event),
      },
      ...(series && { series: { id: series.id, rhythm: series.rhythm } }),
    };
  },
  publicDetails: ({ event }, translator, now) => ({
    labels: [event.cancelled && translator.t('events.cancelled')],
    facts: [timesText(translator, event, now, 'longDay'), event.place],
  }),
  dateOf: ({ event }) => event,
  seriesKey,
  hasResponses: ({ event }) =>
    [event, ...event.shifts].some(
      ({ acceptedCount, waitingCount }) => acceptedCount + waitingCount > 0,
    ),
};

export function eventIn({ event }: { event?: EventInput | null }): EventInput {
  refuseUnless(event, 'invalidInput', 'event');
  return event;
}

function countsOf({ maxParticipants, acceptedCount }: Places): Partial<Places> {
  return { maxParticipants, acceptedCount };
}
