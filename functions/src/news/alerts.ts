import { audience } from '@/domain/accounts/audiences';
import { DAY } from '@/domain/durations';
import { inEveryLanguage, type Translated } from '@/domain/language';
import {
  isAlert,
  isInForce,
  isOfficialAuthor,
  reminderTime,
  saysTheSame,
  type AlertPost,
  type NewsPost,
} from '@/domain/news/alert';
import { giveAllClearCall } from '@/domain/news/calls';
import type { Broadcast } from '@/domain/notifications/reach';
import { wordingIn } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import { readIdsWhoMay } from '../core/memberships';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { alertReach } from '../notifications/reach';
import { subjectOf, withdrawOutdated } from '../notifications/subjects';
import { readManagedPost } from '../postBase/access';
import { aboutPost } from '../postBase/notices';
import type { SaveContext } from '../postBase/postArea';

const ALL_CLEAR_PUSHED_FOR = DAY;

const titleOf = (post: NewsPost): Translated =>
  inEveryLanguage((language) => wordingIn(language, post).title);

/** No preference and no block keeps it from anyone who lives there. It replaces the one before it. */
async function broadcast(
  tx: Transaction,
  post: AlertPost,
  kind: Broadcast['kind'],
  now: number,
): Promise<void> {
  const ref = alertReach().doc(post.id);
  const currentId = alertReach().doc().id;
  const counts = { kind, sentAt: now, residents: 0, phones: 0 };
  if (await hasReach(post)) tx.update(ref, { currentId });
  else tx.set(ref, { postId: post.id, currentId, broadcasts: {} });
  tx.update(ref, { [`broadcasts.${currentId}`]: counts });
  announce(
    tx,
    {
      ...aboutPost(post),
      kind,
      params: { title: titleOf(post) },
      category: kind === 'allClear' ? 'allClear' : 'alert',
      detail: post.authorGroup?.name ?? post.municipalityName,
      actorId: null,
      subject: subjectOf(ref, { currentId }),
      pushUntil: kind === 'allClear' ? now + ALL_CLEAR_PUSHED_FOR : post.alert.endsAt,
      broadcastId: currentId,
    },
    { audiences: [audience.home(post.municipalityId)] },
  );
}

/** Read outside the transaction, so that the counting of one broadcast never holds up the next. */
async function hasReach(post: NewsPost): Promise<boolean> {
  return (await alertReach().doc(post.id).get()).exists;
}

/** Announces a new alert, and each change to what it says for as long as it is in force. */
export async function raiseAlert(
  post: NewsPost,
  { tx, before, now }: SaveContext<NewsPost>,
): Promise<void> {
  if (before?.alert) withdrawOutdated(tx, posts().doc(post.id));
  if (!isAlert(post) || !isInForce(post.alert, now)) return;

  if (!before?.alert) await broadcast(tx, post, 'alertRaised', now);
  else if (!saysTheSame(before, post)) await broadcast(tx, post, 'alertUpdated', now);
  if (post.alert.endsAt !== before?.alert?.endsAt) scheduleExpiryReminder(tx, post, now);
}

export const giveAllClear = residentCall(giveAllClearCall, ({ postId }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(isAlert(post), 'invalidInput');
    if (post.alert.allClear) return;
    refuseUnless(isOfficialAuthor(user, post), 'notOfficial');
    const alert = { ...post.alert, allClear: true, endsAt: now };
    tx.update(posts().doc(postId), { alert });
    withdrawOutdated(tx, posts().doc(postId));
    await broadcast(tx, { ...post, alert }, 'allClear', now);
  }),
);

/** A correction or an all-clear reaches nobody while the alert is hidden, so it goes out afterwards. */
export const resumeBroadcast: JobKind<{ postId: string }> = {
  name: 'resumeAlertBroadcast',
  async step({ postId }, { tx, now }) {
    const [post, reach] = await Promise.all([
      tx.get(posts().doc(postId)),
      tx.get(alertReach().doc(postId)),
    ]);
    const last = reach?.broadcasts[reach.currentId ?? ''];
    if (!isAlert(post) || last?.residents !== 0) return null;
    if (post.alert.allClear || isInForce(post.alert, now))
      await broadcast(tx, post, last.kind, now);
    return null;
  },
};

/** Unpins the alerts of a group that no longer speaks for their municipality. It is no all-clear. */
export async function endAlertsOf(tx: Transaction, groupId: string, now: number): Promise<void> {
  for (const found of await tx.query(posts().where('alert.endsAt', '>', now))) {
    const post = found.data();
    if (!isAlert(post) || post.authorGroupId !== groupId) continue;
    tx.update(found.ref, { alert: { ...post.alert, endsAt: now } });
    withdrawOutdated(tx, found.ref);
    if (await hasReach(post)) tx.update(alertReach().doc(post.id), { currentId: null });
  }
}

export function scheduleExpiryReminder(
  tx: Transaction,
  { id, alert }: AlertPost,
  now: number,
): void {
  scheduleOnce(tx, remindOfExpiry, { postId: id, endsAt: alert.endsAt }, reminderTime(alert, now));
}

/** Asks the group's editors to extend the alert or give the all-clear, before it runs out unseen. */
export const remindOfExpiry: JobKind<{ postId: string; endsAt: number }> = {
  name: 'remindOfAlertExpiry',
  async step({ postId, endsAt }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (!isAlert(post) || !post.authorGroupId) return null;
    if (post.alert.endsAt !== endsAt || !isInForce(post.alert, now)) return null;
    const userIds = await readIdsWhoMay(tx, post.authorGroupId, 'postAsGroup');
    announce(
      tx,
      {
        ...aboutPost(post),
        kind: 'alertExpiring',
        params: { title: titleOf(post), endsAt },
        category: 'essential',
        actorId: null,
        subject: subjectOf(posts().doc(postId), { alert: post.alert }),
        pushUntil: endsAt,
        onceAs: `expiry-${postId}-${endsAt}`,
      },
      { userIds },
    );
    return null;
  },
};
