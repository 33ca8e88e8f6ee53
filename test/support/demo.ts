import { getApps, initializeApp } from 'firebase-admin/app';

import { seedDemo } from '@/dev/demo';
import { DEMO_ROUTES } from '@/dev/demo/routes';
import { demoUserId, withUserIds } from '@/dev/demo/userIds';
import { devServices, storePicture } from '@/dev/functions/services';

/** Fills in the demo unless an earlier suite has, and returns its routes with their real ids. */
export async function openDemo() {
  if (getApps().length === 0) initializeApp();
  await demoUserId('anna').catch(() => seedDemo(devServices, storePicture));
  const tours = DEMO_ROUTES.map(async ([viewer, addresses]) => [
    viewer,
    await Promise.all(addresses.map(withUserIds)),
  ]);
  return Object.fromEntries(await Promise.all(tours));
}
