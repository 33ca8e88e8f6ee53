import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import type { EventPost } from '@/domain/events/eventPost';
import type { Period } from '@/domain/time/days';
import { audienceChunks } from './audienceChunks';
import { ID_FIELD, type Filter, type QueryDescription } from './query';

const ALL_RUNNING: Partial<QueryDescription> = { order: [['event.endsAt']], limit: 200 };

export interface EventScope {
  audiences: string[];
  filters?: Filter[];
  period: Period;
  pageSize: number;
}

function postsFor({ audiences, filters = [] }: EventScope, further: Filter[]): QueryDescription[] {
  return audienceChunks(audiences, [...filters, ...further]).map((chunk) => ({
    collection: 'posts',
    filters: [['audiences', 'array-contains-any', chunk], ...filters, ...further],
  }));
}

/**
 * A page of the events that start in the period, and those that run into it. One query for both
 * would have to scan every past event.
 */
export function eventsIn(scope: EventScope, after: EventPost | undefined): QueryDescription[] {
  const { startsAt, endsAt } = scope.period;
  const running = postsFor(scope, [
    ['event.endsAt', '>', startsAt],
    ['event.startsAt', '<', startsAt],
  ]);
  const starting = postsFor(scope, [
    ['event.startsAt', '>=', startsAt],
    ['event.startsAt', '<', endsAt],
  ]);
  const page: Partial<QueryDescription> = {
    order: [['event.startsAt'], [ID_FIELD]],
    ...(after &&
      after.event.startsAt >= startsAt && { startAfter: [after.event.startsAt, after.id] }),
    limit: scope.pageSize,
  };
  return [
    ...running.map((all) => ({ ...all, ...ALL_RUNNING })),
    ...starting.map((all) => ({ ...all, ...page })),
  ];
}

/** Asks for each through an audience, so that an event that is hidden or closed off just drops out. */
export function eventsWithIds(events: { id: string; audience: string }[]): QueryDescription[] {
  const alternatives = events.map(({ id, audience }): Filter[] => [
    ['audiences', 'array-contains', audience],
    ['id', '==', id],
  ]);
  return chunksOf(alternatives, MAX_ALTERNATIVES).map((anyOf) => ({ collection: 'posts', anyOf }));
}
