import { shownAuthorName } from '@/domain/byline';
import { previewTargetCall } from '@/domain/moderation/calls';
import { caseIdOf, isInQueueOf, moderates } from '@/domain/moderation/case';
import { mayRead } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { readOrOpenCase } from '../cases/cases';
import { cases } from '../cases/collections';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { isVisibleTo, readTarget } from './targets';
import { versionOf } from './versions';

export const previewTarget = residentCall(previewTargetCall, (target, { user, services, now }) =>
  transact(async (tx) => {
    const change = { tx, services, now };
    const [found, stored] = await Promise.all([
      readTarget(target, change),
      moderates(user) ? tx.get(cases().doc(caseIdOf(target))) : undefined,
    ]);
    const itsCase = stored ?? (found && moderates(user) && (await readOrOpenCase(found, change)));
    const mayDecide = !!itsCase && isInQueueOf(user, itsCase) && itsCase.authorUserId !== user.id;
    // A dismissed case is no window on later edits of what was meant for others.
    const isUnderReview = mayDecide && stored && stored.state !== 'dismissed';
    refuseUnless(isUnderReview || (found && isVisibleTo(user, found)), 'notFound');
    return {
      evidence: found?.evidence ?? null,
      version: found ? versionOf(found.evidence) : null,
      postId: found?.post && mayRead(user, found.post) ? found.post.id : null,
      authorName: found ? shownAuthorName(found.author) : null,
      mayDecide,
    };
  }),
);
