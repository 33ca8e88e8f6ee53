import { audiencesOfPost } from '../audiences';
import type { Post } from '../posts/post';
import type { EventDetails } from './event';

export type EventPost = Post & { event: EventDetails };

export function isEvent(post: Post | undefined): post is EventPost {
  return post?.event !== undefined;
}

/** Who may hold a place. A hidden post may come back, so it counts as if it were shown. */
export function invitedAudiences(post: Post): string[] {
  return audiencesOfPost({ ...post, status: 'published' });
}

/** Ties go by id, as they do in Firestore. */
export function byStart(one: EventPost, other: EventPost): number {
  const byId = Number(one.id > other.id) - Number(one.id < other.id);
  return one.event.startsAt - other.event.startsAt || byId;
}
