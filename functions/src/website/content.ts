import type { Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import type { Group } from '@/domain/groups/group';
import { definitionOf, POST_TYPES } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import { groups, posts } from '../core/collections';
import type { ServedFile } from '../core/fileEndpoint';
import { firstMatching } from '../core/paging';
import type { Context } from '../core/services';
import type { Rendered } from './cachedPage';

export interface WebsiteFile extends Pick<ServedFile, 'headers'> {
  render(groupId: string, context: Context): Promise<Rendered>;
}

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

function isOpen(post: Post): boolean {
  return !definitionOf(post.type).isSettled?.(post);
}

export function readNews(
  groupId: string,
  { withEvents }: { withEvents: boolean },
): Promise<Post[]> {
  const news = markedBy(groupId).where('agendaOnly', '==', false).orderBy('createdAt', 'desc');
  const types = POST_TYPES.filter((type) => withEvents || type !== 'event');
  return firstMatching(news.where('type', 'in', types), WEBSITE_LIMITS.news, isOpen);
}

export async function readEvents(
  groupId: string,
  since: number,
  limit: number,
): Promise<EventPost[]> {
  const coming = markedBy(groupId).where('event.endsAt', '>', since).orderBy('event.endsAt');
  const found = await firstMatching(coming, limit, isOpen);
  return found.filter(isEvent).sort((one, other) => one.event.startsAt - other.event.startsAt);
}
