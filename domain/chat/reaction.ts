import { OWN_ANSWER_LIMITS, type OwnAnswers } from '../postBase/ownAnswers';

export const EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;
export type Emoji = (typeof EMOJIS)[number];

/** `reactions/{messageId}:{userId}`. Only the server reads it, and the message holds the counts. */
export interface Reaction {
  messageId: string;
  userId: string;
  emoji: Emoji;
}

/** Only of emojis that someone has chosen. */
export type ReactionCounts = Partial<Record<Emoji, number>>;

/** The counts after one person has changed their reaction. Null stands for none. */
export function recounted(
  counts: ReactionCounts,
  from: string | null,
  to: Emoji | null,
): ReactionCounts {
  const entries = EMOJIS.flatMap((emoji) => {
    const count = (counts[emoji] ?? 0) - Number(emoji === from) + Number(emoji === to);
    return count > 0 ? [[emoji, count]] : [];
  });
  return Object.fromEntries(entries);
}

export function withOwnReaction(
  own: OwnAnswers,
  messageId: string,
  emoji: Emoji | null,
): OwnAnswers {
  const others = (own.reactions ?? []).filter((reaction) => reaction.messageId !== messageId);
  const reactions = emoji ? [...others, { messageId, emoji }] : others;
  return { ...own, reactions: reactions.slice(-OWN_ANSWER_LIMITS.reactions) };
}
