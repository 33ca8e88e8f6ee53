import { DAY } from '../durations';

/**
 * `ownAnswers/{userId}`: a copy of what its owner has said to posts and messages. One read serves
 * every card. Each type that takes answers adds a field to it with `ownEntries`.
 */
export interface OwnAnswers {
  /** Both lists have the latest last. */
  thankedIds?: string[];
  reactions?: { messageId: string; emoji: string }[];
}

export interface OwnEntry {
  /** When the post takes no more answers. */
  endsAt: number;
}

export interface OwnEntries<Entry extends OwnEntry> {
  field: string;
  /** By post id. */
  of: (own: OwnAnswers | undefined) => Record<string, Entry>;
}

export function ownEntries<Entry extends OwnEntry>(field: string): OwnEntries<Entry> {
  return { field, of: (own = {}) => (own as Record<string, Record<string, Entry>>)[field] ?? {} };
}

/** What lies beyond the last three still counts, but is no longer marked as one's own. */
export const OWN_ANSWER_LIMITS = { entries: 1500, pastDays: 366, thanks: 500, reactions: 200 };

export function outdatedIds(entries: Record<string, OwnEntry>, now: number): string[] {
  const since = now - OWN_ANSWER_LIMITS.pastDays * DAY;
  return Object.entries(entries).flatMap(([id, { endsAt }]) => (endsAt < since ? id : []));
}

export function withThanks(own: OwnAnswers, postId: string, thanks: boolean): OwnAnswers {
  const others = (own.thankedIds ?? []).filter((id) => id !== postId);
  const thankedIds = thanks ? [...others, postId] : others;
  return { ...own, thankedIds: thankedIds.slice(-OWN_ANSWER_LIMITS.thanks) };
}
