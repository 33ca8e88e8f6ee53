import { initializeApp } from 'firebase-admin/app';
import { recorded } from '@/dev/functions/outbox';

initializeApp();

/** What has been pushed to the person so far, newest first. Wait for one with `expect.poll`. */
export async function pushesTo(userId: string) {
  return (await recorded('push', userId)).map(({ payload }) => payload);
}

/** The titles of those that had a phone to go to. */
export async function pushesToPhonesOf(userId: string) {
  const pushes = await recorded('push', userId);
  return pushes.filter(({ devices }) => devices.length > 0).map(({ payload }) => payload.title);
}
