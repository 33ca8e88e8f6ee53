import type { EventDetails } from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { needsHelp, needsHelpUntil } from '@/domain/shifts/gaps';

import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';
import { scheduleOnce, type JobKind } from '../jobs/job';
import { reviewCards } from '../series/reviewCards';

/** Sees to it that an event leaves Help when its last open shift has passed. */
export function watchOpenShifts(
  tx: Transaction,
  before: EventDetails | undefined,
  post: EventPost,
  now: number,
): void {
  const until = needsHelpUntil(post.event, now);
  if (before && until === needsHelpUntil(before, now)) return;
  if (post.series) reviewCards(tx, post);
  else if (until > now) scheduleOnce(tx, leaveHelp, { postId: post.id }, until);
}

export const leaveHelp: JobKind<{ postId: string }> = {
  name: 'leaveHelp',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (isEvent(post) && post.inHelp && !needsHelp(post.event, now)) {
      tx.update(posts().doc(postId), { inHelp: false });
    }
    return null;
  },
};
