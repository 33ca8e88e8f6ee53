import { dequal } from 'dequal';

import { invitedAudiences, isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';

import { enqueue } from '../jobs/job';
import type { Saving } from '../posts/saving';
import { followEventChange } from './changeEvent';
import { releasePlaces } from './releasePlaces';

export function followEventEdit(post: Post, { tx, before, user, now }: Saving): void {
  if (!isEvent(before) || !isEvent(post)) return;
  followEventChange(before.event, post, { tx, actorId: user.id, now });
  if (!dequal(invitedAudiences(before), invitedAudiences(post))) {
    enqueue(tx, releasePlaces, { postId: post.id });
  }
}
