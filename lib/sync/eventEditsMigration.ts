import { dequal } from 'dequal';
import { isEvent } from '@/domain/events/eventPost';
import { asksAboutShifts, shownShiftOffset, type EventForm } from '@/domain/events/form';
import type { PostForm } from '@/domain/posts/form';
import { movedShift } from '@/domain/shifts/move';
import type { Draft } from './draft';

/** In format 1, a form's shifts counted from its own first day, and moved with that day unasked. */
export function migrateEventEdit(draft: Draft<PostForm>): Draft<PostForm> {
  const { original, event: old } = draft.content;
  if (!isEvent(original)) return draft;

  const shiftMove = asksAboutShifts(old, original.event) ? 'byDays' : null;
  const offset = shownShiftOffset({ ...old, shiftMove }, original.event);
  const shifts = old.shifts.map((shift) => {
    const known = original.event.shifts.find(({ id }) => id === shift.id);
    return dequal(known?.hours, shift.hours) ? shift : movedShift(shift, -offset);
  });
  const event: EventForm = { ...old, shiftMove, shifts };
  const series = original.series && { series: { ...original.series, ownFields: [] } };
  return { ...draft, content: { ...draft.content, event, original: { ...original, ...series } } };
}
