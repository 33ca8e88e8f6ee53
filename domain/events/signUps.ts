import { dequal } from 'dequal';
import type { User } from '../accounts/user';
import {
  EMPTY_QUEUE,
  everyoneIn,
  filled,
  joined,
  placesLeft,
  spotsIn,
  without,
  type Places,
  type Queue,
} from '../participants';
import { refuseUnless } from '../refusal';
import { SHIFT_LIMITS, takesHelpers } from '../shifts/shift';
import {
  ALONE,
  hasSomeone,
  NO_ANSWER,
  sizeOf,
  withKnownDependants,
  type Answer,
  type Party,
} from './answer';
import { EVENT_LIMITS, takesAnswers, type EventDetails } from './event';

/** The queues of an event and, by id, of its shifts. */
export interface Queues extends Queue {
  shifts: Record<string, Queue>;
}

/**
 * `signUps/{postId}`: decides who has a place at an event. Its organisers may read it. The
 * post's counts, `attendance` and `ownAnswers` repeat what their readers may know of it.
 */
export interface SignUps extends Queues {
  declinedIds: string[];
  /** By user id, for those who do not come alone. */
  parties: Record<string, Party>;
  /** By user id: who of the person and their dependants was ticked off as present. */
  present: Record<string, Party>;
  /** While the event is hidden: the queues as their people last knew them. */
  whenHidden: Queues | null;
}

export const NO_SIGN_UPS: SignUps = {
  ...EMPTY_QUEUE,
  shifts: {},
  declinedIds: [],
  parties: {},
  present: {},
  whenHidden: null,
};

export function queueOfShift({ shifts }: Queues, shiftId: string): Queue {
  return shifts[shiftId] ?? EMPTY_QUEUE;
}

function helperIds({ shifts }: Queues): string[] {
  return [...new Set(Object.values(shifts).flatMap(everyoneIn))];
}

/** Those who attend, wait or help. */
export function everyoneConcerned(queues: Queues): string[] {
  return [...new Set([...everyoneIn(queues), ...helperIds(queues)])];
}

/** By user id, for everyone whom the sign-ups name. */
export function answersIn(signUps: SignUps): Map<string, Answer> {
  const answers = new Map<string, Answer>();
  const add = (id: string, part: Partial<Answer>): unknown =>
    answers.set(id, { ...NO_ANSWER, ...answers.get(id), ...part });

  Object.keys(signUps.present).forEach((id) => add(id, {}));
  signUps.declinedIds.forEach((id) => add(id, { state: 'declined' }));
  spotsIn(signUps).forEach((spot, id) => add(id, spot));
  Object.entries(signUps.parties).forEach(([id, party]) => add(id, { party }));
  Object.entries(signUps.shifts).forEach(([shiftId, queue]) =>
    spotsIn(queue).forEach((spot, id) =>
      add(id, { shifts: { ...answers.get(id)?.shifts, [shiftId]: spot } }),
    ),
  );
  return answers;
}

/** Hands free places on, where there is still something to attend, and counts them for the post. */
export function withPlacesFilled(
  event: EventDetails,
  signUps: SignUps,
  now: number,
): { event: EventDetails; signUps: SignUps } {
  const whole = fillQueue(event, signUps, takesAnswers(event, now), signUps.parties);
  const shifts = event.shifts.map((shift) =>
    fillQueue(shift, queueOfShift(signUps, shift.id), takesHelpers(event, shift, now)),
  );
  const staffed = shifts.filter(({ queue }) => everyoneIn(queue).length > 0);
  return {
    event: { ...whole.places, shifts: shifts.map(({ places }) => places) },
    signUps: {
      ...signUps,
      ...whole.queue,
      shifts: Object.fromEntries(staffed.map(({ places, queue }) => [places.id, queue])),
    },
  };
}

