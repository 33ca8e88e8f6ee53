import * as z from 'zod';
import { contract } from '../contract';
import { id, moment } from '../fields';
import { dayOf } from '../time/days';

const MAX_LOAN_DAYS = 366;

/** Marks an item as lent. The borrower is named by a chat with them, so no stranger is reminded. */
export const lendItemCall = contract(
  'lendItem',
  z.strictObject({ postId: id, until: moment, threadId: id.nullish() }),
).returning<void>();

export type Loan = z.output<typeof lendItemCall.input>;

export function isReturnDay(until: number, now: number): boolean {
  return until >= dayOf(now) && dayOf(until) <= dayOf(now, MAX_LOAN_DAYS);
}
