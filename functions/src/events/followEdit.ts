import { dequal } from 'dequal';
import { audiencesWhenShown } from '@/domain/accounts/audiences';
import { isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';
import { enqueue } from '../core/jobs';
import type { SaveContext } from '../postBase/lifecycle';
import { attendanceRef } from './attendance';
import { followEventChange } from './changeEvent';
import { watchOpenShifts } from './openShifts';
import { releasePlaces } from './releasePlaces';
import { refreshSeriesCards } from './seriesCards';

export function followEventEdit(post: Post, { tx, before, user, now }: SaveContext): void {
  if (!isEvent(post)) return;
  if (!isEvent(before)) return watchOpenShifts(tx, undefined, post, now);

  followEventChange(before.event, post, { tx, actorId: user.id, now });
  if (post.title !== before.title) refreshSeriesCards(tx, before);
  const dismissed = before.event.helperIds.filter((id) => !post.event.helperIds.includes(id));
  dismissed.forEach((id) => tx.update(attendanceRef(post.id, id), { helps: false }));
  if (!dequal(audiencesWhenShown(before), audiencesWhenShown(post))) {
    enqueue(tx, releasePlaces, { postId: post.id });
  }
}
