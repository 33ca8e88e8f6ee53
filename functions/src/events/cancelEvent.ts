import { cancelEventCall } from '@/domain/events/calls';
import { cancelledEvent, isOver } from '@/domain/events/event';
import { isEvent } from '@/domain/events/eventPost';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { readManagedPost } from '../postBase/access';
import { changeEvent } from './changeEvent';

export const cancelEvent = residentCall(
  cancelEventCall,
  ({ postId }, { user, now }) =>
    transact(async (tx) => {
      const post = await readManagedPost(tx, postId, user);
      refuseUnless(isEvent(post), 'invalidInput');
      refuseUnless(!isOver(post.event, now), 'eventOver');
      changeEvent(post, cancelledEvent(post.event), { tx, actorId: user.id, now });
    }),
  { whileSuspended: true },
);
