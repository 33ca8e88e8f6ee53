import { initializeApp } from 'firebase-admin/app';
import { seedDemo } from '@/dev/demo';
import { devServices, storePicture } from '@/dev/functions/services';
import { migrate } from '@/functions/src/migrations/migrate';

/** Needs a running backend with an empty database. */
export async function fillWithDemo(): Promise<void> {
  initializeApp();
  await seedDemo(devServices, storePicture);
}

/** Needs a running backend with the data of an earlier start. */
export async function migrateSavedData(): Promise<void> {
  initializeApp();
  await migrate({ now: Date.now, report: console.log });
}
