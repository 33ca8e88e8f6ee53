import { Timestamp } from 'firebase-admin/firestore';
import { refuseUnless } from '@/domain/refusal';
import { collection } from './collections';
import { digest } from './secrets';
import { transact } from './transaction';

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

/** Counts one use against every limit. If any is used up, it counts none and refuses. */
export async function consumeRateLimit(limits: RateLimit[], now: number): Promise<void> {
  await transact((tx) =>
    Promise.all(
      limits.map(async ({ key, limit, period }) => {
        const ref = rateCounters().doc(digest(`${key}/${period}`));
        const stored = await tx.get(ref);
        const { count, expiresAt } =
          stored && stored.expiresAt.toMillis() > now
            ? stored
            : { count: 0, expiresAt: Timestamp.fromMillis(now + period) };
        refuseUnless(count < limit, 'tooOften');
        tx.set(ref, { count: count + 1, expiresAt });
      }),
    ),
  );
}
