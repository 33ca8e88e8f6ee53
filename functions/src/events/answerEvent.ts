import { storedAnswer } from '@/domain/events/attendance';
import { answerEventCall, EVENT_LIMITS } from '@/domain/events/calls';
import { isOver } from '@/domain/events/event';
import { isEvent } from '@/domain/events/eventPost';
import { answered, everyoneIn, stateOf } from '@/domain/participants';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { attendanceRef } from './attendance';
import { changeEvent } from './changeEvent';

export const answerEvent = residentCall(
  answerEventCall,
  async ({ postId, going }, { user, services, now }) => {
    const byline = await readByline(user.id, services);
    const ref = attendanceRef(postId, user.id);
    return transact(async (tx) => {
      const post = await readOpenPost(tx, postId, user);
      refuseUnless(isEvent(post), 'invalidInput');
      refuseUnless(!post.event.cancelled, 'eventCancelled');
      refuseUnless(!isOver(post.event, now), 'eventOver');

      const event = answered(post.event, user.id, going);
      refuseUnless(everyoneIn(event).length <= EVENT_LIMITS.people, 'waitlistFull');
      const state = stateOf(event, user.id);
      if (event !== post.event) {
        changeEvent(post, event, { tx, actorId: user.id, now });
        // The clock is read on each attempt, so that answers sort as they were served.
        const times = { endsAt: event.endsAt, updatedAt: services.now() };
        const answer = storedAnswer(state, event.helperIds.includes(user.id));
        tx.set(ref, { ...byline, ...times, ...answer, id: ref.id, postId, userId: user.id });
      }
      return { state };
    });
  },
  { whileSuspended: ({ going }) => !going },
);
