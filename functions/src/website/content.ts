import type { Query } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import type { Group } from '@/domain/groups/group';
import type { CalendarDate } from '@/domain/postBase/publicDetails';
import { NO_SCHEDULE, phaseAt } from '@/domain/postBase/schedule';
import { dateOf, definitionOf } from '@/domain/posts/definitions';
import { POST_TYPES, type Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { hasPublicPage } from '@/domain/website/addresses';
import { WEBSITE_LIMITS } from '@/domain/website/calls';
import type { Rendered } from '../core/cachedPage';
import { groups, posts } from '../core/collections';
import type { ServedFile } from '../core/fileEndpoint';
import { firstMatching } from '../core/paging';
import type { Context } from '../core/services';
import { isOpenGroup } from '../postBase/openGroup';
import type { Span } from '../postBase/postArea';
import { ALL_POST_AREAS } from '../posts/postAreas';

export interface WebsiteFile extends Pick<ServedFile, 'headers'> {
  render(groupId: string, context: Context): Promise<Rendered>;
}

export async function readGroup(groupId: string): Promise<Group> {
  const group = (await groups().doc(groupId).get()).data();
  refuseUnless(group, 'notFound');
  return group;
}

/** A job ends a post up to a minute late. The pages do not wait for it. */
function isPublic(post: Post, now: number): boolean {
  return hasPublicPage(post) && phaseAt(post.schedule ?? NO_SCHEDULE, now) === 'shown';
}

export async function readPublicPost(postId: string, now: number): Promise<Post | undefined> {
  const post = (await posts().doc(postId).get()).data();
  if (!post || !isPublic(post, now) || !(await isOpenGroup(post.authorGroupId))) return undefined;
  return post.hasPrivatePictures ? { ...post, imageUrls: [] } : post;
}

/** A hidden post has no audiences, so it takes up none of a page's places. */
function markedBy(groupId: string): Query<Post> {
  return posts()
    .where('audiences', 'array-contains', audience.group(groupId))
    .where('authorGroupId', '==', groupId)
    .where('onWebsite', '==', true);
}

/** What is sold or settled leaves the lists. Its own page stays, and says so. */
export function isListed(post: Post, now: number): boolean {
  return isPublic(post, now) && !definitionOf(post.type).isSettled?.(post);
}

/** The other types are listed by their date. */
export const NEWS_TYPES = POST_TYPES.filter((type) => !definitionOf(type).dateOf);

export function readNews(
  groupId: string,
  { withEvents, now }: { withEvents: boolean; now: number },
): Promise<Post[]> {
  const news = markedBy(groupId).where('agendaOnly', '==', false).orderBy('createdAt', 'desc');
  const types = withEvents ? POST_TYPES : NEWS_TYPES;
  return firstMatching(news.where('type', 'in', types), WEBSITE_LIMITS.news, (post) =>
    isListed(post, now),
  );
}

export type DatedPost = Post & { date: CalendarDate };

/** The posts that take place in the span, by their start. `read` answers each type's query. */
export async function readDated(
  all: Query<Post>,
  span: Span,
  read: (query: Query<Post>) => Promise<Post[]>,
): Promise<DatedPost[]> {
  const queries = ALL_POST_AREAS.flatMap((area) => area.datesAmong?.(all, span) ?? []);
  const dated = (await Promise.all(queries.map(read))).flat().flatMap((post) => {
    const date = dateOf(post);
    return date ? { ...post, date } : [];
  });
  return dated.sort((one, other) => one.date.startsAt - other.date.startsAt);
}

export function readEvents(
  groupId: string,
  { since, limit, now }: { since: number; limit: number; now: number },
): Promise<DatedPost[]> {
  return readDated(markedBy(groupId), { since }, (query) =>
    firstMatching(query, limit, (post) => isListed(post, now)),
  );
}
