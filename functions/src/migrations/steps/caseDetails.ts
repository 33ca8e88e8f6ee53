import { audience } from '@/domain/accounts/audiences';
import { rankOf, type Case, type LogEntry } from '@/domain/moderation/case';
import type { Target } from '@/domain/moderation/report';
import { isAlert, isInForce } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { groupOf, readQueue } from '../../cases/cases';
import { logOf } from '../../cases/collections';
import { municipalities, posts } from '../../core/collections';
import type { Transaction } from '../../core/transaction';
import type { MigrationStep } from '../step';

type OldCase = Omit<Case, 'rank'> & { rank?: number };

async function readPostOf(
  tx: Transaction,
  { targetType, targetId }: Target,
): Promise<Post | undefined> {
  return targetType === 'post' ? tx.get(posts().doc(targetId)) : undefined;
}

/** Cases get their place, group and rank, decisions and comments their group. */
export const caseDetails: MigrationStep = {
  name: 'caseDetails',
  collections: {
    async cases(old: OldCase, { tx, ref, now }) {
      if (old.rank !== undefined) return;
      const municipalityId = String(old.audiences[0]).replace(audience.moderators(''), '');
      const [home, post] = await Promise.all([
        tx.get(municipalities().doc(municipalityId)),
        readPostOf(tx, old),
      ]);
      if (!home) throw new Error(`The municipality of ${ref.path} is missing.`);
      const queue = await readQueue({ regionId: home.regionId, municipalityId }, old.authorUserId);
      const details = {
        group: post ? groupOf({ author: post, post }) : null,
        isAlert: isAlert(post) && isInForce(post.alert, now),
      };
      tx.update(ref, { ...queue, ...details, rank: rankOf({ ...old, ...details }) });
    },
    async decisions(old: Target & { groupId?: unknown }, { tx, ref }) {
      if (old.groupId !== undefined) return;
      const groupId = (await readPostOf(tx, old))?.authorGroupId;
      tx.update(ref, groupId ? { groupId, userId: null } : { groupId: null });
    },
    // Version 1 logged the reversal of a moderator's decision as a dismissal.
    async caseLog({ id, caseId, step, createdAt }: LogEntry, { tx, ref }) {
      if (step !== 'dismissed') return;
      const { docs } = await logOf(caseId)
        .where('createdAt', '<=', createdAt)
        .orderBy('createdAt', 'desc')
        .get();
      const previous = docs
        .map((doc) => doc.data())
        .find((one) => one.id !== id && one.step !== 'objected');
      if (previous?.step === 'hidden' || previous?.step === 'carriedOver')
        tx.update(ref, { step: 'restored' });
    },
    comments({ authorGroupId }: { authorGroupId?: unknown }, { tx, ref }) {
      if (authorGroupId === undefined) tx.update(ref, { authorGroupId: null, authorGroup: null });
    },
  },
};
