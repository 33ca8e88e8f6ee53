import * as z from 'zod';
import { contract } from './contract';
import { DAY } from './durations';
import { pictureUrl } from './fields';

export const UPLOAD_LIMITS = {
  /** After this long the server removes an upload that was never attached to anything. */
  keptUnattached: 7 * DAY,
  /** After this long a draft uploads its picture anew, well before the server removes it. */
  reusedFor: DAY,
  perReport: 50,
};

/** A media store cannot list its files, so the app tells the server of each one that it uploads. */
export const reportUploadsCall = contract(
  'reportUploads',
  z.strictObject({ urls: z.array(pictureUrl).max(UPLOAD_LIMITS.perReport, 'tooMany') }),
).returning<void>();
