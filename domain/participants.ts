/** First come, first served: for an event, or for anything else with a limited number of places. */

export type AttendanceState = 'accepted' | 'waitlisted' | 'declined';

/** What a post says of its places. It names nobody, so that it stays small. */
export interface Places {
  /** Null for no limit. */
  maxParticipants: number | null;
  /** The places that are taken. A party takes one for each of its people. */
  acceptedCount: number;
  /** A party counts once. */
  waitingCount: number;
}

/** Who has the places, and who waits for them. */
export interface Queue {
  acceptedIds: string[];
  /** The longest waiting first. */
  waitingIds: string[];
}

/** Where one person stands. */
export interface Spot {
  /** Null until they answer. */
  state: AttendanceState | null;
  /** On the waitlist, from 1 to `NUMBERED_POSITIONS`. Otherwise 0. */
  position: number;
}

/** Each person holds a copy of their position, so a freed place costs at most so many writes. */
const NUMBERED_POSITIONS = 50;

export const NOBODY_YET = { acceptedCount: 0, waitingCount: 0 };
export const EMPTY_QUEUE: Queue = { acceptedIds: [], waitingIds: [] };
export const NO_SPOT: Spot = { state: null, position: 0 };

export function everyoneIn(queue: Queue): string[] {
  return [...queue.acceptedIds, ...queue.waitingIds];
}

export function stateIn(queue: Queue, userId: string): AttendanceState {
  if (queue.acceptedIds.includes(userId)) return 'accepted';
  return queue.waitingIds.includes(userId) ? 'waitlisted' : 'declined';
}

export function isGoing(state: AttendanceState | null | undefined): boolean {
  return state === 'accepted' || state === 'waitlisted';
}

function waitingAt(position: number): Spot {
  return { state: 'waitlisted', position: position <= NUMBERED_POSITIONS ? position : 0 };
}

export function spotsIn({ acceptedIds, waitingIds }: Queue): Map<string, Spot> {
  return new Map<string, Spot>([
    ...acceptedIds.map((id) => [id, { state: 'accepted', position: 0 }] as const),
    ...waitingIds.map((id, index) => [id, waitingAt(index + 1)] as const),
  ]);
}

/** Infinite without a limit, and never negative: a lowered maximum turns nobody out. */
export function placesLeft({ maxParticipants, acceptedCount }: Places): number {
  return Math.max((maxParticipants ?? Infinity) - acceptedCount, 0);
}

/** Joining twice changes nothing, so nobody loses their turn by it. `filled` gives the place. */
export function joined<Of extends Queue>(queue: Of, userId: string): Of {
  if (everyoneIn(queue).includes(userId)) return queue;
  return { ...queue, waitingIds: [...queue.waitingIds, userId] };
}

/** Takes people out without promoting anyone; `filled` does that. */
export function without<Of extends Queue>(queue: Of, userIds: string[]): Of {
  const stays = (id: string): boolean => !userIds.includes(id);
  const acceptedIds = queue.acceptedIds.filter(stays);
  return { ...queue, acceptedIds, waitingIds: queue.waitingIds.filter(stays) };
}

/** Gives the free places to the parties that have waited longest, of those that fit. */
export function filled(queue: Queue, free: number, sizeOf: (userId: string) => number): Queue {
  const result: Queue = { acceptedIds: [...queue.acceptedIds], waitingIds: [] };
  let left = free;
  for (const id of queue.waitingIds) {
    const fits = sizeOf(id) <= left;
    if (fits) left -= sizeOf(id);
    (fits ? result.acceptedIds : result.waitingIds).push(id);
  }
  return result;
}

export function promotedBetween(before: Queue, after: Queue): string[] {
  const accepted = new Set(after.acceptedIds);
  return before.waitingIds.filter((id) => accepted.has(id));
}

/** The places as one person sees them. */
export interface Booking<Of extends Places> extends Spot {
  places: Of;
  /** How many places the person has or waits for. */
  size: number;
}

/** What the server will most likely make of asking for so many places. None is a decline. */
export function expectedBooking<Of extends Places>(before: Booking<Of>, size: number): Booking<Of> {
  const waits = before.state === 'waitlisted';
  const others = {
    ...before.places,
    acceptedCount: before.places.acceptedCount - (before.state === 'accepted' ? before.size : 0),
    waitingCount: before.places.waitingCount - Number(waits),
  };
  const counting = (accepted: number, waiting: number): Of => ({
    ...others,
    acceptedCount: others.acceptedCount + accepted,
    waitingCount: others.waitingCount + waiting,
  });

  if (size === 0) {
    const promoted = Math.min(placesLeft(others), others.waitingCount);
    return { state: 'declined', position: 0, size, places: counting(promoted, -promoted) };
  }
  if (size <= placesLeft(others) || (before.state === 'accepted' && size <= before.size)) {
    return { state: 'accepted', position: 0, size, places: counting(size, 0) };
  }
  return { ...(waits ? before : waitingAt(others.waitingCount + 1)), size, places: counting(0, 1) };
}
