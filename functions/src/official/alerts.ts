import { audience } from '@/domain/audiences';
import { giveAllClearCall } from '@/domain/official/calls';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { transact, type Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { readManagedPost } from '../posts/access';
import { aboutPost } from '../posts/notices';
import type { Saving } from '../posts/saving';
import { alertHeadline } from './headline';

/** No preference and no block keeps it from anyone who lives there. */
function tellResidents(tx: Transaction, post: Post): void {
  const headline = alertHeadline(post);
  const detail = post.authorGroup?.name ?? post.municipalityName;
  announce(
    tx,
    { ...aboutPost(post), category: 'essential', headline, detail, actorId: null },
    { audiences: [audience.home(post.municipalityId)] },
  );
}

export function raiseAlert(post: Post, { tx, before }: Saving): void {
  if (post.alert && !before?.alert) tellResidents(tx, post);
}

export const giveAllClear = residentCall(giveAllClearCall, ({ postId }, { user, now }) =>
  transact(async (tx) => {
    const post = await readManagedPost(tx, postId, user);
    refuseUnless(post.alert, 'invalidInput');
    if (post.alert.allClear) return;
    const alert = { ...post.alert, allClear: true, endsAt: now };
    tx.update(posts().doc(postId), { alert });
    tellResidents(tx, { ...post, alert });
  }),
);
