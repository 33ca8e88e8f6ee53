import { readableAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { SeriesDate } from '@/domain/events/seriesDates';
import { SERIES_LIMITS, type Ending } from '@/domain/series/calls';
import { dayOf } from '@/domain/time/days';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { postIn } from './posts';
import { listSource } from './sources';

/** From today on, since a series that is prolonged gathers years of past dates. */
export function datesSource(user: User, seriesId: string, now: number): Source<SeriesDate> {
  const today = dayOf(now);
  return listSource<SeriesDate>({
    collection: 'posts',
    audiences: readableAudiences(user),
    filters: [
      ['series.id', '==', seriesId],
      ['event.startsAt', '>=', today],
    ],
    order: { field: 'event.startsAt', direction: 'asc', of: ({ event }) => event.startsAt },
    decode: postIn<SeriesDate>,
    pageSize: SERIES_LIMITS.dates,
    cache: { name: `dates ${seriesId}`, keeps: ({ event }) => event.startsAt >= today },
  });
}

/** The last dates first, past ones too. They hold all that are still to come. */
export function lastDatesSource(user: User, seriesId: string): Source<SeriesDate> {
  return listSource<SeriesDate>({
    collection: 'posts',
    audiences: readableAudiences(user),
    filters: [['series.id', '==', seriesId]],
    order: { field: 'event.startsAt', direction: 'desc', of: ({ event }) => event.startsAt },
    decode: postIn<SeriesDate>,
    pageSize: SERIES_LIMITS.dates,
  });
}

export function endSeries(postId: string, ending: Ending): Promise<void> {
  return call('endSeries', { postId, ending });
}

export async function prolongSeries(postId: string, until: number): Promise<number> {
  return (await call('prolongSeries', { postId, until })).addedCount;
}
