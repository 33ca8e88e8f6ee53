/** The small village of release 1.0, migrated, for tests that need a little of everything. */
import { acting } from '@/dev/demo/resident';
import { RELEASE_1_0 } from './fixtures';
import { server } from './server';

export { changedPaths } from './fixtures';

/** `DOCUMENTS` are in the shapes of 1.0. `RELEASE_1_0.migrated` has today's. */
export const { takenAt: TAKEN_AT, stored: DOCUMENTS, restore: restoreSnapshot } = RELEASE_1_0;

/** Anna runs the official group, Beat is a member of it, and Mona moderates. */
export const [anna, beat, mona] = ['anna', 'beat', 'mona'].map((id) =>
  acting({ id }, server.services),
);
