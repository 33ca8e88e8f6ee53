import { getApps, initializeApp } from 'firebase-admin/app';

import { SECOND, withDeadline } from '@/domain/durations';
import { regions } from '@/functions/src/core/collections';

export interface Project {
  projectId: string;
  isEmulated: boolean;
}

/** Opens the named project. As in all of Firebase, an id that starts with `demo-` is emulated. */
export async function connect(projectId = process.env.TILIA_EMULATED_PROJECT): Promise<Project> {
  if (!projectId) throw new Error('Name a Firebase project with --project.');
  const isEmulated = projectId.startsWith('demo-');
  if (!isEmulated) delete process.env.FIRESTORE_EMULATOR_HOST;
  else if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("Give the emulator's address in FIRESTORE_EMULATOR_HOST.");
  }
  if (getApps().length === 0) initializeApp({ projectId });

  await withDeadline(regions().limit(1).get(), 10 * SECOND).catch((error: Error) => {
    const advice = isEmulated ? 'Is `npm run dev` running?' : error.message;
    throw new Error(`The database of ${projectId} does not answer. ${advice}`);
  });
  return { projectId, isEmulated };
}