function fillQueue<Of extends Places>(
  places: Of,
  before: Queue,
  isOpen: boolean,
  parties: SignUps['parties'] = {},
): { places: Of; queue: Queue } {
  const sizeOfParty = (id: string): number => sizeOf(parties[id]);
  const counted = ({ acceptedIds, waitingIds }: Queue): Of => ({
    ...places,
    acceptedCount: acceptedIds.reduce((sum, id) => sum + sizeOfParty(id), 0),
    waitingCount: waitingIds.length,
  });
  const queue = filled(before, isOpen ? placesLeft(counted(before)) : 0, sizeOfParty);
  return { places: counted(queue), queue };
}

export function asksForMore(signUps: SignUps, userId: string, party: Party | null): boolean {
  const asked = everyoneIn(signUps).includes(userId) ? sizeOf(signUps.parties[userId]) : 0;
  return party !== null && sizeOf(party) > asked;
}

/** A party that has its places keeps them: it grows only if there is room. Null is a decline. */
export function withAnswer(
  signUps: SignUps,
  event: EventDetails,
  userId: string,
  party: Party | null,
): SignUps {
  const declinedIds = signUps.declinedIds.filter((id) => id !== userId);
  const parties = omit(signUps.parties, [userId]);
  if (!party) {
    return { ...without(signUps, [userId]), parties, declinedIds: [...declinedIds, userId] };
  }

  const growth = sizeOf(party) - sizeOf(signUps.parties[userId]);
  if (signUps.acceptedIds.includes(userId))
    refuseUnless(growth <= placesLeft(event), 'noRoomForMore');
  else refuseUnless(sizeOf(party) <= (event.maxParticipants ?? Infinity), 'partyTooLarge');
  const queued = joined(signUps, userId);
  refuseUnless(everyoneIn(queued).length <= EVENT_LIMITS.people, 'waitlistFull');
  return {
    ...queued,
    declinedIds,
    parties: dequal(party, ALONE) ? parties : { ...parties, [userId]: party },
  };
}

export function withHelper(
  signUps: SignUps,
  shiftId: string,
  userId: string,
  taking: boolean,
): SignUps {
  const before = queueOfShift(signUps, shiftId);
  const queue = taking ? joined(before, userId) : without(before, [userId]);
  const after = { ...signUps, shifts: { ...signUps.shifts, [shiftId]: queue } };
  refuseUnless(everyoneIn(queue).length <= SHIFT_LIMITS.people, 'waitlistFull');
  refuseUnless(helperIds(after).length <= SHIFT_LIMITS.helpers, 'waitlistFull');
  return after;
}

export function withPresent(signUps: SignUps, userId: string, party: Party): SignUps {
  const others = omit(signUps.present, [userId]);
  return { ...signUps, present: hasSomeone(party) ? { ...others, [userId]: party } : others };
}

/** Takes out those whom the person no longer lists. An answer that was only for them goes too. */
export function withoutFormerDependants(signUps: SignUps, person: User): SignUps {
  const { id } = person;
  const [party, present] = [signUps.parties[id], signUps.present[id]].map(
    (one) => one && withKnownDependants(person, one),
  );
  const ticked = present ? withPresent(signUps, id, present) : signUps;
  if (!party) return ticked;
  if (hasSomeone(party)) return { ...ticked, parties: { ...ticked.parties, [id]: party } };
  return { ...without(ticked, [id]), parties: omit(ticked.parties, [id]) };
}

/** Leaves no trace of these people. */
export function withoutPeople(signUps: SignUps, userIds: string[]): SignUps {
  const leave = <Of extends Queues>(queues: Of): Of => ({
    ...without(queues, userIds),
    shifts: Object.fromEntries(
      Object.entries(queues.shifts).map(([id, queue]) => [id, without(queue, userIds)]),
    ),
  });
  return {
    ...leave(signUps),
    declinedIds: signUps.declinedIds.filter((id) => !userIds.includes(id)),
    parties: omit(signUps.parties, userIds),
    present: omit(signUps.present, userIds),
    whenHidden: signUps.whenHidden && leave(signUps.whenHidden),
  };
}

function omit<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}
