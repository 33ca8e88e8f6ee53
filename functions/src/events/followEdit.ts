import { dequal } from 'dequal';

import { audiencesWhenShown } from '@/domain/audiences';
import { isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';

import { enqueue } from '../jobs/job';
import type { Saving } from '../posts/saving';
import { reviewCards } from '../series/reviewCards';
import { watchOpenShifts } from '../shifts/leaveHelp';
import { attendanceRef } from './attendance';
import { followEventChange } from './changeEvent';
import { releasePlaces } from './releasePlaces';

export function followEventEdit(post: Post, { tx, before, user, now }: Saving): void {
  if (!isEvent(post)) return;
  if (!isEvent(before)) return watchOpenShifts(tx, undefined, post, now);

  followEventChange(before.event, post, { tx, actorId: user.id, now });
  if (post.title !== before.title) reviewCards(tx, before);
  const dismissed = before.event.helperIds.filter((id) => !post.event.helperIds.includes(id));
  dismissed.forEach((id) => tx.update(attendanceRef(post.id, id), { helps: false }));
  if (!dequal(audiencesWhenShown(before), audiencesWhenShown(post))) {
    enqueue(tx, releasePlaces, { postId: post.id });
  }
}
