import { isImported, type ImportedPost } from '@/domain/events/eventPost';
import { cardOf } from '@/domain/events/seriesDates';
import type { Post } from '@/domain/posts/post';
import { posts } from '../core/collections';
import { scheduleOnce, type JobKind } from '../core/jobs';
import type { Transaction } from '../core/transaction';
import { indexSeries } from './indexSeries';

const DATES_AT_FIRST = 20;

/** The dates of one calendar that share a title, such as a weekly rehearsal. */
interface ImportedSeries extends Pick<Post, 'authorGroupId' | 'title'> {
  calendarId: string;
}

export function importedSeriesOf({ authorGroupId, title, origin }: ImportedPost): ImportedSeries {
  return { authorGroupId, title, calendarId: origin.calendarId };
}

/** The series' dates that are not hidden and end after `since`, the earliest first. */
export async function readImportedSeries(
  tx: Transaction,
  { authorGroupId, calendarId, title }: ImportedSeries,
  { since, limit }: { since: number; limit: number },
): Promise<ImportedPost[]> {
  const query = posts()
    .where('authorGroupId', '==', authorGroupId)
    .where('origin.calendarId', '==', calendarId)
    .where('status', '==', 'published')
    .where('title', '==', title)
    .where('event.endsAt', '>', since);
  return (await tx.query(query.limit(limit))).map((doc) => doc.data()).filter(isImported);
}

/** Its coming dates, at least as far as the first that takes place. */
async function readPastCancelled(
  tx: Transaction,
  series: ImportedSeries,
  now: number,
  limit = DATES_AT_FIRST,
): Promise<ImportedPost[]> {
  const dates = await readImportedSeries(tx, series, { since: now, limit });
  const isEnough = dates.length < limit || dates.some(({ event }) => !event.cancelled);
  return isEnough ? dates : readPastCancelled(tx, series, now, 2 * limit);
}

/** Points the search entry of an imported series at its next date, now and after each date. */
export const indexNextImportedDate: JobKind<ImportedSeries> = {
  name: 'indexNextNamesake',
  async step(series, context) {
    const { tx, now } = context;
    const dates = await readPastCancelled(tx, series, now);
    const next = cardOf(dates, now);
    if (!next) return null;
    indexSeries(next, dates, context);
    if (dates.length > 1)
      scheduleOnce(tx, indexNextImportedDate, importedSeriesOf(next), next.event.endsAt);
    return null;
  },
};
