import { between } from '@/dev/demo/weekdays';
import { revisedEvent } from '@/domain/events/event';
import { eventInputOf } from '@/domain/events/form';
import { periodOfShift } from '@/domain/shifts/shift';
import { periodOn } from '@/domain/time/wallClock';
import { migrateEventEdit } from '@/lib/sync/eventEditsMigration';

const on = (day, from, until) => periodOn(Date.UTC(2037, 4, day, 12), between(from, until));
const grill = (hours) => ({ id: 'grill', label: 'Grill', needed: '1', hours });

test.each([
  ['moved the festival takes the shift along', on(16, 10, 42), between(18, 20), on(16, 18, 20)],
  ['let it start earlier leaves the shift', on(8, 10, 66), between(18, 20), on(9, 18, 20)],
  ['also set the shift keeps those times', on(8, 10, 66), between(43, 45), on(9, 19, 21)],
])('a draft of format 1 that %s', (_, times, hours, expected) => {
  const before = revisedEvent({ ...on(9, 10, 42), shifts: [grill(between(18, 20))] }, undefined, 0);
  const form = { ...times, maxParticipants: '', shifts: [grill(hours)] };
  const { content } = migrateEventEdit({
    content: { original: { type: 'event', event: before }, event: form },
  });
  const event = revisedEvent(eventInputOf({ ...content.event, hasDate: true }, before), before, 0);
  expect(periodOfShift(event, event.shifts[0])).toEqual(expected);
});
