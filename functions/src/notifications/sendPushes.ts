import { warn } from 'firebase-functions/logger';
import { backOff, HOUR, MINUTE, withDeadline } from '@/domain/durations';
import { noticeText } from '@/domain/notifications/noticeText';
import type { Notice } from '@/domain/notifications/notification';
import { nextDaytime } from '@/domain/notifications/timing';
import { SERVICE_DEADLINES, type PushPayload, type PushService } from '@/domain/services';
import { shortened } from '@/domain/text';
import { posts } from '../core/collections';
import { enqueue, LEASE, type JobKind, type StepContext } from '../core/jobs';
import { transact, type Transaction } from '../core/transaction';
import { translatorFor } from '../core/translator';
import { deletePushToken, liveDevicesOf } from './pushTokens';
import { countReach } from './reach';
import { readPeople, whoShouldHear } from './recipients';
import { recheck, stillHolds, type PersonalNotice } from './subjects';

/** For a notice without `pushUntil`. */
const MAX_RETRIES = 5;
const LONGEST_WAIT = { urgent: 5 * MINUTE, other: HOUR };
/** Apple and Google refuse a push of more than 4 kB. */
const MAX_BODY_LENGTH = 800;

interface Attempt {
  /** The same on every try. */
  noticeId: string;
  notice: Notice;
  failures: number;
}

interface Delivery extends Attempt {
  recipients: { id: string }[];
}

function deliveryOf({ noticeId, notice, failures }: Attempt, pushes: PersonalNotice[]): Delivery {
  return { noticeId, notice, failures, recipients: pushes.map(({ to }) => ({ id: to.id })) };
}

/**
 * A push that had to wait. Meanwhile the notice may be outdated, its post hidden or a person out of
 * its group, so everything is checked again.
 */
export const sendPushes: JobKind<Delivery> = {
  name: 'sendPushes',
  async step({ recipients, ...attempt }, context) {
    if (!(await stillHolds(attempt.notice.subject))) return null;
    const notice = await withPresentTitle(context.tx, attempt.notice);
    const people = await readPeople(
      context.tx,
      recipients.map(({ id }) => id),
    );
    // Their lists hold this very notice by now, which makes it no repeat.
    const told = await whoShouldHear(context.tx, people, { ...notice, onceAs: undefined });
    pushAfterCommit(attempt, await recheck(notice, told, context), context);
    return null;
  },
};

/** What waits for the morning quotes its post's title, which may have been corrected overnight. */
async function withPresentTitle(tx: Transaction, notice: Notice): Promise<Notice> {
  const post = notice.quietAtNight && notice.postId && (await tx.get(posts().doc(notice.postId)));
  return post ? { ...notice, detail: post.title } : notice;
}

/** Pushes to people whom this step has just read and checked. Those not reached get a later try. */
export function pushAfterCommit(
  attempt: Attempt,
  pushes: PersonalNotice[],
  context: StepContext,
): void {
  const { notice, noticeId } = attempt;
  const {
    now,
    services: { push: service },
  } = context;
  if (!service || pushes.length === 0 || now >= (notice.pushUntil ?? Infinity)) return;

  const mustWait = notice.quietAtNight && nextDaytime(now) > now;
  // Unless it waits for the morning, this job runs only if the server dies while pushing.
  const dueAt = mustWait ? nextDaytime(now) : now + LEASE;
  const job = enqueue(context.tx, sendPushes, deliveryOf(attempt, pushes), dueAt);
  if (mustWait) return;

  context.afterCommit(async () => {
    const receipts = await Promise.all(
      pushes.map((push) => send(service, push, noticeId, now).catch(() => null)),
    );
    const missed = pushes.filter((_, index) => !receipts[index]);
    const phones = receipts.reduce((sum, receipt) => sum + (receipt?.phones ?? 0), 0);
    const deadTokens = receipts.flatMap((receipt) => receipt?.deadTokens ?? []);
    await transact(async (tx) => {
      tx.delete(job);
      countReach(tx, notice, 'phones', phones);
      await Promise.all(deadTokens.map((token) => deletePushToken(tx, token)));
      if (missed.length > 0) retryLater(tx, deliveryOf(attempt, missed), now);
    });
  });
}

function retryLater(tx: Transaction, delivery: Delivery, now: number): void {
  const { notice, recipients, failures } = delivery;
  warn(`The push service failed for ${recipients.length} people`, { failures });
  const dueAt =
    now + backOff(failures, MINUTE, LONGEST_WAIT[isUrgent(notice) ? 'urgent' : 'other']);
  if (notice.pushUntil ? dueAt < notice.pushUntil : failures < MAX_RETRIES) {
    enqueue(tx, sendPushes, { ...delivery, failures: failures + 1 }, dueAt);
  }
}

const isUrgent = ({ category }: Notice): boolean => category === 'alert';

function payloadOf({ to, notice }: PersonalNotice, noticeId: string, now: number): PushPayload {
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
  service: Pick<PushService, 'send'>,
  push: PersonalNotice,
  noticeId: string,
  now: number,
): Promise<{ phones: number; deadTokens: string[] }> {
  const devices = liveDevicesOf(push.to, now);
  const sent = service.send(push.to.id, payloadOf(push, noticeId, now), devices);
  const { deadTokens } = await withDeadline(sent, SERVICE_DEADLINES.push);
  return { phones: devices.filter(({ token }) => !deadTokens.includes(token)).length, deadTokens };
}
