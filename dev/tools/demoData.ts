import { initializeApp } from 'firebase-admin/app';
import { seedDemo } from '@/dev/demo';
import { devServices, storePicture } from '@/dev/functions/services';

/** Needs a running backend with an empty database. */
export async function fillWithDemo(): Promise<void> {
  initializeApp();
  await seedDemo(devServices, storePicture);
}
