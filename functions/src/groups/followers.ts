import { FieldValue } from 'firebase-admin/firestore';
import { audience, isFollowersAudience } from '@/domain/accounts/audiences';
import { livesIn } from '@/domain/accounts/user';
import { followGroupCall } from '@/domain/groups/calls';
import { GROUP_LIMITS } from '@/domain/groups/group';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { groups, users } from '../core/collections';
import type { StepContext } from '../core/jobs';
import { STEP_SIZE } from '../core/paging';
import { transact } from '../core/transaction';

/** Only the follower's own user document says so. No post has this audience, so it opens nothing. */
export const followGroup = residentCall(
  followGroupCall,
  ({ groupId, following }, { user: { id } }) =>
    transact(async (tx) => {
      const user = await tx.get(users().doc(id));
      refuseUnless(user?.phoneVerified, 'notVerified');
      const key = audience.followers(groupId);
      const others = user.audiences.filter((held) => held !== key);
      if (following) {
        const group = await tx.get(groups().doc(groupId));
        refuseUnless(group && livesIn(user, group.regionId), 'notFound');
        const hasRoom = others.filter(isFollowersAudience).length < GROUP_LIMITS.followed;
        refuseUnless(hasRoom, 'tooManyFollowed');
      }
      tx.update(users().doc(id), { audiences: following ? [...others, key] : others });
    }),
  { whileSuspended: true },
);

/** One step of clearing up after a closed group. Returns how many it found. */
export async function dropFollowers(groupId: string, { tx }: StepContext): Promise<number> {
  const key = audience.followers(groupId);
  const found = await tx.query(users().where('audiences', 'array-contains', key).limit(STEP_SIZE));
  found.forEach(({ ref }) => tx.update(ref, { audiences: FieldValue.arrayRemove(key) }));
  return found.length;
}
