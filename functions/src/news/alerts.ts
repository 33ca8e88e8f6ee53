import { audience } from '@/domain/accounts/audiences';
import { inEveryLanguage } from '@/domain/language';
import { isAlert, isInForce, saysTheSame, type NewsPost } from '@/domain/news/alert';
import { giveAllClearCall } from '@/domain/news/calls';
import { wordingIn } from '@/domain/posts/definitions';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { readManagedPost } from '../postBase/access';
import { aboutPost } from '../postBase/notices';
import type { SaveContext } from '../postBase/postArea';

/** No preference and no block keeps it from anyone who lives there. */
function notifyResidents(
  tx: Transaction,
  post: NewsPost,
  kind: 'alertRaised' | 'alertUpdated' | 'allClear',
): void {
  const category = post.alert?.allClear ? 'allClear' : 'alert';
  const title = inEveryLanguage((language) => wordingIn(language, post).title);
  const detail = post.authorGroup?.name ?? post.municipalityName;
  announce(
    tx,
    { ...aboutPost(post), kind, params: { title }, category, detail, actorId: null },
    { audiences: [audience.home(post.municipalityId)] },
  );
}

/** Announces a new alert, and each change to what it says for as long as it is in force. */
export function raiseAlert(post: NewsPost, { tx, before, now }: SaveContext<NewsPost>): void {
  if (!post.alert || !isInForce(post.alert, now)) return;
  if (!before?.alert) notifyResidents(tx, post, 'alertRaised');
  else if (!saysTheSame(before, post)) notifyResidents(tx, post, 'alertUpdated');
}

export const giveAllClear = residentCall(giveAllClearCall, ({ postId }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(isAlert(post), 'invalidInput');
    if (post.alert.allClear) return;
    const alert = { ...post.alert, allClear: true, endsAt: now };
    tx.update(posts().doc(postId), { alert });
    notifyResidents(tx, { ...post, alert }, 'allClear');
  }),
);
