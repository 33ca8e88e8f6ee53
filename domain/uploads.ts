import { DAY } from './durations';

export const UPLOAD_LIMITS = {
  /** After this long the server removes an upload that was never attached to anything. */
  keptUnattached: 7 * DAY,
  /** After this long a draft uploads its picture anew, well before the server removes it. */
  reusedFor: DAY,
  perReport: 50,
};
