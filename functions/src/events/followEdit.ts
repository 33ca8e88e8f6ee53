import { dequal } from 'dequal';
import { audiencesWhenShown } from '@/domain/accounts/audiences';
import type { EventPost } from '@/domain/events/eventPost';
import { enqueue } from '../core/jobs';
import type { SaveContext } from '../postBase/postArea';
import { attendanceRef } from './attendance';
import { followEventChange } from './changeEvent';
import { watchOpenShifts } from './openShifts';
import { releasePlaces } from './releasePlaces';
import { refreshSeriesCards } from './seriesCards';

export function followEventEdit(
  post: EventPost,
  { tx, before, user, now }: SaveContext<EventPost>,
): void {
  if (!before) return watchOpenShifts(tx, undefined, post, now);

  followEventChange(before.event, post, { tx, actorId: user.id, now });
  if (post.title !== before.title) refreshSeriesCards(tx, before);
  const dismissed = before.event.helperIds.filter((id) => !post.event.helperIds.includes(id));
  dismissed.forEach((id) => tx.update(attendanceRef(post.id, id), { helps: false }));
  if (!dequal(audiencesWhenShown(before), audiencesWhenShown(post))) {
    enqueue(tx, releasePlaces, { postId: post.id });
  }
}
