import type { Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import type { Group } from '@/domain/groups/group';
import { definitionOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import { groups, posts } from '../core/collections';

export async function readGroup(groupId: string): Promise<Group> {
  const group = (await groups().doc(groupId).get()).data();
  refuseUnless(group, 'notFound');
  return group;
}

/** A hidden post has no audiences, so it takes up none of a page's places. */
function markedBy(groupId: string): Query<Post> {
  return posts()
    .where('audiences', 'array-contains', audience.group(groupId))
    .where('authorGroupId', '==', groupId)
    .where('onWebsite', '==', true);
}

async function readShown(query: Query<Post>): Promise<Post[]> {
  const { docs } = await query.get();
  return docs.map((doc) => doc.data()).filter((post) => !definitionOf(post.type).isSettled?.(post));
}

export function readNews(groupId: string): Promise<Post[]> {
  const news = markedBy(groupId).where('agendaOnly', '==', false);
  return readShown(news.orderBy('createdAt', 'desc').limit(WEBSITE_LIMITS.news));
}

export async function readEvents(
  groupId: string,
  since: number,
  limit: number,
): Promise<EventPost[]> {
  const found = await readShown(markedBy(groupId).where('event.endsAt', '>', since).limit(limit));
  return found.filter(isEvent).sort((one, other) => one.event.startsAt - other.event.startsAt);
}
