import { isForGroups, sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { partnerIn } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { isReturnDay, lendItemCall } from '@/domain/market/loan';
import { isItem, type MarketPost } from '@/domain/market/market';
import { nextDaytime } from '@/domain/notifications/timing';
import { isShown, mayManage } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { residentCall } from '../core/callable';
import { collection, posts, threads, users } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { readManagedPost } from '../postBase/access';
import { aboutPost } from '../postBase/notices';
import { responsibleFor } from '../postBase/responsible';
import { reopen } from '../postBase/settling';
import { aboutOwnItem } from './notices';

const ROLES = ['lender', 'borrower'] as const;

/** `loanParties/{postId}:{role}`: whom to remind. The post does not say who has the item. */
interface LoanParty {
  postId: string;
  role: (typeof ROLES)[number];
  userId: string;
}

export const loanParties = collection<LoanParty>('loanParties');

export const lendItem = residentCall(lendItemCall, ({ postId, until, threadId }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.status !== 'hidden', 'forbidden');
    refuseUnless(post.type === 'marketOffer' && post.market.forLending, 'invalidInput');
    refuseUnless(isReturnDay(until, now), 'returnDayInvalid', 'until');
    const parties = {
      lender: user.id,
      borrower: threadId && (await readPartnerId(tx, threadId, user)),
    };
    for (const role of ROLES) {
      const [ref, userId] = [loanParties().doc(`${postId}:${role}`), parties[role]];
      if (userId) tx.set(ref, { postId, role, userId });
      else tx.delete(ref);
    }
    const lentUntil = dayOf(until);
    tx.update(posts().doc(postId), { market: { ...post.market, state: 'lent', lentUntil } });
    reopen(post, { tx, now });
    scheduleOnce(tx, remindOfLoan, { postId }, nextDaytime(lentUntil));
  }),
);

async function readPartnerId(tx: Transaction, threadId: string, user: User): Promise<string> {
  const thread = await tx.get(threads().doc(threadId));
  const isOwn = thread?.messageCount && sharesAudience(user.audiences, thread.audiences);
  const partnerId = isOwn && partnerIn(thread, user.id)?.authorUserId;
  refuseUnless(partnerId, 'notFound', 'threadId');
  return partnerId;
}

/** Reminds both unless the item is back, and forgets who had it. A prolonged loan has a later job. */
export const remindOfLoan: JobKind<{ postId: string }> = {
  name: 'remindOfLoan',
  async step({ postId }, { tx, now }) {
    const parties = await tx.query(loanParties().where('postId', '==', postId));
    const post = await tx.get(posts().doc(postId));
    const lentUntil = post && isItem(post) ? post.market.lentUntil : undefined;
    if (lentUntil && lentUntil > now) return null;
    parties.forEach(({ ref }) => tx.delete(ref));
    if (!post || !isItem(post) || !lentUntil || parties.length === 0) return null;

    const [lender, borrower] = await Promise.all(
      ROLES.map(async (role) => {
        const party = parties.find((one) => one.data().role === role);
        return party && tx.get(users().doc(party.data().userId));
      }),
    );
    const notice = { ...aboutOwnItem(post), onceAs: `loan-${postId}-${lentUntil}` };
    const lenderId = lender && mayManage(lender, post) ? lender.id : await responsibleFor(tx, post);
    if (lenderId) announce(tx, { ...notice, kind: 'loanDueBack' }, { userIds: [lenderId] });
    if (borrower) {
      const about = aboutBorrowedItem(post, borrower);
      const actorId = post.authorGroupId ? null : post.authorUserId;
      announce(
        tx,
        { ...notice, ...about, kind: 'loanToReturn', actorId },
        { userIds: [borrower.id] },
      );
    }
    return null;
  },
};

/** A borrower who can no longer open the item is told whose it is, and its title only if that is public. */
function aboutBorrowedItem(post: MarketPost, borrower: User): ReturnType<typeof aboutPost> {
  if (sharesAudience(borrower.audiences, post.audiences)) return aboutPost(post);
  const isPublic = isShown(post) && !isForGroups(post.visibility);
  const detail = dotted(isPublic && post.title, post.authorGroup?.name ?? post.authorName);
  return { detail, link: '/chat', postId: null };
}
