import { groups } from '../core/collections';
import { tombstoneOf } from '../core/sends';
import { keyOf } from './reader/identity';

/** A removed calendar may be imported again, but under a new id, so that its dates are new posts. */
function markOf(groupId: string, calendarId: string): ReturnType<typeof tombstoneOf> {
  return tombstoneOf(groups().doc(`${groupId}:${calendarId}`));
}

export async function retire(groupId: string, calendarId: string, now: number): Promise<void> {
  await markOf(groupId, calendarId).set({ deletedAt: now });
}

export async function unretiredId(groupId: string, calendarId: string): Promise<string> {
  const { exists } = await markOf(groupId, calendarId).get();
  return exists ? unretiredId(groupId, keyOf(calendarId)) : calendarId;
}
