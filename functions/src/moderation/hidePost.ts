import { dequal } from 'dequal';
import { FieldValue } from 'firebase-admin/firestore';
import { audiencesOfPost } from '@/domain/accounts/audiences';
import { IMPORTED_DAYS } from '@/domain/calendarImport/limits';
import { CALENDAR_LIMITS } from '@/domain/calendars/calls';
import { isImported } from '@/domain/events/eventPost';
import type { Case } from '@/domain/moderation/case';
import { evidenceOfPost } from '@/domain/moderation/report';
import type { Post } from '@/domain/posts/post';
import { dayOf } from '@/domain/time/days';
import { notifications, posts } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { deleteSome } from '../core/paging';
import { importedSeriesOf, readImportedSeries } from '../events/importedSeries';
import { notifyOfRestoredEvent } from '../events/notices';
import { readDates } from '../events/readDates';
import { refreshSeriesCards } from '../events/seriesCards';
import { closeIfDue } from '../polls/closing';
import type { Change } from './cases';

/** Hides or restores the post. Returns the status to which a hidden one will return. */
export async function setPostHidden(
  { targetId: postId, hiddenBy, statusBefore }: Case,
  change: Change,
): Promise<Case['statusBefore']> {
  const { tx, now } = change;
  // Also when the reported date has been deleted since.
  if (!hiddenBy) await restoreAlike(postId, change);
  const post = await tx.get(posts().doc(postId));
  if (!post) return null;

  const whenShown = post.status === 'hidden' ? (statusBefore ?? 'published') : post.status;
  if (hiddenBy) {
    setStatus(change, post, 'hidden');
    await hideAlike(post, change);
    return whenShown;
  }
  setStatus(change, post, whenShown);
  // A poll's time may have run out while it was hidden.
  closeIfDue(tx, { ...post, status: whenShown }, now);
  return null;
}

function setStatus(
  { tx, now }: Change,
  post: Post,
  status: Post['status'],
  hiddenWith: string | FieldValue = FieldValue.delete(),
): void {
  const audiences = audiencesOfPost({ ...post, status });
  tx.update(posts().doc(post.id), { status, audiences, hiddenWith });
  if (status === 'hidden') enqueue(tx, withdrawNotifications, { postId: post.id });
  else if (post.status === 'hidden') notifyOfRestoredEvent(tx, { ...post, audiences }, now);
  refreshSeriesCards(tx, post);
}

/** Dates that say the same go along, or a moderator would hide a year one week at a time. */
async function hideAlike(reported: Post, change: Change): Promise<void> {
  const evidence = evidenceOfPost(reported);
  for (const date of await readKin(reported, change)) {
    const isAlike = date.id !== reported.id && dequal(evidenceOfPost(date), evidence);
    if (isAlike && date.status !== 'hidden') setStatus(change, date, 'hidden', reported.id);
  }
}

async function restoreAlike(reportedId: string, change: Change): Promise<void> {
  const alike = await change.tx.query(posts().where('hiddenWith', '==', reportedId));
  alike.forEach((date) => setStatus(change, date.data(), 'published'));
}

async function readKin(post: Post, { tx, now }: Change): Promise<Post[]> {
  if (post.series) return readDates(tx, post.series.id);
  if (!isImported(post)) return [];
  // A daily date, for as far as calendars look back and an import looks ahead.
  const { pastDays } = CALENDAR_LIMITS;
  const span = { since: dayOf(now, -pastDays), limit: pastDays + IMPORTED_DAYS };
  return readImportedSeries(tx, importedSeriesOf(post), span);
}

/** Notifications quote a post's title, so they go when it is hidden. */
export const withdrawNotifications: JobKind<{ postId: string }> = {
  name: 'withdrawNotifications',
  async step({ postId }, { tx }) {
    const post = await tx.get(posts().doc(postId));
    if (post?.status !== 'hidden') return null;
    const quoting = notifications.all().where('postId', '==', postId);
    return (await deleteSome(tx, [quoting])) ? { postId } : null;
  },
};
