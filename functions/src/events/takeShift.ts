import { answersIn, queueOfShift, withHelper } from '@/domain/events/signUps';
import { isGoing, placesLeft, stateIn, type AttendanceState } from '@/domain/participants';
import { refuseUnless } from '@/domain/refusal';
import { takeShiftCall } from '@/domain/shifts/calls';
import { takesHelpers } from '@/domain/shifts/shift';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { prepareToAnswer, readOpenEvent, type Respondent } from './answerEvent';
import { changeSignUps } from './changeEvent';
import { notifyOrganiserOfGap } from './shiftNotices';

export const takeShift = residentCall(
  takeShiftCall,
  async (input, context) => {
    const respondent = await prepareToAnswer(context.user, [input.postId], context);
    return { state: await answerShift(input, respondent, context.now) };
  },
  { whileSuspended: ({ taking }) => !taking },
);

export function answerShift(
  { postId, shiftId, taking }: { postId: string; shiftId: string; taking: boolean },
  { person, byline }: Respondent,
  now: number,
): Promise<AttendanceState> {
  return transact(async (tx) => {
    const { post, signUps: before } = await readOpenEvent(tx, postId, person);
    const earlier = post.event.shifts.find(({ id }) => id === shiftId);
    refuseUnless(earlier, 'shiftGone');
    refuseUnless(takesHelpers(post.event, earlier, now), 'shiftOver');
    const known = stateIn(queueOfShift(before, shiftId), person.id);
    if (isGoing(known) === taking) return known;

    const turn = !answersIn(before).has(person.id) && { updatedAt: now };
    const signatures = [{ ...byline, ...turn, userId: person.id }];
    const after = withHelper(before, shiftId, person.id, taking);
    const context = { tx, actorId: person.id, now };
    const { event, queues } = changeSignUps(post, { before, after, signatures }, context);
    const shift = event.shifts.find(({ id }) => id === shiftId) ?? earlier;
    if (placesLeft(shift) > placesLeft(earlier)) await notifyOrganiserOfGap(post, shift, context);
    return stateIn(queueOfShift(queues, shiftId), person.id);
  });
}
