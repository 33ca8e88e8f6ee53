import { threadIdOf } from '@/domain/chat/thread';
import { closeGroupCall } from '@/domain/groups/calls';
import { withoutGroups } from '@/domain/posts/addressing';
import { feedKeyRef } from '../calendars/feedKeys';
import { enquiriesTo, removeEnquiry } from '../chat/enquiries';
import { removeThread } from '../chat/threads';
import { removeComment } from '../comments/deleteComment';
import { residentCall } from '../core/callable';
import { comments, groups, posts } from '../core/collections';
import { enqueue, type JobKind, type StepContext } from '../core/jobs';
import { membershipsOf, readIdsWhoMay, teamsOf } from '../core/memberships';
import { deleteForGood } from '../core/sends';
import { transact } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { discardPictures } from '../pictures/pictures';
import { followAccessLoss } from '../posts/postAreas';
import { removePost } from '../posts/deletePost';
import { reviewNotifications } from '../posts/reviewNotifications';
import { readGroupFor } from './access';
import { dropFollowers } from './followers';
import { invitations } from './invitations';
import { notifyOfGroup } from './notices';
import { setOwnGroup } from './ownGroups';
import { disbandTeam } from './teams';

/** Each member and each post takes several writes. */
const AT_A_TIME = 50;

export const closeGroup = residentCall(closeGroupCall, ({ groupId }, { user, now }) =>
  transact(async (tx) => {
    const group = await readGroupFor(tx, groupId, user, 'close');
    // Members are notified by id, because the group's audience is gone by the time of delivery.
    const memberIds = await readIdsWhoMay(tx, groupId, 'takePart');
    const otherIds = memberIds.filter((id) => id !== user.id);
    notifyOfGroup(tx, group, 'closed', otherIds);

    deleteForGood(tx, groups().doc(groupId), now);
    withdrawOutdated(tx, groups().doc(groupId));
    removeThread(tx, threadIdOf.group(groupId));
    tx.delete(feedKeyRef({ kind: 'group', ownerId: groupId }));
    tx.delete(invitations().doc(groupId));
    if (group.portraitImageUrl) discardPictures(tx, [group.portraitImageUrl]);
    enqueue(tx, clearUpAfterGroup, { groupId });
  }),
);

export const clearUpAfterGroup: JobKind<{ groupId: string }> = {
  name: 'clearUpAfterGroup',
  async step({ groupId }, context) {
    // Members first, so that nobody is left to add to the rest.
    const parts = [
      endMemberships,
      removeEnquiries,
      disbandNextTeam,
      removePosts,
      readdressPosts,
      removeComments,
      dropFollowers,
    ];
    for (const clearSome of parts) {
      if ((await clearSome(groupId, context)) > 0) return { groupId };
    }
    return null;
  },
};

/** Their answers and notifications go with each post, so nothing that they have elsewhere is read. */
async function endMemberships(groupId: string, { tx }: StepContext): Promise<number> {
  const found = await tx.query(membershipsOf(groupId).limit(AT_A_TIME));
  await Promise.all(found.map((one) => setOwnGroup(tx, one.data().userId, groupId, undefined)));
  for (const { ref } of found) {
    tx.delete(ref);
    withdrawOutdated(tx, ref);
  }
  return found.length;
}

async function removeEnquiries(groupId: string, { tx }: StepContext): Promise<number> {
  const found = await tx.query(enquiriesTo(groupId).limit(AT_A_TIME));
  for (const enquiry of found) await removeEnquiry(tx, enquiry.data());
  return found.length;
}

async function disbandNextTeam(groupId: string, { tx, now }: StepContext): Promise<number> {
  const found = await tx.query(teamsOf(groupId).limit(1));
  await Promise.all(found.map((team) => disbandTeam(tx, team.data(), now)));
  return found.length;
}

/** What the group wrote, and its forum. What a resident only addressed to it stays theirs. */
async function removePosts(groupId: string, { tx, now }: StepContext): Promise<number> {
  const forum = posts()
    .where('visibility', '==', 'groupInternal')
    .where('groupIds', 'array-contains', groupId);
  const own = await tx.query(posts().where('authorGroupId', '==', groupId).limit(AT_A_TIME));
  const found = own.length > 0 ? own : await tx.query(forum.limit(AT_A_TIME));
  found.forEach((post) => removePost(tx, post.data(), now));
  return found.length;
}

async function readdressPosts(groupId: string, { tx }: StepContext): Promise<number> {
  const addressed = posts()
    .where('visibility', '==', 'groups')
    .where('groupIds', 'array-contains', groupId);
  const found = await tx.query(addressed.limit(AT_A_TIME));
  for (const post of found) {
    tx.update(post.ref, withoutGroups(post.data(), [groupId]));
    followAccessLoss(tx, { postId: post.id });
    enqueue(tx, reviewNotifications, { postId: post.id });
  }
  return found.length;
}

async function removeComments(groupId: string, { tx, now }: StepContext): Promise<number> {
  const found = await tx.query(comments().where('authorGroupId', '==', groupId).limit(AT_A_TIME));
  for (const comment of found) await removeComment(tx, comment.data(), now);
  return found.length;
}
