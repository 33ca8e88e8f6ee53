import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import type { Duty } from '@/domain/shifts/duties';

/** A shift as an event of its own, which a calendar replaces when the shift or its event moves. */
export function asCalendarEntry({ id, post, shift, ...times }: Duty): EventPost {
  const sequence = post.event.sequence + shift.sequence;
  return {
    ...post,
    id,
    title: dotted(shift.label, post.title),
    event: { ...post.event, ...times, sequence },
  };
}
