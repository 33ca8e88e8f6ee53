import { expect } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { latestSmsCode, recorded } from '@/dev/functions/outbox';

initializeApp();

/** Does what makes the server send an SMS to the number (+41…), and returns the code in it. */
export async function smsCodeAfter(phone: string, askForCode: () => Promise<unknown>) {
  const earlier = await recorded('sms', phone);
  await askForCode();
  await expect.poll(() => recorded('sms', phone)).toHaveLength(earlier.length + 1);
  return latestSmsCode(phone);
}

/** What has been pushed to the person so far, newest first. Wait for one with `expect.poll`. */
export async function pushesTo(userId: string) {
  return (await recorded('push', userId)).map(({ payload }) => payload);
}
