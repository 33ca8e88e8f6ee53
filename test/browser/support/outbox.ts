import { initializeApp } from 'firebase-admin/app';
import { recorded } from '@/dev/functions/outbox';

initializeApp();

/** What has been pushed to the person so far, newest first. Wait for one with `expect.poll`. */
export async function pushesTo(userId: string) {
  return (await recorded('push', userId)).map(({ payload }) => payload);
}
