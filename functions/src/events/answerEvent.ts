import { dequal } from 'dequal';
import type { User } from '@/domain/accounts/user';
import type { Byline } from '@/domain/byline';
import { ownEventAnswers, partyIn, type Answer } from '@/domain/events/answer';
import { answerEventCall, type AnswerInput } from '@/domain/events/calls';
import { isOver, isPastAnswerBy } from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { answersIn, asksForMore, withAnswer, type SignUps } from '@/domain/events/signUps';
import { everyoneIn, stateIn, type AttendanceState } from '@/domain/participants';
import { mayManage } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { readByline } from '../core/bylines';
import { residentCall, type ResidentContext } from '../core/callable';
import type { Context } from '../core/services';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { makeRoom } from '../postBase/ownAnswers';
import { announceToPeople } from './announceDates';
import { readSignUps } from './attendance';
import { changeSignUps } from './changeEvent';
import { dateOf } from './notices';

/** The person whose answer it is. */
export interface Respondent {
  person: User;
  byline: Byline;
}

export const answerEvent = residentCall(
  answerEventCall,
  async (input, context) => {
    const respondent = await prepareToAnswer(context.user, [input.postId], context);
    return { state: await giveAnswer(input, respondent, context) };
  },
  { whileSuspended: ({ going }) => !going },
);

/** What is done once, ahead of a transaction that a crowd may force to start over. */
export async function prepareToAnswer(
  person: User,
  postIds: string[],
  { services, now }: Context,
): Promise<Respondent> {
  const makingRoom = transact((tx) =>
    makeRoom(tx, ownEventAnswers, { postIds, userId: person.id }, now),
  );
  const [byline] = await Promise.all([readByline(person.id, services), makingRoom]);
  return { person, byline };
}

/** An event that takes place and is open to the person, with its sign-ups. */
export async function readOpenEvent(
  tx: Transaction,
  postId: string,
  person: User,
): Promise<{ post: EventPost; signUps: SignUps }> {
  const [post, signUps] = await Promise.all([
    readOpenPost(tx, postId, person),
    readSignUps(tx, postId),
  ]);
  refuseUnless(isEvent(post), 'invalidInput');
  refuseUnless(!post.event.cancelled, 'eventCancelled');
  return { post, signUps };
}

export function giveAnswer(
  input: AnswerInput,
  { person, byline }: Respondent,
  { user, services, now }: ResidentContext,
): Promise<AttendanceState> {
  return transact(async (tx) => {
    const { post, signUps: before } = await readOpenEvent(tx, input.postId, person);
    const { event } = post;
    refuseUnless(!isOver(event, now), 'eventOver');
    const party = input.going ? partyIn(input, person, event, before.parties[person.id]) : null;
    const isClosed = isPastAnswerBy(event, now) && !mayManage(user, post);
    refuseUnless(!isClosed || !asksForMore(before, person.id, party), 'answersClosed');

    const keepsTurn = party && everyoneIn(before).includes(person.id);
    // The clock is read on each attempt, so that answers sort as they were served.
    const turn = !keepsTurn && { updatedAt: services.now() };
    const keepsReason = typeof input.reason !== 'string' && before.declinedIds.includes(person.id);
    const why = !keepsReason && { reason: user.suspended ? '' : (input.reason ?? '') };
    const signatures = [{ ...byline, ...turn, ...why, userId: person.id }];
    const change = { before, after: withAnswer(before, event, person.id, party), signatures };
    const context = { tx, actorId: user.id, now };
    const { queues } = changeSignUps(post, change, context);
    const answerIn = (all: SignUps): Answer | undefined => answersIn(all).get(person.id);
    if (person.id !== user.id && !dequal(answerIn(before), answerIn(change.after))) {
      const news = { post, date: dateOf(post, event), userIds: [person.id] };
      announceToPeople(party ? 'acceptedForYou' : 'declinedForYou', news, context);
    }
    return stateIn(queues, person.id);
  });
}
