import type { StepContext } from '../core/jobs';

export interface Erasure {
  userId: string;
  withPostsAndComments: boolean;
  /** The profile's photo URL. Its owner wrote that field, so the file may be someone else's. */
  photoUrl: string | null;
  isLastSweep: boolean;
  /** The name of the stage to go on with, or null for the first. */
  stage: string | null;
}

/** Does a bounded piece of an erasure, and tells whether it may have more to do. */
export type Stage = (erasure: Erasure, context: StepContext) => Promise<boolean>;
