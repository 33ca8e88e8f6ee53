import { storedAnswer } from '@/domain/events/attendance';
import { isEvent } from '@/domain/events/eventPost';
import { answered, everyoneIn, placesLeft, stateOf } from '@/domain/participants';
import { refuseUnless } from '@/domain/refusal';
import { SHIFT_LIMITS, takeShiftCall } from '@/domain/shifts/calls';
import { rosterOf, takesHelpers } from '@/domain/shifts/shift';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { attendanceRef } from './attendance';
import { changeEvent } from './changeEvent';
import { notifyOrganiserOfGap } from './shiftNotices';

export const takeShift = residentCall(
  takeShiftCall,
  async ({ postId, shiftId, taking }, { user, services, now }) => {
    const byline = await readByline(user.id, services);
    const ref = attendanceRef(postId, user.id);
    const unanswered = {
      ...byline,
      id: ref.id,
      postId,
      userId: user.id,
      state: null,
      updatedAt: now,
    };
    return transact(async (tx) => {
      // The post is read last, which keeps short the time in which others can get in between.
      const answer = (await tx.get(ref)) ?? unanswered;
      const post = await readOpenPost(tx, postId, user);
      refuseUnless(isEvent(post), 'invalidInput');
      const before = post.event.shifts.find(({ id }) => id === shiftId);
      refuseUnless(before, 'shiftGone');
      refuseUnless(!post.event.cancelled, 'eventCancelled');
      refuseUnless(takesHelpers(post.event, before, now), 'shiftOver');

      const shift = answered(before, user.id, taking);
      const state = stateOf(shift, user.id);
      if (state === stateOf(before, user.id)) return { state };

      const roster = rosterOf(post.event.shifts.map((one) => (one === before ? shift : one)));
      refuseUnless(everyoneIn(shift).length <= SHIFT_LIMITS.people, 'waitlistFull');
      refuseUnless(roster.helperIds.length <= SHIFT_LIMITS.helpers, 'waitlistFull');
      tx.set(ref, {
        ...answer,
        ...storedAnswer(answer.state, roster.helperIds.includes(user.id)),
        endsAt: post.event.endsAt,
      });
      const context = { tx, actorId: user.id, now };
      changeEvent(post, { ...post.event, ...roster }, context);
      if (placesLeft(shift) > placesLeft(before)) await notifyOrganiserOfGap(post, shift, context);
      return { state };
    });
  },
  { whileSuspended: ({ taking }) => !taking },
);
