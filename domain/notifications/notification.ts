import type { NOTICE_KINDS } from './kinds';
import type { NoticeKind } from './noticeKind';

/** `notificationPrefs/{userId}`. A missing document or field means the default. */
export interface NotificationPrefs {
  groups: boolean;
  chat: boolean;
  events: boolean;
  /** Of a group's event that the person has not answered. */
  answerReminders: boolean;
  /** The evening before an event that they come to, or a shift. */
  dateReminders: boolean;
  /** Comments on one's own posts, and those that follow one's own comment. */
  feed: boolean;
  /** Requests for help in one's municipality. */
  help: boolean;
  /** The evening before a collection, for those who have chosen a zone. */
  waste: boolean;
}

/** All are on, so that the server need only look for those who have turned one off. */
export const DEFAULT_NOTIFICATION_PREFS: Record<keyof NotificationPrefs, true> = {
  groups: true,
  chat: true,
  events: true,
  answerReminders: true,
  dateReminders: true,
  feed: true,
  help: true,
  waste: true,
};

/**
 * `localPosts`, the new posts of a municipality, and `official`, those of its official groups, have
 * their switches in the user document. `essential` cannot be turned off: a moderator's decision, for
 * example. Nor can an alert or its all-clear. `market` is about a person's own items, loans and
 * saved searches.
 */
export type NotificationCategory =
  | keyof NotificationPrefs
  | 'localPosts'
  | 'official'
  | 'market'
  | 'essential'
  | 'alert'
  | 'allClear';

type Kinds = typeof NOTICE_KINDS;

/** What happened. It is put into words only when it is shown or pushed. */
export type NoticeContent = {
  [Kind in keyof Kinds]: {
    kind: Kind;
    params: Kinds[Kind] extends NoticeKind<infer Params> ? Params : never;
  };
}[keyof Kinds];

/** The document that a notice reports on. The notice is true while that exists and has this state. */
export interface Subject {
  path: string;
  state: object;
}

/** What every notice has, so that an app can show one whose kind it does not know. */
export interface BaseNotice {
  category: NotificationCategory;
  /** People's own words, such as the post's title. */
  detail: string;
  /** The route that a tap opens. */
  link: string;
  /**
   * The person who speaks. They are not told, and neither is anyone who has blocked them. Null for
   * what no block may silence: a change to an appointment, a group's word or an alert.
   */
  actorId: string | null;
  /** The post it is about. Only those who may read it at the time of delivery are told. */
  postId: string | null;
  /** The chat it comes from. It is only pushed, and not to those who muted that chat. */
  threadId?: string;
  /** Of the notices that share this id, a person gets only the first. */
  onceAs?: string;
  subject?: Subject;
}

interface PushOptions {
  /** A failed push is tried again until then, and never later. Without it, for half an hour. */
  pushUntil?: number;
  /** It is listed at once, but between 21:00 and 07:00 its push waits for the morning. */
  quietAtNight?: boolean;
  /** The broadcast of an alert, in which it counts whom it has reached. */
  broadcastId?: string;
}

export type Notice = BaseNotice & NoticeContent & PushOptions;

/** What an app makes of a kind that is newer than itself. */
interface UnknownContent {
  kind: 'unknown';
}

/** `users/{userId}/notifications/{id}`. */
export type Notification = BaseNotice &
  (NoticeContent | UnknownContent) & {
    id: string;
    read: boolean;
    /** Only if it names several posts, so that each can be taken out by itself. */
    postIds?: string[];
    createdAt: number;
  };

/** `users/{userId}/blocks/{id}`, where the id is the blocked person's. */
export interface Block {
  id: string;
  createdAt: number;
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
