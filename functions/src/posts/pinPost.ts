import { FieldValue } from 'firebase-admin/firestore';
import { isShown } from '@/domain/postBase/basePost';
import { forumToPinIn, MAX_PINS, mayPin, pinPostCall } from '@/domain/posts/pins';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact } from '../core/transaction';
import { readOpenPost } from '../postBase/access';
import { requireOpenGroup } from '../postBase/openGroup';

const UNPINNED = { pinnedIn: FieldValue.delete() };

export const pinPost = residentCall(pinPostCall, ({ postId, pinned }, { user }) =>
  transact(async (tx) => {
    const post = await readOpenPost(tx, postId, user);
    refuseUnless(mayPin(user, post), 'forbidden');
    if (pinned === !!post.pinnedIn) return;
    if (!pinned) return tx.update(posts().doc(postId), UNPINNED);

    const pinnedIn = forumToPinIn(post);
    // This touches the group, so two admins cannot both take the last place.
    await requireOpenGroup(tx, pinnedIn);
    const others = await tx.query(posts().where('pinnedIn', '==', pinnedIn));
    // No admin can unpin a hidden or ended post, so it gives way.
    const unseen = others.filter((other) => !isShown(other.data()));
    refuseUnless(others.length - unseen.length < MAX_PINS, 'tooManyPins');
    unseen.forEach(({ ref }) => tx.update(ref, UNPINNED));
    tx.update(posts().doc(postId), { pinnedIn });
  }),
);
