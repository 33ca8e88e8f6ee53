import { Timestamp } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { refuseUnless } from '@/domain/refusal';
import { collection } from './collections';
import { digest } from './secrets';
import { transact, Transaction } from './transaction';

interface RateCounter {
  count: number;
  /** The end of its period, after which Firestore's expiry removes it. */
  expiresAt: Timestamp;
}

const rateCounters = collection<RateCounter>('rateCounters');

export interface RateLimit {
  /** What is counted, and for whom. Only its digest is stored. */
  key: string;
  limit: number;
  period: number;
}

/** Counts one use against every limit. If any is used up, it counts none and returns false. */
export async function countUse(
  tx: Transaction,
  limits: RateLimit[],
  now: number,
): Promise<boolean> {
  const counters = await Promise.all(
    limits.map(async ({ key, limit, period }) => {
      const ref = rateCounters().doc(digest(`${key}/${period}`));
      const stored = await tx.get(ref);
      const isCurrent = stored && stored.expiresAt.toMillis() > now;
      const fresh = { count: 0, expiresAt: Timestamp.fromMillis(now + period) };
      return { ref, limit, ...(isCurrent ? stored : fresh) };
    }),
  );
  if (counters.some(({ count, limit }) => count >= limit)) return false;
  counters.forEach(({ ref, count, expiresAt }) => tx.set(ref, { count: count + 1, expiresAt }));
  return true;
}

/** The same in a commit of its own, and with a refusal. */
export async function consumeRateLimit(limits: RateLimit[], now: number): Promise<void> {
  refuseUnless(await transact((tx) => countUse(tx, limits, now)), 'tooOften');
}

/** Refuses if a limit is used up, and counts nothing: its transaction is never committed. */
export async function checkRateLimit(limits: RateLimit[], now: number): Promise<void> {
  refuseUnless(await countUse(new Transaction(), limits, now), 'tooOften');
}

/** What to count an address by. With IPv6, one connection has a whole /64 to choose from. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
