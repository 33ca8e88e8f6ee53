import { between } from '@/dev/demo/weekdays';
import { takeShift } from '@/functions/src/shifts/takeShift';

import { publishEvent } from './events';
import { evening } from './series';

export const GRILL = { id: 'grill', label: 'Grill', needed: 1, hours: between(18, 20) };
export const CAKE = { id: 'cake', label: 'Cake', needed: 1 };

/** An evening a week from now, with those shifts. */
export function publishFestival(author, shifts, fields = {}) {
  return publishEvent(author, { ...evening(7), shifts }, { title: 'Festival', ...fields });
}

export async function take(person, post, shift, taking = true) {
  return (await person.call(takeShift, { postId: post.id, shiftId: shift.id, taking })).state;
}
