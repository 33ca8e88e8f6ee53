import { warn } from 'firebase-functions/logger';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { backOff, HOUR, MINUTE, withDeadline } from '@/domain/durations';
import { kindOf, noticeText } from '@/domain/notifications/noticeText';
import type { Notice } from '@/domain/notifications/notification';
import { nextDaytime } from '@/domain/notifications/timing';
import { SERVICE_DEADLINES, type PushPayload } from '@/domain/services';
import { shortened } from '@/domain/text';
import { enqueue, type JobKind, type StepContext } from '../core/jobs';
import { translatorFor } from '../core/translator';
import { isLive, pushTokenRef, pushTokens, type PushToken } from './pushTokens';
import { countReach } from './reach';
import { readPeople, recipientOf, type Recipient } from './recipients';
import { recheck, stillHolds } from './subjects';
import { whoShouldHear } from './whoShouldHear';

/** For a notice without `pushUntil`. */
const MAX_RETRIES = 5;
const LONGEST_WAIT = { urgent: 5 * MINUTE, other: HOUR };
/** Apple and Google refuse a push of more than 4 kB. */
const MAX_BODY_LENGTH = 800;

interface Delivery {
  /** The same on every try. */
  noticeId: string;
  notice: Notice;
  recipients: Recipient[];
  failures: number;
  hasWaitedForMorning?: boolean;
}

interface Push {
  to: Recipient;
  notice: Notice;
}

/** Pushes to each recipient, and tries again later for those it could not reach. */
export const sendPushes: JobKind<Delivery> = {
  name: 'sendPushes',
  async step(delivery, context) {
    const dueAt = delivery.notice.quietAtNight ? nextDaytime(context.now) : context.now;
    if (dueAt > context.now) {
      enqueue(context.tx, sendPushes, { ...delivery, hasWaitedForMorning: true }, dueAt);
      return null;
    }
    const pushes = await stillToPush(delivery, context);
    const tokens = await readTokens(
      pushes.map(({ to }) => to.id),
      context.now,
    );
    const results = await Promise.allSettled(
      pushes.map(async (push) =>
        send(push.to.id, payloadOf(push, delivery.noticeId, context.now), tokens, context),
      ),
    );
    const phones = results.reduce(
      (sum, one) => sum + (one.status === 'fulfilled' ? one.value : 0),
      0,
    );
    countReach(context.tx, delivery.notice, 'phones', phones);
    const missed = pushes.filter((_, index) => results[index]?.status === 'rejected');
    if (missed.length > 0) {
      retryLater({ ...delivery, recipients: missed.map(({ to }) => recipientOf(to)) }, context);
    }
    return null;
  },
};

function retryLater(delivery: Delivery, { tx, now }: StepContext): void {
  const { notice, recipients, failures } = delivery;
  warn(`The push service failed for ${recipients.length} people`, { failures });
  const dueAt =
    now + backOff(failures, MINUTE, LONGEST_WAIT[isUrgent(notice) ? 'urgent' : 'other']);
  if (notice.pushUntil ? dueAt < notice.pushUntil : failures < MAX_RETRIES) {
    enqueue(tx, sendPushes, { ...delivery, failures: failures + 1 }, dueAt);
  }
}

/** Time has passed: the notice may be outdated, its post hidden, or a person out of its group. */
async function stillToPush(
  { notice, recipients, failures, hasWaitedForMorning }: Delivery,
  context: StepContext,
): Promise<Push[]> {
  const isExpired = context.now >= (notice.pushUntil ?? Infinity);
  if (isExpired || !(await stillHolds(notice.subject))) return [];
  // The first try follows the fan-out at once, which has just read these people.
  const isFresh = failures === 0 && !hasWaitedForMorning;
  if (isFresh && !kindOf(notice).recheck) return recipients.map((to) => ({ to, notice }));

  const people = await readPeople(
    context.tx,
    recipients.map(({ id }) => id),
  );
  // Their lists hold this very notice by now, which makes it no repeat.
  const told = await whoShouldHear(context.tx, people, { ...notice, onceAs: undefined });
  return recheck(notice, told, context);
}

/** Outside the transaction: a conflict would repeat the step, and with it every push. */
async function readTokens(userIds: string[], now: number): Promise<PushToken[]> {
  const answers = await Promise.all(
    chunksOf(userIds, MAX_ALTERNATIVES).map((ids) => pushTokens().where('userId', 'in', ids).get()),
  );
  return answers
    .flatMap(({ docs }) => docs.map((doc) => doc.data()))
    .filter((token) => isLive(token, now));
}

const isUrgent = ({ category }: Notice): boolean => category === 'alert';

function payloadOf({ to, notice }: Push, noticeId: string, now: number): PushPayload {
  const { headline, body } = noticeText(notice, translatorFor(to.language), now);
  return {
    id: `${noticeId}-${to.id}`,
    title: headline,
    body: shortened(body, MAX_BODY_LENGTH),
    link: notice.link,
    ...(isUrgent(notice) && { urgent: true }),
    ...(notice.pushUntil && { expiresAt: notice.pushUntil }),
  };
}

/** Returns for how many of the person's phones the service took the push. */
async function send(
  userId: string,
  payload: PushPayload,
  tokens: PushToken[],
  { tx, services }: StepContext,
): Promise<number> {
  if (!services.push) return 0;
  const devices = tokens
    .filter((token) => token.userId === userId)
    .map(({ token, platform }) => ({ token, platform }));
  const sent = services.push.send(userId, payload, devices);
  const { deadTokens } = await withDeadline(sent, SERVICE_DEADLINES.push);
  deadTokens.forEach((token) => tx.delete(pushTokenRef(token)));
  return devices.filter(({ token }) => !deadTokens.includes(token)).length;
}
