import type { Resident } from '@/dev/demo/resident';
import { between } from '@/dev/demo/weekdays';
import type { ShiftInput } from '@/domain/shifts/calls';
import { takeShift } from '@/functions/src/events/takeShift';
import { publishEvent } from './events';
import { evening } from './series';

export const GRILL = { id: 'grill', label: 'Grill', needed: 1, hours: between(18, 20) };
export const CAKE = { id: 'cake', label: 'Cake', needed: 1 };

/** An evening a week from now, with those shifts. */
export function publishFestival(author: Resident, shifts: ShiftInput[], fields = {}) {
  return publishEvent(author, { ...evening(7), shifts }, { title: 'Festival', ...fields });
}

export async function take(
  person: Resident,
  post: { id: string },
  shift: { id: string },
  taking = true,
) {
  return (await person.call(takeShift, { postId: post.id, shiftId: shift.id, taking })).state;
}
