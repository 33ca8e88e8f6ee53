import { DAY } from '../durations';
import type { OwnAnswer } from '../events/answer';
import type { Answers } from '../polls/vote';

/** One entry of each kind. Its `endsAt` is when the event ends or the poll closes. */
export interface OwnEntries {
  events: OwnAnswer;
  votes: { answers: Answers; endsAt: number };
}

/** `ownAnswers/{userId}`: a copy of what its owner has said to posts. One read serves every card. */
export interface OwnAnswers {
  /** By post id. */
  events?: Record<string, OwnEntries['events']>;
  votes?: Record<string, OwnEntries['votes']>;
  /** The latest last. */
  thankedIds?: string[];
}

/** What lies beyond `pastDays` or `thanks` still counts, but its card no longer marks it. */
export const OWN_ANSWER_LIMITS = { entries: 1500, pastDays: 366, thanks: 500 };

export function outdatedIds(entries: Record<string, { endsAt: number }>, now: number): string[] {
  const since = now - OWN_ANSWER_LIMITS.pastDays * DAY;
  return Object.entries(entries).flatMap(([id, { endsAt }]) => (endsAt < since ? id : []));
}

export function withThanks(own: OwnAnswers, postId: string, thanks: boolean): OwnAnswers {
  const others = (own.thankedIds ?? []).filter((id) => id !== postId);
  const thankedIds = thanks ? [...others, postId] : others;
  return { ...own, thankedIds: thankedIds.slice(-OWN_ANSWER_LIMITS.thanks) };
}
