import type { User } from '@/domain/accounts/user';
import { endSeriesCall, SERIES_LIMITS, type Ending } from '@/domain/series/calls';
import type { SeriesDate } from '@/domain/series/dates';
import type { Source } from '@/lib/sync/source';

import { call } from './call';
import { readableAudiences } from './events';
import { listSource } from './sources';

export function datesSource(user: User, seriesId: string): Source<SeriesDate> {
  return listSource<SeriesDate>({
    collection: 'posts',
    audiences: readableAudiences(user),
    filters: [['series.id', '==', seriesId]],
    order: { field: 'event.startsAt', direction: 'asc', of: ({ event }) => event.startsAt },
    pageSize: SERIES_LIMITS.dates,
  });
}

export function endSeries(postId: string, ending: Ending): Promise<void> {
  return call(endSeriesCall, { postId, ending });
}
