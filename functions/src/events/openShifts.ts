import type { EventDetails } from '@/domain/events/event';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import { needsHelp, needsHelpUntil } from '@/domain/shifts/shift';
import { posts } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { refreshSeriesCards } from './seriesCards';

/** Schedules an event's removal from Help for when its last open shift ends. */
export function watchOpenShifts(
  tx: Transaction,
  before: EventDetails | undefined,
  post: EventPost,
  now: number,
): void {
  const until = needsHelpUntil(post.event, now);
  if (before && until === needsHelpUntil(before, now)) return;
  if (post.series) refreshSeriesCards(tx, post);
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
