import { warn } from 'firebase-functions/logger';
import { chunksOf } from '@/domain/chunks';
import { backOff, HOUR, MINUTE, SECOND, withDeadline } from '@/domain/durations';
import type { Notice } from '@/domain/notifications/notification';
import { noticeText } from '@/domain/notifications/noticeText';
import { enqueue, type JobKind, type StepContext } from '../core/jobs';
import { translatorFor } from '../core/translator';
import { pushTokenRef, pushTokens, type PushToken } from './pushTokens';
import { readPeople, recipientOf, type Recipient } from './recipients';
import { whoShouldHear } from './whoShouldHear';

const PUSH_DEADLINE = 15 * SECOND;
const MAX_RETRIES = 5;
const PEOPLE_A_QUERY = 30;

interface Delivery {
  notice: Notice;
  recipients: Recipient[];
  failures: number;
}

/** Pushes to each recipient, and tries again later for those it could not reach. */
export const sendPushes: JobKind<Delivery> = {
  name: 'sendPushes',
  async step(delivery, context) {
    const { notice, failures } = delivery;
    const recipients =
      failures === 0 ? delivery.recipients : await stillToBeTold(delivery, context);
    const tokens = await readTokens(recipients);
    const results = await Promise.allSettled(
      recipients.map((to) => push(notice, to, tokens, context)),
    );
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

/** By the time of a retry, the post may be hidden or the person out of its group. */
async function stillToBeTold(
  { notice, recipients }: Delivery,
  { tx }: StepContext,
): Promise<Recipient[]> {
  const userIds = recipients.map(({ id }) => id);
  const people = await readPeople(tx, userIds);
  // Their lists hold this very notice by now, which makes it no repeat.
  const told = await whoShouldHear(tx, people, { ...notice, onceAs: undefined });
  return told.map(recipientOf);
}

/** Outside the transaction: a conflict would repeat the step, and with it every push. */
async function readTokens(recipients: Recipient[]): Promise<PushToken[]> {
  const chunks = chunksOf(
    recipients.map(({ id }) => id),
    PEOPLE_A_QUERY,
  );
  const answers = await Promise.all(
    chunks.map((ids) => pushTokens().where('userId', 'in', ids).get()),
  );
  return answers.flatMap(({ docs }) => docs.map((doc) => doc.data()));
}

async function push(
  notice: Notice,
  to: Recipient,
  tokens: PushToken[],
  { tx, now, services }: StepContext,
): Promise<void> {
  if (!services.push) return;
  const devices = tokens
    .filter(({ userId }) => userId === to.id)
    .map(({ token, platform }) => ({ token, platform }));
  const { headline, body } = noticeText(notice, translatorFor(to.language), now);
  const payload = { title: headline, body, link: notice.link };
  const sent = services.push.send(to.id, payload, devices);
  const { deadTokens } = await withDeadline(sent, PUSH_DEADLINE);
  deadTokens.forEach((token) => tx.delete(pushTokenRef(token)));
}
