import * as z from 'zod';
import { contract } from '../contract';

/** By kind of data, such as `posts` or `votes`. */
export type DataExport = Record<string, unknown[]>;

export const exportDataCall = contract('exportData', z.strictObject({})).returning<DataExport>();

export const deleteAccountCall = contract(
  'deleteAccount',
  z.strictObject({ withPostsAndComments: z.boolean().nullish() }),
).returning<void>();
