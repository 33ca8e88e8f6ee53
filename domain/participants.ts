/** First come, first served: for an event, or for anything else with a limited number of places. */
export interface Participants {
  /** Null for no limit. */
  maxParticipants: number | null;
  acceptedIds: string[];
  /** The next to get a place comes first. */
  waitingIds: string[];
  acceptedCount: number;
}

export type AttendanceState = 'accepted' | 'waitlisted' | 'declined';

export const NOBODY_YET = { acceptedIds: [], waitingIds: [], acceptedCount: 0 };

export function stateOf(places: Participants, userId: string): AttendanceState {
  if (places.acceptedIds.includes(userId)) return 'accepted';
  return places.waitingIds.includes(userId) ? 'waitlisted' : 'declined';
}

export function everyoneIn(places: Participants): string[] {
  return [...places.acceptedIds, ...places.waitingIds];
}

/** Infinite without a limit, and never negative: a lowered maximum turns nobody out. */
export function placesLeft({ maxParticipants, acceptedIds }: Participants): number {
  return Math.max((maxParticipants ?? Infinity) - acceptedIds.length, 0);
}

/** Gives each free place to whoever has waited longest. */
export function filled<Of extends Participants>(places: Of): Of {
  const free = placesLeft(places);
  const acceptedIds = [...places.acceptedIds, ...places.waitingIds.slice(0, free)];
  const waitingIds = places.waitingIds.slice(free);
  return { ...places, acceptedIds, waitingIds, acceptedCount: acceptedIds.length };
}

/** RsvpOptions twice changes nothing, so nobody loses their turn by it. */
export function joined<Of extends Participants>(places: Of, userId: string): Of {
  if (stateOf(places, userId) !== 'declined') return places;
  return filled({ ...places, waitingIds: [...places.waitingIds, userId] });
}

/** Takes people out without promoting anyone; `filled` does that. */
export function without<Of extends Participants>(places: Of, userIds: string[]): Of {
  const stays = (id: string): boolean => !userIds.includes(id);
  const acceptedIds = places.acceptedIds.filter(stays);
  const waitingIds = places.waitingIds.filter(stays);
  return { ...places, acceptedIds, waitingIds, acceptedCount: acceptedIds.length };
}

export function answered<Of extends Participants>(places: Of, userId: string, going: boolean): Of {
  return going ? joined(places, userId) : filled(without(places, [userId]));
}

export function promotedBetween(before: Participants, after: Participants): string[] {
  const accepted = new Set(after.acceptedIds);
  return before.waitingIds.filter((id) => accepted.has(id));
}
