import {
  and,
  documentId,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { chunksOf } from '@/domain/chunks';
import type { EventPost } from '@/domain/events/eventPost';
import type { Period } from '@/domain/time/days';
import { audienceChunks, MAX_ALTERNATIVES } from './audienceChunks';
import { filtered, type Filter } from './sources';

const MAX_RUNNING = 200;

export interface EventScope {
  audiences: string[];
  filters?: Filter[];
  period: Period;
  pageSize: number;
}

function postsFor({ audiences, filters = [] }: EventScope, further: Filter[]): Query[] {
  return audienceChunks(audiences, [...filters, ...further]).map((chunk) =>
    filtered('posts', [['audiences', 'array-contains-any', chunk], ...filters, ...further]),
  );
}

/**
 * A page of the events that start in the period, and those that run into it. One query for both
 * would have to scan every past event.
 */
export function eventsIn(scope: EventScope, after: EventPost | undefined): Query[] {
  const { startsAt, endsAt } = scope.period;
  const running = postsFor(scope, [
    ['event.endsAt', '>', startsAt],
    ['event.startsAt', '<', startsAt],
  ]);
  const starting = postsFor(scope, [
    ['event.startsAt', '>=', startsAt],
    ['event.startsAt', '<', endsAt],
  ]);
  const page = [
    orderBy('event.startsAt'),
    orderBy(documentId()),
    ...(after && after.event.startsAt >= startsAt
      ? [startAfter(after.event.startsAt, after.id)]
      : []),
    limit(scope.pageSize),
  ];
  return [
    ...running.map((all) => query(all, orderBy('event.endsAt'), limit(MAX_RUNNING))),
    ...starting.map((all) => query(all, ...page)),
  ];
}

/** Asks for each through an audience, so that an event that is hidden or closed off just drops out. */
export function eventsWithIds(events: { id: string; audience: string }[]): Query[] {
  const alternatives = events.map(({ id, audience }) =>
    and(where('audiences', 'array-contains', audience), where('id', '==', id)),
  );
  return chunksOf(alternatives, MAX_ALTERNATIVES).map((some) =>
    query(filtered('posts', []), or(...some)),
  );
}
