import * as z from 'zod';

import { signUpDetails, verifyCodeCall } from '../accounts/signIn';
import { contract } from '../contract';
import { DAY } from '../durations';

export const TIME_BETWEEN_MOVES = 30 * DAY;

/** By kind of data, such as `posts` or `votes`. */
export type DataExport = Record<string, unknown[]>;

export const exportDataCall = contract('exportData', z.strictObject({})).returning<DataExport>();

export const deleteAccountCall = contract(
  'deleteAccount',
  z.strictObject({ withPostsAndComments: z.boolean().nullish() }),
).returning<void>();

export const homeInput = signUpDetails.pick({ postalCode: true, municipalityId: true });

export type HomeInput = z.output<typeof homeInput>;

export const moveHomeCall = contract('moveHome', homeInput.strict()).returning<void>();

/** The code is the one that `requestCode` sent to the new number. */
export const changeNumberCall = contract('changeNumber', verifyCodeCall.input).returning<void>();
