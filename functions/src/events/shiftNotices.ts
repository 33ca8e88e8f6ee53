import { dotted } from '@/domain/dotted';
import { timesOfShift } from '@/domain/events/duties';
import type { EventDetails } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import type { shiftNotices } from '@/domain/notifications/kinds/shifts';
import type { Notice } from '@/domain/notifications/notification';
import { everyoneIn, promotedBetween } from '@/domain/participants';
import { takesHelpers, type Shift } from '@/domain/shifts/shift';
import { announce } from '../notifications/announce';
import { aboutPost } from '../postBase/notices';
import type { ChangeContext } from '../postBase/postArea';
import { responsibleFor } from '../postBase/responsible';
import { notifyOnce } from './notifyOnce';

/** What concerns single shifts. Helpers hear of changes to the whole event with everyone else. */
export function notifyHelpers(
  before: EventDetails,
  post: EventPost,
  { tx, actorId, now }: ChangeContext,
): void {
  for (const earlier of before.shifts) {
    const shift = post.event.shifts.find(({ id }) => id === earlier.id);
    if (!takesHelpers(post.event, shift ?? earlier, now)) continue;

    const promotedIds = shift ? promotedBetween(earlier, shift) : [];
    if (shift && promotedIds.length > 0) {
      notifyOnce(tx, post, shiftNotice(post, shift, 'shiftPlaceFree'), promotedIds);
    }
    if (shift?.sequence !== earlier.sequence) {
      const notice = shiftNotice(post, shift ?? earlier, shift ? 'shiftMoved' : 'shiftRemoved');
      notifyOnce(
        tx,
        post,
        notice,
        everyoneIn(earlier).filter((id) => id !== actorId),
      );
    }
  }
}

export async function notifyOrganiserOfGap(
  post: EventPost,
  shift: Shift,
  { tx, actorId }: ChangeContext,
): Promise<void> {
  const organiserId = await responsibleFor(tx, post);
  if (!organiserId || organiserId === actorId) return;
  announce(tx, shiftNotice(post, shift, 'helperWithdrew'), { userIds: [organiserId] });
}

function shiftNotice(post: EventPost, shift: Shift, kind: keyof typeof shiftNotices): Notice {
  const title = dotted(shift.label, post.title);
  return {
    ...aboutPost(post),
    category: 'events',
    kind,
    params: { title, times: timesOfShift(post.event, shift) },
    detail: title,
    actorId: null,
  };
}
