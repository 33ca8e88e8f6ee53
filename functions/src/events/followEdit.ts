import { dequal } from 'dequal';
import { eventStamp } from '@/domain/events/attendance';
import type { EventPost } from '@/domain/events/eventPost';
import type { SaveContext } from '../postBase/postArea';
import { declineForAbsentMembers } from './absences';
import { followEventChange } from './changeEvent';
import { notifyOfHiddenEvent } from './hiddenEvents';
import { notifyOfAddedDates } from './notices';
import { watchOpenShifts } from './openShifts';
import { reviewAnswers } from './releasePlaces';
import { refreshSeriesCards } from './seriesCards';

export function followEventEdit(
  post: EventPost,
  { tx, before, user, now }: SaveContext<EventPost>,
): void {
  const context = { tx, actorId: user.id, now };
  const isReplanned = !!before && !dequal(eventStamp(before), eventStamp(post));
  if (!before || isReplanned) declineForAbsentMembers(tx, post);
  // Nobody knows a scheduled event yet, so there is no change to tell of.
  if (!before || before.phase === 'scheduled') {
    // An event that is typed in is announced as a new post.
    if (post.origin) notifyOfAddedDates([post], [], context);
    return watchOpenShifts(tx, undefined, post, now);
  }

  followEventChange(before.event, post, context);
  if (post.status === 'hidden' && before.status !== 'hidden') {
    notifyOfHiddenEvent({ ...post, event: before.event }, context);
  }
  if (post.title !== before.title) refreshSeriesCards(tx, before);
  if (isReplanned) reviewAnswers(tx, post.id);
}
