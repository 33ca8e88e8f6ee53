import { isSeriesDate, type SeriesDate } from '@/domain/events/seriesDates';
import { posts } from '../core/collections';
import type { Transaction } from '../core/transaction';

export async function readDates(tx: Transaction, seriesId: string): Promise<SeriesDate[]> {
  const found = await tx.query(posts().where('series.id', '==', seriesId));
  const dates = found.map((doc) => doc.data()).filter(isSeriesDate);
  return dates.sort((one, other) => one.series.position - other.series.position);
}

export async function readLaterDates(
  tx: Transaction,
  { series }: SeriesDate,
): Promise<SeriesDate[]> {
  return (await readDates(tx, series.id)).filter((date) => date.series.position > series.position);
}
