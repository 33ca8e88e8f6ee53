import { warn } from 'firebase-functions/logger';

import type { User } from '@/domain/accounts/user';
import { backOff, HOUR, MINUTE, SECOND, withDeadline } from '@/domain/durations';
import type { Notice } from '@/domain/notifications/notification';

import { enqueue, type JobKind, type StepContext } from '../jobs/job';
import { pushTokenRef, pushTokens } from './pushTokens';

const PUSH_DEADLINE = 15 * SECOND;
const MAX_RETRIES = 5;

type Recipient = Pick<User, 'id' | 'language'>;

interface Delivery {
  notice: Notice;
  recipients: Recipient[];
  failures: number;
}

/** Pushes to each recipient, and tries again later for those it could not reach. */
export const sendPushes: JobKind<Delivery> = {
  name: 'sendPushes',
  async step({ notice, recipients, failures }, context) {
    const results = await Promise.allSettled(recipients.map((to) => push(notice, to, context)));
    const missed = recipients.filter((_, index) => results[index]?.status === 'rejected');
    if (missed.length === 0) return null;

    warn(`The push service failed for ${missed.length} people`, { failures });
    if (failures < MAX_RETRIES) {
      const retry = { notice, recipients: missed, failures: failures + 1 };
      enqueue(context.tx, sendPushes, retry, context.now + backOff(failures, MINUTE, HOUR));
    }
    return null;
  },
};

async function push(notice: Notice, to: Recipient, { tx, services }: StepContext): Promise<void> {
  if (!services.push) return;
  // Read outside the transaction: a conflict would repeat the step, and with it every push.
  const { docs } = await pushTokens().where('userId', '==', to.id).get();
  const devices = docs.map((doc) => doc.data()).map(({ token, platform }) => ({ token, platform }));
  const payload = { title: notice.headline[to.language], body: notice.detail, link: notice.link };
  const sent = services.push.send(to.id, payload, devices);
  const { deadTokens } = await withDeadline(sent, PUSH_DEADLINE);
  deadTokens.forEach((token) => tx.delete(pushTokenRef(token)));
}
