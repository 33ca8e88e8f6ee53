import { dequal } from 'dequal';
import { audiencesWhenShown } from '@/domain/accounts/audiences';
import type { EventPost } from '@/domain/events/eventPost';
import { enqueue } from '../core/jobs';
import type { SaveContext } from '../postBase/postArea';
import { attendanceRef } from './attendance';
import { followEventChange } from './changeEvent';
import { notifyOfHiddenEvent } from './hiddenEvents';
import { notifyOfAddedDates } from './notices';
import { watchOpenShifts } from './openShifts';
import { releasePlaces } from './releasePlaces';
import { refreshSeriesCards } from './seriesCards';

export function followEventEdit(
  post: EventPost,
  { tx, before, user, now }: SaveContext<EventPost>,
): void {
  const context = { tx, actorId: user.id, now };
  if (!before) {
    // An event that is typed in is announced as a new post.
    if (post.origin) notifyOfAddedDates([post], [], context);
    return watchOpenShifts(tx, undefined, post, now);
  }

  if (post.status === 'hidden' && before.status !== 'hidden') {
    notifyOfHiddenEvent({ ...post, event: before.event }, context);
  }
  followEventChange(before.event, post, context);
  if (post.title !== before.title) refreshSeriesCards(tx, before);
  const dismissed = before.event.helperIds.filter((id) => !post.event.helperIds.includes(id));
  dismissed.forEach((id) => tx.update(attendanceRef(post.id, id), { helps: false }));
  if (!dequal(audiencesWhenShown(before), audiencesWhenShown(post))) {
    enqueue(tx, releasePlaces, { postId: post.id });
  }
}
