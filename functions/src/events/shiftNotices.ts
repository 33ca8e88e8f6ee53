import { titleOfEntry } from '@/domain/events/agenda';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { timesOfShift } from '@/domain/events/shiftTimes';
import { queueOfShift } from '@/domain/events/signUps';
import { isChange, withOldValues, type DateNews } from '@/domain/notifications/kinds/dateNews';
import { everyoneIn, promotedBetween } from '@/domain/participants';
import { takesHelpers, type Shift } from '@/domain/shifts/shift';
import type { ChangeContext } from '../postBase/postArea';
import { responsibleFor } from '../postBase/responsible';
import { announceToPeople } from './announceDates';
import type { EventNews } from './notices';

/** What concerns single shifts. Helpers hear of changes to the whole event with everyone else. */
export function notifyHelpers({ post, queues, before }: EventNews, context: ChangeContext): void {
  if (post.status === 'hidden') return;
  for (const earlier of before.event.shifts) {
    const shift = post.event.shifts.find(({ id }) => id === earlier.id);
    if (!takesHelpers(post.event, shift ?? earlier, context.now)) continue;

    const known = dateOfShift(post, before.event, earlier);
    const queue = queueOfShift(before.queues, earlier.id);
    const userIds = everyoneIn(queue).filter((id) => id !== context.actorId);
    if (!shift) {
      announceToPeople('shiftRemoved', { post, date: known, userIds }, context);
      continue;
    }
    const date = dateOfShift(post, post.event, shift);
    const promotedIds = promotedBetween(queue, queueOfShift(queues, shift.id));
    announceToPeople('shiftPlaceFree', { post, date, userIds: promotedIds }, context);
    const moved = withOldValues(date, known);
    // A thing to bring has no hours of its own, so the event's notice says it all.
    if (isChange(moved) && (shift.hours || earlier.hours)) {
      announceToPeople('shiftMoved', { post, date: moved, userIds }, context);
    }
  }
}

export async function notifyOrganiserOfGap(
  post: EventPost,
  shift: Shift,
  context: ChangeContext,
): Promise<void> {
  const organiserId = await responsibleFor(context.tx, post);
  if (!organiserId || organiserId === context.actorId) return;
  const date = dateOfShift(post, post.event, shift);
  announceToPeople('helperWithdrew', { post, date, userIds: [organiserId] }, context);
}

export function dateOfShift(post: EventPost, event: EventDetails, shift: Shift): DateNews {
  return {
    postId: post.id,
    shiftId: shift.id,
    title: titleOfEntry({ post, shift }),
    times: timesOfShift(event, shift),
    place: '',
  };
}
