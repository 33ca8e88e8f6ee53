import { DAY } from '../durations';
import type { OwnAnswer } from '../events/answer';

/** `ownAnswers/{userId}`: what its owner has said to posts. One read serves every card. */
export interface OwnAnswers {
  /** By post id. */
  events?: Record<string, OwnAnswer>;
  /** The latest last. */
  thankedIds?: string[];
}

/** What lies beyond `pastDays` or `thanks` still counts, but its card no longer marks it. */
export const OWN_ANSWER_LIMITS = { events: 2000, pastDays: 366, thanks: 500 };

export function outdatedEventIds({ events = {} }: OwnAnswers, now: number): string[] {
  const since = now - OWN_ANSWER_LIMITS.pastDays * DAY;
  return Object.entries(events).flatMap(([id, { endsAt }]) => (endsAt < since ? id : []));
}

export function withThanks(own: OwnAnswers, postId: string, thanks: boolean): OwnAnswers {
  const others = (own.thankedIds ?? []).filter((id) => id !== postId);
  const thankedIds = thanks ? [...others, postId] : others;
  return { ...own, thankedIds: thankedIds.slice(-OWN_ANSWER_LIMITS.thanks) };
}
