import { dotted } from '../dotted';
import type { Language, Translated } from '../language';

/** `notificationPrefs/{userId}`. A missing document or field means the default. */
export interface NotificationPrefs {
  groups: boolean;
  chat: boolean;
  events: boolean;
  /** Comments on one's own posts, and those that follow one's own comment. */
  feed: boolean;
  /** The evening before a collection, for those who have chosen a zone. */
  waste: boolean;
}

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  groups: true,
  chat: true,
  events: true,
  feed: true,
  waste: true,
};

/**
 * `localPosts`, the new posts of a municipality, go only to users who ask for them. `essential`
 * cannot be turned off: a moderator's decision, for example. Nor can an alert or its all-clear.
 */
export type NotificationCategory =
  keyof NotificationPrefs | 'localPosts' | 'essential' | 'alert' | 'allClear';

export interface Notice {
  category: NotificationCategory;
  /** What happened, in every language, so that the list follows a change of language. */
  headline: Translated;
  /** People's own words, such as the post's title. */
  detail: string;
  /** The date and time of the event that it is about. */
  when?: Translated;
  /** The route that a tap opens. */
  link: string;
  /** Who caused it. They are not told, and neither is anyone who has blocked them. */
  actorId: string | null;
  /** The post it is about. Only those who may read it at the time of delivery are told. */
  postId: string | null;
  /** The chat it comes from. It is only pushed, and not to those who muted that chat. */
  threadId?: string;
  /** Of the notices that share this id, a person gets only the first. */
  onceAs?: string;
}

/** `users/{userId}/notifications/{id}`. */
export interface Notification extends Notice {
  id: string;
  read: boolean;
  createdAt: number;
}

/** `users/{userId}/blocks/{id}`, where the id is the blocked person's. */
export interface Block {
  id: string;
  createdAt: number;
}

export function detailIn(language: Language, { detail, when }: Notice): string {
  return dotted(detail, when?.[language]);
}

export function hasPreference(category: NotificationCategory): category is keyof NotificationPrefs {
  return category in DEFAULT_NOTIFICATION_PREFS;
}

export function wants(
  prefs: Partial<NotificationPrefs> | undefined,
  category: NotificationCategory,
): boolean {
  return !hasPreference(category) || (prefs?.[category] ?? DEFAULT_NOTIFICATION_PREFS[category]);
}
