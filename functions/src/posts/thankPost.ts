import { withThanks } from '@/domain/postBase/ownAnswers';
import { thankPostCall, type Thanks } from '@/domain/posts/thanks';
import { residentCall } from '../core/callable';
import { collection, ownAnswers, posts } from '../core/collections';
import { STEP_SIZE } from '../core/paging';
import { transact, type Transaction } from '../core/transaction';
import { readOpenPost } from '../postBase/access';

export const allThanks = collection<Thanks>('thanks');

export const thankPost = residentCall(thankPostCall, ({ postId, thanks }, { user }) =>
  transact(async (tx) => {
    const ref = allThanks().doc(`${postId}_${user.id}`);
    const ownRef = ownAnswers().doc(user.id);
    const [given, own = {}] = await Promise.all([tx.get(ref), tx.get(ownRef)]);
    const post = await readOpenPost(tx, postId, user);
    tx.set(ownRef, withThanks(own, postId, thanks));
    if (thanks === (given !== undefined)) return;

    if (thanks) tx.set(ref, { postId, userId: user.id });
    else tx.delete(ref);
    tx.update(posts().doc(postId), { thanksCount: post.thanksCount + (thanks ? 1 : -1) });
  }),
);

/** Takes back some of a person's thanks, and tells whether there may be more. */
export async function withdrawThanks(tx: Transaction, userId: string): Promise<boolean> {
  const given = await tx.query(allThanks().where('userId', '==', userId).limit(STEP_SIZE));
  given.forEach(({ ref }) => tx.delete(ref));
  for (const post of await tx.getAll(given.map((doc) => posts().doc(doc.data().postId)))) {
    if (post) tx.update(posts().doc(post.id), { thanksCount: post.thanksCount - 1 });
  }
  return given.length > 0;
}
