import { dequal } from 'dequal';
import { repeatedDay } from '../series/rhythm';
import type { ShiftInput } from '../shifts/calls';
import { shiftInputOf } from '../shifts/revise';
import { dayOf, type Period } from '../time/days';
import { movedToDay } from '../time/wallClock';
import { isRescheduled } from './event';
import type { EventPostInput } from './eventPost';
import type { SeriesDate } from './seriesDates';

export interface Edit {
  before: SeriesDate;
  after: SeriesDate;
}

/** The same edit for a later date. What the edit left alone stays as that date has it. */
export function carriedOver(edit: Edit, date: SeriesDate): EventPostInput {
  function latest<Part>(partOf: (post: SeriesDate) => Part): Part {
    return partOf(dequal(partOf(edit.before), partOf(edit.after)) ? date : edit.after);
  }
  return {
    id: date.id,
    type: date.type,
    title: latest((post) => post.title),
    body: latest((post) => post.body),
    imageUrls: latest((post) => post.imageUrls),
    onWebsite: latest((post) => post.onWebsite),
    ...latest(({ visibility, municipalityId, groupIds }) => ({
      visibility,
      municipalityId,
      groupIds,
    })),
    event: {
      ...timesFor(date, edit),
      place: latest(({ event }) => event.place),
      maxParticipants: latest(({ event }) => event.maxParticipants),
      shifts: shiftsFor(date, edit),
    },
  };
}

function timesFor(date: SeriesDate, { before, after }: Edit): Period & { allDay: boolean } {
  const { startsAt, endsAt, allDay } = date.event;
  if (!isRescheduled(before.event, after.event)) return { startsAt, endsAt, allDay };

  const { event, series } = after;
  const keepsDay = dayOf(before.event.startsAt) === dayOf(event.startsAt);
  const repeats = date.series.position - series.position;
  const day = keepsDay ? startsAt : repeatedDay(event.startsAt, series.rhythm, repeats);
  return { ...movedToDay(event, day), allDay: event.allDay };
}

function shiftsFor(date: SeriesDate, edit: Edit): ShiftInput[] {
  const [own, before, after] = [shiftsById(date), shiftsById(edit.before), shiftsById(edit.after)];
  const ids = [...new Set([...own.keys(), ...after.keys()])];
  return ids.flatMap((id) => (dequal(before.get(id), after.get(id)) ? own : after).get(id) ?? []);
}

function shiftsById({ event }: SeriesDate): Map<string, ShiftInput> {
  return new Map(event.shifts.map((shift) => [shift.id, shiftInputOf(shift)]));
}
