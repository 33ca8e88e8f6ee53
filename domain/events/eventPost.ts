import type { Post } from '../posts/post';
import type { EventDetails } from './event';

export type EventPost = Post & { event: EventDetails };

export function isEvent(post: Post | undefined): post is EventPost {
  return post?.event !== undefined;
}

/** Ties go by id, as they do in Firestore. */
export function byStart(one: EventPost, other: EventPost): number {
  const byId = Number(one.id > other.id) - Number(one.id < other.id);
  return one.event.startsAt - other.event.startsAt || byId;
}
